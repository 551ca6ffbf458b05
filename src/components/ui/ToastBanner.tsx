import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useStore';
import { Row } from './Stack';
import { Text } from './Text';

export function ToastBanner() {
  const toast = useAppSelector(state => state.toast.current);
  const { top } = useSafeAreaInsets();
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
