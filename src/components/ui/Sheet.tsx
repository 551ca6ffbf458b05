import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useContentPadding';
import { useRevealFocusedInput } from '../../hooks/useRevealFocusedInput';
import { AppModal } from './AppModal';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

/** SlideInDown would end at the position measured on mount, which loaded content or the keyboard changes. */
function SlidingPanel({ style, ...props }: ViewProps) {
  const offset = useSharedValue(useWindowDimensions().height);
  useEffect(() => {
    offset.value = withTiming(0, { duration: 220 });
  }, [offset]);
  const slideStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: offset.value }] }),
    [offset],
  );
  return <Animated.View {...props} style={[style, slideStyle]} />;
}

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const scrollRef = useRef<ScrollView>(null);
  const revealProps = useRevealFocusedInput(scrollRef);
  return (
    <AppModal isVisible={isVisible} label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.md - bottomInset}
        style={styles.backdrop}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <SlidingPanel
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: bottomInset }]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon={X}
              label={t('common.close')}
              background="surfaceRaised"
              onPress={onClose}
            />
          </Row>
          <ScrollView
            {...revealProps}
            ref={scrollRef}
            alwaysBounceVertical={false}
            indicatorStyle="white"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </SlidingPanel>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radii.cardLarge,
    borderTopRightRadius: radii.cardLarge,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { padding: spacing.page, paddingBottom: spacing.sm },
  title: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
  },
});
