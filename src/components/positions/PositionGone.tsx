import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';

/** For a screen that was open when its position was deleted, as another device can do. */
export function PositionGone(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState icon="trash-2" title="This position was deleted">
        <Button
          label="Back to Positions"
          onPress={() => navigation.navigate('Tabs', { screen: 'Positions' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
