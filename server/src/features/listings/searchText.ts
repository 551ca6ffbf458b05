import { normalizeName } from '../pricing/service.js';
import type { SearchTerm, TermDictionary } from './searchTerms.js';

const MAXIMUM_PHRASE_WORD_COUNT = 3;

const PLATE_PATTERN = /(?<!\d)\d{2,3} ?(?!만|년)[가-힣] ?\d{4}(?!\d)/g;
const YEAR_PATTERN =
  /(?<![\d.])(?:20(\d\d)(?!\d) ?(?:년[식형]?)?|(\d\d) ?년[식형]?)/g;
/** "3000만원 이하", "3천만 원 미만", "5만km 이하", "under 30 million won", "under 50,000 km". */
const UPPER_BOUND_PATTERN =
  /(?<prefix>(?:under|below|less than|up to) )?(?<![\w.])(?<amount>\d[\d,]{0,12}(?:\.\d+)?) ?(?<unit>억|천 ?만|천|만|million|m\b|k\b)? ?(?<measure>km|킬로미터|킬로|키로|원|won)? ?(?<suffix>이하|미만|이내|까지|아래)?/g;
const UNIT_FACTORS: Record<string, number> = {
  억: 1e8,
  천만: 1e7,
  만: 1e4,
  천: 1e3,
  million: 1e6,
  m: 1e6,
  k: 1e3,
};
const MAXIMUM_BOUND = 2_000_000_000;

export interface ParsedText {
  terms: SearchTerm[];
  plates: string[];
  years: number[];
  maxPriceKrw?: number;
  maxMileageKm?: number;
}

/** Records each upper bound of price or mileage in `parsedText`, and returns `text` without them. */
function extractUpperBounds(text: string, parsedText: ParsedText): string {
  let remainder = text;
  for (const match of text.matchAll(UPPER_BOUND_PATTERN)) {
    const {
      prefix,
      amount = '',
      unit = '',
      measure,
      suffix,
    } = match.groups ?? {};
    const isMileage =
      measure !== undefined && measure !== '원' && measure !== 'won';
    const value =
      Number(amount.replaceAll(',', '')) *
      (UNIT_FACTORS[unit.replace(' ', '')] ?? 1);
    if (prefix || suffix) {
      // Car prices are spoken in units of 10,000 won: "3천 이하" is 30,000,000.
      const bound =
        !isMileage && !measure && suffix && value < 10_000
          ? value * 10_000
          : value;
      parsedText[isMileage ? 'maxMileageKm' : 'maxPriceKrw'] = Math.min(
        Math.round(bound),
        MAXIMUM_BOUND,
      );
      remainder = remainder.replace(match[0], ' ');
    }
  }
  return remainder;
}

/** Splits a word written without spaces, such as 그랜저하이브리드를, preferring the longest first term. */
function splitCompound(
  dictionary: TermDictionary,
  word: string,
): SearchTerm[] | null {
  // termsFrom[index] covers the word from that index to its end.
  const termsFrom: SearchTerm[][] = [];
  termsFrom[word.length] = [];
  for (let start = word.length - 1; start >= 0; start -= 1) {
    for (let end = word.length; end > start && !termsFrom[start]; end -= 1) {
      const laterTerms = termsFrom[end];
      const term = laterTerms && dictionary.get(word.slice(start, end));
      if (term) {
        termsFrom[start] = [term, ...laterTerms];
      }
    }
  }
  return termsFrom[0] ?? null;
}

/** Completes a partly typed word to every model that starts with it, or else to the first other term. */
function completePrefix(
  dictionary: TermDictionary,
  prefix: string,
): SearchTerm | undefined {
  // Decomposed Hangul also matches a syllable that is still being typed.
  const decomposedPrefix = prefix.normalize('NFD');
  const terms = [...dictionary]
    .filter(([spelling]) =>
      spelling.normalize('NFD').startsWith(decomposedPrefix),
    )
    .map(([, term]) => term);
  const models = terms.flatMap(term => term.models ?? []);
  return models.length > 0 ? { models } : terms[0];
}

/** Returns the terms of the longest phrase at the start of `words`. */
function matchPhrase(
  dictionary: TermDictionary,
  words: string[],
): { terms: SearchTerm[]; wordCount: number } | null {
  const phrases = words
    .slice(0, MAXIMUM_PHRASE_WORD_COUNT)
    .map((_, index) => ({
      phrase: words.slice(0, index + 1).join(''),
      wordCount: index + 1,
    }))
    .reverse();
  for (const { phrase, wordCount } of phrases) {
    const term = dictionary.get(phrase);
    if (term) {
      return { terms: [term], wordCount };
    }
  }
  // A particle can follow the last word of a name: "gv 80을".
  for (const { phrase, wordCount } of phrases) {
    const terms = /[가-힣]/.test(phrase) && splitCompound(dictionary, phrase);
    if (terms) {
      return { terms, wordCount };
    }
  }
  for (const { phrase, wordCount } of phrases) {
    const term = completePrefix(dictionary, phrase);
    if (term) {
      return { terms: [term], wordCount };
    }
  }
  return null;
}

/** Returns null when `input` has a word that no car can match. */
export function parseSearchText(
  dictionary: TermDictionary,
  input: string,
): ParsedText | null {
  const parsedText: ParsedText = { terms: [], plates: [], years: [] };
  const text = input.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  const remainder = extractUpperBounds(text, parsedText)
    .replace(PLATE_PATTERN, plate => {
      parsedText.plates.push(plate.replaceAll(' ', ''));
      return ' ';
    })
    .replace(YEAR_PATTERN, (_match, fullYearDigits, shortYearDigits) => {
      parsedText.years.push(2000 + Number(fullYearDigits ?? shortYearDigits));
      return ' ';
    });
  // A word of punctuation only is kept as typed, so that it matches nothing.
  let words = remainder
    .split(/[ #,?!]+/)
    .filter(Boolean)
    .map(word => normalizeName(word.replace(/['’]/g, '')) || word);
  while (words.length > 0) {
    const match = matchPhrase(dictionary, words);
    if (match === null) {
      return null;
    }
    parsedText.terms.push(...match.terms);
    words = words.slice(match.wordCount);
  }
  return parsedText;
}
