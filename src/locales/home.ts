const en = {
  wordmark: 'Carchi',
  overline: 'Certified Hyundai and Genesis',
  headline: 'Know what your\ncar is worth.',
  sell: {
    title: 'Sell my car',
    detail: 'Priced in seconds,\ninspected at your door.',
  },
  buy: {
    title: 'Buy a car',
    detail: 'Certified cars with\na full diagnosis.',
  },
};

const ko: typeof en = {
  wordmark: '카치',
  overline: '현대 · 제네시스 인증 중고차',
  headline: '내 차의 진짜 가치,\n카치에서 확인하세요',
  sell: { title: '내 차 팔기', detail: '시세는 바로, 평가는 집 앞에서' },
  buy: { title: '내 차 사기', detail: '최소 272개 항목을\n진단한 인증 중고차' },
};

export const home = { en, ko };
