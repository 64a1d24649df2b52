import type { ReactElement } from 'react';
import type { Position } from '@/common/api/positions';
import { usePosition } from '@/src/hooks/positions';
import { useStoredScan } from '@/src/hooks/scans';
import type { ScreenProps, StackRoutes } from '@/src/utils/routes';
import { PositionGone } from '../positions/PositionGone';
import { NewScan } from './NewScan';
import { ScanResult } from './ScanResult';

export function HedgeResultScreen({ route: { params } }: ScreenProps<'HedgeResult'>): ReactElement {
  const position = usePosition(params.positionId);
  if (!position) return <PositionGone />;
  return <StoredOrNewScan key={params.scanId} position={position} params={params} />;
}

interface StoredOrNewScanProps {
  position: Position;
  params: StackRoutes['HedgeResult'];
}

/** A browser's Forward button returns here with a request that has been run already. */
function StoredOrNewScan({ position, params }: StoredOrNewScanProps): ReactElement {
  const { scanId, request } = params;
  const scan = useStoredScan(position.id, scanId);
  if (scan) return <ScanResult scan={scan} position={position} isEarlier />;
  if (request) return <NewScan scanId={scanId} position={position} choice={request} />;
  // Scans leave the cache only with their position.
  return <PositionGone />;
}
