import { parse } from 'csv-parse/sync';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { runCommand } from '../../../dev/runCommand.js';
import {
  createObservationRecords,
  writeCsvFile,
} from '../../../test/factories/priceObservations.js';
import { startTestServer } from '../../../test/testServer.js';
import type { Context } from '../../context.js';
import { readModelFile } from './modelFile.js';
import { insertPriceModel } from './queries.js';
import { getBundledPriceModel, MODEL_CACHE_TTL_MS } from './service.js';

/** Any use of the context, and so of the database, throws. */
function runWithoutDatabase(...commandArguments: string[]): Promise<string> {
  return runCommand(undefined as unknown as Context, commandArguments);
}

async function predictPrices(
  content: string,
  ...flags: string[]
): Promise<Record<string, string>[]> {
  const output = await runWithoutDatabase(
    'predict-prices',
    await writeCsvFile(content),
    ...flags,
  );
  return parse(output, { columns: true });
}

describe('train-price-model', () => {
  test('replaces the catalog with that of the file', async () => {
    const server = await startTestServer();
    const file = await writeCsvFile(
      createObservationRecords(100, {
        model: 'Ioniq 9',
        body_type: 'largeSuv',
      }),
    );

    const output = await server.runCommand('train-price-model', file);

    const { body } = await server.guest.get('/catalog');
    expect(output).toContain(`Model version ${body.modelVersion} is active.`);
    expect(body).toMatchObject({
      dataMonth: '2026-06',
      models: [{ model: 'Ioniq 9', bodyType: 'largeSuv' }],
    });
  });

  test('creates a new version from the same file', async () => {
    const server = await startTestServer();
    const file = await writeCsvFile(createObservationRecords(100));
    await server.runCommand('train-price-model', file);
    const { body: firstCatalog } = await server.guest.get('/catalog');

    await server.runCommand('train-price-model', file);

    const { body: secondCatalog } = await server.guest.get('/catalog');
    expect(secondCatalog.modelVersion).not.toBe(firstCatalog.modelVersion);
  });

  test('a running server adopts a model that another process stored', async () => {
    const { guest, context } = await startTestServer();
    const getVersion = async () =>
      (await guest.get('/catalog')).body.modelVersion;
    await getVersion();

    await insertPriceModel(
      context.pool,
      { ...getBundledPriceModel(), modelVersion: 'stored' },
      context.clock.now(),
    );

    await expect
      .poll(getVersion, { timeout: 2 * MODEL_CACHE_TTL_MS, interval: 250 })
      .toBe('stored');
  }, 30_000);

  test('keeps the active model when a row is invalid', async () => {
    const server = await startTestServer();
    const file = await writeCsvFile([
      ...createObservationRecords(100),
      ...createObservationRecords(1, { price_krw: 1850 }),
    ]);

    await expect(server.runCommand('train-price-model', file)).rejects.toThrow(
      'Line 102: price_krw "1850" is not a whole number from 100000',
    );

    const { body } = await server.guest.get('/catalog');
    expect(body.modelVersion).toBe(getBundledPriceModel().modelVersion);
  });

  test('merges the spellings of one model', async () => {
    const file = await writeCsvFile([
      ...createObservationRecords(50),
      ...createObservationRecords(50, { model: '아반떼' }),
    ]);

    await runWithoutDatabase(
      'train-price-model',
      file,
      '--output',
      `${file}.json`,
    );

    expect(readModelFile(`${file}.json`).models).toMatchObject([
      { model: 'Avante' },
    ]);
  });

  test('rejects a file with too few rows', async () => {
    const file = await writeCsvFile(createObservationRecords(3));

    await expect(runWithoutDatabase('train-price-model', file)).rejects.toThrow(
      'Expected at least 20 observations, received 3',
    );
  });
});

describe('evaluate-price-model', () => {
  test('reports an error near the noise of the observations', async () => {
    const output = await runWithoutDatabase(
      'evaluate-price-model',
      await writeCsvFile(createObservationRecords()),
    );

    expect(output).toMatch(
      /seed 1: median absolute error 1\.\d\d%, 100\.00% within 10%, 400 rows/,
    );
  });

  test('gives the same report for the same seed', async () => {
    const file = await writeCsvFile(createObservationRecords());
    const evaluateFile = () =>
      runWithoutDatabase('evaluate-price-model', file, '--seed', '7');

    expect(await evaluateFile()).toBe(await evaluateFile());
  });
});

describe('predict-prices', () => {
  test('prints every column and row in order, with estimate_krw added', async () => {
    const rows = await predictPrices(
      'note,model,year,mileage_km\n"a, b",G80,2021,"45,000"\nc,아반떼,2019,90000 km',
    );

    expect(rows).toEqual([
      {
        note: 'a, b',
        model: 'G80',
        year: '2021',
        mileage_km: '45,000',
        estimate_krw: expect.stringMatching(/^\d+0000$/),
      },
      {
        note: 'c',
        model: '아반떼',
        year: '2019',
        mileage_km: '90000 km',
        estimate_krw: expect.stringMatching(/^\d+0000$/),
      },
    ]);
  });

  test('ignores the price column', async () => {
    const [first, second] = await predictPrices(
      'model,year,mileage_km,price_krw\nG80,2021,45000,90000000\nG80,2021,45000,unknown',
    );

    expect(first?.estimate_krw).toBe(second?.estimate_krw);
  });

  test('prices an empty options cell above a car without options', async () => {
    const [unknown, bare] = await predictPrices(
      'model,year,mileage_km,options\nG80,2021,45000,\nG80,2021,45000,none',
    );

    expect(Number(unknown?.estimate_krw)).toBeGreaterThan(
      Number(bare?.estimate_krw) * 1.05,
    );
  });

  test('falls back to the model and year for an unknown generation and trim', async () => {
    const [unknown, omitted] = await predictPrices(
      'model,year,mileage_km,generation,trim\nG80,2021,45000,XX,Custom\nG80,2021,45000,,',
    );

    expect(unknown?.estimate_krw).toBe(omitted?.estimate_krw);
  });

  test('prices each row on its observed_on date', async () => {
    const [earlier, later] = await predictPrices(
      'model,year,mileage_km,observed_on\nG80,2021,45000,2026-03-15\nG80,2021,45000,2027-03-15',
    );

    expect(Number(later?.estimate_krw)).toBeLessThan(
      Number(earlier?.estimate_krw),
    );
  });

  test('leaves the estimate empty and warns for a car outside the catalog', async () => {
    const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    onTestFinished(() => warn.mockRestore());

    const rows = await predictPrices(
      'model,year,mileage_km\nSorento,2021,45000\nG80,2021,45000',
    );

    expect(rows.map(row => row.estimate_krw !== '')).toEqual([false, true]);
    expect(warn).toHaveBeenCalledExactlyOnceWith(
      'Line 2: estimate_krw left empty. We have no market prices for "Sorento" yet.',
    );
  });

  test('replaces the estimates of an earlier run', async () => {
    const output = await runWithoutDatabase(
      'predict-prices',
      await writeCsvFile(
        'estimate_krw,model,year,mileage_km\n1,G80,2021,45000',
      ),
    );

    expect(output).toMatch(
      /^model,year,mileage_km,estimate_krw\nG80,2021,45000,\d+$/,
    );
  });

  test('names the line of an unknown option', async () => {
    await expect(
      predictPrices(
        'model,year,mileage_km,options\nG80,2021,45000,sunroof|spoiler',
      ),
    ).rejects.toThrow('Line 2: option "spoiler" is not one of');
  });

  test('uses the model given by --model', async () => {
    const file = await writeCsvFile(
      createObservationRecords(100, { price_krw: 77_000_000, mileage_km: 0 }),
    );
    await runWithoutDatabase(
      'train-price-model',
      file,
      '--output',
      `${file}.json`,
    );

    const [row] = await predictPrices(
      'model,year,mileage_km,observed_on\nAvante,2021,0,2026-06-15',
      '--model',
      `${file}.json`,
    );

    expect(row?.estimate_krw).toBe('77000000');
  });
});
