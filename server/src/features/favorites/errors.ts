import { ApiError } from '../../http/errors.js';

export function createFavoriteLimitError(maximumCount: number): ApiError {
  return new ApiError(409, 'favorite_limit_reached', {
    en: `You can save up to ${maximumCount} cars. Remove one to save another.`,
    ko: `찜은 ${maximumCount}대까지 할 수 있어요. 찜한 차를 정리한 뒤 다시 시도해 주세요.`,
  });
}
