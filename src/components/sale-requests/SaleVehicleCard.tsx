import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { SaleRequestSummary } from '../../services/api/generated';
import { Card, Divider, ValueRow } from '../ui';
import { VehicleSummary } from '../vehicles/VehicleSummary';

export function SaleVehicleCard({ request }: { request: SaleRequestSummary }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { vehicle, lowKrw, highKrw } = request.estimate;
  return (
    <Card>
      <VehicleSummary vehicle={vehicle} />
      <Divider />
      <ValueRow
        label={t('saleRequests.marketPrice')}
        value={`${formatPrice(lowKrw)} – ${formatPrice(highKrw)}`}
      />
    </Card>
  );
}
