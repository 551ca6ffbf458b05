import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const END_POINTS = {
  down: { x2: 0, y2: 1 },
  right: { x2: 1, y2: 0 },
  diagonal: { x2: 1, y2: 1 },
};

interface GradientFillProps {
  /** Colors are opaque: react-native-svg ignores the alpha channel of a stop color on the phone. */
  stops: Array<{ offset: number; color: string; opacity?: number }>;
  direction?: keyof typeof END_POINTS;
}

/** Fills its parent with a linear gradient. */
export function GradientFill({ stops, direction = 'down' }: GradientFillProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fill]}>
      {/* A percentage size on the Rect would stay at its first measurement when the parent resizes on a phone. */}
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            {...END_POINTS[direction]}
          >
            {stops.map(({ offset, color, opacity = 1 }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { pointerEvents: 'none' },
});
