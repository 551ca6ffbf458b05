import { StyleSheet, View } from 'react-native';
import {
  colors,
  radii,
  spacing,
  tones,
  type Tone,
} from '../../constants/theme';
import type { Icon } from './icon';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'neutral',
  icon: BadgeIcon,
}: {
  label: string;
  tone?: Tone;
  icon?: Icon;
}) {
  const { background, color } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {BadgeIcon && (
        <BadgeIcon size={12} strokeWidth={2.5} color={colors[color]} />
      )}
      <Text variant="micro" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
