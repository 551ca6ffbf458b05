import { createInstance } from 'i18next';
import * as namespaces from './namespaces';

export type Language = 'en' | 'ko';

type Translation = {
  [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'];
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export function getTranslation(language: Language) {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, texts]) => [name, texts[language]]),
  );
}

export function createI18n(language: Language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {
      en: { translation: getTranslation('en') },
      ko: { translation: getTranslation('ko') },
    },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function getDeviceLanguage(): Language {
  return new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ko')
    ? 'ko'
    : 'en';
}
