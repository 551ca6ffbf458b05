import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** `checkbox` for one of several choices, `radio` for an exclusive one, `button` to open a sheet. */
  role?: 'checkbox' | 'radio' | 'button';
  trailingIcon?: Icon;
  /** Drops the outline, for a row that ranks below another row of chips. */
  isSubtle?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  isSelected = false,
  role = 'radio',
  trailingIcon: TrailingIcon,
  isSubtle,
  ...props
}: ChipProps) {
  const restingColor = isSubtle ? 'textSecondary' : 'text';
  const color = isSelected ? 'accent' : restingColor;
  return (
    <Touchable
      {...props}
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isSubtle && styles.subtle,
          isSelected && styles.selected,
        ]}
      >
        {isSelected && role !== 'button' && (
          <Check size={14} strokeWidth={3} color={colors.accent} />
        )}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon size={14} color={colors[color]} />}
      </View>
    </Touchable>
  );
}

/** Wraps chips over several lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

/** Scrolls chips horizontally, extending through the page margins. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  subtle: { borderColor: colors.transparent, borderRadius: radii.small },
  selected: {
    borderColor: colors.accent,
    backgroundColor: tones.accent.background,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
