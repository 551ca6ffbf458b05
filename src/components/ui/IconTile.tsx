import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../../constants/theme';
import type { Icon } from './icon';

export function IconTile({
  icon: TileIcon,
  tone = 'accent',
  size = 40,
}: {
  icon: Icon;
  tone?: Tone;
  size?: number;
}) {
  const { background, color } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor: background,
        },
      ]}
    >
      <TileIcon size={Math.round(size * 0.48)} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
