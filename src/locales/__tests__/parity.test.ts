import { getTranslation } from '..';

function listKeys(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key]
      : listKeys(value, `${prefix}${key}.`),
  );
}

it('has the same keys in English and Korean', () => {
  expect(listKeys(getTranslation('ko')).sort()).toEqual(
    listKeys(getTranslation('en')).sort(),
  );
});
