import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Estimate } from '../../services/api/generated';
import { Card, Divider, Text, ValueRow } from '../ui';

/** The model's value and one line per option, adding up to the base price. */
export function EstimateBreakdown({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const { localize, formatPrice, formatSignedPrice } = useFormat();
  return (
    <Card>
      <ValueRow
        label={t('estimate.result.modelValue')}
        value={formatPrice(estimate.modelValueKrw)}
      />
      {estimate.optionLines.map(({ option, name, valueKrw }) => (
        <ValueRow
          key={option}
          label={localize(name)}
          value={
            valueKrw > 0
              ? formatSignedPrice(valueKrw)
              : t('estimate.result.included')
          }
        />
      ))}
      <Divider />
      <ValueRow
        label={t('estimate.result.base')}
        value={formatPrice(estimate.baseKrw)}
        isEmphasized
      />
      <Text variant="caption" color="textTertiary">
        {t('estimate.result.rangeRule')}
      </Text>
    </Card>
  );
}
