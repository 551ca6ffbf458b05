import { useRef, type ReactNode, type RefObject } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import {
  useBottomInset,
  useBottomPadding,
  useIsTabScreen,
} from '../../hooks/useContentPadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useRevealFocusedInput } from '../../hooks/useRevealFocusedInput';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the back button and title. Tab screens have no header by default. */
  header?: ReactNode;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when the child is a list, which scrolls itself and applies `useBottomPadding`. */
  isScrollable?: boolean;
  /** The index of the child that stays at the top while the rest scrolls. */
  stickyChildIndex?: number;
  onRefresh?(): unknown;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  stickyChildIndex,
  onRefresh,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const bottomPadding = useBottomPadding();
  const isTabScreen = useIsTabScreen();
  const refreshControl = useRefreshControl(onRefresh);
  const ownScrollRef = useRef<ScrollView>(null);
  const activeScrollRef = scrollRef ?? ownScrollRef;
  const revealProps = useRevealFocusedInput(activeScrollRef);
  return (
    // Android does not resize an edge-to-edge window for the keyboard, so both platforms use padding.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so it may also cover the footer's inset.
      keyboardVerticalOffset={footer ? spacing.md - bottomInset : 0}
      style={[styles.screen, { paddingTop: top }]}
    >
      <OfflineBanner />
      {header ?? (!isTabScreen && <ScreenHeader {...headerProps} />)}
      {isScrollable ? (
        <ScrollView
          {...revealProps}
          ref={activeScrollRef}
          stickyHeaderIndices={
            stickyChildIndex === undefined ? undefined : [stickyChildIndex]
          }
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.section : bottomPadding },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.section,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
