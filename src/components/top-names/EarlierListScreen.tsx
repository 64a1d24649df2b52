import type { ReactElement } from 'react';
import { formatDate } from '@/common/format';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/States';
import { useRecentLists } from '@/src/hooks/top-names';
import type { ScreenProps } from '@/src/utils/routes';
import { ListNotLoaded } from './ListNotLoaded';
import { RankedList } from './RankedList';
import { SubscribersOnly } from './SubscribersOnly';

export const EarlierListScreen = (props: ScreenProps<'EarlierList'>): ReactElement => (
  <SubscribersOnly>
    <Screen>
      <EarlierList {...props} />
    </Screen>
  </SubscribersOnly>
);

function EarlierList({ route, navigation }: ScreenProps<'EarlierList'>): ReactElement {
  const { data: lists, error, refetch } = useRecentLists();
  const list = lists?.find(({ id }) => id === route.params.listId);

  if (list) return <RankedList list={list} heading={formatDate(list.listDate)} />;
  if (lists) {
    return (
      <EmptyState
        icon="award"
        title="This list is no longer available"
        message="The publisher has replaced or withdrawn it, or it is over 30 days old."
      >
        <Button
          label="See the latest list"
          onPress={() => navigation.popTo('Tabs', { screen: 'TopNames' })}
        />
      </EmptyState>
    );
  }
  return <ListNotLoaded error={error} onRetry={refetch} />;
}
