import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { SaleProgressCard } from '../../components/sale-requests/SaleProgressCard';
import { SaleStatusBadge } from '../../components/sale-requests/SaleStatusBadge';
import {
  Column,
  EmptyState,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Skeleton,
  Text,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useSaleRequestsQuery } from '../../hooks/useSaleRequests';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { RootScreenProps } from '../../navigation/types';
import type { SaleRequestSummary } from '../../services/api/generated';
import { formatPlate } from '../../utils/formatPlate';

export function SaleRequestsScreen({
  navigation,
}: RootScreenProps<'SaleRequests'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatName } = useVehicleText();
  const query = useSaleRequestsQuery();

  function describeClosedRequest({ updatedAt, estimate }: SaleRequestSummary) {
    const date = formatDate(updatedAt, 'date');
    const { plate } = estimate.vehicle;
    return plate ? `${formatPlate(plate)} · ${date}` : date;
  }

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
          <ListGroup title={t('saleRequests.closed')}>
            {closedRequests.map(request => (
              <ListRow
                key={request.id}
                title={formatName(request.estimate.vehicle)}
                detail={describeClosedRequest(request)}
                trailing={<SaleStatusBadge request={request} />}
                onPress={() =>
                  navigation.navigate('SaleRequestDetail', {
                    saleRequestId: request.id,
                  })
                }
              />
            ))}
          </ListGroup>
        )}
      </>
    );
  }

  const skeleton = (
    <>
      <Skeleton height={14} width={96} />
      <Skeleton height={156} radius="cardLarge" />
      <Skeleton height={128} />
    </>
  );

  return (
    <Screen
      title={t('saleRequests.title')}
      onRefresh={query.isUninitialized ? undefined : query.refetch}
    >
      <QueryView query={query} skeleton={skeleton}>
        {renderRequests}
      </QueryView>
    </Screen>
  );
}
