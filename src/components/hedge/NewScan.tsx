import { type ReactElement, useEffect, useEffectEvent } from 'react';
import type { Position } from '@/common/api/positions';
import { describeProgress, describeWait } from '@/common/wording/scan/around-scan';
import { describeFailure, describeRefusal } from '@/common/wording/scan/describe-failure';
import type { Failure, ScanChoice } from '@/common/wording/scan/scan-wording';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { EmptyState, LoadingState } from '@/components/States';
import { useRunScan } from '@/src/hooks/run-scan';
import { useCollarPaywall } from '@/src/hooks/subscriptions';
import { ApiProblem, isRefusal, messageOf } from '@/src/utils/api-problem';
import { BackToPosition } from './BackToPosition';
import { ScanFailure } from './ScanFailure';
import { ScanResult } from './ScanResult';

interface NewScanProps {
  scanId: string;
  position: Position;
  choice: ScanChoice;
}

function failureOf(error: Error, symbol: string): Failure {
  const kind = error instanceof ApiProblem ? error.kind : 'refused';
  const explanation = messageOf(error);
  if (kind === 'refused') return describeRefusal(explanation);
  if (kind === 'unreadable') return { heading: 'The result cannot be shown', explanation };
  return describeFailure(kind, symbol);
}

/** Runs a scan, and shows its progress, its answer or why it has none. */
export function NewScan({ scanId, position, choice }: NewScanProps): ReactElement {
  const { scan, error, waitSeconds, runAgain } = useRunScan(scanId, position, choice);

  if (isRefusal(error, 'subscription_required')) return <CollarsLocked onUnlocked={runAgain} />;
  if (isRefusal(error, 'rate_limited')) {
    return (
      <Screen>
        <EmptyState icon="clock" title="No more scans for now" message={messageOf(error)}>
          <BackToPosition positionId={position.id} />
        </EmptyState>
      </Screen>
    );
  }
  if (error) {
    return <ScanFailure failure={failureOf(error, position.symbol)} onRetry={runAgain} />;
  }
  if (scan) return <ScanResult scan={scan} position={position} isEarlier={false} />;
  return (
    <Screen>
      {waitSeconds === null ? (
        <LoadingState label={describeProgress(choice.kind, position.symbol)} />
      ) : (
        <LoadingState {...describeWait(position.symbol, waitSeconds)} />
      )}
    </Screen>
  );
}

/** Opens the Paywall at once, and is what remains if the user comes back without subscribing. */
function CollarsLocked({ onUnlocked }: { onUnlocked: () => void }): ReactElement {
  const openPaywall = useCollarPaywall(onUnlocked);
  const onShown = useEffectEvent(openPaywall);
  useEffect(() => onShown(), []);

  return (
    <Screen>
      <EmptyState
        icon="lock"
        title="Collars need a subscription"
        message="Your earlier collar results stay readable, and put scans are always free."
      >
        <Button label="See plans" onPress={openPaywall} />
      </EmptyState>
    </Screen>
  );
}
