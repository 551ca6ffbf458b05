import { getAxisTicks, getBarLength } from '../scale';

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
