const en = {
  title: 'Orders',
  detailTitle: 'Order',
  open: 'In progress',
  closed: 'Past orders',
  seeAllOpen: 'See {{total}} orders in progress',
  viewCar: 'See the car again',
  payBy: 'Pay by {{time}}',
  empty: {
    title: 'No orders yet',
    detail: 'When you buy a car, follow it here from deposit to delivery.',
  },
  status: {
    pending: {
      label: 'Awaiting deposit',
      title: 'Pay your deposit',
      detail: 'We hold the car for you until the timer ends.',
    },
    deposit_paid: {
      label: 'Deposit paid',
      title: 'Your car is secured',
      detail: 'We will call you to arrange the contract and the delivery.',
    },
    contracted: {
      label: 'Contract signed',
      title: 'Getting your car ready',
      detail: 'The contract is signed. We will call you before we set off.',
    },
    delivered: {
      label: 'Delivered',
      title: 'Enjoy your car',
      detail: 'Thank you for buying with Carchi.',
    },
    cancelled: {
      label: 'Cancelled',
      title: 'This order is cancelled',
      detail: 'Any deposit that reaches us is refunded in full.',
    },
    expired: {
      label: 'Expired',
      title: 'Reservation expired',
      detail:
        'The deposit was not confirmed within 30 minutes. If you have sent it, we refund it in full.',
    },
  },
  progress: 'Progress',
  steps: {
    pending: 'Order placed',
    deposit_paid: 'Deposit paid',
    contracted: 'Contract signed',
    delivered: 'Delivered',
    cancelled: 'Order cancelled',
    expired: 'Reservation expired',
  },
  nextSteps: {
    pending: 'Order',
    deposit_paid: 'Deposit',
    contracted: 'Contract',
    delivered: 'Delivery',
  },
  card: {
    open: 'Pay by card',
    retry: 'Try the card payment again',
    waiting: 'Waiting for approval',
    title: 'Pay the deposit',
    choose: 'Affiliated card',
    note: 'Your card company verifies the payment. Carchi never sees your card number.',
    confirm: 'Pay {{amount}}',
    done: 'Your deposit is paid.',
  },
  payment: {
    processing: {
      title: 'Checking your payment',
      detail:
        'The card company has not answered yet. You will not be charged twice.',
    },
    declined: {
      title: 'Your card was declined',
      detail: 'Nothing was charged. Try another card or a bank transfer.',
    },
    failed: {
      title: 'The payment did not go through',
      detail: 'We could not reach the card company. It is safe to try again.',
    },
    refund_due: {
      title: 'Your refund is on its way',
      detail: '{{amount}} will be returned to your original payment method.',
    },
    refunded: {
      title: 'Deposit refunded',
      detail: '{{amount}} was returned to your original payment method.',
    },
  },
  transfer: {
    account: 'Account',
    holder: 'Account holder',
    memo: 'Transfer memo',
    note: 'Put the memo in place of your name so that we can match your transfer. This page updates when we confirm it.',
    share: 'Copy or share the details',
    cannotShare: 'Press and hold a number to copy it.',
  },
  receipt: {
    title: 'Receipt',
    summary: 'Order summary',
    number: 'Order number',
    date: 'Ordered on',
    method: 'Payment method',
    paidBy: 'Deposit paid by',
    paidAt: 'Paid on',
    refundedAt: 'Refunded on',
    reference: 'Reference',
  },
  delivery: 'Delivery',
  cancel: {
    action: 'Cancel order',
    title: 'Cancel this order?',
    detail:
      'The car goes back on sale. If you have already sent the deposit, we refund it in full.',
    confirm: 'Yes, cancel the order',
    keep: 'Keep my order',
    done: 'Your order is cancelled.',
  },
};

const ko: typeof en = {
  title: '주문 내역',
  detailTitle: '주문 상세',
  open: '진행 중',
  closed: '지난 주문',
  seeAllOpen: '진행 중인 주문 {{total}}건 보기',
  viewCar: '차량 다시 보기',
  payBy: '{{time}}까지 결제',
  empty: {
    title: '아직 주문이 없어요',
    detail: '차량을 구매하면 배송까지 여기에서 확인할 수 있어요.',
  },
  status: {
    pending: {
      label: '결제 대기',
      title: '계약금을 결제해 주세요',
      detail: '남은 시간 안에 계약금이 확인되면 차량이 확정돼요.',
    },
    deposit_paid: {
      label: '계약금 결제 완료',
      title: '차량이 확정됐어요',
      detail: '계약과 배송 일정은 전화로 안내해 드릴게요.',
    },
    contracted: {
      label: '계약 완료',
      title: '배송을 준비하고 있어요',
      detail: '계약이 끝났어요. 출발 전에 전화드릴게요.',
    },
    delivered: {
      label: '배송 완료',
      title: '차량이 도착했어요',
      detail: '카치를 이용해 주셔서 감사해요.',
    },
    cancelled: {
      label: '주문 취소',
      title: '주문이 취소됐어요',
      detail: '결제한 계약금이 있다면 전액 환불해 드려요.',
    },
    expired: {
      label: '예약 만료',
      title: '예약 시간이 지났어요',
      detail:
        '30분 안에 계약금이 확인되지 않았어요. 이미 보내셨다면 전액 환불해 드려요.',
    },
  },
  progress: '진행 상황',
  steps: {
    pending: '주문 접수',
    deposit_paid: '계약금 결제 완료',
    contracted: '계약 완료',
    delivered: '배송 완료',
    cancelled: '주문 취소',
    expired: '예약 만료',
  },
  nextSteps: {
    pending: '주문',
    deposit_paid: '계약금 결제',
    contracted: '계약',
    delivered: '배송',
  },
  card: {
    open: '카드로 결제하기',
    retry: '다시 결제하기',
    waiting: '승인 확인 중',
    title: '계약금 결제',
    choose: '제휴 카드',
    note: '결제 인증은 카드사에서 진행해요. 카드 번호는 카치에 전달되지 않아요.',
    confirm: '{{amount}} 결제하기',
    done: '계약금을 결제했어요.',
  },
  payment: {
    processing: {
      title: '결제를 확인하고 있어요',
      detail: '카드사 응답을 기다리고 있어요. 중복으로 결제되지 않아요.',
    },
    declined: {
      title: '카드 승인이 거절됐어요',
      detail: '결제된 금액은 없어요. 다른 카드나 계좌이체를 이용해 주세요.',
    },
    failed: {
      title: '결제가 진행되지 않았어요',
      detail: '카드사에 연결하지 못했어요. 안심하고 다시 시도해 주세요.',
    },
    refund_due: {
      title: '환불을 진행하고 있어요',
      detail: '{{amount}}을 결제하신 수단으로 돌려드려요.',
    },
    refunded: {
      title: '계약금을 환불했어요',
      detail: '{{amount}}을 결제하신 수단으로 돌려드렸어요.',
    },
  },
  transfer: {
    account: '입금 계좌',
    holder: '예금주',
    memo: '입금자명',
    note: '입금자명에 이름 대신 위 번호를 적어 주세요. 입금이 확인되면 이 화면에 표시돼요.',
    share: '입금 정보 복사·공유',
    cannotShare: '번호를 길게 누르면 복사할 수 있어요.',
  },
  receipt: {
    title: '영수증',
    summary: '주문 정보',
    number: '주문 번호',
    date: '주문일',
    method: '결제 방법',
    paidBy: '계약금 결제 수단',
    paidAt: '결제 일시',
    refundedAt: '환불 일시',
    reference: '거래 번호',
  },
  delivery: '배송지',
  cancel: {
    action: '주문 취소하기',
    title: '주문을 취소할까요?',
    detail: '차량이 다시 판매돼요. 이미 보낸 계약금은 전액 환불해 드려요.',
    confirm: '주문 취소',
    keep: '주문 유지',
    done: '주문을 취소했어요.',
  },
};

export const orders = { en, ko };
