import { memo, useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { CAR_ARTWORK_ASPECT_RATIO, drawCar } from './drawCar';
import type { Paint } from './paints';
import type { BodyType } from './types';

interface CarArtworkProps {
  bodyType: BodyType;
  paint?: Paint;
  /** Adds a studio that covers the whole view, whichever size `style` gives it. */
  hasBackdrop?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A decorative side view. Its height follows CAR_ARTWORK_ASPECT_RATIO unless `style` sets one. */
export const CarArtwork = memo(function CarArtworkView({
  bodyType,
  paint = 'silver',
  hasBackdrop,
  style,
}: CarArtworkProps) {
  const idPrefix = useId();
  const backdrop = hasBackdrop ? 'dark' : undefined;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={styles.spacer} />
      <View style={StyleSheet.absoluteFill}>
        <SvgXml
          xml={drawCar({ bodyType, paint, backdrop, idPrefix })}
          width="100%"
          height="100%"
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', pointerEvents: 'none' },
  spacer: { width: '100%', aspectRatio: CAR_ARTWORK_ASPECT_RATIO },
});
