import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useStore';
import type { Icon } from './icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const APPEARANCES = {
  primary: { background: colors.accent, color: 'onAccent' },
  secondary: { background: colors.surfaceRaised, color: 'text' },
  destructive: { background: tones.negative.background, color: 'negative' },
  plain: { background: colors.transparent, color: 'accent' },
} as const;
// Dimming a filled button would leave its label illegible.
const DISABLED_APPEARANCE = {
  background: colors.surfaceRaised,
  color: 'textTertiary',
} as const;

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof APPEARANCES;
  icon?: Icon;
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: ButtonIcon,
  isCompact,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const isGrayedOut = variant !== 'plain' && disabled && !isBusy;
  const { background, color } = isGrayedOut
    ? DISABLED_APPEARANCE
    : APPEARANCES[variant];
  return (
    <Touchable
      aria-label={label}
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        { backgroundColor: background },
        isCompact && styles.compact,
        isBusy && styles.busy,
        isGrayedOut && styles.opaque,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        ButtonIcon && <ButtonIcon size={18} color={colors[color]} />
      )}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A button that writes to the server, and is therefore disabled offline. */
export function SubmitButton({ disabled, ...props }: ButtonProps) {
  return <Button {...props} disabled={useIsOffline() || disabled} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  opaque: { opacity: 1 },
  busy: { opacity: 0.8 },
  label: { flexShrink: 1 },
});
