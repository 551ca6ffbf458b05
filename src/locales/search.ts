const en = {
  label: 'Search cars',
  placeholder: 'Model or #tag',
  clear: 'Clear the search',
  voice: {
    title: 'Voice search',
    listening: 'Listening',
    example: 'Try “Grandeur” or “GV80”',
    retry: 'Speak again',
    typeInstead: 'Type instead',
    denied: {
      title: 'The microphone is off',
      detail:
        'Allow the microphone in settings to search by voice. Typing works without it.',
    },
    noMatch: {
      title: 'We did not catch that',
      detail: 'Say a model name, close to the phone.',
    },
    unavailable: {
      title: 'Voice search is not available',
      detail:
        'This phone cannot recognise speech right now. You can still type your search.',
    },
  },
};

const ko: typeof en = {
  label: '차량 검색',
  placeholder: '모델명, #태그 검색',
  clear: '검색어 지우기',
  voice: {
    title: '음성 검색',
    listening: '듣고 있어요',
    example: '“그랜저”처럼 말해 보세요',
    retry: '다시 말하기',
    typeInstead: '직접 입력하기',
    denied: {
      title: '마이크 권한이 꺼져 있어요',
      detail: '설정에서 마이크를 허용하면\n음성으로 검색할 수 있어요.',
    },
    noMatch: {
      title: '잘 알아듣지 못했어요',
      detail: '휴대폰 가까이에서 모델명을 말해 주세요.',
    },
    unavailable: {
      title: '음성 검색을 쓸 수 없어요',
      detail: '지금은 음성을 인식할 수 없어요.\n검색어를 직접 입력해 주세요.',
    },
  },
};

export const search = { en, ko };
