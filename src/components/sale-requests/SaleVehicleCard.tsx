import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { SaleRequestSummary } from '../../services/api/generated';
import { Card, Divider, ValueRow } from '../ui';
import { VehicleSummary } from '../vehicles/VehicleSummary';

export function SaleVehicleCard({ request }: { request: SaleRequestSummary }) {
  const { t } = useTranslation();
  const { formatPriceRange } = useFormat();
  return (
    <Card>
      <VehicleSummary vehicle={request.estimate.vehicle} />
      <Divider />
      <ValueRow
        label={t('estimate.result.marketPrice')}
        value={formatPriceRange(request.estimate)}
      />
    </Card>
  );
}
