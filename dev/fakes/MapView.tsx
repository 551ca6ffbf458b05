import { useEffect, useState, type MouseEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../src/components/ui/Text';
import { Touchable } from '../../src/components/ui/Touchable';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../src/constants/theme';
import type { MapMarker, MapViewProps } from '../../src/services/device/types';
import { readDeviceState } from './deviceState';
import {
  frameMarkers,
  isInView,
  projectCoordinates,
  unprojectPoint,
  type Camera,
  type Size,
} from './mapCamera';
import { MapTerrain } from './MapTerrain';

const PIN_PATH =
  'M22 44C22 44 9 30.5 9 21a13 13 0 0 1 26 0C35 30.5 22 44 22 44Z';
const FILL_PARENT = { position: 'absolute', inset: 0 } as const;
const PIN_STYLE = { overflow: 'visible' } as const;

function Pin({ label, isSelected }: MapMarker) {
  return (
    <>
      <svg aria-hidden width={44} height={44} style={PIN_STYLE}>
        {isSelected && (
          <ellipse
            cx={22}
            cy={44}
            rx={20}
            ry={10}
            fill={applyOpacity(colors.accent, 0.22)}
          />
        )}
        <ellipse cx={22} cy={44} rx={6} ry={3} fill={colors.scrim} />
        <path
          d={PIN_PATH}
          fill={isSelected ? colors.accent : colors.text}
          stroke={colors.background}
          strokeWidth={1.5}
        />
        <circle cx={22} cy={21} r={5} fill={colors.onAccent} />
      </svg>
      {!!label && (
        <View style={styles.label}>
          <Text variant="micro" numberOfLines={1}>
            {label}
          </Text>
        </View>
      )}
    </>
  );
}

/** Frames several markers, and follows a single one only when it leaves the view. */
function useCamera(markers: MapMarker[], size: Size): Camera {
  const framedCamera = frameMarkers(markers, size);
  const [camera, setCamera] = useState(framedCamera);
  if (markers.length !== 1) {
    return framedCamera;
  }
  const isCentered =
    camera.lat === framedCamera.lat && camera.lng === framedCamera.lng;
  if (!isCentered && !isInView(framedCamera, camera, size)) {
    setCamera(framedCamera);
  }
  return camera;
}

export function MapView({
  markers,
  accessibilityLabel,
  onPress,
  onMarkerPress,
  onUnavailable,
  style,
}: MapViewProps) {
  const [isAvailable] = useState(() => readDeviceState().isMapAvailable);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const camera = useCamera(markers, size);

  useEffect(() => {
    if (!isAvailable) {
      onUnavailable?.();
    }
  }, [isAvailable, onUnavailable]);

  function reportPress({ nativeEvent }: MouseEvent) {
    const point = {
      x: nativeEvent.offsetX - size.width / 2,
      y: nativeEvent.offsetY - size.height / 2,
    };
    onPress?.(unprojectPoint(point, camera));
  }

  function renderMarker(marker: MapMarker) {
    const { x, y } = projectCoordinates(marker, camera);
    const position = {
      transform: [{ translateX: x }, { translateY: y }],
      zIndex: marker.isSelected ? 1 : 0,
    };
    return onMarkerPress ? (
      <Touchable
        key={marker.id}
        aria-label={marker.label ?? marker.id}
        onPress={() => onMarkerPress(marker.id)}
        style={[styles.marker, position]}
      >
        <Pin {...marker} />
      </Touchable>
    ) : (
      <View key={marker.id} style={[styles.marker, styles.inert, position]}>
        <Pin {...marker} />
      </View>
    );
  }

  if (!isAvailable) {
    return <View style={style} />;
  }
  return (
    <View
      style={[styles.map, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <MapTerrain {...size} seed={camera.lat + camera.lng} />
      <div
        role="img"
        aria-label={accessibilityLabel}
        onClick={reportPress}
        style={FILL_PARENT}
      />
      {markers.map(renderMarker)}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.surface },
  // The tip of the pin is at the centre of the map before the marker's translation.
  marker: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget,
    alignItems: 'center',
  },
  inert: { pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
});
