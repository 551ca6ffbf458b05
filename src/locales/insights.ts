const en = {
  overline: 'Insights',
  headline: 'Read the market\nbefore you trade.',
  comingSoon: 'Coming soon',
  fraudCheck: {
    title: 'Fraud Check',
    detail: 'Spot a fake\nadvert early.',
  },
};

const ko: typeof en = {
  overline: '인사이트',
  headline: '사고팔기 전에\n시장부터 읽어 보세요',
  comingSoon: '오픈 예정',
  fraudCheck: {
    title: '사기 조회',
    detail: '입금 전에\n허위 매물 확인',
  },
};

export const insights = { en, ko };
