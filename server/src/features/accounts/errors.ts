import { ApiError } from '../../http/errors.js';
import type { LocalizedText } from '../../localization.js';

function createFieldError(
  status: number,
  code: string,
  field: string,
  message: LocalizedText,
): ApiError {
  return new ApiError(status, code, message, {
    fieldErrors: { [field]: message },
  });
}

export function createWrongCodeError(remainingAttemptCount: number): ApiError {
  if (remainingAttemptCount === 0) {
    return createFieldError(400, 'code_attempts_exhausted', 'code', {
      en: 'Too many wrong codes. Ask for a new one.',
      ko: '입력 횟수를 넘었어요. 인증번호를 다시 받아 주세요.',
    });
  }
  const unit = remainingAttemptCount === 1 ? 'attempt' : 'attempts';
  return createFieldError(400, 'code_incorrect', 'code', {
    en: `That code is not right. ${remainingAttemptCount} ${unit} left.`,
    ko: `인증번호가 맞지 않아요. ${remainingAttemptCount}번 더 입력할 수 있어요.`,
  });
}

/** Covers a code that expired, was used, has no attempts left or was never requested. */
export function createExpiredCodeError(): ApiError {
  return createFieldError(400, 'code_expired', 'code', {
    en: 'This code is no longer valid. Ask for a new one.',
    ko: '더 이상 쓸 수 없는 인증번호예요. 다시 받아 주세요.',
  });
}

export function createSmsUnavailableError(): ApiError {
  return new ApiError(409, 'sms_unavailable', {
    en: 'Codes by text message are unavailable. Use e-mail.',
    ko: '지금은 문자 인증을 이용할 수 없어요. 이메일을 이용해 주세요.',
  });
}

export function createDeliveryError(): ApiError {
  return new ApiError(502, 'code_delivery_failed', {
    en: 'We could not send the code. Check what you entered and try again.',
    ko: '인증번호를 보내지 못했어요. 입력한 내용을 확인하고 다시 시도해 주세요.',
  });
}

export function createSignUpExpiredError(): ApiError {
  return new ApiError(400, 'sign_up_expired', {
    en: 'Your verification has expired. Get a new code to finish signing up.',
    ko: '인증이 만료됐어요. 인증번호를 다시 받아 가입을 마쳐 주세요.',
  });
}

export function createContactInUseError(): ApiError {
  return new ApiError(409, 'contact_in_use', {
    en: 'Another account already signs in with this. Sign out to use that account.',
    ko: '이미 다른 계정에서 쓰고 있어요. 로그아웃한 뒤 그 계정으로 로그인할 수 있어요.',
  });
}

export function createOnlySignInMethodError(): ApiError {
  return createFieldError(409, 'only_sign_in_method', 'phone', {
    en: 'This number is your only way to sign in. Verify the new number with a code.',
    ko: '로그인에 쓰는 유일한 번호예요. 새 번호를 인증해 주세요.',
  });
}
