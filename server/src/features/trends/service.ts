import type { Context } from '../../context.js';
import { createNotFoundError } from '../../http/errors.js';
import { findModel, getCatalog } from '../pricing/service.js';
import type { TrendHistory } from './figures.js';
import { getTrendHistory } from './historyService.js';
import { buildModelSeries, buildMonthReport } from './reports.js';
import type {
  ModelTrend,
  ModelTrendQuery,
  Trends,
  TrendsQuery,
} from './schemas.js';

function getLatestMonth({ months, today }: TrendHistory): string {
  return [...months.keys()].at(-1) ?? today.slice(0, 7);
}

export async function getTrends(
  context: Context,
  { month, metric, brand }: TrendsQuery,
): Promise<Trends> {
  const catalog = await getCatalog(context);
  const history = await getTrendHistory(context, metric);
  const models = catalog.models.filter(
    model => brand === 'all' || model.brand === brand,
  );
  return {
    metric,
    brand,
    ...buildMonthReport(history, models, month ?? getLatestMonth(history)),
  };
}

export async function getModelTrend(
  context: Context,
  modelName: string,
  { month, metric }: ModelTrendQuery,
): Promise<ModelTrend> {
  const catalog = await getCatalog(context);
  const catalogModel = findModel(catalog, modelName);
  if (!catalogModel) {
    throw createNotFoundError();
  }
  const { model, name, brand, bodyType } = catalogModel;
  const history = await getTrendHistory(context, metric);
  const months = buildModelSeries(
    history,
    catalog.models,
    model,
    month ?? getLatestMonth(history),
  );
  return { model, name, brand, bodyType, metric, months };
}
