import { StyleSheet } from 'react-native';
import { colors, radii, sizes, type ColorName } from '../../constants/theme';
import type { Icon } from './icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: Icon;
  label: string;
  color?: ColorName;
  background?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  color = 'text',
  background = 'surface',
  isFilled,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      <ButtonIcon
        size={20}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
