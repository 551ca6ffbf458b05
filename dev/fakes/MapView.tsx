import { useEffect } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '../../src/services/device/types';

export function MapView({ onUnavailable, style }: MapViewProps) {
  useEffect(() => onUnavailable?.(), [onUnavailable]);
  return <View style={style} />;
}
