import { ApiError } from '../../http/errors.js';

export function createAlreadyPaidError(): ApiError {
  return new ApiError(409, 'already_paid', {
    en: 'The payout has been sent, so the account can no longer be changed.',
    ko: '이미 입금이 완료되어 계좌를 바꿀 수 없어요.',
  });
}

export function createOfferNotAcceptedError(): ApiError {
  return new ApiError(409, 'offer_not_accepted', {
    en: 'You can add an account once you have accepted an offer.',
    ko: '제안을 수락한 뒤에 계좌를 등록할 수 있어요.',
  });
}
