import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Estimate } from '../../services/api/generated';
import { Card, Divider, Section, ValueRow } from '../ui';

/** What the seller was quoted, with the options that the appraiser should find on the car. */
export function EstimateSummary({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const { localize, formatPrice, formatSignedPrice } = useFormat();
  return (
    <Section
      isCompact
      title={t('inspections.estimate')}
      detail={t('inspections.job.range', {
        low: formatPrice(estimate.lowKrw),
        high: formatPrice(estimate.highKrw),
      })}
    >
      <Card>
        <ValueRow
          label={t('estimate.result.modelValue')}
          value={formatPrice(estimate.modelValueKrw)}
        />
        {estimate.optionLines.map(({ option, name, valueKrw }) => (
          <ValueRow
            key={option}
            label={localize(name)}
            value={formatSignedPrice(valueKrw)}
          />
        ))}
        <Divider />
        <ValueRow
          isEmphasized
          label={t('estimate.result.base')}
          value={formatPrice(estimate.baseKrw)}
        />
      </Card>
    </Section>
  );
}
