import { useTranslation } from 'react-i18next';
import { DiagnosisChecklist } from '../../components/car-detail/DiagnosisChecklist';
import {
  isListingUnavailable,
  ListingUnavailable,
} from '../../components/car-detail/ListingUnavailable';
import { DiagnosisSkeleton } from '../../components/car-detail/Skeletons';
import { QueryView, Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { useGetListingDiagnosisQuery } from '../../services/api/generated';

export function DiagnosisScreen({ route }: RootScreenProps<'Diagnosis'>) {
  const { t } = useTranslation();
  const query = useGetListingDiagnosisQuery({ id: route.params.listingId });
  if (isListingUnavailable(query.error)) {
    return <ListingUnavailable />;
  }
  return (
    <Screen
      title={t('carDetail.diagnosis.checklist')}
      isScrollable={!query.currentData}
    >
      <QueryView query={query} skeleton={<DiagnosisSkeleton />}>
        {diagnosis => (
          <DiagnosisChecklist diagnosis={diagnosis} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
