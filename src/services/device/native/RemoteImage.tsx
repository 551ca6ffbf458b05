import FastImage, { type FastImageProps } from '@d11/react-native-fast-image';
import type { RemoteImageProps } from '../types';

export function RemoteImage({
  uri,
  headers,
  resizeMode = 'cover',
  accessibilityLabel,
  onError,
  style,
}: RemoteImageProps) {
  return (
    <FastImage
      source={{ uri, headers }}
      resizeMode={resizeMode}
      accessible={!!accessibilityLabel}
      accessibilityLabel={accessibilityLabel}
      onError={onError}
      style={style as FastImageProps['style']}
    />
  );
}
