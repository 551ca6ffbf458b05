import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import type { Photo } from '../../services/api/generated';
import { Touchable } from '../ui';
import { AuthorizedImage } from './AuthorizedImage';
import { PhotoViewer } from './PhotoViewer';

/** Thumbnails of private photos, each of which opens the full-screen viewer. */
export function PhotoStrip({ photos }: { photos: Photo[] }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('photos.photo', { number: index + 1 })}
            onPress={() => setOpenIndex(index)}
            style={styles.thumbnail}
          >
            <AuthorizedImage path={photo.thumbnailUrl} />
          </Touchable>
        ))}
      </ScrollView>
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { gap: spacing.sm },
  thumbnail: {
    width: 124,
    height: 93,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
});
