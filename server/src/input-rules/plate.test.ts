import { expect, it } from 'vitest';
import { parsePlate } from './plate.js';

it.each([
  '12가3456',
  ' 12 가 3456 ',
  '１２가３４５６',
  '12ㄱㅏ3456',
  '12가3456'.normalize('NFD'),
])('normalises %s', input => {
  expect(parsePlate(input)).toBe('12가3456');
});

it.each(['01가0001', '123하4567'])('keeps %s unchanged', input => {
  expect(parsePlate(input)).toBe(input);
});

it.each(['ABC', '12-가-3456', '서울12가3456', ''])('rejects "%s"', input => {
  expect(parsePlate(input)).toBeNull();
});
