import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import {
  useGetAppraiserJobQuery,
  type AppraiserJobDetail,
} from '../../services/api/generated';
import { getRefusalCode } from '../../services/api/requestFailure';
import { draftCleared } from '../../store/inspectionDraftsSlice';
import { EmptyState, QueryView, Screen } from '../ui';

interface JobGateProps {
  jobId: string;
  title: string;
  skeleton: ReactNode;
  /** Renders the whole screen. */
  children(job: AppraiserJobDetail, refetchJob: () => unknown): ReactNode;
}

/** Renders the screen of a job, or its loading, error or withdrawn state. */
export function JobGate({ jobId, title, skeleton, children }: JobGateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const query = useGetAppraiserJobQuery({ id: jobId });
  const refusalCode = getRefusalCode(query.error);
  const isWithdrawn =
    refusalCode === 'not_found' || refusalCode === 'forbidden';
  useEffect(() => {
    if (isWithdrawn) {
      dispatch(draftCleared(jobId));
    }
  }, [dispatch, isWithdrawn, jobId]);

  if (isWithdrawn) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={CalendarX}
          tone="warning"
          title={t('inspections.job.withdrawn')}
          detail={t('inspections.job.withdrawnDetail')}
          action={{
            label: t('common.back'),
            onPress: () =>
              navigation.navigate('Tabs', undefined, { pop: true }),
          }}
        />
      </Screen>
    );
  }
  return query.currentData ? (
    children(query.currentData, query.refetch)
  ) : (
    <Screen title={title}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
