import type { ReactElement } from 'react';
import type { Position } from '@/common/api/positions';
import type { ScreenProps } from '@/src/utils/routes';
import { PositionForm } from './PositionForm';
import { WithPosition } from './WithPosition';

export function PositionFormScreen({
  navigation,
  route,
}: ScreenProps<'PositionForm'>): ReactElement {
  const { positionId, symbol } = route.params ?? {};

  const leave = ({ id }: Position): void => {
    // Someone who came with a symbol came to hedge it.
    if (symbol) navigation.replace('PositionDetail', { positionId: id });
    else navigation.popTo('Tabs', { screen: 'Positions' });
  };
  if (!positionId) return <PositionForm symbol={symbol} onSaved={leave} />;
  return (
    <WithPosition id={positionId}>
      {(position) => <PositionForm position={position} onSaved={leave} />}
    </WithPosition>
  );
}
