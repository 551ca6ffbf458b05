const en = {
  title: 'Market Price',
  tileDetail: 'Prices by year\nand mileage.',
  changeModel: 'Change model',
  chooseModel: 'Choose a model',
  year: 'Year',
  trim: 'Trim',
  allTrims: 'All trims',
  typical: 'Typical price at {{mileage}}',
  low: 'Low',
  high: 'High',
  chart: 'Price by mileage',
  reading: '{{mileage}}: typically {{typical}}, from {{low}} to {{high}}',
  dragHint: 'Tap or drag the chart',
  lessMileage: 'Less mileage',
  moreMileage: 'More mileage',
  legend: 'How to read it',
  band: 'Market band',
  bandDetail:
    'About 8 in 10 dealer adverts ask a price in this band. It is wide because cars differ in condition and equipment.',
  estimate: 'Carchi estimate',
  estimateDetail:
    'The typical price plus or minus 4%: your estimate for this car with the usual options. Other options move it.',
  range: '{{low}} – {{high}}',
  basis_one: '{{listingCount}} listing · up to {{month}}',
  basis_other: '{{listingCount}} listings · up to {{month}}',
  basisDetail:
    "From dealers' advertised prices, adjusted to today. These are asking prices, not offers. Very low and very high mileages rest on fewer cars.",
  thinBadge: 'Few listings',
  thinDetail: 'Few cars like this were listed. Treat it as a rough guide.',
  inferredDetail:
    'No car of this year was listed, so the price comes from other years. Treat it as a rough guide.',
  outsideCatalog: 'No prices for this car yet',
  seeCars: 'See cars',
  sell: 'Price my car',
  linkLabel: 'See market prices',
};

const ko: typeof en = {
  title: '중고차 시세',
  tileDetail: '연식·주행거리별\n시세를 한눈에',
  changeModel: '모델 변경',
  chooseModel: '모델 선택',
  year: '연식',
  trim: '등급',
  allTrims: '전체 등급',
  typical: '{{mileage}} 기준 시세',
  low: '하한 시세',
  high: '상한 시세',
  chart: '주행거리별 시세',
  reading: '{{mileage}}: 기준 시세 {{typical}}, {{low}}부터 {{high}}까지',
  dragHint: '그래프를 좌우로 밀어 보세요',
  lessMileage: '주행거리 줄이기',
  moreMileage: '주행거리 늘리기',
  legend: '그래프 보는 법',
  band: '시세 범위',
  bandDetail:
    '딜러 매물 10대 중 8대쯤이 이 범위에 있어요. 차마다 상태와 옵션이 달라서 폭이 넓어요.',
  estimate: '카치 예상 시세',
  estimateDetail:
    '기준 시세의 ±4%예요. 흔한 옵션을 갖춘 차 기준이고, 옵션이 다르면 달라져요.',
  range: '{{low}} ~ {{high}}',
  basis_one: '매물 {{listingCount}}대 · {{month}}까지',
  basis_other: '매물 {{listingCount}}대 · {{month}}까지',
  basisDetail:
    '딜러 광고 가격을 오늘 기준으로 보정했어요. 매입가가 아니라 판매 희망 가격이에요. 주행거리가 아주 짧거나 긴 구간은 근거 매물이 적어요.',
  thinBadge: '매물 적음',
  thinDetail:
    '비슷한 매물이 적어 실제 시세와 다를 수 있어요. 참고용으로만 봐 주세요.',
  inferredDetail:
    '이 연식은 매물이 없어 다른 연식으로 추정했어요. 참고용으로만 봐 주세요.',
  outsideCatalog: '아직 시세가 없는 차예요',
  seeCars: '판매 중인 차',
  sell: '내 차 시세',
  linkLabel: '연식별 시세 보기',
};

export const marketPrice = { en, ko };
