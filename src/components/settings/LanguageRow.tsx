import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getDeviceLanguage, type Language } from '../../locales';
import { languageChosen } from '../../store/settingsSlice';
import { ListRow, OptionSheet } from '../ui';

// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_NAMES = { en: 'English', ko: '한국어' };

export function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(state => state.settings.language);
  const [isChoosing, setIsChoosing] = useState(false);
  const deviceLabel = t('settings.language.device');
  return (
    <>
      <ListRow
        icon={Languages}
        tone="accent"
        title={t('settings.language.title')}
        detail={language ? LANGUAGE_NAMES[language] : deviceLabel}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet<Language | null>
        isVisible={isChoosing}
        title={t('settings.language.title')}
        options={[
          {
            value: null,
            label: deviceLabel,
            detail: LANGUAGE_NAMES[getDeviceLanguage()],
          },
          { value: 'en', label: LANGUAGE_NAMES.en },
          { value: 'ko', label: LANGUAGE_NAMES.ko },
        ]}
        value={language}
        onChange={value => dispatch(languageChosen(value))}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
