import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import FileSearch from 'lucide-react-native/icons/file-search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import {
  InsightTile,
  InsightTileGrid,
} from '../../components/insights/InsightTile';
import { TrendsCard } from '../../components/trends/TrendsCard';
import { PageHeading, Screen } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';
import { useGetTrendsQuery } from '../../services/api/generated';

export function InsightsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trendSelection = useAppSelector(state => state.trends);
  const { refetch } = useGetTrendsQuery(trendSelection);
  return (
    <Screen onRefresh={refetch}>
      <PageHeading
        overline={t('insights.overline')}
        title={t('insights.headline')}
      />
      <TrendsCard selection={trendSelection} isFeatured />
      <InsightTileGrid>
        <InsightTile
          icon={ChartSpline}
          title={t('marketPrice.title')}
          detail={t('marketPrice.tileDetail')}
          onPress={() => navigation.navigate('MarketPrice')}
        />
        <InsightTile
          icon={FileSearch}
          tone="positive"
          title={t('history.lookup.title')}
          detail={t('history.lookup.tileDetail')}
          onPress={() => navigation.navigate('HistoryLookup')}
        />
        <InsightTile
          icon={BookOpen}
          tone="warning"
          title={t('tips.title')}
          detail={t('tips.tileDetail')}
          onPress={() => navigation.navigate('Tips')}
        />
        <InsightTile
          icon={ShieldAlert}
          title={t('insights.fraudCheck.title')}
          detail={t('insights.fraudCheck.detail')}
        />
      </InsightTileGrid>
    </Screen>
  );
}
