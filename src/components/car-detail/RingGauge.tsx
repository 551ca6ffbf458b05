import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import {
  colors,
  MAXIMUM_FONT_SCALE,
  type ColorName,
} from '../../constants/theme';

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface RingGaugeProps {
  /** Grows with the system text size, because the ring encloses text. */
  size: number;
  /** Each arc runs clockwise from the top to `fraction`, over the arcs before it. */
  arcs: Array<{ fraction: number; color: ColorName }>;
  children: ReactNode;
}

export function RingGauge({ size, arcs, children }: RingGaugeProps) {
  const { fontScale } = useWindowDimensions();
  const diameter = size * Math.min(fontScale, MAXIMUM_FONT_SCALE);
  return (
    <View style={[styles.gauge, { width: diameter, height: diameter }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={diameter} height={diameter} viewBox="-50 -50 100 100">
          {[{ fraction: 1, color: 'borderStrong' } as const, ...arcs].map(
            ({ fraction, color }, index) => (
              <Circle
                key={index}
                r={RADIUS}
                fill="none"
                stroke={colors[color]}
                strokeWidth={8}
                strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
              />
            ),
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
