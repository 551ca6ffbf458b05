const en = {
  title: 'Request Data Deletion',
  headline: 'Delete your\naccount and data',
  detail:
    'We erase them {{days}} days after you ask. Until then you can change your mind.',
  blocked: {
    headline: 'We cannot delete your account yet',
    detail: 'A purchase or sale is still open. Come back when it is settled.',
    title: 'To settle first',
  },
  blockers: {
    order: 'You have an open order',
    refund: 'We owe you a refund',
    payout: 'We have not yet paid for your car',
  },
  blockerDetails: {
    order: 'It has to be delivered or cancelled.',
    refund: 'We need your details to return the deposit.',
    payout: 'We need your bank account for the payout.',
  },
  effects: {
    title: 'As soon as you ask',
    visits_one: 'Your booked inspection is cancelled.',
    visits_other: 'Your {{count}} booked inspections are cancelled.',
    offers: 'You cannot accept an offer for your car, and it expires as usual.',
    reservation: 'The car you reserved goes back on sale.',
    jobs: 'Your inspections pass to other appraisers.',
    trading: 'You cannot start an order, a sale or an enquiry.',
  },
  erased: {
    title: 'What we erase',
    profile: 'Name, phone and e-mail',
    cars: 'Cars, prices, photos and the connected car link',
    sales: 'Sale requests, addresses and bank accounts',
    activity: 'Favourites, viewed cars and corporate enquiries',
  },
  kept: {
    title: 'What we keep anonymously',
    transactions: 'The car, amount and date of past orders and paid sales',
    statistics: 'Counts in the market trends',
  },
  request: 'Request deletion',
  confirm: {
    title: 'Delete your account?',
    detail:
      'Your data will be erased on {{date}}. After that it cannot be restored.',
    action: 'Yes, delete my data',
    cancel: 'Keep my account',
  },
  refused: 'A deal is still open.',
  requested: 'We have your deletion request.',
  pending: {
    badge: 'Deletion pending',
    overline: 'Your data will be erased on',
    detail:
      'Meanwhile you cannot start an order or a sale, or accept an offer.',
    requestedStep: 'Deletion requested',
    waitingStep: 'You can still withdraw',
    erasedStep: 'Account and data erased',
    notice: 'Your account is due to be deleted.',
    review: 'Review or withdraw',
  },
  withdraw: 'Withdraw request',
  withdrawn: 'Request withdrawn. Your account stays.',
};

const ko: typeof en = {
  title: '탈퇴 및 데이터 삭제',
  headline: '계정과 데이터를\n삭제할까요?',
  detail:
    '요청하고 {{days}}일이 지나면 삭제돼요.\n그 전에는 언제든 철회할 수 있어요.',
  blocked: {
    headline: '아직 계정을\n삭제할 수 없어요',
    detail: '끝나지 않은 거래가 있어요.\n거래를 마친 뒤에 다시 요청해 주세요.',
    title: '먼저 마쳐야 할 거래',
  },
  blockers: {
    order: '진행 중인 주문이 있어요',
    refund: '돌려드릴 계약금이 있어요',
    payout: '입금 전인 판매 대금이 있어요',
  },
  blockerDetails: {
    order: '차량을 인수하거나 주문을 취소해야 해요.',
    refund: '환불을 마치려면 회원 정보가 필요해요.',
    payout: '대금을 보내려면 계좌 정보가 필요해요.',
  },
  effects: {
    title: '요청 즉시 적용돼요',
    visits_one: '예약한 방문 평가가 취소돼요.',
    visits_other: '예약한 방문 평가 {{count}}건이 취소돼요.',
    offers: '매입 제안을 수락할 수 없고, 기한이 지나면 만료돼요.',
    reservation: '차량 구매 예약이 취소돼요.',
    jobs: '맡은 평가는 다른 평가사에게 배정돼요.',
    trading: '새 주문, 판매 신청, 법인 문의를 할 수 없어요.',
  },
  erased: {
    title: '삭제하는 정보',
    profile: '이름, 전화번호, 이메일',
    cars: '내 차, 시세 조회, 사진, 커넥티드 카 연동',
    sales: '판매 내역, 주소, 계좌 정보',
    activity: '찜한 차, 최근 본 차, 법인 문의',
  },
  kept: {
    title: '익명으로 보관하는 정보',
    transactions: '지난 거래의 차량, 금액, 날짜',
    statistics: '시장 트렌드 통계',
  },
  request: '삭제 요청하기',
  confirm: {
    title: '정말 삭제할까요?',
    detail: '{{date}}에 삭제돼요.\n삭제된 데이터는 복구할 수 없어요.',
    action: '네, 삭제할게요',
    cancel: '계정 유지하기',
  },
  refused: '끝나지 않은 거래가 있어요.',
  requested: '삭제 요청을 접수했어요.',
  pending: {
    badge: '삭제 대기 중',
    overline: '데이터 삭제 예정일',
    detail: '이 기간에는 새 주문과 판매 신청, 제안 수락을 할 수 없어요.',
    requestedStep: '삭제 요청',
    waitingStep: '철회할 수 있는 기간',
    erasedStep: '계정과 데이터 삭제',
    notice: '계정이 삭제될 예정이에요.\n그 전까지 철회할 수 있어요.',
    review: '삭제 일정 확인하기',
  },
  withdraw: '요청 철회하기',
  withdrawn: '삭제 요청을 철회했어요.',
};

export const deletion = { en, ko };
