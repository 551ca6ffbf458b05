import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useApiBaseUrl, useDeviceAdapters } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { Button, Text } from '../ui';

interface AuthorizedImageProps {
  /** Relative to the API address. */
  path: string;
  label?: string;
  /** Shows the whole image, and a retry button after a failure. */
  isFullSize?: boolean;
}

/** An image that is requested with the session token and fills its parent. */
export function AuthorizedImage({
  path,
  label,
  isFullSize,
}: AuthorizedImageProps) {
  const { t } = useTranslation();
  const { RemoteImage } = useDeviceAdapters();
  const uri = useApiBaseUrl() + path;
  const token = useAppSelector(state => state.session.token);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <View style={[styles.fill, styles.failure]}>
        <ImageOff size={24} color={colors.textTertiary} />
        {isFullSize && (
          <>
            <Text color="textSecondary">{t('photos.unavailable')}</Text>
            <Button
              label={t('common.retry')}
              variant="secondary"
              onPress={() => setHasFailed(false)}
            />
          </>
        )}
      </View>
    );
  }
  return (
    <RemoteImage
      uri={uri}
      headers={token ? { Authorization: `Bearer ${token}` } : undefined}
      resizeMode={isFullSize ? 'contain' : 'cover'}
      accessibilityLabel={label}
      onError={() => setHasFailed(true)}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  failure: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
