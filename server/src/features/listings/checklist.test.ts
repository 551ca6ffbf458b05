import { describe, expect, test } from 'vitest';
import { fuelSchema } from '../pricing/schemas.js';
import { getChecklist, listItemCodes } from './checklist.js';

describe.each([
  ['main', 272],
  ['premium', 287],
])('the %s checklist', (brand, itemTotal) => {
  test.each(fuelSchema.options)(
    `has ${itemTotal} items with distinct codes and names for %s`,
    fuel => {
      const items = getChecklist(brand, fuel).flatMap(
        category => category.items,
      );

      expect([
        items.length,
        new Set(items.map(item => item.code)).size,
        new Set(items.map(item => item.name.en)).size,
        new Set(items.map(item => item.name.ko)).size,
      ]).toEqual(Array(4).fill(itemTotal));
    },
  );
});

test.each(['electric', 'hydrogen'])('has no engine item for %s', fuel => {
  const names = getChecklist('main', fuel).flatMap(({ name, items }) => [
    name.en,
    ...items.map(item => item.name.en),
  ]);

  expect(
    names.filter(name => /engine|exhaust|spark|transmission/i.test(name)),
  ).toEqual([]);
});

test('covers both the engine and the battery of a hybrid', () => {
  expect(listItemCodes('main', 'hybrid')).toEqual(
    expect.arrayContaining(['engine_oil', 'traction_battery']),
  );
});
