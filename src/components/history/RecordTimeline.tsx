import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Button, Card, Column, Row, Section, Text } from '../ui';

const COLLAPSED_RECORD_COUNT = 5;

interface RecordTimelineProps {
  title: string;
  detail?: string;
  records: Array<{
    date: string;
    title: string;
    figure?: string;
    color: ColorName;
  }>;
}

export function RecordTimeline({ records, ...heading }: RecordTimelineProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRecords = isExpanded
    ? records
    : records.slice(0, COLLAPSED_RECORD_COUNT);
  if (records.length === 0) {
    return (
      <Section isCompact title={heading.title}>
        <Card>
          <Text color="textSecondary">{t('history.noEntries')}</Text>
        </Card>
      </Section>
    );
  }
  return (
    <Section isCompact {...heading}>
      <Card role="list" style={styles.list}>
        {visibleRecords.map(({ date, title, figure, color }, index) => {
          const isLast = index === visibleRecords.length - 1;
          return (
            <Row
              key={index}
              accessible
              role="listitem"
              gap="md"
              align="stretch"
            >
              <Column gap="none" align="center">
                <View style={[styles.dot, { borderColor: colors[color] }]} />
                {!isLast && <View style={styles.connector} />}
              </Column>
              <Column isFlexible gap="none" style={!isLast && styles.spaced}>
                <Row justify="space-between" canWrap>
                  <Text variant="caption" color="textSecondary">
                    {formatDate(date, 'date')}
                  </Text>
                  {!!figure && (
                    <Text variant="label" hasFigures>
                      {figure}
                    </Text>
                  )}
                </Row>
                <Text variant="bodyStrong">{title}</Text>
              </Column>
            </Row>
          );
        })}
      </Card>
      {visibleRecords.length < records.length && (
        <Button
          variant="secondary"
          isCompact
          label={t('history.report.showAll', { total: records.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  dot: {
    width: 12,
    height: 12,
    marginVertical: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.full,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.borderStrong },
  spaced: { paddingBottom: spacing.lg },
});
