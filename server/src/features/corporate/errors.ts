import { ApiError, createValidationError } from '../../http/errors.js';

export function createOtherBusinessError(): ApiError {
  return createValidationError({
    businessNo: {
      en: 'Your account is verified for another number. Call the customer centre to change it.',
      ko: '인증된 사업자등록번호와 달라요. 변경하려면 고객센터로 전화해 주세요.',
    },
  });
}

export function createDeletionRequestedError(): ApiError {
  return new ApiError(409, 'deletion_requested', {
    en: 'Your account is due to be deleted. Withdraw that request first.',
    ko: '삭제를 요청한 계정이에요. 삭제 요청을 먼저 철회해 주세요.',
  });
}
