import { getAxisTicks, getBarLength, getRangeTicks } from '../scale';

describe('getBarLength', () => {
  it('is proportional to the value', () => {
    expect(getBarLength(0.25, 200)).toBe(50);
  });

  it('keeps a tiny value visible', () => {
    expect(getBarLength(0.0001, 200)).toBe(3);
  });

  it('draws nothing for zero', () => {
    expect(getBarLength(0, 200)).toBe(0);
  });
});

describe('getAxisTicks', () => {
  it.each([
    [8159, [9000, 6000, 3000, 0]],
    [300, [300, 200, 100, 0]],
    [7, [9, 6, 3, 0]],
    [0, [3, 2, 1, 0]],
  ])('covers %d with round integers', (maximumValue, expectedTicks) => {
    expect(getAxisTicks(maximumValue, 3)).toEqual(expectedTicks);
  });
});

it('encloses a range in round ticks', () => {
  expect(getRangeTicks(68, 243)).toEqual([250, 200, 150, 100, 50]);
});

it('gives a narrow range of large values its own ticks', () => {
  expect(getRangeTicks(1010, 1070)).toEqual([1080, 1060, 1040, 1020, 1000]);
});
