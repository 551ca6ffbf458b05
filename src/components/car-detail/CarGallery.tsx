import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import type { ListingDetail } from '../../services/api/generated';
import { ListingPicture } from '../listings/ListingPicture';
import { PhotoViewer } from '../photos/PhotoViewer';
import { usePhotoPager } from '../photos/usePhotoPager';
import { Column, Row, Text, Touchable } from '../ui';

export const GALLERY_ASPECT_RATIO = 4 / 3;

export function CarGallery({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const { photos } = listing;
  const pager = usePhotoPager(photos.length);
  const { activeIndex, pageWidth: width } = pager;
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <Column style={styles.gallery}>
      <Column>
        <ScrollView {...pager.pagerProps}>
          {photos.map(({ url, thumbnailUrl }, index) => (
            <Touchable
              key={index}
              aria-label={t('carDetail.gallery.zoom', { number: index + 1 })}
              onPress={() => setViewerIndex(index)}
            >
              <ListingPicture
                listing={listing}
                url={pager.isNearViewport(index) ? url : thumbnailUrl}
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
              onPress={() => pager.scrollToPage(index)}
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
