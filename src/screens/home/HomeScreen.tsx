import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/home/ActionCard';
import { HomeSearch } from '../../components/home/HomeSearch';
import { RecommendationCarousel } from '../../components/recommendations/RecommendationCarousel';
import { Wordmark } from '../../components/home/Wordmark';
import { TipTeaser } from '../../components/tips/TipTeaser';
import { TrendsTeaser } from '../../components/trends/TrendsTeaser';
import { OpenOrderCard } from '../../components/orders/OpenOrderCard';
import { OpenSaleCard } from '../../components/sale-requests/OpenSaleCard';
import { Column, PageHeading, Screen } from '../../components/ui';
import { useOpenBuyTab } from '../../hooks/useOpenBuyTab';
import { useAppDispatch } from '../../hooks/useStore';
import { addTagTypes, api } from '../../services/api/generated';

export function HomeScreen() {
  const { t } = useTranslation();
  const openBuyTab = useOpenBuyTab();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function refreshSections() {
    dispatch(api.util.invalidateTags([...addTagTypes]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  return (
    <Screen stickyChildIndex={1} onRefresh={refreshSections}>
      <Wordmark />
      <HomeSearch />
      <PageHeading overline={t('home.overline')} title={t('home.headline')} />
      <OpenOrderCard />
      <OpenSaleCard />
      <Column>
        <ActionCard
          title={t('home.sell.title')}
          detail={t('home.sell.detail')}
          bodyType="sedan"
          paint="white"
          onPress={() => navigation.navigate('PlateEntry')}
        />
        <ActionCard
          isSecondary
          title={t('home.buy.title')}
          detail={t('home.buy.detail')}
          bodyType="largeSuv"
          paint="blue"
          onPress={() => openBuyTab()}
        />
      </Column>
      <RecommendationCarousel />
      <TrendsTeaser />
      <TipTeaser />
    </Screen>
  );
}
