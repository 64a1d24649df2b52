import { setStringAsync } from 'expo-clipboard';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scan } from '@/common/api/scans';
import { Button } from '@/components/Button';
import { spacing } from '@/components/theme';
import { ToolButton } from '@/components/ToolButton';
import { useSaveScan } from '@/src/hooks/scans';
import { showToast } from '@/src/utils/toast';

interface ResultActionsProps {
  scan: Scan;
  /** The text for a broker, if there is an order that can still be placed. */
  order: string | null;
  isSharing: boolean;
  onShare: () => void;
}

async function copyOrder(order: string): Promise<void> {
  const wasCopied = await setStringAsync(order).catch(() => false);
  if (wasCopied) showToast('Order copied. Nothing has been placed.', 'success');
  else showToast('The order could not be copied. Try again.');
}

export function ResultActions({
  scan,
  order,
  isSharing,
  onShare,
}: ResultActionsProps): ReactElement {
  const { isSaved, isPending, toggle } = useSaveScan(scan);
  const save: Pick<
    ComponentProps<typeof ToolButton>,
    'icon' | 'caption' | 'accessibilityLabel'
  > = isSaved
    ? { icon: 'check', caption: 'Saved', accessibilityLabel: 'Saved. Remove from saved' }
    : { icon: 'bookmark', caption: 'Save', accessibilityLabel: 'Save' };

  return (
    <View style={styles.actions}>
      <ToolButton {...save} busy={isPending} onPress={toggle} />
      <ToolButton
        icon="share"
        caption="Share"
        accessibilityLabel="Share as image"
        busy={isSharing}
        onPress={onShare}
      />
      {order !== null && (
        <View style={styles.main}>
          <Button label="Copy order" onPress={() => copyOrder(order)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.xs,
  },
  main: { flex: 1, marginLeft: spacing.sm },
});
