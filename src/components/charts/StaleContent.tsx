import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { spacing } from '../../constants/theme';
import { useAnimatedNumber } from './motion';

const STALE_OPACITY = 0.45;

/** Dims the figures of the previous selection until the next ones arrive, so that the bars can move between them. */
export function StaleContent({
  isStale,
  children,
}: {
  isStale: boolean;
  children: ReactNode;
}) {
  const opacity = useAnimatedNumber(isStale ? STALE_OPACITY : 1);
  const animatedStyle = useAnimatedStyle(
    () => ({ opacity: opacity.value }),
    [opacity],
  );
  return (
    <Animated.View
      aria-busy={isStale}
      aria-disabled={isStale}
      style={[styles.content, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
