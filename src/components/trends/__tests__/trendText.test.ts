import { createI18n } from '../../../locales';
import { createTrendText, formatChange, formatShare } from '../trendText';

const NO_COMPARISON = { month: '2022-09', dayCount: null, change: null };

function createTrends(overrides = {}) {
  return {
    month: '2023-09',
    metric: 'sales',
    isPartial: false,
    total: 1200,
    previousMonth: { month: '2023-08', dayCount: null, change: 0.2 },
    sameMonthLastYear: NO_COMPARISON,
    biggestRiser: null,
    ...overrides,
  };
}

function createText(language) {
  return createTrendText(createI18n(language).t, language);
}

describe('describeSummary', () => {
  it('states only the total when no month is comparable', () => {
    const trends = createTrends({ previousMonth: NO_COMPARISON });
    expect(createText('en').describeSummary(trends)).toBe(
      'September had 1,200 transactions.',
    );
  });

  it('compares a partial month with the same days', () => {
    const trends = createTrends({
      isPartial: true,
      previousMonth: { month: '2023-08', dayCount: 9, change: -0.05 },
    });
    expect(createText('en').describeSummary(trends)).toBe(
      'So far September has 1,200 transactions, down 5.0% on the same days of August.',
    );
  });

  it('puts no particle after a model name in Korean', () => {
    const trends = createTrends({
      biggestRiser: { name: { ko: '아이오닉 5' }, rankChange: 7 },
    });
    expect(createText('ko').describeSummary(trends)).toBe(
      '9월 거래량은 1,200대로 8월 대비 20.0% 증가했고, 아이오닉 5 순위가 7계단 올라 상승 폭이 가장 컸어요.',
    );
  });
});

it('describes a zero previous value without a percentage', () => {
  const item = {
    rank: 3,
    name: { en: 'Nexo' },
    value: 1,
    share: 0.01,
    previousValue: 0,
    rankChange: null,
    isNew: true,
    change: null,
  };
  expect(createText('en').describeItem(item, createTrends())).toBe(
    'No. 3, Nexo, 1 transaction, 1.0% of the total, new in the ranking, up from none in August.',
  );
});

it("states a model's change against the same days of the previous month", () => {
  const figures = { month: '2023-01', comparedDayCount: 10, change: 0.127 };
  expect(createText('en').describeModelChange(figures)).toBe(
    '+12.7% vs 1–10 Dec',
  );
});

it.each([
  [0.0412, '+4.1%'],
  [-0.0412, '−4.1%'],
  [-0.0001, '0.0%'],
  [32.68, '+3,268%'],
  [null, '–'],
])('formats the change %p as %s', (change, expectedText) => {
  expect(formatChange(change)).toBe(expectedText);
});

it('does not round a tiny share to zero', () => {
  expect(formatShare(0.00003)).toBe('<0.1%');
});
