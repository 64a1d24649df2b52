import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerReturn,
} from 'react-hook-form';
import { Field, type FieldProps } from './Field';

type InputProps = Pick<FieldProps, 'ref' | 'error' | 'onBlur'> & {
  value: string;
  onChangeText: (typed: string) => void;
};

/** Connects a Field, or anything with its props, to a react-hook-form controller. */
export const inputProps = <Values extends FieldValues, Name extends TextPath<Values>>({
  field,
  fieldState,
}: Pick<UseControllerReturn<Values, Name>, 'field' | 'fieldState'>): InputProps => ({
  ref: field.ref,
  value: field.value,
  onChangeText: field.onChange,
  onBlur: field.onBlur,
  error: fieldState.error?.message,
});

type TextPath<Values extends FieldValues> = FieldPathByValue<Values, string>;

interface FormFieldProps<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: TextPath<Values>;
}

/** A Field of a react-hook-form form. The form's own error comes before `error`. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  error,
  ...field
}: FormFieldProps<Values, Parsed>): ReactElement {
  const input = inputProps(useController({ control, name }));
  return <Field {...field} {...input} error={input.error ?? error} />;
}
