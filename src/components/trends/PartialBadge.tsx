import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

export function PartialBadge({ dayCount }: { dayCount?: number | null }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone="warning"
      icon={Hourglass}
      label={
        dayCount
          ? t('trends.month.partialDay', { day: dayCount })
          : t('trends.month.partial')
      }
    />
  );
}
