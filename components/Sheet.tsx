import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ContextType, type ReactElement, type ReactNode, useRef } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InputContext } from './Field';
import { IconButton } from './IconButton';
import { SheetInput } from './SheetInput';
import { Text } from './Text';
import { column, radius, spacing, useTheme } from './theme';
import { Toasts } from './Toasts';

const SHEET_INPUT = { Input: SheetInput } as ContextType<typeof InputContext>;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is rendered. The modal around it keeps focus inside, and
 * closes it on Escape or Android's back button.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const close = (): void => sheet.current?.close();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      {/* Takes a browser's first focus, which would otherwise scroll to the still rising sheet. */}
      <GestureHandlerRootView tabIndex={-1} style={styles.root}>
        <BottomSheet
          ref={sheet}
          onClose={onClose}
          enablePanDownToClose
          // A sideways drag belongs to a slider in the sheet.
          activeOffsetY={[-spacing.sm, spacing.sm]}
          failOffsetX={[-spacing.sm, spacing.sm]}
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.sm}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              <View style={styles.titleLine}>
                <Text variant="title" heading={1} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="x" label="Close" onPress={close} />
              </View>
              <InputContext value={SHEET_INPUT}>{children}</InputContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        {/* The app's own toasts would appear under the modal. */}
        <Toasts />
      </GestureHandlerRootView>
    </Modal>
  );
}

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
  />
);

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[style, styles.untouchable]}>
      <View style={[styles.background, { backgroundColor: colors.surface }]} />
    </View>
  );
}

function Handle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
  root: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  untouchable: { pointerEvents: 'none' },
  background: {
    ...column,
    flex: 1,
    borderTopLeftRadius: radius.group,
    borderTopRightRadius: radius.group,
  },
  handle: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: spacing.xs,
  },
  content: { ...column, gap: spacing.lg, paddingHorizontal: spacing.lg },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.sm,
    marginRight: -spacing.sm,
  },
  title: { flex: 1 },
});
