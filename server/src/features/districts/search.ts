import { disassemble, getChoseong } from 'es-hangul';
import { districtRecords, type DistrictRecord } from './districtData.js';
import type { District } from './schemas.js';

// Above the 47 districts of Gyeonggi-do, so a province is always listed in full.
const MAXIMUM_RESULT_COUNT = 50;

interface SearchTerm {
  text: string;
  /** `text` as single Hangul letters: 강ㄴ and 강나 are both prefixes of 강남. */
  jamo: string;
}

interface SearchKey extends SearchTerm {
  district: District;
  initialConsonants: string;
  startsWithProvince: boolean;
}

function createSearchTerm(input: string): SearchTerm {
  // NFKC would convert lone consonants to conjoining jamo, so only full-width ASCII gets it.
  const text = input
    .normalize('NFC')
    .replace(/[！-～]/g, character => character.normalize('NFKC'))
    .toLowerCase()
    .replace(/[\s,-]/g, '');
  return { text, jamo: disassemble(text) };
}

/** For `성남시 분당구`, returns it, `성남 분당구` and `분당구`. */
function listNameVariants(name: string): string[] {
  return [name, name.replace(/(시|-si) /, ' '), name.replace(/^\S+ /, '')];
}

function createSearchKeys(district: DistrictRecord): SearchKey[] {
  const { name, province, provinceAliases } = district;
  const provinceNames = [province.ko, province.en, ...provinceAliases];
  const names = new Set([name.ko, name.en].flatMap(listNameVariants));

  function createKey(input: string, startsWithProvince: boolean): SearchKey {
    const term = createSearchTerm(input);
    return {
      ...term,
      district,
      initialConsonants: getChoseong(term.text),
      startsWithProvince,
    };
  }

  return [...names].flatMap(variant => [
    createKey(variant, false),
    createKey(variant + province.en, false),
    createKey(variant.replace(/-(gu|si|gun)$/, '') + province.en, false),
    ...provinceNames.map(provinceName =>
      createKey(provinceName + variant, true),
    ),
  ]);
}

const searchKeys = districtRecords.flatMap(createSearchKeys);

/** In order of relevance. */
const MATCHERS: Array<(key: SearchKey, term: SearchTerm) => boolean> = [
  (key, term) => !key.startsWithProvince && key.text.startsWith(term.text),
  (key, term) => key.text.startsWith(term.text),
  (key, term) => !key.startsWithProvince && key.jamo.startsWith(term.jamo),
  (key, term) =>
    !key.startsWithProvince && key.initialConsonants.startsWith(term.jamo),
  (key, term) => key.jamo.startsWith(term.jamo),
  (key, term) => key.initialConsonants.startsWith(term.jamo),
];

/** Returns the longest keys that a whole street address, such as `서울 중구 세종대로 110`, starts with. */
function findKeysInAddress(term: SearchTerm): SearchKey[] {
  const keys = searchKeys.filter(key => term.text.startsWith(key.text));
  const maximumLength = Math.max(...keys.map(key => key.text.length));
  return keys.filter(key => key.text.length === maximumLength);
}

export function searchDistricts(query: string): District[] {
  const term = createSearchTerm(query);
  if (term.jamo === '') {
    return [];
  }
  const candidateKeys = searchKeys.filter(
    key =>
      key.jamo.startsWith(term.jamo) ||
      key.initialConsonants.startsWith(term.jamo),
  );
  const prefixMatches = MATCHERS.flatMap(isMatch =>
    candidateKeys.filter(key => isMatch(key, term)),
  );
  const keys =
    prefixMatches.length > 0 ? prefixMatches : findKeysInAddress(term);
  return [...new Set(keys.map(key => key.district))].slice(
    0,
    MAXIMUM_RESULT_COUNT,
  );
}
