import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Text, Touchable } from '../ui';
import { AuthorizedImage } from './AuthorizedImage';
import type { UploadStatus } from './usePhotoUploads';

interface UploadTileProps {
  uri: string;
  thumbnailUrl?: string;
  /** One-based, for the accessibility labels. */
  number: number;
  status: UploadStatus;
  onRetry(): void;
  onRemove(): void;
}

function StatusOverlay({
  number,
  status,
  onRetry,
}: Pick<UploadTileProps, 'number' | 'status' | 'onRetry'>) {
  const { t } = useTranslation();
  switch (status.kind) {
    case 'uploaded':
      return (
        <View
          accessible
          role="img"
          aria-label={t('photos.uploaded', { number })}
          style={[styles.badge, styles.uploadedBadge]}
        >
          <Check size={13} strokeWidth={3.5} color={colors.onAccent} />
        </View>
      );
    case 'failed':
      return (
        <Touchable
          aria-label={t('photos.retry', { number })}
          onPress={onRetry}
          style={[styles.overlay, styles.failed]}
        >
          <RotateCw size={20} color={colors.negative} />
          <Text variant="micro">{t('common.retry')}</Text>
        </Touchable>
      );
    case 'waiting':
      return (
        <View style={styles.overlay}>
          <Text variant="micro">{t('photos.waiting')}</Text>
        </View>
      );
    case 'uploading': {
      const percent = Math.round(status.fraction * 100);
      return (
        <View
          accessible
          role="progressbar"
          aria-label={t('photos.uploading', { number })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.overlay}
        >
          <Text variant="label" hasFigures>
            {percent}%
          </Text>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
        </View>
      );
    }
  }
}

export function UploadTile({
  uri,
  thumbnailUrl,
  onRemove,
  ...props
}: UploadTileProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.tile}>
      {thumbnailUrl ? (
        <View style={StyleSheet.absoluteFill}>
          <AuthorizedImage path={thumbnailUrl} />
        </View>
      ) : (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      <StatusOverlay {...props} />
      <Touchable
        aria-label={t('photos.remove', { number: props.number })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.badge}>
          <X size={14} strokeWidth={2.5} color={colors.text} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
  failed: {
    borderWidth: 1,
    borderColor: colors.negative,
    borderRadius: radii.control,
  },
  track: {
    alignSelf: 'stretch',
    height: 4,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.borderStrong,
  },
  bar: { height: 4, backgroundColor: colors.accent },
  badge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  uploadedBadge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    backgroundColor: colors.positive,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
});
