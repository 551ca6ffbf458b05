import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?(): void;
  isLarge?: boolean;
  /** Removes the padding and the gap, for pictures and rows that reach the edge. */
  isFlush?: boolean;
}

export function Card({
  onPress,
  isLarge,
  isFlush,
  style,
  ...props
}: CardProps) {
  const cardStyle = [
    styles.card,
    isLarge && styles.large,
    !isFlush && styles.padded,
    style,
  ];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  large: { borderRadius: radii.cardLarge },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
});
