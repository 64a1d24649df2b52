import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { costBasisField, sharesField, symbolField, thresholdField } from '@/common/api/fields';
import type { Position } from '@/common/api/positions';
import { THRESHOLD_PCT } from '@/common/limits';
import { typedNumber } from '@/common/typed-number';
import { gotNoReply, isRefusal, messageOf } from '@/src/utils/api-problem';
import { hapticTap } from '@/src/utils/haptics';
import { requireOnline } from '@/src/utils/require-online';
import { showToast } from '@/src/utils/toast';
import { useDiscardGuard } from './useDiscardGuard';
import { useSavePosition } from './useSavePosition';

const formSchema = z.object({
  symbol: symbolField,
  shares: typedNumber(sharesField),
  thresholdPct: typedNumber(thresholdField),
  costBasis: typedNumber(costBasisField.nullable()),
});

type Form = UseFormReturn<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;

export interface PositionFormOptions {
  /** The position to edit. Without one, the form adds a position. */
  position?: Position;
  symbol?: string;
  onSaved: (saved: Position) => void;
}

interface PositionForm extends Pick<Form, 'control' | 'setFocus'> {
  submit: () => void;
  isSaving: boolean;
  /** Why the server refused the last save, where no one field is to blame. */
  refusal?: string;
}

const blamesSymbol = (error: unknown): boolean =>
  isRefusal(error, 'symbol_not_found') || isRefusal(error, 'unsupported_symbol');

export function usePositionForm({ position, symbol, onSaved }: PositionFormOptions): PositionForm {
  const { control, formState, handleSubmit, setError, setFocus }: Form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      symbol: position?.symbol ?? symbol ?? '',
      shares: String(position?.shares ?? ''),
      thresholdPct: String(position?.thresholdPct ?? THRESHOLD_PCT.default),
      costBasis: String(position?.costBasis ?? ''),
    },
  });
  const { mutate, data: saved, error, isPending } = useSavePosition(position?.id);

  // The screen is left from an effect, so that the guard has been lifted by then.
  useDiscardGuard(formState.isDirty && !saved);
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) leave(saved);
  }, [saved]);

  const submit = handleSubmit((fields) => {
    if (isPending || saved || !requireOnline()) return;
    mutate(fields, {
      onSuccess: hapticTap,
      onError: (problem) => {
        const message = messageOf(problem);
        if (blamesSymbol(problem)) setError('symbol', { message }, { shouldFocus: true });
        else if (gotNoReply(problem)) showToast(message);
      },
    });
  });

  return {
    control,
    setFocus,
    submit: () => void submit(),
    isSaving: isPending,
    refusal: error && !blamesSymbol(error) && !gotNoReply(error) ? messageOf(error) : undefined,
  };
}
