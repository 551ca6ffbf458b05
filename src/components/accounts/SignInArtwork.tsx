import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAR_ARTWORK_ASPECT_RATIO, CarArtwork } from '../artwork';

/** Fills the space that a screen has left, and stays empty when the keyboard or a notice would cut the car. */
export function SignInArtwork() {
  const [hasSpace, setHasSpace] = useState(false);
  return (
    <View
      style={styles.space}
      onLayout={({ nativeEvent: { layout } }) =>
        setHasSpace(layout.height >= layout.width / CAR_ARTWORK_ASPECT_RATIO)
      }
    >
      {hasSpace && (
        <View style={[StyleSheet.absoluteFill, styles.frame]}>
          <CarArtwork bodyType="sedan" paint="blue" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1 },
  frame: { justifyContent: 'center' },
});
