import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { SaleRequestSummary } from '../../services/api/generated';
import { formatPlate } from '../../utils/formatPlate';
import {
  countCompletedSteps,
  getSaleStatus,
  SALE_STEPS,
} from '../../utils/saleProgress';
import { Card, Column, Row, Text } from '../ui';
import { ModelArtwork } from '../vehicles/ModelArtwork';
import { SaleStatusBadge } from './SaleStatusBadge';

/** An open sale, on Home and in the list. */
export function SaleProgressCard({ request }: { request: SaleRequestSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatPrice } = useFormat();
  const { formatName } = useVehicleText();
  const { vehicle } = request.estimate;
  const status = getSaleStatus(request);
  const completedCount = countCompletedSteps(request.state);
  const completedStyle = { backgroundColor: colors[tones[status.tone].color] };
  return (
    <Card
      isLarge
      onPress={() =>
        navigation.navigate('SaleRequestDetail', { saleRequestId: request.id })
      }
    >
      <Row gap="md">
        <Column isFlexible gap="xs" align="flex-start">
          <SaleStatusBadge request={request} />
          <Text variant="subtitle">
            {t(`saleRequests.status.${status.name}.title`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatName(vehicle)}
          </Text>
        </Column>
        <View style={styles.artwork}>
          <ModelArtwork car={vehicle} />
          {!!vehicle.plate && (
            <Text variant="micro" color="textSecondary" isCentered>
              {formatPlate(vehicle.plate)}
            </Text>
          )}
        </View>
      </Row>
      <Row aria-hidden gap="xs">
        {SALE_STEPS.map((step, index) => (
          <View
            key={step}
            style={[styles.segment, index < completedCount && completedStyle]}
          />
        ))}
      </Row>
      <Row gap="xs">
        <Row isFlexible canWrap justify="space-between" gap="xs">
          <Text variant="label">
            {request.finalOfferKrw === null
              ? formatDate(request.slotStart, 'dayTime')
              : formatPrice(request.finalOfferKrw)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {request.state === 'offered' && request.offerExpiresAt !== null
              ? t('offers.decideBy', {
                  time: formatDate(request.offerExpiresAt, 'dayTime'),
                })
              : t('saleRequests.stepCount', {
                  step: completedCount,
                  total: SALE_STEPS.length,
                })}
          </Text>
        </Row>
        <ChevronRight size={16} color={colors.textTertiary} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: { width: '36%' },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
});
