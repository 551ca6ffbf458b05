import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { DiagnosisItem } from '../../services/api/generated';
import { Badge, Row, Text } from '../ui';
import { RESULT_APPEARANCES } from './DiagnosisScore';

export const DiagnosisItemRow = memo(function DiagnosisItemRowView({
  item: { name, result },
}: {
  item: DiagnosisItem;
}) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const label = t(`carDetail.diagnosis.${result}`);
  return (
    <Row accessible style={styles.row}>
      <Text
        variant={result === 'pass' ? 'body' : 'bodyStrong'}
        style={styles.name}
      >
        {localize(name)}
      </Text>
      {result === 'pass' ? (
        <Text variant="label" color="positive">
          {label}
        </Text>
      ) : (
        <Badge {...RESULT_APPEARANCES[result]} label={label} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  name: { flex: 1 },
});
