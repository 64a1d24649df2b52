import { type ReactElement, useState } from 'react';
import type { Position } from '@/common/api/positions';
import type { Scan } from '@/common/api/scans';
import { CAP_PCT } from '@/common/limits';
import type { NoneWording, ScanChoice } from '@/common/wording/scan/scan-wording';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import type { OpenScan } from '@/src/hooks/run-scan';
import { BackToPosition } from './BackToPosition';
import { CollarSheet } from './CollarSheet';
import { EndDateList } from './EndDateList';
import { NoResultAnswer } from './NoResultAnswer';

interface NoResultProps {
  wording: NoneWording;
  scan: Scan;
  position: Position;
  /** Absent where the result is only a record. */
  openScan: OpenScan | undefined;
}

const halfOf = (capPct: number | null): number =>
  Math.max(CAP_PCT.min, Math.floor((capPct ?? CAP_PCT.default) / 2));

export function NoResult({ wording, scan, position, openScan }: NoResultProps): ReactElement {
  const [isAskingForCap, setIsAskingForCap] = useState(false);
  // There is nothing here to come back to, so the next scan takes this screen's place.
  const moveOn = openScan && ((choice: ScanChoice) => openScan(choice, 'replace'));

  const steps = [
    ...(wording.needsLowerCap
      ? [{ label: 'Try a lower cap', onPress: () => setIsAskingForCap(true) }]
      : []),
    ...wording.followUps.map(({ label, choice }) => ({ label, onPress: () => moveOn?.(choice) })),
  ];
  const isDeadEnd = scan.suggestedThresholdPct === null && !wording.needsLowerCap;

  return (
    <>
      <NoResultAnswer wording={wording}>
        {moveOn && (
          <Stack gap="sm">
            {steps.map((step, index) => (
              <Button key={step.label} variant={index === 0 ? 'filled' : 'soft'} {...step} />
            ))}
            {isDeadEnd && (
              <BackToPosition
                positionId={position.id}
                variant={steps.length === 0 ? 'filled' : 'soft'}
              />
            )}
          </Stack>
        )}
      </NoResultAnswer>
      {wording.endDates && <EndDateList endDates={wording.endDates} onChoose={moveOn} />}
      {isAskingForCap && (
        <CollarSheet
          quote={position.quote}
          startingCapPct={halfOf(scan.capPct)}
          onSubmit={(capPct) => moveOn?.({ ...wording.rerun, capPct })}
          onClose={() => setIsAskingForCap(false)}
        />
      )}
    </>
  );
}
