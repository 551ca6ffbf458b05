import Mic from 'lucide-react-native/icons/mic';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, spacing, tones } from '../../constants/theme';

/** A microphone in a pulsing halo. Reanimated stops the pulse when the system reduces motion. */
export function ListeningIndicator() {
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.value = withRepeat(withTiming(1.22, { duration: 700 }), -1, true);
  }, [scale]);
  const pulseStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: scale.value }] }),
    [scale],
  );
  return (
    <View aria-hidden style={styles.halo}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.halo, pulseStyle]}
      />
      <View style={styles.microphone}>
        <Mic size={32} color={colors.onAccent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: tones.accent.background,
  },
  microphone: {
    padding: 20,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
