import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LINE_REASON_NAMES } from '../../../server/src/input-rules/inspection';
import { colors } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type {
  Findings,
  ItemizedOffer,
  OfferLine,
} from '../../services/api/generated';
import { Column, Divider, Row, Text, ValueRow } from '../ui';

export function OfferLineRow({
  line,
  isEditable,
}: {
  line: OfferLine;
  isEditable?: boolean;
}) {
  const { localize, formatSignedPrice } = useFormat();
  return (
    <Column gap="none">
      <Row align="flex-start">
        <Row isFlexible>
          <Text style={styles.reason}>
            {localize(LINE_REASON_NAMES[line.reason])}
          </Text>
          {isEditable && (
            <Pencil size={14} color={colors.accent} style={styles.icon} />
          )}
        </Row>
        <Text
          variant="bodyStrong"
          color={line.amountKrw < 0 ? 'negative' : 'positive'}
          hasFigures
        >
          {formatSignedPrice(line.amountKrw)}
        </Text>
      </Row>
      {!!line.detail && (
        <Text variant="caption" color="textSecondary">
          {line.detail}
        </Text>
      )}
    </Column>
  );
}

interface OfferBreakdownProps {
  inspection: { offer: ItemizedOffer; findings: Findings };
  /** The mileage of the estimate. */
  statedMileageKm: number;
}

/** The estimate, each adjustment with its reason, and their total. */
export function OfferBreakdown({
  inspection: { offer, findings },
  statedMileageKm,
}: OfferBreakdownProps) {
  const { t } = useTranslation();
  const { formatMileage, formatPrice } = useFormat();
  const mileageDetail = t('inspections.mileageChange', {
    stated: formatMileage(statedMileageKm),
    measured: formatMileage(findings.mileageKm),
  });
  return (
    <Column>
      <ValueRow
        label={t('inspections.estimate')}
        value={formatPrice(offer.baseKrw)}
      />
      {offer.lines.map((line, index) => (
        <Column key={index} accessible>
          <OfferLineRow
            line={
              line.reason === 'mileage'
                ? { ...line, detail: mileageDetail }
                : line
            }
          />
        </Column>
      ))}
      <Divider />
      <ValueRow
        isEmphasized
        label={t('inspections.finalOffer')}
        value={formatPrice(offer.totalKrw)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  reason: { flexShrink: 1 },
  icon: { flexShrink: 0 },
});
