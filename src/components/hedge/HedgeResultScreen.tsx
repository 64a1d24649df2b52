import type { ReactElement } from 'react';
import type { Position } from '../../../common/api/positions';
import { usePosition } from '../../hooks/usePositions';
import { useStoredScan } from '../../hooks/useStoredScan';
import type { ScreenProps } from '../../utils/routes';
import { PositionGone } from '../positions/PositionGone';
import { NewScan } from './NewScan';
import { ScanResult } from './ScanResult';

export function HedgeResultScreen({ route: { params } }: ScreenProps<'HedgeResult'>): ReactElement {
  const position = usePosition(params.positionId);
  if (!position) return <PositionGone />;
  return 'request' in params ? (
    <NewScan position={position} choice={params.request} />
  ) : (
    <EarlierScan key={params.scanId} position={position} scanId={params.scanId} />
  );
}

function EarlierScan({ position, scanId }: { position: Position; scanId: string }): ReactElement {
  const scan = useStoredScan(position.id, scanId);
  // Scans leave the cache only with their position.
  return scan ? <ScanResult scan={scan} position={position} isEarlier /> : <PositionGone />;
}
