import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/theme';

/** The Carchi mark: a C drawn as a gauge whose needle rises. Same geometry as assets/app-icon.svg. */
export function BrandMark({ size = 28 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="29 29 50 50">
        <Path
          d="M60.5 36.1A19 19 0 1 0 69.6 64.9"
          fill="none"
          stroke={colors.accent}
          strokeWidth={9}
          strokeLinecap="round"
        />
        <Path
          d="M50.6 49.3L75 40.4Q77 40.6 76.2 42.4L56.6 59.2A5.8 5.8 0 0 1 50.6 49.3Z"
          fill={colors.text}
        />
      </Svg>
    </View>
  );
}
