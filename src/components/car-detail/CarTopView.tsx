import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors, type ColorName } from '../../constants/theme';

const BODY =
  'M50 4C68 4 82 10 85 26L87 44V62L96 66Q98 72 94 73L87 71V166L85 188C83 202 68 206 50 206S17 202 15 188L13 166V71L6 73Q2 72 4 66L13 62V44L15 26C18 10 32 4 50 4Z';
const GLASS =
  'M21 68Q50 52 79 68L73 93Q50 86 27 93ZM28 153Q50 158 72 153L76 174Q50 184 24 174ZM18 78L24 98V122H18ZM18 125H24V150L19 164ZM82 78L76 98V122H82ZM82 125H76V150L81 164ZM35 99H65Q67 99 67 101V116Q67 118 65 118H35Q33 118 33 116V101Q33 99 35 99Z';
const CREASES = 'M25 60Q26 30 34 14M75 60Q74 30 66 14M27 93V153M73 93V153';
const HEADLAMPS = 'M19 24Q22 13 33 10M81 24Q78 13 67 10';
const TAIL_LAMPS = 'M20 193Q28 202 50 202T80 193';

/** `wheelColors` is ordered front left, front right, rear left, rear right. */
export function CarTopView({ wheelColors }: { wheelColors: ColorName[] }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 100 210">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
            <Stop offset={0} stopColor={colors.surfaceRaised} />
            <Stop offset={0.3} stopColor={colors.chartBar} />
            <Stop offset={0.7} stopColor={colors.chartBar} />
            <Stop offset={1} stopColor={colors.surfaceRaised} />
          </LinearGradient>
        </Defs>
        {wheelColors.map((color, index) => (
          <Rect
            key={index}
            x={index % 2 === 0 ? 7 : 79}
            y={index < 2 ? 28 : 150}
            width={14}
            height={30}
            rx={4}
            fill={colors[color]}
          />
        ))}
        <Path
          d={BODY}
          fill={`url(#${gradientId})`}
          stroke={colors.borderStrong}
        />
        <Path d={GLASS} fill={colors.background} fillOpacity={0.85} />
        <Path d={CREASES} fill="none" stroke={colors.borderStrong} />
        <Path d={HEADLAMPS} fill="none" stroke={colors.text} strokeWidth={2} />
        <Path
          d={TAIL_LAMPS}
          fill="none"
          stroke={colors.favorite}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '33%', height: 232 },
});
