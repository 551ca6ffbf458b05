import { ApiError, createValidationError } from '../../http/errors.js';
import type { DepositRange } from '../../input-rules/deposit.js';
import type { LocalizedText } from '../../localization.js';
import {
  MAXIMUM_RESERVATIONS_PER_ACCOUNT,
  MAXIMUM_RESERVATIONS_PER_CAR,
} from './limits.js';

const CONFLICT_MESSAGES = {
  listing_reserved: {
    en: 'Another buyer has just reserved this car.',
    ko: '방금 다른 고객이 이 차량을 예약했어요.',
  },
  listing_sold: {
    en: 'This car has been sold.',
    ko: '이미 판매된 차량이에요.',
  },
  reservation_exists: {
    en: 'You can reserve one car at a time.',
    ko: '차량은 한 번에 한 대만 예약할 수 있어요.',
  },
  pending_order: {
    en: 'You have an order awaiting its deposit. Pay or cancel it first.',
    ko: '계약금 결제를 기다리는 주문이 있어요. 먼저 결제하거나 취소해 주세요.',
  },
  car_reservation_limit: {
    en: `You can reserve the same car ${MAXIMUM_RESERVATIONS_PER_CAR} times in 24 hours. Try again later or call the customer centre.`,
    ko: `같은 차량은 24시간에 ${MAXIMUM_RESERVATIONS_PER_CAR}번까지 예약할 수 있어요. 나중에 다시 시도하거나 고객센터에 문의해 주세요.`,
  },
  account_reservation_limit: {
    en: `You can make ${MAXIMUM_RESERVATIONS_PER_ACCOUNT} reservations in 24 hours. Try again later or call the customer centre.`,
    ko: `예약은 24시간에 ${MAXIMUM_RESERVATIONS_PER_ACCOUNT}번까지 할 수 있어요. 나중에 다시 시도하거나 고객센터에 문의해 주세요.`,
  },
  reservation_ended: {
    en: 'Your reservation has ended.',
    ko: '예약이 종료됐어요.',
  },
  deletion_requested: {
    en: 'You have asked us to delete your data, so you cannot buy a car.',
    ko: '데이터 삭제를 요청한 계정으로는 차량을 구매할 수 없어요.',
  },
  card_unavailable: {
    en: 'This card cannot be used. Choose another way to pay.',
    ko: '지금은 이 카드로 결제할 수 없어요. 다른 결제 수단을 선택해 주세요.',
  },
  charge_attempt_limit: {
    en: 'Too many card attempts for this order. Pay by bank transfer instead.',
    ko: '카드 결제 시도 횟수를 초과했어요. 계좌이체로 결제해 주세요.',
  },
  invalid_transition: {
    en: 'This order can no longer be changed that way.',
    ko: '지금 주문 상태에서는 변경할 수 없어요.',
  },
} satisfies Record<string, LocalizedText>;

export function createConflictError(
  code: keyof typeof CONFLICT_MESSAGES,
): ApiError {
  return new ApiError(409, code, CONFLICT_MESSAGES[code]);
}

export function createDepositRangeError(range: DepositRange): ApiError {
  const minimum = range.minimumKrw.toLocaleString('en-US');
  const maximum = range.maximumKrw.toLocaleString('en-US');
  return createValidationError({
    depositKrw: {
      en: `Enter a deposit from ₩${minimum} to ₩${maximum}.`,
      ko: `계약금은 ${minimum}원부터 ${maximum}원까지 입력할 수 있어요.`,
    },
  });
}
