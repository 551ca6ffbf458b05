import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { SaleRequest } from '../../services/api/generated';
import { OfferBreakdown } from '../inspections/OfferBreakdown';
import { AccentGlow, Card, Column, Divider, HeroFigure, Text } from '../ui';
import { VehicleSummary } from '../vehicles/VehicleSummary';
import { OfferCountdown } from './OfferCountdown';

interface OfferCardProps {
  request: SaleRequest;
  inspection: NonNullable<SaleRequest['inspection']>;
  onDeadline(): unknown;
}

/** An offer that is open, declined or expired. */
export function OfferCard({ request, inspection, onDeadline }: OfferCardProps) {
  const { t } = useTranslation();
  const { formatPrice, formatDate } = useFormat();
  const { offer, findings } = inspection;
  const { vehicle } = request.estimate;
  const isOpen = request.state === 'offered';
  const outcome = request.isOfferExpired ? 'expired' : 'declined';

  function describeDifference() {
    const differenceKrw = offer.totalKrw - offer.baseKrw;
    return differenceKrw === 0
      ? t('offers.unchanged')
      : t(differenceKrw < 0 ? 'offers.below' : 'offers.above', {
          amount: formatPrice(Math.abs(differenceKrw)),
        });
  }

  return (
    <Card isLarge>
      {isOpen && <AccentGlow />}
      <VehicleSummary vehicle={{ ...vehicle, mileageKm: findings.mileageKm }} />
      <Divider />
      <Column accessible gap="xs">
        <Text variant="overline" color={isOpen ? 'accent' : 'textSecondary'}>
          {t(isOpen ? 'offers.finalOffer' : `offers.${outcome}Offer`)}
        </Text>
        <HeroFigure color={isOpen ? 'text' : 'textSecondary'}>
          {formatPrice(offer.totalKrw)}
        </HeroFigure>
        <Text variant="caption" color="textSecondary">
          {isOpen
            ? describeDifference()
            : t(`offers.${outcome}At`, {
                time: formatDate(request.updatedAt, 'dayTime'),
              })}
        </Text>
      </Column>
      {isOpen && request.offerExpiresAt !== null && (
        <OfferCountdown
          expiresAt={request.offerExpiresAt}
          onDeadline={onDeadline}
        />
      )}
      <Divider />
      <OfferBreakdown
        inspection={inspection}
        statedMileageKm={vehicle.mileageKm}
      />
    </Card>
  );
}
