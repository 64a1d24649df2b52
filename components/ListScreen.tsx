import { type ReactElement, type ReactNode, useCallback } from 'react';
import { FlatList, type ListRenderItem, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListedRow } from './ListedRow';
import { column, spacing } from './theme';
import { usePullToRefresh } from './usePullToRefresh';

interface ListScreenProps<Item> {
  /** Above the tab bar, or under the navigator's header. */
  frame?: 'tab' | 'stack';
  /** Scrolls with the list, above it. */
  header: ReactNode;
  items: Item[];
  /** Keep it stable, or every row on screen is drawn again with each change. */
  renderRow: (item: Item) => ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** A screen that is one long Group, and draws only the rows near the screen. */
export function ListScreen<Item extends { id: string }>({
  frame = 'tab',
  header,
  items,
  renderRow,
  onRefresh,
}: ListScreenProps<Item>): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isTab = frame === 'tab';
  const pull = usePullToRefresh(onRefresh);
  const lastIndex = items.length - 1;

  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => (
      <ListedRow isFirst={index === 0} isLast={index === lastIndex}>
        {renderRow(item)}
      </ListedRow>
    ),
    [lastIndex, renderRow],
  );

  return (
    <View style={{ flex: 1, paddingTop: isTab ? top : 0, paddingLeft: left, paddingRight: right }}>
      <FlatList
        data={items}
        renderItem={renderItem}
        windowSize={7}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xl + (isTab ? 0 : bottom) },
        ]}
        refreshControl={<RefreshControl {...pull} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...column, padding: spacing.lg },
  header: { gap: spacing.lg, marginBottom: spacing.xl },
});
