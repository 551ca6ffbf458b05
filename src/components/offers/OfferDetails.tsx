import { useTranslation } from 'react-i18next';
import type { SaleRequest } from '../../services/api/generated';
import { FindingsCard } from '../inspections/FindingsCard';
import { OfferBreakdown } from '../inspections/OfferBreakdown';
import { ContactCard } from '../sale-requests/ContactCard';
import { Card, Section } from '../ui';
import { OfferCard } from './OfferCard';
import { PayoutCard } from './PayoutCard';

interface OfferDetailsProps {
  request: SaleRequest;
  inspection: NonNullable<SaleRequest['inspection']>;
  onDeadline(): unknown;
}

/** The body of Request Detail from `offered` on. */
export function OfferDetails({
  request,
  inspection,
  onDeadline,
}: OfferDetailsProps) {
  const { t } = useTranslation();
  const { offer, findings } = inspection;
  const statedMileageKm = request.estimate.vehicle.mileageKm;
  const isSold = request.state === 'accepted' || request.state === 'paid';
  return (
    <>
      {isSold ? (
        <>
          <PayoutCard request={request} amountKrw={offer.totalKrw} />
          <Section isCompact title={t('offers.breakdown')}>
            <Card>
              <OfferBreakdown
                inspection={inspection}
                statedMileageKm={statedMileageKm}
              />
            </Card>
          </Section>
        </>
      ) : (
        <OfferCard
          request={request}
          inspection={inspection}
          onDeadline={onDeadline}
        />
      )}
      <Section isCompact title={t('offers.findings')}>
        <FindingsCard findings={findings} statedMileageKm={statedMileageKm} />
        {request.appraiser && (
          <ContactCard party="appraiser" {...request.appraiser} />
        )}
      </Section>
    </>
  );
}
