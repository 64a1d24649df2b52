import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { SYMBOL_NOT_FOUND } from '@/common/api/errors';
import { sharesField, thresholdField } from '@/common/api/fields';
import type { PriceSource } from '@/common/api/quotes';
import { formatMoney, formatPrice } from '@/common/format';
import { SHARES_PER_CONTRACT, THRESHOLD_PCT } from '@/common/limits';
import { valueOfShares } from '@/common/money';
import { parseTypedNumber, typedNumber } from '@/common/typed-number';
import { Button } from '@/components/Button';
import { FormField, inputProps } from '@/components/FormField';
import { Group } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { PercentSlider } from '@/components/PercentSlider';
import { Screen } from '@/components/Screen';
import { type PositionFormOptions, usePositionForm } from '@/src/hooks/position-form';
import { useSymbolCheck } from '@/src/hooks/quotes';
import { useServerInfo } from '@/src/hooks/server-info';
import { PriceLabel } from './PriceLabel';

/** Why a symbol may be unknown, where the server does not have the whole market. */
const KNOWN_SYMBOLS: Partial<Record<PriceSource, string>> = {
  sample: 'This demo has only made-up companies. Try XYZ, WIDGET or ROCKET.',
  saved: 'This server knows only the symbols that it has saved prices for. Enter one of those.',
};

function thresholdHint(typedShares: string, typedThreshold: string, price?: number): string {
  const shares = typedNumber(sharesField).safeParse(typedShares).data;
  const thresholdPct = typedNumber(thresholdField).safeParse(typedThreshold).data;
  if (!shares || !thresholdPct || !price) return 'The largest drop that you accept.';
  const drop = (valueOfShares(shares, price) * thresholdPct) / 100;
  return `The largest drop that you accept: ${formatMoney(drop)}.`;
}

export function PositionForm(props: PositionFormOptions): ReactElement {
  const { control, setFocus, submit, isSaving, refusal } = usePositionForm(props);
  const [symbol, shares, threshold] = useWatch({
    control,
    name: ['symbol', 'shares', 'thresholdPct'],
  });
  const { quote, problem, hint } = useSymbolCheck(symbol);
  const knownSymbols = KNOWN_SYMBOLS[useServerInfo()?.priceSource ?? 'market'];

  const footer = (
    <>
      {refusal !== undefined && <Notice tone="error" message={refusal} />}
      <Button label="Save" busy={isSaving} onPress={submit} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Group padded>
        <FormField
          control={control}
          name="symbol"
          label="Symbol"
          hint={quote ? `${quote.name ?? quote.symbol} · ${formatPrice(quote.price)}` : hint}
          error={problem}
          autoFocus={!props.position && !props.symbol}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('shares')}
        />
        {problem === SYMBOL_NOT_FOUND && knownSymbols && <Notice message={knownSymbols} />}
        <FormField
          control={control}
          name="shares"
          label="Shares"
          hint={`Protection is sold in lots of ${SHARES_PER_CONTRACT} shares.`}
          autoFocus={Boolean(props.symbol)}
          inputMode="numeric"
          onSubmitEditing={submit}
        />
        <Controller
          control={control}
          name="thresholdPct"
          render={(state) => (
            <PercentSlider
              {...inputProps(state)}
              label="Threshold"
              hint={thresholdHint(shares, threshold, quote?.price)}
              percent={parseTypedNumber(threshold)}
              range={THRESHOLD_PCT}
              onSubmitEditing={submit}
            />
          )}
        />
        <FormField
          control={control}
          name="costBasis"
          label="Cost basis (optional)"
          hint="What you paid per share. It shows your gain or loss, and does not change a hedge."
          prefix="$"
          inputMode="decimal"
          onSubmitEditing={submit}
        />
      </Group>
      {/* Below the fields, so that they do not move under a finger when the quote arrives. */}
      {quote && <PriceLabel stamp={quote} />}
    </Screen>
  );
}
