import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type * as z from 'zod';
import { offersFor } from '@/common/typed-number';
import { Button } from '@/components/Button';
import { Field, type FieldProps } from '@/components/Field';
import { inputProps } from '@/components/FormField';
import { Inline, Stack } from '@/components/Stack';
import type { PositionFormControl } from '@/src/hooks/position-form';

interface NumberFieldProps extends FieldProps {
  control: PositionFormControl;
  name: 'shares' | 'costBasis';
  rule: z.ZodType<unknown, string>;
  format: (number: number) => string;
}

/** A number's field. Once its text is refused, it has a button for each number that may be meant. */
export function NumberField({
  control,
  name,
  rule,
  format,
  ...field
}: NumberFieldProps): ReactElement {
  const input = inputProps(useController({ control, name }));
  const offers = input.error ? offersFor(rule, input.value) : [];
  return (
    <Stack gap="sm">
      <Field {...field} {...input} />
      {offers.length > 0 && (
        <Inline>
          {offers.map((offer) => (
            <Button
              key={offer}
              variant="soft"
              label={`Use ${format(offer)}`}
              onPress={() => input.onChangeText(String(offer))}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}
