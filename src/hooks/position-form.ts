import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { costBasisField, sharesField, symbolField, thresholdField } from '@/common/api/fields';
import type { Position } from '@/common/api/positions';
import { THRESHOLD_PCT } from '@/common/limits';
import { typedNumber } from '@/common/typed-number';
import { gotNoReply, isRefusal, messageOf } from '@/src/utils/api-problem';
import { confirm } from '@/src/utils/confirm';
import { hapticTap } from '@/src/utils/haptics';
import { requireOnline } from '@/src/utils/require-online';
import { showToast } from '@/src/utils/toast';
import { guardUnload } from '@/src/utils/unload-guard';
import { useSavePosition } from './positions';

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

/** Asks before any way out of the screen, the back gesture and button included, loses typing. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  useEffect(() => (hasUnsavedInput ? guardUnload() : undefined), [hasUnsavedInput]);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const discard = await confirm({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (discard) navigation.dispatch(data.action);
  });
}
