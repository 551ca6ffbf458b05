import type { Language } from '../../locales';
import type { CatalogModel } from '../../services/api/generated';

/** Returns the models of `brand` in the alphabetical order of `language`. */
export function listBrandModels(
  models: CatalogModel[],
  brand: CatalogModel['brand'],
  language: Language,
): CatalogModel[] {
  // Hangul syllables are encoded in dictionary order, so neither language needs a collator.
  return models
    .filter(model => model.brand === brand)
    .sort((first, second) =>
      first.name[language] < second.name[language] ? -1 : 1,
    );
}
