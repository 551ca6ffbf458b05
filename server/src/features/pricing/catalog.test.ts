import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/testServer.js';
import { createTrimId } from './observation.js';
import type { Trim } from './schemas.js';
import { findModel, findTrim, getBundledPriceModel } from './service.js';

const priceModel = getBundledPriceModel();

test('serves the bundled catalog to a guest when no model is stored', async () => {
  const { guest } = await startTestServer();

  const { body } = await guest.get('/catalog').expect(200);

  expect(body.modelVersion).toBe(priceModel.modelVersion);
  expect(body.models).toContainEqual({
    model: 'Santa Fe',
    name: { en: 'Santa Fe', ko: '싼타페' },
    brand: 'main',
    bodyType: 'largeSuv',
    years: expect.arrayContaining([2015, 2024]),
  });
});

test('lists only the trims of the requested year', async () => {
  const { guest } = await startTestServer();

  const { body } = await guest
    .get('/catalog/trims')
    .query({ model: 'Santa Fe', year: 2025 })
    .expect(200);

  expect(new Set(body.trims.map((trim: Trim) => trim.generation))).toEqual(
    new Set(['MX5']),
  );
});

test('lists the options that most cars of a model year have', async () => {
  const { guest } = await startTestServer();

  const { body } = await guest
    .get('/catalog/trims')
    .query({ model: 'Avante', year: 2021 })
    .expect(200);

  expect(body.usualOptions).toContain('rear_camera');
  expect(body.usualOptions).not.toContain('sunroof');
});

test.each([
  { model: 'Sorento', year: 2021 },
  { model: 'GV80', year: 2015 },
])('refuses the trims of a $year $model', async query => {
  const { guest } = await startTestServer();

  const { body } = await guest.get('/catalog/trims').query(query).expect(422);

  expect(body.code).toBe('outside_catalog');
});

test('rejects a year that is not a number', async () => {
  const { guest } = await startTestServer();

  await guest
    .get('/catalog/trims')
    .query({ model: 'Avante', year: 'new' })
    .expect(400);
});

test.each([
  ['grandeur', 'Grandeur'],
  ['그랜저'.normalize('NFD'), 'Grandeur'],
  ['산타페', 'Santa Fe'],
  ['싼타페', 'Santa Fe'],
  [' SANTA-FE ', 'Santa Fe'],
  ['소나타', 'Sonata'],
  ['Elantra', 'Avante'],
  ['GV 80', 'GV80'],
  ['제네시스 ｇ８０', 'G80'],
  ['아이오닉5', 'Ioniq 5'],
])('resolves %j to %s', (text, expectedModel) => {
  expect(findModel(priceModel, text)?.model).toBe(expectedModel);
});

test.each(['', 'Hyundai', 'GV', 'Sorento', 'constructor'])(
  'resolves %j to no model',
  text => {
    expect(findModel(priceModel, text)).toBeNull();
  },
);

test('resolves a trim name within the generation of the year', () => {
  const trim = findTrim(
    priceModel,
    { model: 'Santa Fe', year: 2016 },
    '디젤 2.0 2wd',
  );

  expect(trim?.generation).toBe('DM facelift');
});

test.each([
  ['Premium', 'Premium+'],
  ['모던', '스마트'],
])('gives %s and %s different trim identifiers', (first, second) => {
  expect(createTrimId('Avante', 'CN7', 'gasoline', first)).not.toBe(
    createTrimId('Avante', 'CN7', 'gasoline', second),
  );
});
