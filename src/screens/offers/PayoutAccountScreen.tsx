import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { PayoutForm } from '../../components/offers/PayoutForm';
import {
  EmptyState,
  FieldSkeleton,
  HeadingSkeleton,
  LoadingState,
  QueryView,
  Screen,
} from '../../components/ui';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';
import { useGetSaleRequestQuery } from '../../services/api/generated';

export function PayoutAccountScreen({
  navigation,
  route,
}: RootScreenProps<'PayoutAccount'>) {
  const { t } = useTranslation();
  const query = useGetSaleRequestQuery({ id: route.params.saleRequestId });
  const userQuery = useCurrentUserQuery();
  const request = query.currentData;
  const openSale = () => navigation.popTo('SaleRequestDetail', route.params);

  if (
    request?.state === 'accepted' &&
    request.finalOfferKrw !== null &&
    !userQuery.isLoading
  ) {
    return (
      <PayoutForm
        request={request}
        amountKrw={request.finalOfferKrw}
        sellerName={userQuery.data?.name ?? ''}
        onSaved={openSale}
      />
    );
  }

  const skeleton = (
    <>
      <HeadingSkeleton />
      <FieldSkeleton />
      <FieldSkeleton />
      <FieldSkeleton />
    </>
  );
  const cause = request?.state === 'paid' ? 'paid' : 'unavailable';
  return (
    <Screen title={t('offers.payout.title')}>
      <QueryView query={query} skeleton={skeleton}>
        {() =>
          // Just after accepting, the cached request is still `offered`.
          query.isFetching || userQuery.isLoading ? (
            <LoadingState>{skeleton}</LoadingState>
          ) : (
            <EmptyState
              icon={Landmark}
              tone={cause === 'paid' ? 'positive' : 'neutral'}
              title={t(`offers.payout.${cause}Title`)}
              detail={t(`offers.payout.${cause}Detail`)}
              action={{ label: t('offers.payout.viewSale'), onPress: openSale }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
