import FileSearch from 'lucide-react-native/icons/file-search';
import { useTranslation } from 'react-i18next';
import { ReportContent } from '../../components/history/ReportContent';
import { EmptyState, QueryView, Screen, Skeleton } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { useLookUpHistoryQuery } from '../../services/api/generated';
import { formatPlate } from '../../utils/formatPlate';

export function HistoryReportScreen({
  route,
  navigation,
}: RootScreenProps<'HistoryReport'>) {
  const { t } = useTranslation();
  const plate = route.params?.plate ?? '';
  // Every request counts against the member's lookup limit, so returning to the app sends none.
  const query = useLookUpHistoryQuery(
    { body: { plate } },
    { refetchOnFocus: false, refetchOnMountOrArgChange: false },
  );
  return (
    <Screen title={t('history.report.title')} onRefresh={query.refetch}>
      <QueryView
        query={query}
        skeleton={[250, 64, 24, 44, 44, 44].map((height, index) => (
          <Skeleton key={index} height={height} />
        ))}
      >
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
