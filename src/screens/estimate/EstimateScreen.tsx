import { useTranslation } from 'react-i18next';
import { EstimateDetails } from '../../components/estimate/EstimateDetails';
import { Button, QueryView, Screen, Skeleton } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { useGetEstimateQuery } from '../../services/api/generated';

const SKELETON = (
  <>
    <Skeleton height={370} radius="cardLarge" />
    <Skeleton height={22} width="40%" />
    <Skeleton height={200} />
  </>
);

export function EstimateScreen({
  navigation,
  route,
}: RootScreenProps<'Estimate'>) {
  const { t } = useTranslation();
  const { estimateId } = route.params;
  const query = useGetEstimateQuery({ id: estimateId });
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
      <QueryView query={query} skeleton={SKELETON}>
        {estimate => <EstimateDetails estimate={estimate} />}
      </QueryView>
    </Screen>
  );
}
