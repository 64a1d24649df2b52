import * as z from 'zod';

const PLAIN = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED = /^-?[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
// Some keypads offer only a comma. Three digits after it would be a thousands group instead.
const DECIMAL_COMMA = /^-?\d*,(\d{1,2}|\d{4})$/;

/** A number as people type it ("1,000", "$12.50", "20 %", "12,5"), or null if it is none. */
export function parseTypedNumber(typed: string): number | null {
  const text = typed.replace(/\s/g, ' ').replace(/^ *\$? *| *%? *$/g, '');
  if (PLAIN.test(text)) return Number(text);
  if (GROUPED.test(text)) return Number(text.replace(/[, ]/g, ''));
  if (DECIMAL_COMMA.test(text)) return Number(text.replace(',', '.'));
  return null;
}

/** Applies a number's rule to typed text, for a form's field or a command's option. Blank is null. */
export function typedNumber<Value>(rule: z.ZodType<Value>): z.ZodType<Value, string> {
  return z
    .string()
    .transform((typed): unknown => (typed.trim() === '' ? null : (parseTypedNumber(typed) ?? NaN)))
    .pipe(rule);
}
