import { type ReactElement, useState } from 'react';
import { TOO_FEW_SHARES } from '@/common/api/errors';
import type { Position } from '@/common/api/positions';
import { canBeHedged, CAP_PCT } from '@/common/limits';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { useOpenScan } from '@/src/hooks/run-scan';
import { useCollarPaywall, useEntitlement } from '@/src/hooks/subscriptions';
import { requireOnline } from '@/src/utils/require-online';
import { CollarSheet } from './CollarSheet';

interface HedgeActionsProps {
  position: Position;
  /** The screen's filled button is elsewhere. */
  isSecondary?: boolean;
}

/** The two scan buttons of Position Detail. */
export function HedgeActions({ position, isSecondary }: HedgeActionsProps): ReactElement {
  const openScan = useOpenScan(position.id);
  const collars = useEntitlement('collars');
  const [isAskingForCap, setIsAskingForCap] = useState(false);
  const openPaywall = useCollarPaywall(() => setIsAskingForCap(true));

  const [wasRefused, setWasRefused] = useState(false);
  const hasTooFewShares = !canBeHedged(position.shares);

  const findPuts = (): void => {
    if (hasTooFewShares) setWasRefused(true);
    else openScan({ kind: 'put' });
  };

  const findCollar = (): void => {
    if (hasTooFewShares) return setWasRefused(true);
    if (!requireOnline()) return;
    if (collars.unlocked) setIsAskingForCap(true);
    else openPaywall();
  };

  return (
    <Stack gap="sm">
      {wasRefused && hasTooFewShares && (
        <Notice tone="caution" message={TOO_FEW_SHARES} announced />
      )}
      <Button
        label="Find cheapest puts"
        variant={isSecondary ? 'soft' : 'filled'}
        onPress={findPuts}
      />
      <Button
        label="Find optimal collar"
        variant="soft"
        icon={collars.unlocked || collars.isLoading ? undefined : 'lock'}
        busy={collars.isLoading}
        onPress={findCollar}
      />
      {isAskingForCap && (
        <CollarSheet
          quote={position.quote}
          startingCapPct={CAP_PCT.default}
          onSubmit={(capPct) => openScan({ kind: 'collar', capPct })}
          onClose={() => setIsAskingForCap(false)}
        />
      )}
    </Stack>
  );
}
