import { normalizeName } from '../pricing/service.js';
import {
  extractAmountRanges,
  extractYearRange,
  type TextRanges,
} from './searchRanges.js';
import type { SearchTerm, TermDictionary } from './searchTerms.js';

const MAXIMUM_PHRASE_WORD_COUNT = 3;

const PLATE_PATTERN =
  /(?<![\da-z])\d{2,3} ?(?![만년천백억])[가-힣] ?\d{4}(?!\d)/g;

export interface ParsedText extends TextRanges {
  terms: SearchTerm[];
  plates: string[];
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
  const text = input.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  const years = extractYearRange(text.replace(PLATE_PATTERN, ' '));
  const { ranges, remainder } = extractAmountRanges(years.remainder);
  const parsedText: ParsedText = {
    ...years.ranges,
    ...ranges,
    terms: [],
    plates: [...text.matchAll(PLATE_PATTERN)].map(([plate]) =>
      plate.replaceAll(' ', ''),
    ),
  };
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
