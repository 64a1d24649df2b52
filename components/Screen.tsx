import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { type Edge, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FooterBar } from './FooterBar';
import { Text } from './Text';
import { column, spacing, useTheme } from './theme';
import { usePullToRefresh } from './usePullToRefresh';

const EDGES = {
  /** Under the navigator's header. */
  stack: ['bottom'],
  /** With no header, above the tab bar. */
  tab: ['top'],
  /** With neither. */
  bare: ['top', 'bottom'],
} satisfies Record<string, Edge[]>;

interface ScreenProps {
  children: ReactNode;
  /** What surrounds the screen, and so which safe areas it must keep clear itself. */
  frame?: keyof typeof EDGES;
  /** A large title above the content. */
  title?: string;
  /** Stays under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Turns on pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

/** Every screen starts here: safe areas, the keyboard, scrolling and the centred column. */
export function Screen({
  children,
  frame = 'stack',
  title,
  footer,
  onRefresh,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const edges: Edge[] = EDGES[frame];
  const bottomInset = edges.includes('bottom') ? insets.bottom : 0;

  // The keyboard's position is given in the window, so the view must know how far down it starts.
  const root = useRef<View>(null);
  const [windowTop, setWindowTop] = useState(0);

  const refresh = usePullToRefresh(onRefresh);

  return (
    <View
      ref={root}
      onLayout={() => root.current?.measureInWindow((_x, y) => setWindowTop(y))}
      style={{
        flex: 1,
        backgroundColor: colors.ground,
        paddingTop: edges.includes('top') ? insets.top : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowTop}
        style={styles.fill}
      >
        <ScrollView
          // With its buttons in the footer, the content may hold nothing else for a keyboard to scroll by.
          tabIndex={footer ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
          ]}
          refreshControl={onRefresh && <RefreshControl {...refresh} />}
        >
          {title !== undefined && (
            <Text variant="largeTitle" heading={1}>
              {title}
            </Text>
          )}
          {children}
        </ScrollView>
        {footer ? <FooterBar bottomInset={bottomInset}>{footer}</FooterBar> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...column, flexGrow: 1, gap: spacing.xl, padding: spacing.lg },
});
