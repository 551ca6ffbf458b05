import { ApiError, createValidationError } from '../../http/errors.js';
import { MAXIMUM_PHOTO_COUNT } from '../../input-rules/photos.js';

export function createUnreadablePhotoError(): ApiError {
  return new ApiError(400, 'photo_unreadable', {
    en: 'We could not read that photo. Use a JPEG, PNG or WebP picture.',
    ko: '사진을 읽을 수 없어요. JPEG, PNG, WebP 사진을 올려 주세요.',
  });
}

export function createFileSizeError(maximumMegabytes: number): ApiError {
  return new ApiError(413, 'photo_too_large', {
    en: `Use a photo of ${maximumMegabytes} MB or less.`,
    ko: `${maximumMegabytes}MB 이하의 사진을 올려 주세요.`,
  });
}

export function createPixelCountError(maximumMegapixels: number): ApiError {
  return new ApiError(413, 'photo_too_large', {
    en: `Use a photo of ${maximumMegapixels} megapixels or less.`,
    ko: `${maximumMegapixels}메가픽셀 이하의 사진을 올려 주세요.`,
  });
}

export function createPhotoCountError(): ApiError {
  return createValidationError({
    photoIds: {
      en: `Add up to ${MAXIMUM_PHOTO_COUNT} photos.`,
      ko: `사진은 ${MAXIMUM_PHOTO_COUNT}장까지 추가할 수 있어요.`,
    },
  });
}

export function createUnavailablePhotoError(): ApiError {
  return createValidationError({
    photoIds: {
      en: 'A photo is no longer available. Remove your photos and add them again.',
      ko: '사용할 수 없는 사진이 있어요. 사진을 지우고 다시 추가해 주세요.',
    },
  });
}
