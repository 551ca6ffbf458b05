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
  inspection: { offer, findings },
  onDeadline,
}: OfferDetailsProps) {
  const { t } = useTranslation();
  const isSold = request.state === 'accepted' || request.state === 'paid';
  return (
    <>
      {isSold ? (
        <>
          <PayoutCard request={request} amountKrw={offer.totalKrw} />
          <Section isCompact title={t('offers.breakdown')}>
            <Card>
              <OfferBreakdown offer={offer} />
            </Card>
          </Section>
        </>
      ) : (
        <OfferCard request={request} offer={offer} onDeadline={onDeadline} />
      )}
      <Section isCompact title={t('offers.findings')}>
        <FindingsCard
          findings={findings}
          statedMileageKm={request.estimate.vehicle.mileageKm}
        />
        {request.appraiser && (
          <ContactCard party="appraiser" {...request.appraiser} />
        )}
      </Section>
    </>
  );
}
