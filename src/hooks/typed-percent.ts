import { useState } from 'react';
import type * as z from 'zod';

interface TypedPercent {
  /** Null while the text is no valid percentage. */
  percent: number | null;
  /** For a PercentSlider. */
  field: {
    value: string;
    onChangeText: (typed: string) => void;
    percent: number | null;
    error: string | undefined;
  };
  markSubmitted: () => void;
}

/** A form of one percentage. It follows `starting` until the user changes it. */
export function useTypedPercent(schema: z.ZodType<number>, starting: number): TypedPercent {
  const [typed, setTyped] = useState<string>();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const value = typed ?? String(starting);
  const { data: percent = null, error } = schema.safeParse(value);
  // An empty field is on its way to another number, until the user says that it is final.
  const showsError = wasSubmitted || value.trim() !== '';
  return {
    percent,
    field: {
      value,
      onChangeText: setTyped,
      percent,
      error: showsError ? error?.issues[0]?.message : undefined,
    },
    markSubmitted: () => setWasSubmitted(true),
  };
}
