const en = {
  personalTitle: 'Picked for you',
  popularTitle: 'Popular right now',
  reason: {
    similar_to_favorite: 'Like the {{subject}} you saved',
    similar_to_viewed: 'Like the {{subject}} you viewed',
    similar_to_owned: 'A next step from your {{subject}}',
    hashtag: 'Matches #{{subject}}',
    within_budget: 'Within your budget',
    popular: 'Popular with buyers',
    new_arrival: 'Just arrived',
  },
  preferences: {
    title: 'Car preferences',
    headline: 'What are you\nlooking for?',
    detail:
      'Your picks on Home follow these choices and the cars you view and save.',
    budget: 'Maximum budget',
    noBudget: 'No limit',
    hashtags: 'What matters to you',
    saved: 'Your preferences are saved.',
  },
  clearViews: {
    action: 'Clear viewing history',
    title: 'Clear your viewing history?',
    detail: 'The cars you have viewed will no longer shape your picks.',
    confirm: 'Clear',
    done: 'Your viewing history is cleared.',
  },
};

const ko: typeof en = {
  personalTitle: '나를 위한 추천',
  popularTitle: '지금 인기 있는 차',
  reason: {
    similar_to_favorite: '찜한 {{subject}} 같은 차',
    similar_to_viewed: '최근 본 {{subject}} 같은 차',
    similar_to_owned: '내 {{subject}} 다음 차로',
    hashtag: '관심 태그 #{{subject}}',
    within_budget: '내 예산에 맞는 차',
    popular: '많이 찾는 차',
    new_arrival: '새로 들어온 차',
  },
  preferences: {
    title: '내 취향 설정',
    headline: '어떤 차를\n찾고 계세요?',
    detail: '취향과 최근 본 차, 찜한 차를 바탕으로 홈에서 추천해 드려요.',
    budget: '최대 예산',
    noBudget: '상관없어요',
    hashtags: '관심 태그',
    saved: '취향을 저장했어요.',
  },
  clearViews: {
    action: '최근 본 기록 지우기',
    title: '최근 본 기록을 지울까요?',
    detail: '지금까지 본 차는 추천에 반영되지 않아요.',
    confirm: '지우기',
    done: '최근 본 기록을 지웠어요.',
  },
};

export const recommendations = { en, ko };
