import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import {
  InsightTile,
  InsightTileGrid,
} from '../../components/insights/InsightTile';
import { PageHeading, Screen } from '../../components/ui';

export function InsightsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageHeading
        overline={t('insights.overline')}
        title={t('insights.headline')}
      />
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
