import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii } from '../../constants/theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
}

/** A pulsing block. Reanimated stops the pulse when the system reduces motion. */
export function Skeleton({
  height,
  width = '100%',
  radius = height > 48 ? 'card' : 'small',
}: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: 800 }), -1, true);
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(
    () => ({ opacity: opacity.value }),
    [opacity],
  );
  return (
    <Animated.View
      style={[
        {
          height,
          width,
          borderRadius: radii[radius],
          backgroundColor: colors.skeleton,
        },
        pulseStyle,
      ]}
    />
  );
}
