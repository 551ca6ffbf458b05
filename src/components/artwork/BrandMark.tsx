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
          d="M51.4 49.2L75.2 40.2A1.1 1.1 0 0 1 76.3 42.1L57.2 58.4A5.45 5.45 0 0 1 51.4 49.2Z"
          fill={colors.text}
        />
      </Svg>
    </View>
  );
}
