import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { ModelTrend, ModelTrendMonth } from '../../services/api/generated';
import {
  ColumnChart,
  getSeriesColor,
  type ChartColumn,
} from '../charts/ColumnChart';
import { AccentGlow, Card, Column, Row, Text } from '../ui';
import { MonthReadout } from './MonthReadout';
import { MonthStepButtons } from './MonthStepButtons';
import { useTrendText } from './useTrendText';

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

  const partialMonth = months.find(({ isPartial }) => isPartial);
  const sources = new Set(
    months.filter(({ value }) => value !== null).map(({ source }) => source),
  );
  const sourceNotes = [
    selectedFigures.value !== null && describeSource(selectedFigures.source),
    sources.size > 1 && t('trends.model.mixedSources'),
  ];
  return (
    <Column>
      <Row>
        <Column isFlexible>
          <Text role="heading" aria-live="polite" variant="title">
            {formatDate(selectedFigures.month, 'month')}
          </Text>
        </Column>
        <MonthStepButtons
          month={selectedFigures.month}
          availableMonths={monthKeys}
          onChange={month => setSelectedIndex(monthKeys.indexOf(month))}
        />
      </Row>
      <Card isLarge>
        <AccentGlow />
        <Row align="flex-start" gap="md">
          {series.map((trend, seriesIndex) => (
            <MonthReadout
              key={trend.model}
              trend={trend}
              figures={trend.months[selectedIndex] ?? selectedFigures}
              color={getSeriesColor(seriesIndex)}
              isCompared={series.length > 1}
            />
          ))}
        </Row>
      </Card>
      <ColumnChart
        label={t('trends.model.chart')}
        columns={months.map(createColumn)}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <Row justify="space-between" canWrap>
        <Text variant="micro" color="textTertiary">
          {sourceNotes.filter(Boolean).join(' · ')}
        </Text>
        {partialMonth && (
          <Text variant="micro" color="textTertiary">
            {t('trends.model.partialLegend', {
              month: formatDate(partialMonth.month, 'monthName'),
            })}
          </Text>
        )}
      </Row>
    </Column>
  );
}
