import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { JobList, JobListsByDay } from '../../components/inspections/JobList';
import { ScheduleSkeleton } from '../../components/inspections/JobSkeletons';
import { JobsMap } from '../../components/inspections/JobsMap';
import {
  Column,
  EmptyState,
  PageHeading,
  QueryView,
  Screen,
  Section,
} from '../../components/ui';
import { useScheduleQuery } from '../../hooks/useAppraiserJobs';
import { useFormat } from '../../hooks/useFormat';
import type { AppraiserSchedule } from '../../services/api/generated';

export function JobsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const query = useScheduleQuery();

  function renderSchedule(schedule: AppraiserSchedule) {
    const { date, unfinished, today, upcoming } = schedule;
    const nextJobId = today.find(job => job.status === 'scheduled')?.id;
    const offeredCount = today.filter(job => job.status === 'offered').length;
    return (
      <>
        <PageHeading
          overline={formatDate(date, 'day')}
          title={
            today.length > 0
              ? t('inspections.jobs.today', { count: today.length })
              : t('inspections.jobs.noneToday')
          }
          detail={
            offeredCount > 0
              ? t('inspections.jobs.progress', {
                  offeredCount,
                  jobCount: today.length,
                })
              : undefined
          }
        />
        {today.length > 0 && (
          <Column>
            <JobsMap
              jobs={today}
              selectedJobId={nextJobId}
              onOpenJob={jobId => navigation.navigate('JobDetail', { jobId })}
            />
            <JobList jobs={today} nextJobId={nextJobId} />
          </Column>
        )}
        {unfinished.length > 0 && (
          <Section
            title={t('inspections.jobs.unfinished')}
            detail={t('inspections.jobs.unfinishedDetail')}
          >
            <JobListsByDay jobs={unfinished} />
          </Section>
        )}
        {upcoming.length > 0 && (
          <Section title={t('inspections.jobs.upcoming')}>
            <JobListsByDay jobs={upcoming} />
          </Section>
        )}
        {[unfinished, today, upcoming].every(jobs => jobs.length === 0) && (
          <EmptyState
            icon={CalendarCheck}
            title={t('inspections.jobs.empty')}
            detail={t('inspections.jobs.emptyDetail')}
            action={{
              label: t('inspections.jobs.refresh'),
              onPress: query.refetch,
            }}
          />
        )}
      </>
    );
  }

  return (
    <Screen onRefresh={query.refetch}>
      {query.isError && !query.currentData && (
        <PageHeading title={t('common.tabs.Jobs')} />
      )}
      <QueryView query={query} skeleton={<ScheduleSkeleton />}>
        {renderSchedule}
      </QueryView>
    </Screen>
  );
}
