import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useBottomPadding } from '../../hooks/useContentPadding';
import { useFormat } from '../../hooks/useFormat';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { Diagnosis } from '../../services/api/generated';
import { Card, Chip, ChipRow, Column, Row, Text } from '../ui';
import { DiagnosisItemRow } from './DiagnosisItemRow';
import { DiagnosisScore } from './DiagnosisScore';

export function DiagnosisChecklist({
  diagnosis,
  onRefresh,
}: {
  diagnosis: Diagnosis;
  onRefresh(): unknown;
}) {
  const { t } = useTranslation();
  const { localize, formatDate } = useFormat();
  const [selectedCode, setSelectedCode] = useState<string | null>(null);
  const { categories, inspectedOn } = diagnosis;

  const findings = categories
    .flatMap(({ items }) => items)
    .filter(({ result }) => result !== 'pass');
  const sections = categories
    .filter(({ code }) => selectedCode === null || code === selectedCode)
    .map(({ code, name, items, passedCount, itemTotal }) => ({
      key: code as string,
      title: localize(name),
      score: `${passedCount}/${itemTotal}`,
      // Unfiltered, the findings have their own section above the categories.
      data: selectedCode
        ? items
        : items.filter(({ result }) => result === 'pass'),
    }));
  if (selectedCode === null && findings.length > 0) {
    sections.unshift({
      key: 'findings',
      title: t('carDetail.diagnosis.findings'),
      score: String(findings.length),
      data: findings,
    });
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ code }) => code}
      stickySectionHeadersEnabled
      initialNumToRender={16}
      windowSize={5}
      indicatorStyle="white"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: useBottomPadding() },
      ]}
      ListHeaderComponent={
        <Column>
          <Card isLarge>
            <DiagnosisScore diagnosis={diagnosis} />
            <Text variant="caption" color="textSecondary">
              {t('carDetail.diagnosis.inspectedOn', {
                date: formatDate(inspectedOn, 'date'),
              })}
            </Text>
          </Card>
          <ChipRow>
            <Chip
              label={t('carDetail.diagnosis.all')}
              isSelected={selectedCode === null}
              onPress={() => setSelectedCode(null)}
            />
            {categories.map(({ code, name }) => (
              <Chip
                key={code}
                label={localize(name)}
                isSelected={selectedCode === code}
                onPress={() => setSelectedCode(code)}
              />
            ))}
          </ChipRow>
        </Column>
      }
      renderSectionHeader={({ section: { title, score } }) => (
        <Row style={styles.sectionHeader}>
          <Text role="heading" variant="subtitle" style={styles.sectionTitle}>
            {title}
          </Text>
          <Text variant="label" color="textSecondary" hasFigures>
            {score}
          </Text>
        </Row>
      )}
      renderItem={({ item }) => <DiagnosisItemRow item={item} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingTop: spacing.md },
  sectionHeader: {
    paddingTop: spacing.page,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
  sectionTitle: { flex: 1 },
});
