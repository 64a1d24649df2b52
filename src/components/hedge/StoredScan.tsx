import type { ReactElement } from 'react';
import type { Position } from '@/common/api/positions';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/States';
import { useScan } from '@/src/hooks/scans';
import { messageOf } from '@/src/utils/api-problem';
import { BackToPosition } from './BackToPosition';
import { ScanResult } from './ScanResult';

interface StoredScanProps {
  scanId: string;
  position: Position;
}

/** Shows an earlier scan, or why it cannot. It never runs one. */
export function StoredScan({ scanId, position }: StoredScanProps): ReactElement {
  const { data: scan, error, refetch } = useScan(position.id, scanId);
  if (scan) return <ScanResult scan={scan} position={position} isEarlier />;

  return (
    <Screen>
      {scan === null ? (
        <EmptyState
          icon="search"
          title="Scan not found"
          message="It was deleted, or it was left before it had finished."
        >
          <BackToPosition positionId={position.id} />
        </EmptyState>
      ) : error ? (
        <ErrorState
          title="The scan could not be loaded"
          message={messageOf(error)}
          onRetry={refetch}
        />
      ) : (
        <LoadingState label="Loading the scan" />
      )}
    </Screen>
  );
}
