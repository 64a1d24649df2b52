import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useLayoutEffect } from 'react';
import type { Position } from '@/common/api/positions';
import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useDeletePosition } from '@/src/hooks/positions';
import { valuationOf } from '@/src/utils/position-values';
import type { ScreenProps } from '@/src/utils/routes';
import { HedgeActions } from '../hedge/HedgeActions';
import { ScanHistory } from '../hedge/ScanHistory';
import { PositionFacts } from './PositionFacts';
import { ValueSummary } from './ValueSummary';
import { WithPosition } from './WithPosition';

type Props = ScreenProps<'PositionDetail'>;

export const PositionDetailScreen = ({ navigation, route }: Props): ReactElement => (
  <WithPosition id={route.params.positionId}>
    {(position) => <PositionDetail position={position} navigation={navigation} />}
  </WithPosition>
);

function PositionDetail({
  position,
  navigation,
}: Pick<Props, 'navigation'> & { position: Position }): ReactElement {
  const { id: positionId, symbol } = position;
  const queryClient = useQueryClient();
  const { askToDelete, isDeleting } = useDeletePosition();

  useLayoutEffect(() => {
    const editButton = (): ReactElement => (
      <Button
        variant="plain"
        label="Edit"
        accessibilityLabel="Edit position"
        onPress={() => navigation.navigate('PositionForm', { positionId })}
      />
    );
    navigation.setOptions({ title: symbol, headerRight: editButton });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, positionId, symbol]);

  const valuation = valuationOf([position]);
  const remove = async (): Promise<void> => {
    // The user may have moved on to another screen while the server was answering.
    if ((await askToDelete(position)) && navigation.isFocused()) navigation.popToTop();
  };
  return (
    <Screen onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      {valuation ? (
        <ValueSummary label={position.quote?.name ?? 'Value'} valuation={valuation} />
      ) : (
        <Notice
          tone="caution"
          message={`There is no price for ${symbol} right now, so its value is not shown.`}
        />
      )}
      {position.quote?.noLongerQuoted && (
        <Notice
          message={`${symbol} may have been renamed, bought or delisted. If it has a new symbol, edit the position.`}
        />
      )}
      <PositionFacts position={position} />
      <HedgeActions position={position} />
      <ScanHistory position={position} />
      <Group>
        <Row
          label="Delete position"
          icon="trash-2"
          action="loss"
          busy={isDeleting}
          onPress={remove}
        />
      </Group>
    </Screen>
  );
}
