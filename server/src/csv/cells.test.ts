import { expect, test } from 'vitest';
import {
  parseDateCell,
  parseIntegerCell,
  parseMonthCell,
  parseNumberCell,
} from './cells.js';

test.each([
  '5241',
  ' 5,241 ',
  '5 241',
  '5\u00a0241',
  '５２４１',
  '5241.00',
  '5,241.0',
])('reads %j as the integer 5241', cell => {
  expect(parseIntegerCell(cell)).toBe(5241);
});

test.each(['5.241', '5.000', '52,41', '4.5', '1e3', '0x10', 'many', ''])(
  'rejects %j as an integer',
  cell => {
    expect(parseIntegerCell(cell)).toBeNull();
  },
);

test.each(['4.5', '4,5'])('reads %j as the number 4.5', cell => {
  expect(parseNumberCell(cell)).toBe(4.5);
});

test.each([
  '2023-09',
  '2023.09',
  '2023/9',
  '2023. 9.',
  '202309',
  '2023년 9월',
  '09/2023',
  'Sep-23',
  'September 2023',
  '2023-09-01',
])('reads %j as September 2023', cell => {
  expect(parseMonthCell(cell)).toBe('2023-09');
});

test.each(['2023-13', '2023-00', '23-09', '2023-09-15', '9/1/2023', 'Foo-23'])(
  'rejects %j as a month',
  cell => {
    expect(parseMonthCell(cell)).toBeNull();
  },
);

test('rejects 2023.1, which can be January or a truncated October', () => {
  expect(parseMonthCell('2023.1')).toBeNull();
});

test.each([
  '2023-09-05',
  '2023. 9. 5.',
  '2023년 9월 5일',
  '20230905',
  '2023/9/5 0:00',
])('reads %j as 5 September 2023', cell => {
  expect(parseDateCell(cell)).toBe('2023-09-05');
});

test.each(['2023-02-30', '05/09/2023'])('rejects %j as a date', cell => {
  expect(parseDateCell(cell)).toBeNull();
});
