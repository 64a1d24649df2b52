import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { WRONG_CODE } from '@/common/api/errors';
import { Field } from '@/components/Field';
import { inputProps } from '@/components/FormField';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  hint: string;
  onSubmit: () => void;
}

/** The field for an e-mailed code. Its screen must offer "Send a new code". */
export function CodeField<Values extends FieldValues>({
  control,
  name,
  hint,
  onSubmit,
}: Props<Values>): ReactElement {
  const input = inputProps(useController({ control, name }));
  return (
    <Stack gap="xs">
      <Field
        {...input}
        label="Code"
        hint={hint}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      {input.error === WRONG_CODE && (
        <Text variant="detail" color="textMuted" announced>
          It may have expired. Send a new code.
        </Text>
      )}
    </Stack>
  );
}
