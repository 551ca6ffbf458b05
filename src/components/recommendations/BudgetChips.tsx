import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useFormat';
import { formatShortPrice } from '../../utils/formatNumbers';
import { Chip, ChipGroup } from '../ui';

const BUDGETS_KRW = [15, 20, 25, 30, 40, 50, 70, 100].map(
  millions => millions * 1_000_000,
);

export function BudgetChips({
  value,
  onChange,
}: {
  value: number | null;
  onChange(budgetKrw: number | null): void;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ChipGroup>
      {[...new Set([null, ...BUDGETS_KRW, value])].map(budgetKrw => (
        <Chip
          key={String(budgetKrw)}
          label={
            budgetKrw === null
              ? t('recommendations.preferences.noBudget')
              : formatShortPrice(budgetKrw, language)
          }
          isSelected={budgetKrw === value}
          onPress={() => onChange(budgetKrw)}
        />
      ))}
    </ChipGroup>
  );
}
