import { ApiError } from '../../http/errors.js';
import type { CatalogModel } from './schemas.js';

export const OUTSIDE_CATALOG_CODE = 'outside_catalog';

export function createUnknownModelError(model: string): ApiError {
  return new ApiError(422, OUTSIDE_CATALOG_CODE, {
    en: `We have no market prices for "${model}" yet.`,
    ko: `"${model}" 모델은 아직 시세 정보가 없어요.`,
  });
}

export function createUnknownYearError(
  { name, years }: CatalogModel,
  year: number,
): ApiError {
  const [firstYear, lastYear] = [Math.min(...years), Math.max(...years)];
  return new ApiError(422, OUTSIDE_CATALOG_CODE, {
    en: `We have no market prices for the ${year} ${name.en} yet. Ours cover ${firstYear}–${lastYear}.`,
    ko: `${year}년식 ${name.ko} 시세 정보가 아직 없어요. ${firstYear}~${lastYear}년식만 조회할 수 있어요.`,
  });
}
