import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing, tones } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useStore';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <Row
      role="status"
      aria-live="polite"
      justify="center"
      canWrap
      style={styles.banner}
    >
      <WifiOff size={14} color={colors.warning} />
      <Text variant="label" color="warning">
        {t('common.offline.title')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('common.offline.detail')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.sm, backgroundColor: tones.warning.background },
});
