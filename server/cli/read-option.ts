import type * as z from 'zod';

/** Applies a field's rule to what was typed on the command line. */
export function readOption<Value>(name: string, rule: z.ZodType<Value>, typed: string): Value {
  const result = rule.safeParse(typed);
  if (result.success) return result.data;
  throw new Error(`${name} ${JSON.stringify(typed)}: ${result.error.issues[0]?.message}`);
}
