export interface TextRanges {
  minYear?: number;
  maxYear?: number;
  minPriceKrw?: number;
  maxPriceKrw?: number;
  minMileageKm?: number;
  maxMileageKm?: number;
}

interface Extraction {
  ranges: TextRanges;
  /** The text without the phrases that `ranges` came from. */
  remainder: string;
}

/** "2022", "22년식", "20~22년식", "2021년 이후", "2021 or newer", "before 2020". */
const YEAR_PATTERN = new RegExp(
  [
    '(?:\\b(?<prefix>after|since|from|between|before) )?(?<![\\d.])',
    '(?<digits>20[1-3]\\d(?!,?\\d| ?(?:만|원|won|km|킬로|키로))|\\d\\d(?= ?(?:[~-] ?\\d\\d ?)?년))',
    '(?: ?년[식형]?)?',
    '(?: ?(?<minimumSuffix>이후|이상|부터|\\+|(?:or|and) (?:newer|later|up)|onwards?)',
    '| ?(?<maximumSuffix>이전|이하|까지|(?:or|and) (?:older|earlier))',
    '| ?(?:[~-]|에서|사이|to\\b))?',
  ].join(''),
  'g',
);

const NUMBER = '\\d[\\d,]{0,12}(?:\\.\\d{1,2})?';
const SPOKEN_DIGITS = '일이삼사오육칠팔구';
const KOREAN_GROUP = `(?:${NUMBER}|[${SPOKEN_DIGITS}])?(?:[억천백]| ?만)`;
/** "3천5백만", "삼천만", "1억 2천", "30 million", "50,000". */
const AMOUNT = `(?:(?=\\d)|(?<![가-힣])(?! ))${KOREAN_GROUP}(?: ?${KOREAN_GROUP}){0,4}|${NUMBER}(?: ?(?:million|m|k)\\b)?`;
const MEASURE = 'km|킬로미터|킬로|키로|원|won|krw';

/** "3천만 원 이하", "2천만원대", "2000~3000만원", "주행거리 5만", "over 30 million won". */
const AMOUNT_PATTERN = new RegExp(
  [
    '(?:(?:(?<mileageLabel>주행(?: ?거리)?|(?<!low )mileage)|(?<priceLabel>가격|예산|price|budget)) ?)?',
    '(?:(?:(?<maximumPrefix>under|below|less than|up to|max)|(?<minimumPrefix>over|above|more than|at least|from)|between) )?',
    `₩?(?<![\\w.])(?:(?<start>${AMOUNT}) ?(?:${MEASURE})? ?(?:[~-]|에서|부터|to|and) ?₩?)?`,
    `(?<amount>${AMOUNT})(?: ?(?<measure>${MEASURE}))?`,
    '(?: ?(?:(?<maximumSuffix>이하|미만|이내|까지|아래|or less)|(?<minimumSuffix>이상|초과|부터|or more)|(?<bandSuffix>대(?!형))|사이))?',
  ].join(''),
  'g',
);

const UNIT_FACTORS: Record<string, number> = {
  억: 1e8,
  만: 1e4,
  천: 1e3,
  백: 1e2,
  million: 1e6,
  m: 1e6,
  k: 1e3,
};
/** Car prices are spoken in this unit: "3천 이하" is 30,000,000 won. */
const SPOKEN_PRICE_UNIT_KRW = 10_000;
const MINIMUM_PRICE_KRW = 1_000_000;
/** Smaller numbers belong to names, as in "ioniq 5 and 6". */
const MINIMUM_AMOUNT = 100;
const MAXIMUM_BOUND = 2_000_000_000;

export function extractYearRange(text: string): Extraction {
  const ranges = [...text.matchAll(YEAR_PATTERN)].map(({ groups = {} }) => {
    const { prefix, digits = '', minimumSuffix, maximumSuffix } = groups;
    const year = 2000 + Number(digits.slice(-2));
    if (prefix === 'after') {
      return { minYear: year + 1 };
    }
    if (prefix === 'before') {
      return { maxYear: year - 1 };
    }
    if (prefix || minimumSuffix) {
      return { minYear: year };
    }
    return maximumSuffix ? { maxYear: year } : { minYear: year, maxYear: year };
  });
  const years = ranges.flatMap(range => Object.values(range));
  return {
    ranges:
      ranges.length > 1
        ? { minYear: Math.min(...years), maxYear: Math.max(...years) }
        : (ranges[0] ?? {}),
    remainder: text.replace(YEAR_PATTERN, ' '),
  };
}

/** Returns the value of a match of AMOUNT. 억 and 만 multiply the whole group before them. */
function parseAmount(text: string): number {
  let total = 0;
  let group = 0;
  let multiplier = 0;
  for (const [token] of text.matchAll(/[\d,.]+|[a-z]+|[가-힣]/g)) {
    const factor = UNIT_FACTORS[token];
    if (factor === undefined) {
      multiplier =
        SPOKEN_DIGITS.indexOf(token) + 1 || Number(token.replaceAll(',', ''));
    } else if (factor < 1e4) {
      group += (multiplier || 1) * factor;
      multiplier = 0;
    } else {
      total += (group + multiplier || 1) * factor;
      group = multiplier = 0;
    }
  }
  // "1억 2천" omits the final 만.
  return total + (group + multiplier) * (text.includes('억') ? 1e4 : 1);
}

/** The start of "2~3천만" takes the unit of its end. */
function parseRangeStart(start: string, end: string): number {
  const scaledValue = parseAmount(start + end.replace(/^.*\d/, ''));
  return /\d$/.test(start) && scaledValue <= parseAmount(end)
    ? scaledValue
    : parseAmount(start);
}

/** The band "2천만원대" ends before 30,000,000, and "2500만원대" before 26,000,000. */
function getBandEnd(value: number): number {
  const trailingZeroCount = /0*$/.exec(String(value))?.[0].length ?? 0;
  return value + 10 ** trailingZeroCount - 1;
}

/** Returns null when the match is not a price or a mileage. An amount without a direction is an upper bound. */
function parseAmountRange({
  amount = '',
  ...qualifiers
}: Record<string, string | undefined>): TextRanges | null {
  const { start, measure, mileageLabel, priceLabel, bandSuffix } = qualifiers;
  const value = parseAmount(amount);
  const isQualified =
    Object.values(qualifiers).some(Boolean) || value >= MINIMUM_PRICE_KRW;
  if (!isQualified || value < MINIMUM_AMOUNT) {
    return null;
  }
  // No car costs "5만" won, so that amount is a mileage.
  const isMileage = measure
    ? !['원', 'won', 'krw'].includes(measure)
    : !!mileageLabel ||
      (!priceLabel &&
        value >= SPOKEN_PRICE_UNIT_KRW &&
        value < MINIMUM_PRICE_KRW);
  const toBound = (number: number) =>
    Math.min(
      Math.round(
        !isMileage && number < SPOKEN_PRICE_UNIT_KRW
          ? number * SPOKEN_PRICE_UNIT_KRW
          : number,
      ),
      MAXIMUM_BOUND,
    );
  const [minimumKey, maximumKey] = isMileage
    ? ['minMileageKm', 'maxMileageKm']
    : ['minPriceKrw', 'maxPriceKrw'];
  const bound = toBound(value);
  if (start) {
    return {
      [minimumKey]: toBound(parseRangeStart(start, amount)),
      [maximumKey]: bound,
    };
  }
  if (bandSuffix) {
    return { [minimumKey]: bound, [maximumKey]: toBound(getBandEnd(bound)) };
  }
  const isMinimum = qualifiers.minimumPrefix ?? qualifiers.minimumSuffix;
  return { [isMinimum ? minimumKey : maximumKey]: bound };
}

export function extractAmountRanges(text: string): Extraction {
  const ranges: TextRanges = {};
  let remainder = text;
  for (const match of text.matchAll(AMOUNT_PATTERN)) {
    const range = parseAmountRange(match.groups ?? {});
    if (range) {
      Object.assign(ranges, range);
      remainder = remainder.replace(match[0], ' ');
    }
  }
  return { ranges, remainder };
}
