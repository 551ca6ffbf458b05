import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListTipsQuery } from '../../services/api/generated';
import { Section } from '../ui';
import { TipCard } from './TipCard';

/** The newest tip. Its request also stores every article for offline reading. */
export function TipTeaser() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tip = useListTipsQuery().data?.items[0];
  return tip ? (
    <Section
      title={t('tips.teaserTitle')}
      action={{
        label: t('tips.seeAll'),
        onPress: () => navigation.navigate('Tips'),
      }}
    >
      <TipCard tip={tip} isFeatured />
    </Section>
  ) : null;
}
