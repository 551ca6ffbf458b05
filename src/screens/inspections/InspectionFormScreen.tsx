import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { InspectionForm } from '../../components/inspections/InspectionForm';
import { JobGate } from '../../components/inspections/JobGate';
import { InspectionFormSkeleton } from '../../components/inspections/JobSkeletons';
import { EmptyState, Screen } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export function InspectionFormScreen({
  navigation,
  route,
}: RootScreenProps<'InspectionForm'>) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const title = t('inspections.form.title');
  const openJob = () => navigation.popTo('JobDetail', { jobId });
  return (
    <JobGate jobId={jobId} title={title} skeleton={<InspectionFormSkeleton />}>
      {job =>
        job.canInspect ? (
          <InspectionForm key={job.id} job={job} onSubmitted={openJob} />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon={LockKeyhole}
              title={t('inspections.form.closed')}
              detail={t('inspections.form.closedDetail')}
              action={{
                label: t('inspections.form.viewJob'),
                onPress: openJob,
              }}
            />
          </Screen>
        )
      }
    </JobGate>
  );
}
