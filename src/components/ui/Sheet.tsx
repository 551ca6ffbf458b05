import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { colors, radii, spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useContentPadding';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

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
  // A Modal covers every screen, including the Sign in that a 401 opens.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isVisible && isFocused}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          entering={SlideInDown.duration(220)}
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
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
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
