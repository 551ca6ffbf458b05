import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import type { ListingDetail } from '../../services/api/generated';
import { useMeasuredLength } from '../charts/useMeasuredLength';
import { ListingPicture } from '../listings/ListingPicture';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Column, Row, Text, Touchable } from '../ui';

export const GALLERY_ASPECT_RATIO = 4 / 3;

export function CarGallery({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const { photos } = listing;
  const pagerRef = useRef<ScrollView>(null);
  const [width, measureLayout] = useMeasuredLength(
    'width',
    useWindowDimensions().width,
  );
  const [activeIndex, setActiveIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  function trackPage({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    setActiveIndex(Math.min(Math.max(index, 0), photos.length - 1));
  }

  return (
    <Column onLayout={measureLayout} style={styles.gallery}>
      <Column>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={trackPage}
        >
          {photos.map(({ url, thumbnailUrl }, index) => (
            <Touchable
              key={index}
              aria-label={t('carDetail.gallery.zoom', { number: index + 1 })}
              onPress={() => setViewerIndex(index)}
            >
              {/* Only the visible photo and its neighbors load at full size. */}
              <ListingPicture
                listing={listing}
                url={Math.abs(index - activeIndex) <= 1 ? url : thumbnailUrl}
                style={{ width, height: width / GALLERY_ASPECT_RATIO }}
              />
            </Touchable>
          ))}
        </ScrollView>
        <Row aria-hidden style={styles.counter}>
          <ZoomIn size={14} color={colors.text} />
          <Text variant="micro" hasFigures>
            {activeIndex + 1} / {photos.length}
          </Text>
        </Row>
      </Column>
      {photos.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.thumbnails}
        >
          {photos.map(({ thumbnailUrl }, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-label={t('photos.photo', { number: index + 1 })}
              aria-checked={index === activeIndex}
              onPress={() => pagerRef.current?.scrollTo({ x: index * width })}
              style={[styles.frame, index === activeIndex && styles.active]}
            >
              <ListingPicture
                listing={listing}
                url={thumbnailUrl}
                style={styles.thumbnail}
              />
            </Touchable>
          ))}
        </ScrollView>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  gallery: { marginHorizontal: -spacing.page, marginTop: -spacing.md },
  counter: {
    position: 'absolute',
    right: spacing.page,
    bottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  thumbnails: { gap: spacing.sm, paddingHorizontal: spacing.page },
  frame: {
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  active: { borderColor: colors.accent },
  thumbnail: { width: 56, height: 42 },
});
