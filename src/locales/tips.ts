const en = {
  title: 'Tips',
  tileDetail: 'Guides for your\nfirst deal.',
  headline: 'New to used cars?\nStart here.',
  teaserTitle: 'Good to know',
  seeAll: 'All tips',
  topic: { all: 'All', buying: 'Buying', selling: 'Selling' },
  readingTime: '{{minutes}} min read',
  readNext: 'Read next',
  emptyTitle: 'No tips here yet',
  emptyDetail: 'Meanwhile, see what each model costs.',
  missingTitle: 'This tip is no longer available',
  missingDetail: 'It may have been replaced by a newer one.',
  action: {
    browseCars: 'Browse certified cars',
    sellCar: 'Price my car',
    marketPrice: 'Check market prices',
    historyLookup: "Look up a car's history",
  },
};

const ko: typeof en = {
  title: '거래 팁',
  tileDetail: '첫 거래 전에 읽는\n짧은 가이드',
  headline: '중고차가 처음이라면\n여기서 시작하세요',
  teaserTitle: '알아 두면 좋아요',
  seeAll: '전체 보기',
  topic: { all: '전체', buying: '살 때', selling: '팔 때' },
  readingTime: '{{minutes}}분 분량',
  readNext: '이어서 읽기',
  emptyTitle: '아직 올라온 팁이 없어요',
  emptyDetail: '그동안 모델별 시세를 살펴보세요.',
  missingTitle: '지금은 볼 수 없는 글이에요',
  missingDetail: '새 글로 바뀌었을 수 있어요.',
  action: {
    browseCars: '인증 중고차 둘러보기',
    sellCar: '내 차 시세 보기',
    marketPrice: '모델별 시세 보기',
    historyLookup: '차량 이력 조회하기',
  },
};

export const tips = { en, ko };
