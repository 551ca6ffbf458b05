import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TrendBrandFilter, TrendMetric } from '../services/api/generated';

export interface TrendSelection {
  /** YYYY-MM. Undefined follows the latest month with data. */
  month: string | undefined;
  metric: TrendMetric;
  brand: TrendBrandFilter;
}

export const DEFAULT_TREND_SELECTION: TrendSelection = {
  month: undefined,
  metric: 'views',
  brand: 'all',
};

export const trendsSlice = createSlice({
  name: 'trends',
  initialState: DEFAULT_TREND_SELECTION,
  reducers: {
    trendSelectionChanged(
      state,
      action: PayloadAction<Partial<TrendSelection>>,
    ) {
      return { ...state, ...action.payload };
    },
  },
});

export const { trendSelectionChanged } = trendsSlice.actions;
