import { addMonths } from '../../time/koreaTime.js';
import {
  compareMonths,
  computeChange,
  rankModels,
  sumValues,
  type Comparison,
  type TrendHistory,
} from './figures.js';
import type {
  ModelTrendMonth,
  TrendComparison,
  TrendItem,
  TrendModel,
  Trends,
} from './schemas.js';

const TOP_MODEL_COUNT = 10;
const SERIES_MONTH_COUNT = 12;

function computeModelChange(
  comparison: Comparison,
  model: string,
): number | null {
  return comparison.status === 'comparable'
    ? computeChange(
        comparison.currentValues.get(model) ?? 0,
        comparison.earlierValues.get(model) ?? 0,
      )
    : null;
}

function compareTotals(
  history: TrendHistory,
  models: TrendModel[],
  month: string,
  monthOffset: number,
): TrendComparison {
  const earlierMonth = addMonths(month, monthOffset);
  const comparison = compareMonths(history, month, earlierMonth);
  if (comparison.status !== 'comparable') {
    return {
      month: earlierMonth,
      status: comparison.status,
      dayCount: null,
      currentTotal: null,
      earlierTotal: null,
      change: null,
    };
  }
  const currentTotal = sumValues(models, comparison.currentValues);
  const earlierTotal = sumValues(models, comparison.earlierValues);
  return {
    month: earlierMonth,
    status: comparison.status,
    dayCount: comparison.dayCount,
    currentTotal,
    earlierTotal,
    change: computeChange(currentTotal, earlierTotal),
  };
}

function buildItems(
  history: TrendHistory,
  models: TrendModel[],
  month: string,
): TrendItem[] {
  const values = history.months.get(month)?.values;
  const total = sumValues(models, values);
  const comparison = compareMonths(history, month, addMonths(month, -1));
  const previousRanking =
    comparison.status === 'comparable'
      ? rankModels(models, comparison.earlierValues)
      : null;

  return rankModels(models, values)
    .slice(0, TOP_MODEL_COUNT)
    .map(({ entry, value, rank }) => {
      const previous = previousRanking?.find(ranked => ranked.entry === entry);
      return {
        rank,
        model: entry.model,
        name: entry.name,
        brand: entry.brand,
        bodyType: entry.bodyType,
        value,
        share: value / total,
        previousValue: previousRanking && (previous?.value ?? 0),
        previousRank: previous?.rank ?? null,
        rankChange: previous ? previous.rank - rank : null,
        isNew: previousRanking !== null && !previous,
        change: computeModelChange(comparison, entry.model),
      };
    });
}

/** The item that gained the most ranks. Of equal gains, the higher-ranked item wins. */
function findBiggestRiser(items: TrendItem[]): Trends['biggestRiser'] {
  const rankChange = Math.max(...items.map(item => item.rankChange ?? 0));
  const riser = items.find(item => item.rankChange === rankChange);
  return riser && rankChange > 0
    ? { model: riser.model, name: riser.name, rank: riser.rank, rankChange }
    : null;
}

/** Totals, shares and ranks are relative to `models`. */
export function buildMonthReport(
  history: TrendHistory,
  models: TrendModel[],
  month: string,
): Omit<Trends, 'metric' | 'brand'> {
  const {
    source = null,
    isPartial = history.today.startsWith(month),
    values,
  } = history.months.get(month) ?? {};
  const items = buildItems(history, models, month);
  return {
    month,
    availableMonths: [...history.months.keys()],
    source,
    isPartial,
    elapsedDayCount:
      isPartial && source === null ? Number(history.today.slice(8)) : null,
    total: sumValues(models, values),
    previousMonth: compareTotals(history, models, month, -1),
    sameMonthLastYear: compareTotals(history, models, month, -12),
    biggestRiser: findBiggestRiser(items),
    items,
  };
}

function buildModelMonth(
  history: TrendHistory,
  models: TrendModel[],
  model: string,
  month: string,
): ModelTrendMonth {
  const {
    source = null,
    isPartial = history.today.startsWith(month),
    values,
  } = history.months.get(month) ?? {};
  const value = values ? (values.get(model) ?? 0) : null;
  const total = sumValues(models, values);
  const comparison = compareMonths(history, month, addMonths(month, -1));
  return {
    month,
    value,
    source,
    isPartial,
    rank:
      rankModels(models, values).find(({ entry }) => entry.model === model)
        ?.rank ?? null,
    share: value === null || total === 0 ? null : value / total,
    comparisonStatus: comparison.status,
    comparedDayCount:
      comparison.status === 'comparable' ? comparison.dayCount : null,
    change: computeModelChange(comparison, model),
  };
}

export function buildModelSeries(
  history: TrendHistory,
  models: TrendModel[],
  model: string,
  lastMonth: string,
): ModelTrendMonth[] {
  return Array.from({ length: SERIES_MONTH_COUNT }, (_, index) =>
    buildModelMonth(
      history,
      models,
      model,
      addMonths(lastMonth, index + 1 - SERIES_MONTH_COUNT),
    ),
  );
}
