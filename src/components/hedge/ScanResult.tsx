import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@/common/api/positions';
import type { Scan } from '@/common/api/scans';
import { describeChangeSince } from '@/common/wording/scan/around-scan';
import { describeScan } from '@/common/wording/scan/describe-scan';
import { Group } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useNow } from '@/src/hooks/clock';
import { useOpenScan } from '@/src/hooks/run-scan';
import { useShareImage } from '@/src/hooks/share-image';
import { useDeleteScanButton } from './DeleteScanButton';
import { FoundResult } from './FoundResult';
import { NoResult } from './NoResult';
import { ResultActions } from './ResultActions';
import { ResultHeader } from './ResultHeader';
import { ScanFailure } from './ScanFailure';
import { ShareCard } from './ShareCard';

interface ScanResultProps {
  scan: Scan;
  position: Position;
  /** It was opened from the position's history, and not run just now. */
  isEarlier: boolean;
}

/** A finished scan, whatever its status. */
export function ScanResult({ scan, position, isEarlier }: ScanResultProps): ReactElement {
  const nowMs = useNow();
  const wording = useMemo(() => describeScan(scan, nowMs), [scan, nowMs]);
  const openScan = useOpenScan(position.id);
  const sharing = useShareImage(`${scan.symbol}-${scan.kind}-hedge`);
  // A date chosen for another symbol may not be among this one's.
  const isFormerSymbol = scan.symbol !== position.symbol;
  const rerun = isFormerSymbol ? { ...wording.rerun, expiry: null } : wording.rerun;
  const rerunLabel = isFormerSymbol ? `Scan ${position.symbol} instead` : undefined;
  const runAgain = (): void => openScan(rerun, 'replace');
  useDeleteScanButton(scan);

  if (wording.status === 'error') {
    return (
      <ScanFailure failure={wording} retryLabel={rerunLabel} onRetry={runAgain}>
        <Text variant="detail" color="textMuted" align="center">
          {`${wording.subject}\n${wording.scannedAt}`}
        </Text>
      </ScanFailure>
    );
  }

  // A result for other shares must not be traded: its calls might outnumber the shares now held.
  const change = describeChangeSince(scan, position);
  const order = wording.status === 'found' && !change ? wording.brokerOrder : null;
  const isOutdated = change !== null || (isEarlier && wording.status === 'found' && !order);
  const followUp = isOutdated ? undefined : openScan;

  return (
    <View style={styles.fill}>
      {sharing.isPreparing && <ShareCard wording={wording} onDrawn={sharing.capture} />}
      <Screen
        footer={
          <ResultActions
            scan={scan}
            order={order}
            isSharing={sharing.isPreparing}
            onShare={sharing.start}
          />
        }
      >
        <Stack>
          <ResultHeader wording={wording} />
          {change !== null && <Notice tone="caution" message={change} />}
          {(isEarlier || change !== null) && (
            <Group>
              <Row
                label={rerunLabel ?? 'Run again'}
                detail={wording.scannedAt}
                icon="refresh-cw"
                action="accent"
                onPress={runAgain}
              />
            </Group>
          )}
        </Stack>
        {wording.status === 'found' ? (
          <FoundResult
            wording={wording}
            scan={scan}
            position={position}
            isEarlier={isEarlier}
            openScan={followUp}
          />
        ) : (
          <NoResult wording={wording} scan={scan} position={position} openScan={followUp} />
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
