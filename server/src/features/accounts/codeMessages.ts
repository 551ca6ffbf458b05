import type { Language } from '../../localization.js';

interface CodeMessages {
  sms: string;
  mailSubject: string;
  mailText: string;
}

export function composeCodeMessages(
  code: string,
  lifetimeMinutes: number,
  language: Language,
): CodeMessages {
  return {
    en: {
      sms: `[Carchi] Your code is ${code}. Never share it with anyone.`,
      mailSubject: 'Your Carchi code',
      mailText: [
        `Your Carchi code is ${code}.`,
        `Enter it in the app within ${lifetimeMinutes} minutes. Carchi staff never ask for it.`,
        'If you did not request this code, you can ignore this message.',
      ].join('\n\n'),
    },
    ko: {
      sms: `[카치] 인증번호 [${code}] 다른 사람에게 알려주지 마세요.`,
      mailSubject: '카치 인증번호 안내',
      mailText: [
        `카치 인증번호는 [${code}]입니다.`,
        `${lifetimeMinutes}분 안에 앱에 입력해 주세요. 카치 직원은 인증번호를 묻지 않아요.`,
        '직접 요청하지 않았다면 이 메일은 무시해도 돼요.',
      ].join('\n\n'),
    },
  }[language];
}
