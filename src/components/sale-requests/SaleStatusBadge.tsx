import { useTranslation } from 'react-i18next';
import type { SaleRequestSummary } from '../../services/api/generated';
import { getSaleStatus } from '../../utils/saleProgress';
import { Badge } from '../ui';

export function SaleStatusBadge({ request }: { request: SaleRequestSummary }) {
  const { t } = useTranslation();
  const { name, tone } = getSaleStatus(request);
  return <Badge label={t(`saleRequests.status.${name}.label`)} tone={tone} />;
}
