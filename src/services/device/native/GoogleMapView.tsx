import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { colors, fontFamilies, radii } from '../../../constants/theme';
import type { Coordinates, MapViewProps } from '../types';

// The SDK has no error event; without Play services it never becomes ready.
const READY_TIMEOUT_MS = 10_000;
const REGION_SPAN = { latitudeDelta: 0.012, longitudeDelta: 0.012 };
const FIT_OPTIONS = {
  edgePadding: { top: 48, right: 48, bottom: 48, left: 48 },
  animated: false,
};

const DARK_MAP_STYLE = [
  { elementType: 'geometry', stylers: [{ color: colors.surface }] },
  {
    elementType: 'labels.text.fill',
    stylers: [{ color: colors.text }, { lightness: -35 }],
  },
  {
    elementType: 'labels.text.stroke',
    stylers: [{ color: colors.background }],
  },
  {
    featureType: 'road',
    elementType: 'geometry',
    stylers: [{ color: colors.surfaceRaised }, { lightness: 8 }],
  },
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ color: colors.accentDeep }, { lightness: -60 }],
  },
];

function toLatLng({ lat, lng }: Coordinates) {
  return { latitude: lat, longitude: lng };
}

async function frameMarkers(
  map: MapView,
  markers: Coordinates[],
): Promise<void> {
  const [marker] = markers;
  if (markers.length > 1) {
    map.fitToCoordinates(markers.map(toLatLng), FIT_OPTIONS);
  } else if (marker) {
    const { northEast, southWest } = await map.getMapBoundaries();
    const isVisible =
      marker.lat > southWest.latitude &&
      marker.lat < northEast.latitude &&
      marker.lng > southWest.longitude &&
      marker.lng < northEast.longitude;
    if (!isVisible) {
      map.animateToRegion({ ...toLatLng(marker), ...REGION_SPAN });
    }
  }
}

export function GoogleMapView({
  markers,
  accessibilityLabel,
  onPress,
  onMarkerPress,
  onUnavailable,
  style,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const positionsKey = markers.map(({ lat, lng }) => `${lat},${lng}`).join();
  const reportUnavailable = useEffectEvent(() => onUnavailable?.());
  // The call rejects when the map unmounts meanwhile.
  const updateCamera = useEffectEvent(
    () =>
      mapRef.current &&
      frameMarkers(mapRef.current, markers).catch(() => undefined),
  );

  useEffect(() => {
    if (!isReady) {
      const timer = setTimeout(() => reportUnavailable(), READY_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
    updateCamera();
  }, [isReady, positionsKey]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={accessibilityLabel}
      initialRegion={markers[0] && { ...toLatLng(markers[0]), ...REGION_SPAN }}
      customMapStyle={DARK_MAP_STYLE}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent: { action, coordinate } }) =>
        action !== 'marker-press' &&
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      style={style}
    >
      {markers.map(marker => (
        <Marker
          key={marker.id}
          coordinate={toLatLng(marker)}
          pinColor={colors.accent}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          {!!marker.label && (
            <View
              style={[
                styles.marker,
                marker.isSelected && styles.selectedMarker,
              ]}
            >
              <Text allowFontScaling={false} style={styles.label}>
                {marker.label}
              </Text>
            </View>
          )}
        </Marker>
      ))}
    </MapView>
  );
}

/** For a build without an API key, in which the Google Maps SDK would crash on mount. */
export function UnavailableMapView({ onUnavailable }: MapViewProps) {
  useEffect(() => {
    onUnavailable?.();
  }, [onUnavailable]);
  return null;
}

const styles = StyleSheet.create({
  marker: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  selectedMarker: { backgroundColor: colors.accent },
  label: {
    fontFamily: fontFamilies.figures.bold,
    fontSize: 13,
    color: colors.onAccent,
  },
});
