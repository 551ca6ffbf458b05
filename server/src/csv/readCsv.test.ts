import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { MAXIMUM_CSV_BYTES, parseCsv, readCsvFile } from './readCsv.js';

const format = {
  requiredColumns: ['model', 'unit_count'],
  optionalColumns: ['note'],
  parseRow: row => ({
    model: row.getText('model'),
    unitCount: row.getInteger('unit_count', 0, 9999),
    note: row.hasValue('note') ? row.getText('note') : null,
  }),
};

function parseText(text: string) {
  return parseCsv(Buffer.from(text), format);
}

test.each([
  ['a clean file', 'model,unit_count\n코나,5241\n'],
  ['a byte order mark', '\ufeffmodel,unit_count\n코나,5241'],
  ['CRLF', 'model,unit_count\r\n코나,5241\r\n'],
  ['semicolons', 'model;unit_count\n코나;5,241'],
  ['tabs', 'model\tunit_count\n코나\t5241'],
  ['an empty tab-separated cell', 'note\tmodel\tunit_count\n\t코나\t5241'],
  ['another header case and order', '"Unit Count", MODEL \n5241,코나'],
  ['a title row', 'Sales by model, "2023\n\nmodel,unit_count\n코나,5241'],
  ['blank rows', 'model,unit_count\n\n,\n코나,5241\n , \n'],
  ['a padded, quoted number', 'model,unit_count\n코나, " 5,241 "'],
  ['an unknown column', 'model,"region, city",unit_count\n코나,Seoul,5241'],
  ['trailing delimiters', 'model,unit_count,,\n코나,5241,,'],
  ['decomposed Hangul', 'model,unit_count\n코나,5241'.normalize('NFD')],
])('reads %s', (_name, text) => {
  expect(parseText(text)).toEqual([
    { model: '코나', unitCount: 5241, note: null },
  ]);
});

test.each([
  [
    'a missing column',
    'Title\nmodel,total\nKona,1',
    'Line 2: missing column unit_count.',
  ],
  [
    'a repeated column',
    'model,model,unit_count\nA,B,1',
    'Line 1: column model appears twice',
  ],
  [
    'a negative count',
    'model,unit_count\n\nKona,-1',
    'Line 3: unit_count "-1" is not a whole number from 0 to 9999',
  ],
  ['an empty cell', 'model,unit_count\n,1', 'Line 2: model is empty'],
  [
    'an unquoted thousands separator',
    'model,unit_count\nKona,5,241',
    'Line 2: more cells',
  ],
  [
    'an unclosed quote',
    'model,unit_count\nKona,1\n"Venue,2\nNexo,3',
    'Line 3: a quoted cell is malformed',
  ],
  ['a header without rows', 'model,unit_count\n', 'Line 1: no data rows'],
  ['an empty file', '', 'Line 1: missing column model, unit_count.'],
])('names the line and cause of %s', (_name, text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

test('counts the lines inside a quoted cell', () => {
  expect(() =>
    parseText('model,unit_count,note\r\nKona,1,"a\r\nb"\r\nVenue,x,'),
  ).toThrow('Line 4:');
});

test('reports several invalid lines at once', () => {
  expect(() => parseText('model,unit_count\nKona,x\nVenue,y')).toThrow(
    /Line 2.*\nLine 3/,
  );
});

test('names the first line that is not UTF-8', () => {
  const bytes = Buffer.from(
    'model,unit_count\nKona,1\n\xc4\xda\xb3\xaa,2',
    'latin1',
  );
  expect(() => parseCsv(bytes, format)).toThrow(
    'Line 3: the text is not UTF-8',
  );
});

test('rejects a file above the size limit', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'carchi-csv-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'large.csv');
  await writeFile(filePath, '');
  await truncate(filePath, MAXIMUM_CSV_BYTES + 1);

  await expect(readCsvFile(filePath, format)).rejects.toThrow(
    `the limit is ${MAXIMUM_CSV_BYTES}`,
  );
});
