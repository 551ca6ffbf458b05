import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const CHART_TIMING = { duration: 520, easing: Easing.bezier(0.3, 0, 0.1, 1) };

/** Follows `target` from `initialValue`. Reanimated skips the transition when the system reduces motion. */
export function useAnimatedNumber(
  target: number,
  initialValue = target,
): SharedValue<number> {
  const animatedNumber = useSharedValue(initialValue);
  useEffect(() => {
    animatedNumber.value = withTiming(target, CHART_TIMING);
  }, [animatedNumber, target]);
  return animatedNumber;
}
