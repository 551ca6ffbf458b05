import FileSearch from 'lucide-react-native/icons/file-search';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { ReportContent } from '../../components/history/ReportContent';
import { ReportSkeleton } from '../../components/history/ReportSkeleton';
import { EmptyState, QueryView, Screen } from '../../components/ui';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import type { RootScreenProps } from '../../navigation/types';
import { useLookUpHistoryQuery } from '../../services/api/generated';
import { getRefusalCode } from '../../services/api/requestFailure';
import { formatPlate } from '../../utils/formatPlate';

export function HistoryReportScreen({
  route,
  navigation,
}: RootScreenProps<'HistoryReport'>) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const plate = route.params?.plate ?? '';
  // Every request counts against the member's lookup limit, so returning to the app sends none.
  const query = useLookUpHistoryQuery(
    { body: { plate } },
    { refetchOnFocus: false, refetchOnMountOrArgChange: false },
  );
  if (!query.currentData && getRefusalCode(query.error) === 'rate_limited') {
    return (
      <Screen title={t('history.report.title')} onRefresh={query.refetch}>
        <EmptyState
          icon={Hourglass}
          tone="warning"
          title={t('history.report.limitReached')}
          detail={getFailureMessage(query.error)}
          action={{
            label: t('history.report.goBack'),
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('history.report.title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ReportSkeleton />}>
        {({ report }) =>
          report ? (
            <ReportContent report={report} />
          ) : (
            <EmptyState
              icon={FileSearch}
              tone="warning"
              title={t('history.noRecord.titleForPlate', {
                plate: formatPlate(plate),
              })}
              detail={t('history.noRecord.detail')}
              action={{
                label: t('history.noRecord.action'),
                onPress: () => navigation.popTo('HistoryLookup'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
