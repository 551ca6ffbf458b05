import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { ManualEstimateSteps } from '../../components/estimate/ManualEstimateSteps';
import { ManualReasonNotice } from '../../components/estimate/ManualReasonNotice';
import {
  DiscardGuard,
  FailureNotice,
  QueryView,
  Row,
  Screen,
  Skeleton,
  SubmitButton,
} from '../../components/ui';
import { useManualEstimateForm } from '../../hooks/useManualEstimateForm';
import type {
  ManualEstimateParams,
  RootScreenProps,
} from '../../navigation/types';
import { useGetCatalogQuery } from '../../services/api/generated';

const SKELETON = (
  <>
    <Skeleton height={28} width="60%" />
    <Skeleton height={44} />
    {[0, 1, 2].map(rowIndex => (
      <Row key={rowIndex} justify="space-between">
        <Skeleton height={120} width="48%" />
        <Skeleton height={120} width="48%" />
      </Row>
    ))}
  </>
);

function ManualEstimate({ params }: { params: ManualEstimateParams }) {
  const { t } = useTranslation();
  const catalogQuery = useGetCatalogQuery();
  const form = useManualEstimateForm(catalogQuery.currentData, params);
  const { model, year, trim, trimsQuery } = form.selection;
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [model?.model, year, params.reason]);

  const footer = year !== undefined && (
    <>
      <FailureNotice error={form.error} />
      <SubmitButton
        label={t(
          trim === undefined ? 'common.continue' : 'estimate.plate.submit',
        )}
        disabled={!trimsQuery.currentData}
        isBusy={form.isLoading}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <Screen
      title={t('estimate.manual.title')}
      footer={footer}
      scrollRef={scrollRef}
    >
      {params.reason && <ManualReasonNotice reason={params.reason} />}
      <QueryView query={catalogQuery} skeleton={SKELETON}>
        {catalog => <ManualEstimateSteps catalog={catalog} form={form} />}
      </QueryView>
      <DiscardGuard hasUnsavedInput={form.isDirty} />
    </Screen>
  );
}

export function ManualEstimateScreen({
  route: { params = {} },
}: RootScreenProps<'ManualEstimate'>) {
  // Another car's details start a new form. A new `reason` alone keeps the input.
  const formKey = JSON.stringify({ ...params, reason: undefined });
  return <ManualEstimate key={formKey} params={params} />;
}
