import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { useAnimatedNumber } from './motion';
import { getBarLength } from './scale';
import { useMeasuredLength } from './useMeasuredLength';

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const CORNER_RADIUS = 5;

interface HorizontalBarProps {
  /** The value over the largest value of the chart, 0–1. */
  fraction: number;
  isHighlighted: boolean;
  height?: number;
}

/** A bar that grows from the left edge and fills the remaining width of a row at `fraction` 1. */
export function HorizontalBar({
  fraction,
  isHighlighted,
  height = 14,
}: HorizontalBarProps) {
  const gradientId = useId();
  const [axisLength, measureAxis] = useMeasuredLength('width');
  const animatedFraction = useAnimatedNumber(fraction, 0);
  // The left corners lie outside the viewport, so the bar is square at its baseline.
  const animatedProps = useAnimatedProps(
    () => ({
      width: getBarLength(animatedFraction.value, axisLength) + CORNER_RADIUS,
    }),
    [animatedFraction, axisLength],
  );
  return (
    <View aria-hidden onLayout={measureAxis} style={[styles.axis, { height }]}>
      <Svg width={axisLength} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
            <Stop offset={0} stopColor={colors.accentDeep} />
            <Stop offset={1} stopColor={colors.accent} />
          </LinearGradient>
        </Defs>
        <Rect
          x={-CORNER_RADIUS}
          width={axisLength + CORNER_RADIUS}
          height={height}
          rx={CORNER_RADIUS}
          fill={colors.border}
        />
        <AnimatedRect
          animatedProps={animatedProps}
          x={-CORNER_RADIUS}
          height={height}
          rx={CORNER_RADIUS}
          fill={isHighlighted ? `url(#${gradientId})` : colors.chartBar}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flex: 1 },
});
