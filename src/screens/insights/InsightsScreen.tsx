import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import {
  InsightTile,
  InsightTileGrid,
} from '../../components/insights/InsightTile';
import { TrendsCard } from '../../components/trends/TrendsCard';
import { PageHeading, Screen } from '../../components/ui';
import { useAppSelector } from '../../hooks/useStore';

export function InsightsScreen() {
  const { t } = useTranslation();
  const trendSelection = useAppSelector(state => state.trends);
  return (
    <Screen>
      <PageHeading
        overline={t('insights.overline')}
        title={t('insights.headline')}
      />
      <TrendsCard selection={trendSelection} isFeatured />
      <InsightTileGrid>
        <InsightTile
          icon={ShieldAlert}
          title={t('insights.fraudCheck.title')}
          detail={t('insights.fraudCheck.detail')}
        />
      </InsightTileGrid>
    </Screen>
  );
}
