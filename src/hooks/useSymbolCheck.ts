import { SYMBOL_NOT_FOUND } from '@/common/api/errors';
import { symbolField } from '@/common/api/fields';
import type { Quote } from '@/common/api/quotes';
import { isOutage, isRefusal, messageOf } from '@/src/utils/api-problem';
import { useQuote } from './useQuote';
import { useSettledValue } from './useSettledValue';

const TYPING_PAUSE_MS = 400;

type SymbolCheck =
  | { quote: Quote; problem?: undefined; hint?: undefined }
  | { quote?: undefined; problem?: string; hint?: string };

/** Looks up a symbol once the typing pauses. It only informs: on Save, the server decides. */
export function useSymbolCheck(typed: string): SymbolCheck {
  const symbol = symbolField.safeParse(typed).data ?? null;
  const settled = useSettledValue(symbol, TYPING_PAUSE_MS);
  const { data: quote, error } = useQuote(settled === symbol ? symbol : null);

  if (symbol === null) return { hint: 'A US stock or ETF that you own.' };
  if (quote) return { quote };
  if (!error) return { hint: 'Checking…' };
  if (isOutage(error)) return { hint: 'The symbol cannot be checked right now.' };
  return { problem: isRefusal(error, 'symbol_not_found') ? SYMBOL_NOT_FOUND : messageOf(error) };
}
