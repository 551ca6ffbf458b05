import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAXIMUM_PHOTO_COUNT } from '../../../server/src/input-rules/photos';
import { colors, radii, spacing } from '../../constants/theme';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useDeviceAdapters } from '../../hooks/useServices';
import { useIsOffline } from '../../hooks/useStore';
import { Column, Notice, Text, Touchable } from '../ui';
import { UploadTile } from './UploadTile';
import type { PhotoUploads } from './usePhotoUploads';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

export function PhotoPickerGrid({ uploads }: { uploads: PhotoUploads }) {
  const { t } = useTranslation();
  const { permissions, photoPicker } = useDeviceAdapters();
  const getFailureMessage = useFailureMessage();
  const isOffline = useIsOffline();
  const { photos, sourceProblem } = uploads;
  return (
    <Column gap="sm">
      <View style={styles.grid}>
        {photos.length < MAXIMUM_PHOTO_COUNT &&
          SOURCES.map(({ source, icon: SourceIcon }) => (
            <View
              key={source}
              style={photos.length === 0 ? styles.wideCell : styles.cell}
            >
              <Touchable
                disabled={uploads.isPicking}
                onPress={() => uploads.addPhotos(source)}
                style={styles.sourceTile}
              >
                <SourceIcon size={22} color={colors.accent} />
                <Text variant="label">{t(`photos.${source}`)}</Text>
              </Touchable>
            </View>
          ))}
        {photos.map((photo, index) => (
          <View key={photo.key} style={styles.cell}>
            <UploadTile
              uri={photoPicker.resolveUri(photo)}
              thumbnailUrl={photo.thumbnailUrl}
              number={index + 1}
              status={uploads.getStatus(photo)}
              onRetry={() => uploads.retryPhoto(photo)}
              onRemove={() => uploads.removePhoto(photo)}
            />
          </View>
        ))}
      </View>
      {photos.length > 0 && (
        <Text aria-live="polite" variant="caption" color="textTertiary">
          {t('photos.count', {
            photoCount: photos.length,
            maximumCount: MAXIMUM_PHOTO_COUNT,
          })}
        </Text>
      )}
      {isOffline && !uploads.isComplete && (
        <Notice tone="warning" message={t('photos.waitingOffline')} />
      )}
      {uploads.hasFailure && (
        <Notice
          tone="negative"
          title={t('photos.failed')}
          message={getFailureMessage(uploads.error)}
          action={{
            label: t('common.retry'),
            onPress: uploads.retryFailedPhotos,
          }}
        />
      )}
      {sourceProblem !== null && (
        <Notice
          tone="warning"
          message={t(`photos.problems.${sourceProblem}`)}
          action={
            sourceProblem === 'pickerFailed'
              ? undefined
              : {
                  label: t('common.openSettings'),
                  onPress: () => permissions.openSettings(),
                }
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  wideCell: { width: '50%', padding: spacing.xs },
  sourceTile: {
    flexGrow: 1,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
});
