import { ApiError, createValidationError } from '../../http/errors.js';
import { BOOKABLE_DAY_COUNT, MAXIMUM_PENDING_VISITS } from './limits.js';
import type { BookingBlocker } from './schemas.js';

export function createInvalidSlotError(): ApiError {
  return createValidationError({
    slotStart: {
      en: `Choose an hour from 09:00 to 18:00, 1 to ${BOOKABLE_DAY_COUNT} days ahead.`,
      ko: `내일부터 ${BOOKABLE_DAY_COUNT}일 안의 09:00~18:00 중에서 선택해 주세요.`,
    },
  });
}

export function createSlotFullError(): ApiError {
  return new ApiError(409, 'slot_full', {
    en: 'That time has just been taken. Choose another.',
    ko: '방금 마감된 시간이에요. 다른 시간을 선택해 주세요.',
  });
}

export function createOpenRequestError(): ApiError {
  return new ApiError(409, 'open_request_exists', {
    en: 'This car already has an open sale request.',
    ko: '이미 판매를 진행 중인 차량이에요.',
  });
}

export function createInvalidTransitionError(): ApiError {
  return new ApiError(409, 'invalid_transition', {
    en: 'This is no longer possible at this stage of the sale.',
    ko: '지금 단계에서는 할 수 없는 요청이에요.',
  });
}

export function createOfferExpiredError(): ApiError {
  return new ApiError(409, 'offer_expired', {
    en: 'This offer has expired. You can get a new price and book again.',
    ko: '제안 기한이 지났어요. 시세를 다시 조회하고 예약할 수 있어요.',
  });
}

export function createAcceptanceBlockedError(): ApiError {
  return new ApiError(409, 'deletion_requested', {
    en: 'Your account is due to be deleted. Withdraw that request in My Page to accept this offer.',
    ko: '삭제를 요청한 계정이에요. 마이페이지에서 요청을 철회하면 제안을 수락할 수 있어요.',
  });
}

export function createRescheduleExpiredError(): ApiError {
  return new ApiError(409, 'reschedule_expired', {
    en: 'This request is too old to move. Cancel it and get a new price.',
    ko: '신청한 지 오래되어 일정을 바꿀 수 없어요. 취소 후 시세를 다시 조회해 주세요.',
  });
}

export function createBlockerError(blocker: BookingBlocker): ApiError {
  switch (blocker) {
    case 'deletionRequested':
      return new ApiError(409, 'deletion_requested', {
        en: 'Your account is due to be deleted, so it cannot start a sale.',
        ko: '삭제를 요청한 계정으로는 판매를 신청할 수 없어요.',
      });
    case 'estimateExpired':
      return new ApiError(409, 'estimate_expired', {
        en: 'This price is out of date. Get a new one to book.',
        ko: '조회한 지 오래된 시세예요. 다시 조회한 뒤 예약해 주세요.',
      });
    case 'visitLimit':
      return new ApiError(409, 'visit_limit', {
        en: `You can have ${MAXIMUM_PENDING_VISITS} inspections booked at a time.`,
        ko: `방문 평가는 한 번에 ${MAXIMUM_PENDING_VISITS}건까지 예약할 수 있어요.`,
      });
  }
}
