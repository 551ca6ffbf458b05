import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useFormat';
import { formatShortPrice } from '../../utils/formatNumbers';
import { ChoiceGrid } from '../ui';

const NO_LIMIT = 0;
const BUDGETS_KRW = [15, 20, 25, 30, 40, 50, 70, 100].map(
  millions => millions * 1_000_000,
);

export function BudgetGrid({
  value,
  onChange,
}: {
  value: number | null;
  onChange(budgetKrw: number | null): void;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const selectedKrw = value ?? NO_LIMIT;
  const budgetsKrw = new Set([NO_LIMIT, ...BUDGETS_KRW, selectedKrw]);
  return (
    <ChoiceGrid
      label={t('recommendations.preferences.budget')}
      choices={[...budgetsKrw].map(budgetKrw => ({
        value: budgetKrw,
        label:
          budgetKrw === NO_LIMIT
            ? t('recommendations.preferences.noBudget')
            : formatShortPrice(budgetKrw, language),
      }))}
      value={selectedKrw}
      columnCount={3}
      onChange={budgetKrw =>
        onChange(budgetKrw === NO_LIMIT ? null : budgetKrw)
      }
    />
  );
}
