const en = {
  title: 'Sale requests',
  detailTitle: 'Your sale',
  open: 'In progress',
  closed: 'Past requests',
  seeAllOpen: 'See your {{total}} open sales',
  empty: {
    title: 'No sale requests yet',
    detail:
      'See your car’s market price, then book an inspection at your door.',
    action: 'Price my car',
  },
  status: {
    requested: {
      label: 'Requested',
      title: 'Finding your appraiser',
      detail:
        'Your time is reserved. The appraiser’s name and number will appear here.',
    },
    scheduled: {
      label: 'Scheduled',
      title: 'Your visit is confirmed',
      detail: 'Have the registration certificate and every key ready.',
    },
    inspected: {
      label: 'Inspected',
      title: 'Your offer is on its way',
      detail:
        'The inspection is done and the appraiser is confirming the offer.',
    },
    offered: {
      label: 'Offer ready',
      title: 'Your offer is ready',
      detail: 'Every change to the estimate is listed below.',
    },
    accepted: {
      label: 'Accepted',
      title: 'Your payout is next',
      detail: 'We will send it to the account below.',
    },
    needsAccount: {
      label: 'Account needed',
      title: 'Add your payout account',
      detail: 'You accepted the offer. Tell us where to send the money.',
    },
    expired: {
      label: 'Expired',
      title: 'This offer has expired',
      detail:
        'It was open for 72 hours. You can get a new price and book again.',
    },
    declined: {
      label: 'Declined',
      title: 'You declined the offer',
      detail: 'You can get a new price and book again at any time.',
    },
    paid: {
      label: 'Paid',
      title: 'Your car is sold',
      detail: 'The payout has been sent to your account.',
    },
    cancelled: {
      label: 'Cancelled',
      title: 'This request was cancelled',
      detail: 'You can get a new price and book again at any time.',
    },
    missed: {
      label: 'New time needed',
      title: 'The visit did not take place',
      detail: 'Choose a new time, or cancel the request.',
    },
    noAppraiser: {
      label: 'New time needed',
      title: 'We need to move your visit',
      detail:
        'Sorry, no appraiser is free at the time you booked. Please choose another.',
    },
  },
  steps: {
    requested: 'Inspection requested',
    scheduled: 'Appraiser assigned',
    inspected: 'Car inspected',
    offered: 'Offer made',
    accepted: 'Offer accepted',
    declined: 'Offer declined',
    paid: 'Payout sent',
    cancelled: 'Request cancelled',
    rescheduled: 'Visit rescheduled',
    visitMissed: 'Visit missed',
    appraiserDeactivated: 'Appraiser unavailable',
    expired: 'Closed after its deadline',
  },
  nextSteps: {
    newSlot: 'Choosing a new time',
    requested: 'Booking',
    scheduled: 'Assigning an appraiser',
    inspected: 'Inspection',
    offered: 'Final offer',
    accepted: 'Your decision',
    paid: 'Payout',
  },
  progress: 'Progress',
  visit: 'Inspection visit',
  previousVisit: 'Previous booking',
  photos: 'Your photos',
  appraiser: { role: 'Certified appraiser', call: 'Call {{name}}' },
  seller: { role: 'Seller', call: 'Call {{name}}' },
  reschedule: {
    action: 'Change time',
    title: 'Choose a new time',
    submit: 'Move the visit',
    submitAt: 'Move to {{time}}',
    appraiserNote: 'A different appraiser may come at the new time.',
    done: 'Your visit has been moved.',
  },
  cancel: {
    action: 'Cancel request',
    title: 'Cancel this request?',
    detail: 'Your time on {{time}} will be released. You can book again later.',
    confirm: 'Yes, cancel it',
    keep: 'Keep request',
    done: 'Your request has been cancelled.',
  },
};

const ko: typeof en = {
  title: '판매 내역',
  detailTitle: '내 차 판매',
  open: '진행 중',
  closed: '지난 내역',
  seeAllOpen: '진행 중인 판매 {{total}}건 모두 보기',
  empty: {
    title: '아직 판매 내역이 없어요',
    detail: '내 차 시세를 확인하고 집 앞에서 평가받아 보세요.',
    action: '내 차 시세 보기',
  },
  status: {
    requested: {
      label: '예약 접수',
      title: '평가사를 배정하고 있어요',
      detail: '배정이 끝나면 이름과 연락처를 알려드릴게요.',
    },
    scheduled: {
      label: '방문 예정',
      title: '방문이 확정됐어요',
      detail: '자동차등록증과 모든 키를 준비해 주세요.',
    },
    inspected: {
      label: '평가 완료',
      title: '매입가를 정하고 있어요',
      detail: '매입가가 확정되면 여기에서 보여드릴게요.',
    },
    offered: {
      label: '제안 도착',
      title: '매입 제안이 도착했어요',
      detail: '예상 시세와 달라진 금액은 항목별로 알려드려요.',
    },
    accepted: {
      label: '제안 수락',
      title: '입금을 준비하고 있어요',
      detail: '등록한 계좌로 판매 대금을 보내드릴게요.',
    },
    needsAccount: {
      label: '계좌 등록 필요',
      title: '입금 계좌를 알려 주세요',
      detail: '제안을 수락했어요. 판매 대금을 받을 계좌만 등록하면 돼요.',
    },
    expired: {
      label: '기한 만료',
      title: '제안이 만료됐어요',
      detail:
        '결정 기한인 72시간이 지났어요.\n시세를 다시 조회하고 예약할 수 있어요.',
    },
    declined: {
      label: '제안 거절',
      title: '제안을 거절했어요',
      detail: '언제든 시세를 다시 조회하고 예약할 수 있어요.',
    },
    paid: {
      label: '입금 완료',
      title: '판매가 완료됐어요',
      detail: '판매 대금을 계좌로 보내드렸어요.',
    },
    cancelled: {
      label: '예약 취소',
      title: '예약이 취소됐어요',
      detail: '언제든 시세를 다시 조회하고 예약할 수 있어요.',
    },
    missed: {
      label: '일정 변경 필요',
      title: '방문 시간이 지났어요',
      detail:
        '평가가 진행되지 않았어요.\n일정을 다시 잡거나 예약을 취소해 주세요.',
    },
    noAppraiser: {
      label: '일정 변경 필요',
      title: '방문이 어려워졌어요',
      detail: '평가사 일정이 바뀌어 죄송해요.\n다른 시간을 선택해 주세요.',
    },
  },
  steps: {
    requested: '방문 평가 예약',
    scheduled: '평가사 배정 완료',
    inspected: '차량 평가 완료',
    offered: '매입가 제안',
    accepted: '제안 수락',
    declined: '제안 거절',
    paid: '입금 완료',
    cancelled: '예약 취소',
    rescheduled: '방문 일정 변경',
    visitMissed: '방문 미진행',
    appraiserDeactivated: '평가사 배정 해제',
    expired: '기한 만료로 종료',
  },
  nextSteps: {
    newSlot: '방문 일정 다시 잡기',
    requested: '방문 평가 예약',
    scheduled: '평가사 배정',
    inspected: '차량 평가',
    offered: '매입가 제안',
    accepted: '판매 결정',
    paid: '판매 대금 입금',
  },
  progress: '진행 상황',
  visit: '방문 평가',
  previousVisit: '이전 예약',
  photos: '올린 사진',
  appraiser: { role: '담당 평가사', call: '{{name}} 평가사에게 전화하기' },
  seller: { role: '판매자', call: '{{name}}님에게 전화하기' },
  reschedule: {
    action: '일정 변경',
    title: '새 방문 시간 선택',
    submit: '일정 변경하기',
    submitAt: '{{time}} 방문으로 변경',
    appraiserNote: '시간을 바꾸면 담당 평가사가 달라질 수 있어요.',
    done: '방문 일정을 변경했어요.',
  },
  cancel: {
    action: '예약 취소',
    title: '예약을 취소할까요?',
    detail: '{{time}} 방문 예약이 취소돼요.\n나중에 다시 예약할 수 있어요.',
    confirm: '예약 취소하기',
    keep: '예약 유지하기',
    done: '예약을 취소했어요.',
  },
};

export const saleRequests = { en, ko };
