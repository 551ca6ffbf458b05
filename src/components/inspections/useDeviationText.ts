import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';

export function formatShare(amountKrw: number, baseKrw: number): string {
  return `${((Math.abs(amountKrw) / baseKrw) * 100).toFixed(1)}%`;
}

/** Returns a sentence such as "₩500,000 (2.0%) below the estimate". */
export function useDeviationText(baseKrw: number, totalKrw: number): string {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const differenceKrw = totalKrw - baseKrw;
  if (differenceKrw === 0) {
    return t('inspections.offer.equal');
  }
  return t(`inspections.offer.${differenceKrw < 0 ? 'below' : 'above'}`, {
    amount: formatPrice(Math.abs(differenceKrw)),
    share: formatShare(differenceKrw, baseKrw),
  });
}
