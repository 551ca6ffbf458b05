import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { ModelTrend, ModelTrendMonth } from '../../services/api/generated';
import { formatInteger } from '../../utils/formatNumbers';
import {
  ColumnChart,
  getSeriesColor,
  type ChartColumn,
} from '../charts/ColumnChart';
import { Column, Row, Text } from '../ui';
import { MonthStepButtons } from './MonthStepButtons';
import { PartialBadge } from './PartialBadge';
import { formatPercent, getChangeColor, MISSING_FIGURE } from './trendText';
import { useTrendText } from './useTrendText';

interface MonthReadoutProps {
  trend: ModelTrend;
  figures: ModelTrendMonth;
  seriesIndex: number;
}

function MonthReadout({ trend, figures, seriesIndex }: MonthReadoutProps) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { describeModelChange } = useTrendText();
  const { value, rank, share, change } = figures;
  const standing = [
    value === null && t('trends.model.noFigure'),
    rank !== null && t('trends.ranking.rank', { rank }),
    share !== null &&
      t('trends.ranking.share', { percent: formatPercent(share) }),
  ];
  return (
    <Column accessible isFlexible gap="none">
      <Row>
        <View
          style={[
            styles.swatch,
            { backgroundColor: getSeriesColor(seriesIndex) },
          ]}
        />
        <Text variant="label" style={styles.text}>
          {localize(trend.name)}
        </Text>
      </Row>
      <Text
        variant="headline"
        hasFigures
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value === null ? MISSING_FIGURE : formatInteger(value)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {standing.filter(Boolean).join(' · ')}
      </Text>
      <Text variant="caption" color={getChangeColor(change)}>
        {describeModelChange(figures) ?? t('trends.model.noComparison')}
      </Text>
    </Column>
  );
}

/** Twelve months of one or two models, which must cover the same months and metric. */
export function ModelChart({
  series,
}: {
  series: [ModelTrend, ...ModelTrend[]];
}) {
  const { t } = useTranslation();
  const { formatDate, language, localize } = useFormat();
  const { describeSource, formatCount } = useTrendText();
  const [{ months, metric }] = series;
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const monthKeys = months.map(({ month }) => month);
  const selectedFigures = months[selectedIndex];
  if (!selectedFigures) {
    return null;
  }

  function createColumn(figures: ModelTrendMonth, index: number): ChartColumn {
    const { month, isPartial } = figures;
    const values = series.map(trend => trend.months[index]?.value ?? 0);
    const readings = series.map(
      (trend, seriesIndex) =>
        `${localize(trend.name)} ${formatCount(metric, values[seriesIndex] ?? 0)}`,
    );
    return {
      // A column is too narrow for more than the month's number or initial.
      label:
        language === 'ko'
          ? String(Number(month.slice(5)))
          : formatDate(month, 'monthShort').charAt(0),
      groupLabel:
        index === 0 || month.endsWith('-01') ? `’${month.slice(2, 4)}` : '',
      description: [
        formatDate(month, 'month'),
        ...(isPartial ? [t('trends.month.partial')] : []),
        ...(figures.value === null ? [t('trends.model.noFigure')] : readings),
      ].join(', '),
      values,
      isPartial,
    };
  }

  const sources = new Set(
    months.filter(({ value }) => value !== null).map(({ source }) => source),
  );
  return (
    <Column>
      <Row>
        <Row isFlexible canWrap>
          <Text role="heading" aria-live="polite" variant="subtitle">
            {formatDate(selectedFigures.month, 'month')}
          </Text>
          {selectedFigures.isPartial && <PartialBadge />}
        </Row>
        <MonthStepButtons
          month={selectedFigures.month}
          availableMonths={monthKeys}
          onChange={month => setSelectedIndex(monthKeys.indexOf(month))}
        />
      </Row>
      <Row align="flex-start" gap="md">
        {series.map((trend, seriesIndex) => (
          <MonthReadout
            key={trend.model}
            trend={trend}
            figures={trend.months[selectedIndex] ?? selectedFigures}
            seriesIndex={seriesIndex}
          />
        ))}
      </Row>
      <ColumnChart
        label={t('trends.model.chart')}
        columns={months.map(createColumn)}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <Text variant="micro" color="textTertiary">
        {describeSource(selectedFigures.source)}
        {sources.size > 1 && ` · ${t('trends.model.mixedSources')}`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 8, height: 8, borderRadius: radii.full },
  text: { flexShrink: 1 },
});
