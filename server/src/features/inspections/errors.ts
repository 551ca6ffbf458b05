import { ApiError, createValidationError } from '../../http/errors.js';
import { LARGE_DEVIATION_PERCENT } from '../../input-rules/inspection.js';

export function createEarlyInspectionError(): ApiError {
  return new ApiError(409, 'visit_not_due', {
    en: 'You can submit this inspection on the day of the visit.',
    ko: '평가서는 방문 당일부터 제출할 수 있어요.',
  });
}

export function createOfferConfirmedError(): ApiError {
  return new ApiError(409, 'offer_confirmed', {
    en: 'The offer has been sent and can no longer be changed.',
    ko: '이미 매입가를 제안해서 수정할 수 없어요.',
  });
}

export function createMissingInspectionError(): ApiError {
  return new ApiError(409, 'inspection_missing', {
    en: 'Submit the inspection before sending an offer.',
    ko: '평가서를 먼저 제출해 주세요.',
  });
}

export function createNonPositiveOfferError(): ApiError {
  return createValidationError({
    lines: {
      en: 'The offer must be more than ₩0. Check the deductions.',
      ko: '매입가는 0원보다 커야 해요. 감가 금액을 확인해 주세요.',
    },
  });
}

export function createOfferChangedError(): ApiError {
  return new ApiError(409, 'offer_changed', {
    en: 'The amount has changed since you reviewed it. Check it again.',
    ko: '확인한 뒤에 금액이 바뀌었어요. 다시 확인해 주세요.',
  });
}

export function createUnconfirmedDeviationError(): ApiError {
  return new ApiError(409, 'deviation_unconfirmed', {
    en: `This offer is more than ${LARGE_DEVIATION_PERCENT}% from the estimate. Confirm the amount once more.`,
    ko: `예상 시세와 ${LARGE_DEVIATION_PERCENT}% 넘게 차이 나요. 금액을 한 번 더 확인해 주세요.`,
  });
}
