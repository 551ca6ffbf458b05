import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import { useEstimateRequest } from '../../hooks/useEstimateRequest';
import { useIsOffline } from '../../hooks/useStore';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { ConnectedCarLink } from '../../services/api/generated';
import { AccentGlow, Column, FailureNotice, Row, Text, Touchable } from '../ui';
import { ModelArtwork } from '../vehicles/ModelArtwork';
import { PlateBadge } from '../vehicles/PlateBadge';

/** Prices the linked car in one tap. */
export function LinkedCarCard({ link }: { link: ConnectedCarLink }) {
  const { t } = useTranslation();
  const { formatName } = useVehicleText();
  const { pricePlate, isLoading, error } = useEstimateRequest();
  const isOffline = useIsOffline();
  return (
    <Column>
      <Touchable
        aria-label={`${t('estimate.plate.priceLinkedCar')}, ${formatName(link)}, ${link.plate}`}
        aria-busy={isLoading}
        disabled={isOffline || isLoading}
        onPress={() => pricePlate(link.plate)}
        style={[styles.card, isLoading && styles.busy]}
      >
        <AccentGlow direction="diagonal" />
        <Row gap="md">
          <Column isFlexible gap="xs">
            <Text variant="overline">{t('estimate.plate.linkedCar')}</Text>
            <Text variant="subtitle">{formatName(link)}</Text>
            <PlateBadge plate={link.plate} />
          </Column>
          <View style={styles.artwork}>
            <ModelArtwork car={link} />
          </View>
        </Row>
        <Row justify="space-between" style={styles.action}>
          <Text variant="bodyStrong" color="accent">
            {t('estimate.plate.priceLinkedCar')}
          </Text>
          {isLoading ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <ArrowRight size={20} color={colors.accent} />
          )}
        </Row>
      </Touchable>
      <FailureNotice error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: 0,
    borderRadius: radii.cardLarge,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.35),
    overflow: 'hidden',
  },
  busy: { opacity: 0.8 },
  artwork: { width: '44%' },
  action: {
    minHeight: sizes.control,
    borderTopWidth: 1,
    borderTopColor: colors.borderStrong,
  },
});
