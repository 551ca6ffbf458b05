import { StyleSheet, View } from 'react-native';
import { CarArtwork } from '../artwork';

/** A van and an SUV behind a sedan. */
export function FleetArtwork() {
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.rearCar, styles.left]}>
        <CarArtwork bodyType="van" paint="graphite" />
      </View>
      <View style={[styles.rearCar, styles.right]}>
        <CarArtwork bodyType="largeSuv" paint="blue" />
      </View>
      <View style={styles.frontCar}>
        <CarArtwork bodyType="sedan" paint="white" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 2.6, justifyContent: 'flex-end', alignItems: 'center' },
  rearCar: { position: 'absolute', top: 0, width: '54%' },
  left: { left: '-3%' },
  right: { right: '-3%' },
  frontCar: { width: '76%' },
});
