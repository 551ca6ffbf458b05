import { ApiError } from '../../http/errors.js';

export function createNotLinkedError(): ApiError {
  return new ApiError(409, 'connected_car_not_linked', {
    en: 'Link your connected car to price by plate',
    ko: '커넥티드 카를 연동하면 번호로 조회할 수 있어요',
  });
}

/** The maker refused the token or the consent code, or this deployment has no adapter. */
export function createLinkUnavailableError(): ApiError {
  return new ApiError(409, 'connected_car_unavailable', {
    en: 'Connected car link unavailable.',
    ko: '커넥티드 카 연동을 사용할 수 없어요.',
  });
}

export function createInvalidStateError(): ApiError {
  return new ApiError(409, 'consent_state_invalid', {
    en: 'This link has expired or was already used. Start again.',
    ko: '만료되었거나 이미 사용한 링크예요. 다시 연동해 주세요.',
  });
}

export function createMakerUnreachableError(): ApiError {
  return new ApiError(503, 'connected_car_unreachable', {
    en: "Your car maker's service is not responding. Try again.",
    ko: '제조사 서비스가 응답하지 않아요. 다시 시도해 주세요.',
  });
}
