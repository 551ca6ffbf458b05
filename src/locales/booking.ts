const en = {
  title: 'Book Inspection',
  where: 'Where is the car?',
  when: 'When shall we come?',
  photos: 'Photos',
  photosDetail: 'Optional. Only you and your appraiser can see them.',
  submit: 'Book Inspection',
  submitAt: 'Book for {{time}}',
  slots: {
    day: 'Day',
    time: 'Time in Korea',
    full: 'Full',
    current: 'Current',
    required: 'Choose a time.',
    allFull: 'The next 14 days are fully booked. A new day opens at midnight.',
  },
  blocked: {
    fullyBooked: {
      title: 'The next 14 days are fully booked',
      detail: 'A new day opens at midnight, Korea time.',
    },
    noAppraisers: {
      title: 'No appraiser is available',
      detail:
        'We cannot take bookings in the app right now. The customer centre can help you arrange a visit.',
    },
    estimateExpired: {
      title: 'This price is out of date',
      detail: 'An estimate is valid for 7 days. Get today’s price, then book.',
    },
    visitLimit: {
      title: 'Booking limit reached',
      detail:
        'You can book this car once another of your inspections is done or cancelled.',
    },
    deletionRequested: {
      title: 'Your account is due to be deleted',
      detail: 'It cannot start a sale while the deletion request stands.',
    },
    newEstimate: 'Get a new price',
    viewRequests: 'View my requests',
  },
  alreadyOpen: 'This car already has an open request.',
  confirmation: {
    title: 'Inspection booked',
    detail: 'Your appraiser’s name and number will appear in your request.',
    checklist: 'Have these ready',
    registration: 'Vehicle registration certificate',
    keys: 'Every key, including spares',
    records: 'Service records, if you have them',
    viewRequest: 'View request',
    goHome: 'Back to Home',
    goHomeShort: 'Home',
  },
};

const ko: typeof en = {
  title: '방문 평가 예약',
  where: '어디로 방문할까요?',
  when: '언제 방문할까요?',
  photos: '차량 사진',
  photosDetail: '선택 사항이에요. 담당 평가사에게만 공개돼요.',
  submit: '방문 평가 예약하기',
  submitAt: '{{time}} 예약하기',
  slots: {
    day: '날짜',
    time: '방문 시간',
    full: '마감',
    current: '현재',
    required: '방문 시간을 선택해 주세요.',
    allFull: '앞으로 14일간 예약이 모두 찼어요. 자정에 새 날짜가 열려요.',
  },
  blocked: {
    fullyBooked: {
      title: '2주간 예약이 모두 찼어요',
      detail: '매일 자정에 새 날짜가 열려요.',
    },
    noAppraisers: {
      title: '방문할 수 있는 평가사가 없어요',
      detail:
        '지금은 앱에서 예약할 수 없어요. 고객센터에서 방문 일정을 도와드릴게요.',
    },
    estimateExpired: {
      title: '시세를 조회한 지 7일이 지났어요',
      detail: '오늘 시세를 확인하고 예약해 주세요.',
    },
    visitLimit: {
      title: '지금은 더 예약할 수 없어요',
      detail: '예약해 둔 평가가 끝나거나 취소되면 이 차도 예약할 수 있어요.',
    },
    deletionRequested: {
      title: '삭제를 요청한 계정이에요',
      detail: '삭제 요청 중에는 판매를 신청할 수 없어요.',
    },
    newEstimate: '시세 다시 조회하기',
    viewRequests: '판매 내역 보기',
  },
  alreadyOpen: '이미 판매를 진행 중인 차량이에요.',
  confirmation: {
    title: '예약이 완료됐어요',
    detail: '담당 평가사를 곧 배정해 드릴게요.',
    checklist: '미리 준비해 주세요',
    registration: '자동차등록증',
    keys: '보조 키를 포함한 모든 키',
    records: '정비 내역서 (있는 경우)',
    viewRequest: '진행 상황 보기',
    goHome: '홈으로 돌아가기',
    goHomeShort: '홈으로',
  },
};

export const booking = { en, ko };
