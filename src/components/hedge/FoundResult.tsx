import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Position } from '@/common/api/positions';
import type { Scan } from '@/common/api/scans';
import type { FoundWording } from '@/common/wording/scan/scan-wording';
import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/components/theme';
import type { OpenScan } from '@/src/hooks/run-scan';
import { Cautions } from './Cautions';
import { EndDateList } from './EndDateList';
import { Facts } from './Facts';
import { KeepThreshold } from './KeepThreshold';
import { OrderTicket } from './OrderTicket';
import { OutcomePanel } from './OutcomePanel';

interface FoundResultProps {
  wording: FoundWording;
  scan: Scan;
  position: Position;
  isEarlier: boolean;
  /** Absent where the result is only a record. */
  openScan: OpenScan | undefined;
}

export function FoundResult({
  wording,
  scan,
  position,
  isEarlier,
  openScan,
}: FoundResultProps): ReactElement {
  const { alternative, endDates } = wording;
  const followUp = alternative?.followUp;
  // Trying one date after another is one step, so Back returns to where the first was chosen.
  const dateStep = scan.expiry === null ? 'push' : 'replace';

  return (
    <>
      <Stack>
        <OutcomePanel wording={wording} announced={!isEarlier} />
        {!isEarlier && scan.thresholdPct > position.thresholdPct && (
          <KeepThreshold position={position} thresholdPct={scan.thresholdPct} />
        )}
      </Stack>
      <OrderTicket wording={wording} />
      <Facts wording={wording} />
      <Cautions cautions={wording.cautions} onChoose={openScan} />
      {endDates && (
        <EndDateList
          endDates={endDates}
          onChoose={openScan && ((choice) => openScan(choice, dateStep))}
        />
      )}
      {alternative && (
        <Group title={alternative.heading} padded>
          <Text>{alternative.text}</Text>
          {followUp && openScan && (
            <Button
              variant="soft"
              label={followUp.label}
              onPress={() => openScan(followUp.choice)}
            />
          )}
        </Group>
      )}
      <Text variant="caption" color="textMuted" style={styles.smallPrint}>
        {wording.smallPrint.join(' ')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ smallPrint: { paddingHorizontal: spacing.xs } });
