import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';
import { ProfileHeader } from '../../components/accounts/ProfileHeader';
import { SignOutRow } from '../../components/accounts/SignOutRow';
import { FavoritesRow } from '../../components/listings/FavoritesRow';
import { PreferencesRow } from '../../components/recommendations/PreferencesRow';
import { OrdersRow } from '../../components/orders/OrdersRow';
import { SaleRequestsRow } from '../../components/sale-requests/SaleRequestsRow';
import { ListGroup, ListRow, PageHeading, Screen } from '../../components/ui';
import { MyCarRows } from '../../components/vehicles/MyCarRows';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';
import { useCustomerCenter } from '../../hooks/useCustomerCenter';
import { useIsSignedIn } from '../../hooks/useStore';

export function MyPageScreen() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const { refetch } = useCurrentUserQuery();
  const { phone, callCustomerCenter } = useCustomerCenter();
  return (
    <Screen onRefresh={isSignedIn ? refetch : undefined}>
      <PageHeading title={t('accounts.myPage.title')} />
      <ProfileHeader />
      <ListGroup title={t('accounts.myPage.activity')}>
        <OrdersRow />
        <SaleRequestsRow />
        <MyCarRows />
        <FavoritesRow />
        <PreferencesRow />
      </ListGroup>
      <ListGroup title={t('accounts.myPage.support')}>
        <ListRow
          icon={Headset}
          title={t('common.callCustomerCenter')}
          detail={phone}
          disabled={!phone}
          onPress={callCustomerCenter}
        />
      </ListGroup>
      {isSignedIn && (
        <ListGroup title={t('accounts.myPage.account')}>
          <SignOutRow />
        </ListGroup>
      )}
    </Screen>
  );
}
