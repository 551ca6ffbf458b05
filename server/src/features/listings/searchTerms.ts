import type { BodyType, Brand, Fuel } from '../pricing/schemas.js';
import {
  getModelNames,
  normalizeName,
  toCatalog,
  type PriceModel,
} from '../pricing/service.js';
import {
  COLOR_NAMES,
  FUEL_NAMES,
  HASHTAG_NAMES,
  type Color,
  type Hashtag,
} from './vocabulary.js';

/** What a word or phrase asks for. A filler word is the empty term. */
export interface SearchTerm {
  brand?: Brand;
  models?: string[];
  bodyTypes?: BodyType[];
  trimIds?: string[];
  fuel?: Fuel;
  color?: Color;
  hashtag?: Hashtag;
  option?: string;
  /** The car has a history report, and it lists no accident. */
  isAccidentFree?: true;
}

/** Keyed by normalized spelling. */
export type TermDictionary = Map<string, SearchTerm>;

// prettier-ignore
const SYNONYMS: [SearchTerm, spellings: string][] = [
  [{ bodyTypes: ['compactSuv', 'largeSuv'] }, 'suv suvs 에스유브이'],
  [{ bodyTypes: ['compactSuv'] }, 'compact-suv small-suv 소형suv 준중형suv'],
  [{ bodyTypes: ['largeSuv'] }, 'large-suv big-suv 중형suv 대형suv'],
  [{ bodyTypes: ['sedan', 'fastback'] }, 'sedan sedans saloon saloons 세단 승용차'],
  [{ bodyTypes: ['cityCar'] }, 'city-car small-car 경차 소형차'],
  [{ bodyTypes: ['van'] }, 'van minivan mpv 밴 미니밴 승합차'],
  [{ models: ['Avante'] }, '준중형 준중형세단 compact-sedan'],
  [{ models: ['Sonata', 'G70', 'Ioniq 6'] }, '중형세단 midsize-sedan'],
  [{ models: ['Grandeur', 'G80', 'G90'] }, '준대형 준대형세단 대형세단 large-sedan'],
  [{ brand: 'main' }, '현대자동차'],
  [{ brand: 'premium' }, 'luxury 고급'],
  [{ isAccidentFree: true }, '무사고 사고없는 accident-free no-accident no-accidents'],
  [{ fuel: 'gasoline' }, 'petrol gas 휘발유'],
  [{ fuel: 'diesel' }, '경유'],
  [{ fuel: 'hybrid' }, 'hev hybrids 하브'],
  [{ fuel: 'lpg' }, 'lpi 엘피지 가스'],
  [{ fuel: 'electric' }, 'ev evs 일렉트릭'],
  [{ fuel: 'hydrogen' }, 'fuel-cell 수소전기'],
  [{ color: 'white' }, '흰 하얀 하얀색 화이트'],
  [{ color: 'silver' }, '실버'],
  [{ color: 'gray' }, 'gray 그레이 쥐색'],
  [{ color: 'black' }, '검정 검은 검은색 까만 까만색 블랙'],
  [{ color: 'blue' }, '파란 파랑 블루 남색'],
  [{ color: 'red' }, '빨간 빨강 레드'],
  [{ color: 'green' }, '초록 초록색 그린'],
  [{ color: 'beige' }, '베이지색'],
  [{ hashtag: 'family' }, '패밀리 가족'],
  [{ hashtag: 'camping' }, '차박 캠핑'],
  [{ hashtag: 'fuel_saver' }, '연비 fuel-efficient economical'],
  [{ hashtag: 'first_car' }, '초보 초보운전 사회초년생 beginner'],
  [{ hashtag: 'low_mileage' }, '주행거리짧은 주행거리적은 low-km'],
  [{ hashtag: 'one_owner' }, '1인신조 single-owner'],
  [{ hashtag: 'fully_loaded' }, '풀옵 full-option'],
  [{ option: 'ventilated_seats' }, '통풍'],
  [{ option: 'heated_seats' }, '열선'],
  [{ option: 'leather_seats' }, '가죽 leather'],
  [{ option: 'sunroof' }, '썬루프'],
  [{ option: 'navigation' }, '내비 네비 네비게이션'],
  [{}, 'a an the i im me my please find show search for looking want need buy with and or in any some used certified car cars'],
  [{}, 'vehicle vehicles model on sale second-hand pre-owned'],
  // Marketing names and judgments that no column holds.
  [{}, 'new all-new cheap cheapest affordable good best 뉴 더뉴 올뉴 디올뉴 신형 싼차 저렴한 가성비 좋은 인기'],
  [{}, '찾아 찾아줘 찾아줘요 찾아봐 보여 보여줘 검색 검색해 검색해줘 추천 추천해 추천해줘 알려 알려줘 줘 해줘 주세요 해주세요'],
  [{}, '있어 있어요 있나요 있는 사고 싶어 싶어요 좀 차 차량 자동차 중고 중고차 인증 매물 색상 모델 용 을 를 이 가 은 는 로 으로 만 랑 이랑 나 이나 또는 에 의 짜리 정도'],
];

/** Each spelling stands for every trim that has one of the words. */
// prettier-ignore
const TRIM_SYNONYMS: [trimWords: string, spellings: string][] = [
  ['awd e-awd 4wd', 'awd 4wd 4x4 all-wheel-drive four-wheel-drive htrac 4륜 사륜 4륜구동 사륜구동'],
  ['7-seat', '7-seater 7-seats seven-seater'],
  ['9-seat', '9-seater 9-seats nine-seater'],
  ['11-seat', '11-seater 11-seats'],
  ['facelift', '페이스리프트 페리'],
  ['coupe', '쿠페'],
  ['calligraphy', '캘리 켈리그라피 캘리그라피'],
];

// Speech recognizers write the letters and digits of a model name as they sound.
const SPOKEN_FORMS: [RegExp, string[]][] = [
  [/^gv/, ['지브이', '지비']],
  [/^g(?=\d)/, ['지']],
  [/60$/, ['육십', '육공', 'sixty']],
  [/70$/, ['칠십', '칠공', 'seventy']],
  [/80$/, ['팔십', '팔공', 'eighty']],
  [/90$/, ['구십', '구공', 'ninety']],
  [/5$/, ['파이브', '오', 'five']],
  [/6$/, ['식스', '육', 'six']],
  [/^ioniq/, ['ionic']],
];

function addSpokenForms(name: string): string[] {
  return SPOKEN_FORMS.reduce(
    (spellings, [pattern, forms]) =>
      spellings.flatMap(spelling =>
        pattern.test(spelling)
          ? [spelling, ...forms.map(form => spelling.replace(pattern, form))]
          : spelling,
      ),
    [normalizeName(name)],
  );
}

/** Maps each word of a trim's names, its displacement and its generation code to the trims that have it. */
function indexTrimWords({ models }: PriceModel): Map<string, string[]> {
  const trimIdsByWord = new Map<string, string[]>();
  for (const { trimId, name, generation } of models.flatMap(
    model => model.trims,
  )) {
    const words = `${name.en} ${name.ko} ${generation}`.split(/[\s()]+/);
    const displacements = name.en.match(/\d\.\d/g) ?? [];
    for (const word of new Set(
      [...words, ...displacements].filter(Boolean).map(normalizeName),
    )) {
      trimIdsByWord.set(word, [...(trimIdsByWord.get(word) ?? []), trimId]);
    }
  }
  return trimIdsByWord;
}

function buildDictionary(priceModel: PriceModel): TermDictionary {
  const dictionary: TermDictionary = new Map();
  // The first meaning of a spelling wins: "hybrid" is a fuel rather than a word in a trim's name.
  function addTerm(term: SearchTerm, spellings: string[]): void {
    for (const spelling of spellings.map(normalizeName)) {
      dictionary.set(spelling, dictionary.get(spelling) ?? term);
    }
  }

  const { brands, models, options } = toCatalog(priceModel);
  for (const model of models) {
    addTerm(
      { models: [model.model] },
      getModelNames(model).flatMap(addSpokenForms),
    );
  }
  for (const { brand, name } of brands) {
    addTerm({ brand }, Object.values(name));
  }
  for (const [fuel, name] of Object.entries(FUEL_NAMES)) {
    addTerm({ fuel: fuel as Fuel }, Object.values(name));
  }
  for (const [color, name] of Object.entries(COLOR_NAMES)) {
    addTerm({ color: color as Color }, Object.values(name));
  }
  for (const [hashtag, name] of Object.entries(HASHTAG_NAMES)) {
    addTerm({ hashtag: hashtag as Hashtag }, Object.values(name));
  }
  for (const { code, name } of options) {
    addTerm({ option: code }, Object.values(name));
  }
  for (const [term, spellings] of SYNONYMS) {
    addTerm(term, spellings.split(' '));
  }
  const trimIdsByWord = indexTrimWords(priceModel);
  for (const [trimWords, spellings] of TRIM_SYNONYMS) {
    const trimIds = trimWords
      .split(' ')
      .flatMap(word => trimIdsByWord.get(normalizeName(word)) ?? []);
    addTerm({ trimIds }, spellings.split(' '));
  }
  for (const [word, trimIds] of trimIdsByWord) {
    addTerm({ trimIds }, [word]);
  }
  return dictionary;
}

const dictionaries = new WeakMap<PriceModel, TermDictionary>();

export function getTermDictionary(priceModel: PriceModel): TermDictionary {
  const dictionary =
    dictionaries.get(priceModel) ?? buildDictionary(priceModel);
  dictionaries.set(priceModel, dictionary);
  return dictionary;
}
