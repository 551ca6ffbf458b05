import { ApiError } from '../../http/errors.js';
import type { DeletionBlocker } from './schemas.js';

const BLOCKER_MESSAGES = {
  order: {
    en: 'You have an open order. You can ask for deletion once it is delivered or cancelled.',
    ko: '진행 중인 주문이 있어요. 차량을 인수하거나 주문을 취소한 뒤에 삭제를 요청할 수 있어요.',
  },
  refund: {
    en: 'We still owe you a refund. You can ask for deletion once it has been sent.',
    ko: '아직 돌려드릴 계약금이 있어요. 환불이 끝난 뒤에 삭제를 요청할 수 있어요.',
  },
  payout: {
    en: 'We have not yet paid you for your car. You can ask for deletion after the payout.',
    ko: '아직 받지 않은 판매 대금이 있어요. 입금이 끝난 뒤에 삭제를 요청할 수 있어요.',
  },
};

export function createBlockedError({ type }: DeletionBlocker): ApiError {
  return new ApiError(409, 'deletion_blocked', BLOCKER_MESSAGES[type]);
}
