import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LINE_REASON_NAMES } from '../../../server/src/input-rules/inspection';
import { useFormat } from '../../hooks/useFormat';
import type { ItemizedOffer, OfferLine } from '../../services/api/generated';
import { Column, Divider, Row, Text, ValueRow } from '../ui';

export function OfferLineRow({ line }: { line: OfferLine }) {
  const { localize, formatSignedPrice } = useFormat();
  return (
    <Column gap="none">
      <Row align="baseline">
        <Text style={styles.reason}>
          {localize(LINE_REASON_NAMES[line.reason])}
        </Text>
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

/** The estimate, each adjustment with its reason, and their total. */
export function OfferBreakdown({ offer }: { offer: ItemizedOffer }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (
    <Column>
      <ValueRow
        label={t('inspections.estimate')}
        value={formatPrice(offer.baseKrw)}
      />
      {offer.lines.map((line, index) => (
        <Column key={index} accessible>
          <OfferLineRow line={line} />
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

const styles = StyleSheet.create({ reason: { flex: 1 } });
