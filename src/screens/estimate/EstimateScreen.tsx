import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EstimateDetails } from '../../components/estimate/EstimateDetails';
import { EstimateSkeleton } from '../../components/estimate/EstimateSkeletons';
import { Button, EmptyState, QueryView, Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { useGetEstimateQuery } from '../../services/api/generated';
import { getRefusalCode } from '../../services/api/requestFailure';

export function EstimateScreen({
  navigation,
  route,
}: RootScreenProps<'Estimate'>) {
  const { t } = useTranslation();
  const { estimateId } = route.params;
  const query = useGetEstimateQuery({ id: estimateId });
  if (getRefusalCode(query.error) === 'not_found') {
    return (
      <Screen title={t('estimate.result.title')}>
        <EmptyState
          icon={SearchX}
          title={t('estimate.result.missingTitle')}
          detail={t('estimate.result.missingDetail')}
          action={{
            label: t('estimate.myCars.add'),
            onPress: () => navigation.replace('PlateEntry'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('estimate.result.title')}
      footer={
        query.currentData && (
          <Button
            label={t('estimate.result.book')}
            onPress={() =>
              navigation.navigate('BookInspection', { estimateId })
            }
          />
        )
      }
    >
      <QueryView query={query} skeleton={<EstimateSkeleton />}>
        {estimate => <EstimateDetails estimate={estimate} />}
      </QueryView>
    </Screen>
  );
}
