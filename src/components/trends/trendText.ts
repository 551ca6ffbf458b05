import type { TFunction } from 'i18next';
import type { ColorName } from '../../constants/theme';
import type { Language } from '../../locales';
import type {
  ModelTrendMonth,
  TrendComparison,
  TrendItem,
  TrendMetric,
  Trends,
} from '../../services/api/generated';
import { formatDate, toKoreaTime } from '../../utils/formatDates';
import { formatInteger } from '../../utils/formatNumbers';

export const MISSING_FIGURE = '–';

/** Fractions smaller than this round to 0.0%. */
const ROUNDING_THRESHOLD = 0.0005;
const CHANGE_SIGNS = { up: '+', down: '−', flat: '' };
const CHANGE_COLORS = {
  up: 'positive',
  down: 'negative',
  flat: 'textTertiary',
} as const;

function getDirection(change: number | null): 'up' | 'down' | 'flat' {
  if (change === null || Math.abs(change) < ROUNDING_THRESHOLD) {
    return 'flat';
  }
  return change > 0 ? 'up' : 'down';
}

export function getChangeColor(change: number | null): ColorName {
  return CHANGE_COLORS[getDirection(change)];
}

/** Formats the magnitude of `fraction`, with one decimal below 100%. */
function formatPercent(fraction: number): string {
  const percent = Math.abs(fraction) * 100;
  return `${percent < 99.95 ? percent.toFixed(1) : formatInteger(percent)}%`;
}

/** Formats a share, never as 0.0% for a model that was counted. */
export function formatShare(share: number): string {
  return share > 0 && share < ROUNDING_THRESHOLD
    ? '<0.1%'
    : formatPercent(share);
}

export function formatChange(change: number | null): string {
  return change === null
    ? MISSING_FIGURE
    : CHANGE_SIGNS[getDirection(change)] + formatPercent(change);
}

type ComparedPeriod = Pick<TrendComparison, 'month' | 'dayCount'>;
type MonthChange = ComparedPeriod & Pick<TrendComparison, 'change'>;

/** Returns the functions that put trend figures into words in `language`. */
export function createTrendText(t: TFunction, language: Language) {
  const getMonthName = (month: string) =>
    formatDate(month, 'monthName', language);

  function formatCount(metric: TrendMetric, count: number): string {
    return t(`trends.${metric}.count`, { count, value: formatInteger(count) });
  }

  function describeChange(change: number): string {
    return t(`trends.change.${getDirection(change)}`, {
      percent: formatPercent(change),
    });
  }

  function describeMonthChange({ month, dayCount, change }: MonthChange) {
    return change === null
      ? null
      : t(
          `trends.comparison.${dayCount === null ? 'wholeMonth' : 'sameDays'}`,
          {
            month: getMonthName(month),
            change: describeChange(change),
          },
        );
  }

  /** Such as "+12.7% vs Dec". It is short, so that the readout keeps its height during a drag across the chart. */
  function describeModelChange(figures: ModelTrendMonth): string {
    if (figures.change === null) {
      return t('trends.model.noComparison');
    }
    return t('trends.model.change', {
      change: formatChange(figures.change),
      comparison: getComparisonLabel({
        month: toKoreaTime(figures.month)
          .subtract(1, 'month')
          .format('YYYY-MM'),
        dayCount: figures.comparedDayCount,
      }),
    });
  }

  function describeRankChange({ isNew, rankChange }: TrendItem) {
    if (isNew || rankChange === null) {
      return isNew ? t('trends.ranking.newEntry') : null;
    }
    return t(`trends.ranking.${getDirection(rankChange)}`, {
      count: Math.abs(rankChange),
    });
  }

  /** The sentence that a screen reader gets for one bar. */
  function describeItem(item: TrendItem, trends: Trends): string {
    const { previousMonth } = trends;
    const parts = [
      t('trends.ranking.rank', { rank: item.rank }),
      item.name[language],
      formatCount(trends.metric, item.value),
      t('trends.ranking.share', { percent: formatShare(item.share) }),
      describeRankChange(item),
      item.previousValue === 0
        ? t('trends.comparison.fromZero', {
            month: getMonthName(previousMonth.month),
          })
        : describeMonthChange({ ...previousMonth, change: item.change }),
    ];
    return `${parts.filter(Boolean).join(', ')}.`;
  }

  /** The total, its changes and the biggest riser in one sentence. A missing figure is left out. */
  function describeSummary(trends: Trends): string {
    const { biggestRiser, metric, sameMonthLastYear } = trends;
    const opening = t(
      `trends.summary.${trends.isPartial ? 'partial' : 'whole'}`,
      {
        subject: t(`trends.summary.subject.${metric}`, {
          month: getMonthName(trends.month),
        }),
      },
    );
    const changes = [
      describeMonthChange(trends.previousMonth),
      sameMonthLastYear.change !== null &&
        t('trends.comparison.lastYear', {
          change: describeChange(sameMonthLastYear.change),
        }),
    ]
      .filter(Boolean)
      .join(t('trends.summary.changeSeparator'));
    const total = formatCount(metric, trends.total);
    const figures = changes
      ? t('trends.summary.withChanges', { total, changes })
      : t('trends.summary.withoutChanges', { total });
    return biggestRiser
      ? t('trends.summary.withRiser', {
          opening,
          figures,
          model: biggestRiser.name[language],
          count: biggestRiser.rankChange,
        })
      : t('trends.summary.sentence', { opening, figures });
  }

  /** Says which days the changes cover, or why there are none. Null for two whole months. */
  function describeComparisonBasis({
    status,
    month,
    dayCount,
  }: TrendComparison) {
    if (status !== 'comparable') {
      return t(`trends.comparison.${status}`, { month: getMonthName(month) });
    }
    return dayCount === null
      ? null
      : t('trends.comparison.dayWindow', { count: dayCount });
  }

  /** A column label such as "vs Dec", or "vs 1–10 Dec" for the running month. */
  function getComparisonLabel({ month, dayCount }: ComparedPeriod): string {
    const monthName = formatDate(month, 'monthShort', language);
    return dayCount === null
      ? t('trends.comparison.versus', { month: monthName })
      : t('trends.comparison.versusDays', {
          month: monthName,
          count: dayCount,
        });
  }

  function describeSource(source: string | null): string {
    return source === null
      ? t('trends.source.own')
      : t('trends.source.imported', { source });
  }

  return {
    formatCount,
    getComparisonLabel,
    describeComparisonBasis,
    describeItem,
    describeModelChange,
    describeSource,
    describeSummary,
  };
}
