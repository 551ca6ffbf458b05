import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import type { ManualEstimateParams } from '../navigation/types';
import {
  useGetTrimsQuery,
  type Catalog,
  type CatalogModel,
  type Trim,
} from '../services/api/generated';

interface Choices {
  model?: string;
  year?: number;
  /** Null is the answer "Not sure". */
  trimId?: string | null;
  /** Undefined until the user changes the preselected options. */
  options?: string[];
}

function getInitialChoices(params: ManualEstimateParams): Choices {
  const { model, year, trimId, mileage, options } = params;
  const wasPricedBefore = mileage !== undefined;
  return {
    model,
    year,
    trimId: trimId ?? (wasPricedBefore ? null : undefined),
    options: options?.split(',').filter(Boolean),
  };
}

function resolveYear(years: number[], year: number | undefined) {
  return years.length === 1 ? years[0] : years.find(entry => entry === year);
}

/** Returns null for "Not sure", and undefined while the user has yet to choose. */
function resolveTrim(trims: Trim[], trimId: Choices['trimId']) {
  if (trimId === null || trims.length === 0) {
    return null;
  }
  return trims.length === 1
    ? trims[0]
    : trims.find(trim => trim.trimId === trimId);
}

/** The manual form's choices. Each narrows the next, and a step with one answer fills itself. */
export function useCarSelection(
  catalog: Catalog | undefined,
  params: ManualEstimateParams,
) {
  const [choices, setChoices] = useState(() => getInitialChoices(params));
  const model = catalog?.models.find(entry => entry.model === choices.model);
  const year = model && resolveYear(model.years, choices.year);
  const trimsQuery = useGetTrimsQuery(
    model && year ? { model: model.model, year } : skipToken,
  );
  const trimList = trimsQuery.currentData;
  const trim = trimList && resolveTrim(trimList.trims, choices.trimId);
  const options = choices.options ?? (trim ?? trimList)?.usualOptions ?? [];

  return {
    model,
    year,
    trim,
    options,
    trimsQuery,
    chooseModel: (chosenModel?: CatalogModel) =>
      setChoices({ model: chosenModel?.model }),
    chooseYear: (chosenYear: number) =>
      setChoices({ ...choices, year: chosenYear }),
    chooseTrim: (trimId: string | null) => setChoices({ ...choices, trimId }),
    toggleOption: (code: string) =>
      setChoices({
        ...choices,
        options: options.includes(code)
          ? options.filter(option => option !== code)
          : [...options, code],
      }),
  };
}

export type CarSelection = ReturnType<typeof useCarSelection>;
