import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent and lets its text wrap. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps) {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  canWrap,
  style,
  ...props
}: StackProps & { canWrap?: boolean }) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: canWrap ? 'wrap' : 'nowrap',
  };
  return <Column gap={gap} align={align} {...props} style={[layout, style]} />;
}
