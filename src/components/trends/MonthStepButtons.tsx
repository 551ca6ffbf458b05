import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { IconButton, Row } from '../ui';

export interface MonthStepProps {
  month: string;
  availableMonths: string[];
  onChange(month: string): void;
}

/** Steps to the nearest earlier or later month of `availableMonths`. */
export function MonthStepButtons({
  month,
  availableMonths,
  onChange,
}: MonthStepProps) {
  const { t } = useTranslation();
  const sortedMonths = [...availableMonths].sort();
  const previousMonth = sortedMonths.filter(other => other < month).pop();
  const nextMonth = sortedMonths.find(other => other > month);
  return (
    <Row gap="xs">
      <IconButton
        icon={ChevronLeft}
        label={t('trends.month.previous')}
        background="surfaceRaised"
        disabled={!previousMonth}
        onPress={() => previousMonth && onChange(previousMonth)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('trends.month.next')}
        background="surfaceRaised"
        disabled={!nextMonth}
        onPress={() => nextMonth && onChange(nextMonth)}
      />
    </Row>
  );
}
