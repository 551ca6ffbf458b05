import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAXIMUM_LINE_COUNT } from '../../../server/src/input-rules/inspection';
import { colors, sizes, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { InspectionFormState } from '../../hooks/useInspectionForm';
import type { ManualOfferLine } from '../../services/api/generated';
import { Button, Card, Touchable, ValueRow } from '../ui';
import { OfferLineRow } from './OfferBreakdown';
import { OfferLineSheet } from './OfferLineSheet';

export function OfferLinesEditor({
  form: { lines, setLines, correction },
  baseKrw,
}: {
  form: InspectionFormState;
  baseKrw: number;
}) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  // `lines.length` opens the sheet for a new line.
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function replaceLine(index: number, replacement: ManualOfferLine[]) {
    setLines([
      ...lines.slice(0, index),
      ...replacement,
      ...lines.slice(index + 1),
    ]);
    setOpenIndex(null);
  }

  return (
    <Card>
      <ValueRow
        label={t('inspections.estimate')}
        value={formatPrice(baseKrw)}
      />
      {correction.amountKrw !== 0 && (
        <OfferLineRow
          line={{
            reason: 'mileage',
            detail: t('inspections.form.automatic'),
            amountKrw: correction.amountKrw,
          }}
        />
      )}
      {lines.map((line, index) => (
        <Touchable
          key={index}
          accessibilityHint={t('inspections.line.edit')}
          onPress={() => setOpenIndex(index)}
          style={styles.line}
        >
          <OfferLineRow line={line} isEditable />
        </Touchable>
      ))}
      {lines.length < MAXIMUM_LINE_COUNT && (
        <Button
          label={t('inspections.line.create')}
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={() => setOpenIndex(lines.length)}
        />
      )}
      {openIndex !== null && (
        <OfferLineSheet
          line={lines[openIndex]}
          baseKrw={baseKrw}
          onSave={line => replaceLine(openIndex, [line])}
          onRemove={() => replaceLine(openIndex, [])}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
