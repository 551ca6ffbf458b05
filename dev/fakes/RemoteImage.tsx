import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import type { RemoteImageProps } from '../../src/services/device/types';

/** An <img> cannot send headers, so an authorised image is fetched into an object URL. */
export function RemoteImage({
  uri,
  headers,
  resizeMode = 'cover',
  accessibilityLabel = '',
  onError,
  style,
}: RemoteImageProps) {
  const authorization = headers?.Authorization;
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    if (authorization) {
      fetch(uri, { headers: { Authorization: authorization } })
        .then(response => response.blob())
        .then(
          blob => setObjectUrl(URL.createObjectURL(blob)),
          () => reportError(),
        );
    }
  }, [uri, authorization]);

  const source = authorization ? objectUrl : uri;
  const imageStyle = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: resizeMode,
    borderRadius: 'inherit',
  } as const;
  return (
    <View style={style}>
      {source && (
        <img
          src={source}
          alt={accessibilityLabel}
          draggable={false}
          onError={onError}
          style={imageStyle}
        />
      )}
    </View>
  );
}
