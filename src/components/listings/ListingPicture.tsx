import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../constants/theme';
import { useApiBaseUrl, useDeviceAdapters } from '../../hooks/useServices';
import { useIsOffline } from '../../hooks/useStore';
import type { ListingSummary } from '../../services/api/generated';
import { CarArtwork, type Paint } from '../artwork';

const PAINTS: Record<ListingSummary['color'], Paint> = {
  white: 'white',
  silver: 'silver',
  gray: 'graphite',
  black: 'black',
  blue: 'blue',
  red: 'red',
  green: 'green',
  beige: 'sand',
  brown: 'sand',
  orange: 'red',
  yellow: 'sand',
};

interface ListingPictureProps {
  listing: Pick<ListingSummary, 'bodyType' | 'color' | 'thumbnailUrl'>;
  /** The photo's path. Defaults to the listing's thumbnail. */
  url?: string;
  /** Gives the picture its size. */
  style: StyleProp<ViewStyle>;
}

/** Artwork replaces a photo that fails. Offline it is drawn beneath the photo, which may be in the image cache. */
export function ListingPicture({
  listing,
  url = listing.thumbnailUrl,
  style,
}: ListingPictureProps) {
  const { RemoteImage } = useDeviceAdapters();
  const uri = useApiBaseUrl() + url;
  const isOffline = useIsOffline();
  // A change of address or connectivity starts a new attempt.
  const attemptKey = `${uri} ${isOffline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState('');
  const hasFailed = failedAttemptKey === attemptKey;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {(hasFailed || isOffline) && (
        <CarArtwork
          bodyType={listing.bodyType}
          paint={PAINTS[listing.color]}
          hasBackdrop
          style={StyleSheet.absoluteFill}
        />
      )}
      {!hasFailed && (
        <RemoteImage
          key={attemptKey}
          uri={uri}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceRaised },
});
