import type { ReactElement } from 'react';
import type { Position } from '@/common/api/positions';
import { usePosition } from '@/src/hooks/positions';
import type { ScreenProps } from '@/src/utils/routes';
import { PositionForm } from './PositionForm';
import { PositionGone } from './PositionGone';

export function PositionFormScreen({
  navigation,
  route,
}: ScreenProps<'PositionForm'>): ReactElement {
  const { positionId, symbol } = route.params ?? {};
  const position = usePosition(positionId);
  if (positionId && !position) return <PositionGone />;

  const leave = ({ id }: Position): void => {
    // Someone who came with a symbol came to hedge it.
    if (symbol) navigation.replace('PositionDetail', { positionId: id });
    else navigation.popTo('Tabs', { screen: 'Positions' });
  };
  return <PositionForm position={position} symbol={symbol} onSaved={leave} />;
}
