import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { toastDismissed } from '../../store/toastSlice';
import { Row } from './Stack';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;

export function ToastHost() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(
        () => dispatch(toastDismissed()),
        TOAST_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast, dispatch]);

  if (!toast) {
    return null;
  }
  const ToastIcon = toast.tone === 'positive' ? CircleCheck : CircleAlert;
  return (
    <Row
      role="status"
      gap="md"
      style={[styles.toast, { top: top + spacing.xs }]}
    >
      <ToastIcon size={20} color={colors[toast.tone]} />
      <Text variant="label" style={styles.message}>
        {toast.message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
