import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { ClosedSaleCard } from '../../components/sale-requests/ClosedSaleCard';
import { SaleProgressCard } from '../../components/sale-requests/SaleProgressCard';
import { SaleListSkeleton } from '../../components/sale-requests/SaleRequestSkeleton';
import {
  Column,
  EmptyState,
  QueryView,
  Screen,
  Text,
} from '../../components/ui';
import { useSaleRequestsQuery } from '../../hooks/useSaleRequests';
import type { RootScreenProps } from '../../navigation/types';
import type { SaleRequestSummary } from '../../services/api/generated';

export function SaleRequestsScreen({
  navigation,
}: RootScreenProps<'SaleRequests'>) {
  const { t } = useTranslation();
  const query = useSaleRequestsQuery();

  function renderRequests(requests: SaleRequestSummary[]) {
    if (requests.length === 0) {
      return (
        <EmptyState
          icon={ClipboardList}
          title={t('saleRequests.empty.title')}
          detail={t('saleRequests.empty.detail')}
          action={{
            label: t('saleRequests.empty.action'),
            onPress: () => navigation.navigate('PlateEntry'),
          }}
        />
      );
    }
    const openRequests = requests.filter(request => request.isOpen);
    const closedRequests = requests.filter(request => !request.isOpen);
    return (
      <>
        {openRequests.length > 0 && (
          <Column gap="sm">
            <Text role="heading" variant="overline">
              {t('saleRequests.open')}
            </Text>
            {openRequests.map(request => (
              <SaleProgressCard key={request.id} request={request} />
            ))}
          </Column>
        )}
        {closedRequests.length > 0 && (
          <Column gap="sm">
            <Text role="heading" variant="overline" color="textTertiary">
              {t('saleRequests.closed')}
            </Text>
            {closedRequests.map(request => (
              <ClosedSaleCard key={request.id} request={request} />
            ))}
          </Column>
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('saleRequests.title')}
      onRefresh={query.isUninitialized ? undefined : query.refetch}
    >
      <QueryView query={query} skeleton={<SaleListSkeleton />}>
        {renderRequests}
      </QueryView>
    </Screen>
  );
}
