import { listBrandModels } from '../listBrandModels';

const models = [
  { brand: 'main', name: { en: 'Tucson', ko: '투싼' } },
  { brand: 'premium', name: { en: 'G80', ko: 'G80' } },
  { brand: 'main', name: { en: 'Avante', ko: '아반떼' } },
  { brand: 'main', name: { en: 'Grandeur', ko: '그랜저' } },
];

it.each([
  ['en', ['Avante', 'Grandeur', 'Tucson']],
  ['ko', ['그랜저', '아반떼', '투싼']],
])("orders a brand's models in %s", (language, expectedNames) => {
  expect(
    listBrandModels(models, 'main', language).map(({ name }) => name[language]),
  ).toEqual(expectedNames);
});
