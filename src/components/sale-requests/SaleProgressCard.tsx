import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { SaleRequestSummary } from '../../services/api/generated';
import { formatPlate } from '../../utils/formatPlate';
import {
  countCompletedSteps,
  getSaleStatus,
  SALE_STEPS,
} from '../../utils/saleProgress';
import { ProgressCard, Text } from '../ui';
import { ModelArtwork } from '../vehicles/ModelArtwork';

/** An open sale, on Home and in the list. */
export function SaleProgressCard({ request }: { request: SaleRequestSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatPrice } = useFormat();
  const { formatName } = useVehicleText();
  const { vehicle } = request.estimate;
  const status = getSaleStatus(request);
  return (
    <ProgressCard
      statusLabel={t(`saleRequests.status.${status.name}.label`)}
      tone={status.tone}
      title={t(`saleRequests.status.${status.name}.title`)}
      subject={formatName(vehicle)}
      picture={
        <>
          <ModelArtwork car={vehicle} />
          {!!vehicle.plate && (
            <Text variant="micro" color="textSecondary" isCentered>
              {formatPlate(vehicle.plate)}
            </Text>
          )}
        </>
      }
      highlight={
        request.finalOfferKrw === null
          ? formatDate(request.slotStart, 'dayTime')
          : formatPrice(request.finalOfferKrw)
      }
      note={
        request.state === 'offered' && request.offerExpiresAt !== null
          ? t('offers.decideBy', {
              time: formatDate(request.offerExpiresAt, 'dayTime'),
            })
          : undefined
      }
      completedCount={countCompletedSteps(request.state)}
      stepCount={SALE_STEPS.length}
      onPress={() =>
        navigation.navigate('SaleRequestDetail', { saleRequestId: request.id })
      }
    />
  );
}
