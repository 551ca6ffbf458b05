import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/home/ActionCard';
import { Wordmark } from '../../components/home/Wordmark';
import { TrendsTeaser } from '../../components/trends/TrendsTeaser';
import { OpenSaleCard } from '../../components/sale-requests/OpenSaleCard';
import { PageHeading, Screen } from '../../components/ui';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <Wordmark />
      <PageHeading overline={t('home.overline')} title={t('home.headline')} />
      <OpenSaleCard />
      <ActionCard
        title={t('home.sell.title')}
        detail={t('home.sell.detail')}
        bodyType="sedan"
        paint="white"
        onPress={() => navigation.navigate('PlateEntry')}
      />
      <TrendsTeaser />
    </Screen>
  );
}
