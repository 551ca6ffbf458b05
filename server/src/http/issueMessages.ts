import type { z } from 'zod';
import { localizedTextSchema, type LocalizedText } from '../localization.js';

type Issue = z.core.$ZodIssue;

const REQUIRED_MESSAGE = {
  en: 'Fill in this field.',
  ko: '내용을 입력해 주세요.',
};

export function getFieldName(issue: Issue): string {
  return issue.path.join('.') || 'body';
}

function describeInvalidType({
  expected,
  input,
  path,
}: z.core.$ZodIssueInvalidType): LocalizedText | null {
  if (input === undefined && path.length > 0) {
    return REQUIRED_MESSAGE;
  }
  if (expected === 'int') {
    return { en: 'Enter a whole number.', ko: '소수점 없이 입력해 주세요.' };
  }
  return expected === 'number'
    ? { en: 'Enter a number.', ko: '숫자를 입력해 주세요.' }
    : null;
}

function describeMinimum({
  origin,
  minimum,
  inclusive,
}: z.core.$ZodIssueTooSmall): LocalizedText | null {
  if (origin === 'string' && minimum === 1) {
    return REQUIRED_MESSAGE;
  }
  const bound = minimum.toLocaleString('en');
  return origin === 'number' && inclusive
    ? { en: `Enter ${bound} or more.`, ko: `${bound} 이상으로 입력해 주세요.` }
    : null;
}

function describeMaximum({
  origin,
  maximum,
  inclusive,
}: z.core.$ZodIssueTooBig): LocalizedText | null {
  const bound = maximum.toLocaleString('en');
  if (origin === 'string') {
    return {
      en: `Use ${maximum} characters or fewer.`,
      ko: `${maximum}자 이하로 입력해 주세요.`,
    };
  }
  if (origin === 'array') {
    return {
      en: `Add ${bound} or fewer.`,
      ko: `${bound}개까지 추가할 수 있어요.`,
    };
  }
  return origin === 'number' && inclusive
    ? { en: `Enter ${bound} or less.`, ko: `${bound} 이하로 입력해 주세요.` }
    : null;
}

function findUserMessage(issue: Issue): LocalizedText | null {
  // The origin 'int' is the range of safe integers, whose bounds mean nothing to a user.
  if ('origin' in issue && issue.origin === 'int') {
    return { en: 'That number is too long.', ko: '숫자가 너무 길어요.' };
  }
  switch (issue.code) {
    case 'custom':
      return (
        localizedTextSchema.nullish().parse(issue.params?.userMessage) ?? null
      );
    case 'invalid_type':
      return describeInvalidType(issue);
    case 'too_small':
      return describeMinimum(issue);
    case 'too_big':
      return describeMaximum(issue);
    default:
      return null;
  }
}

/** An issue that typing cannot cause, such as a malformed ID, gets a technical message that names its field. */
export function describeIssue(issue: Issue): LocalizedText {
  const field = getFieldName(issue);
  return (
    findUserMessage(issue) ?? {
      en: `${field}: ${issue.message}`,
      ko: `입력한 값을 확인해 주세요. (${field})`,
    }
  );
}
