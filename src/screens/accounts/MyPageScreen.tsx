import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Headset from 'lucide-react-native/icons/headset';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ProfileHeader } from '../../components/accounts/ProfileHeader';
import { SignOutRow } from '../../components/accounts/SignOutRow';
import { CorporateRow } from '../../components/corporate/CorporateRow';
import { FavoritesRow } from '../../components/listings/FavoritesRow';
import { OrdersRow } from '../../components/orders/OrdersRow';
import { PreferencesRow } from '../../components/recommendations/PreferencesRow';
import { SaleRequestsRow } from '../../components/sale-requests/SaleRequestsRow';
import {
  ListGroup,
  ListRow,
  Notice,
  PageHeading,
  Screen,
} from '../../components/ui';
import { MyCarRows } from '../../components/vehicles/MyCarRows';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';
import { useCustomerCenter } from '../../hooks/useCustomerCenter';
import { useAppDispatch, useIsSignedIn } from '../../hooks/useStore';
import { api } from '../../services/api/generated';

export function MyPageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isSignedIn = useIsSignedIn();
  const { currentData: user, refetch } = useCurrentUserQuery();
  const { phone, callCustomerCenter } = useCustomerCenter();
  const isAppraiser = user?.role === 'appraiser';
  const isCorporate =
    user?.role === 'corporate' || user?.accountType === 'corporate';
  const openDeletion = () => navigation.navigate('DataDeletion');

  function refreshRows() {
    dispatch(
      api.util.invalidateTags([
        'Corporate',
        'Favorites',
        'Orders',
        'SaleRequests',
      ]),
    );
    return refetch();
  }

  const businessGroup = !isAppraiser && (
    <ListGroup title={t('accounts.myPage.business')}>
      <CorporateRow />
    </ListGroup>
  );

  return (
    <Screen onRefresh={isSignedIn ? refreshRows : undefined}>
      <PageHeading title={t('accounts.myPage.title')} />
      <ProfileHeader />
      {!!user?.deletionRequestedAt && (
        <Notice
          tone="warning"
          message={t('deletion.pending.notice')}
          action={{
            label: t('deletion.pending.review'),
            onPress: openDeletion,
          }}
        />
      )}
      {isAppraiser && (
        <ListGroup title={t('accounts.myPage.work')}>
          <ListRow
            icon={CalendarCheck}
            tone="accent"
            title={t('accounts.myPage.assignedJobs')}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true })
            }
          />
        </ListGroup>
      )}
      {isCorporate && businessGroup}
      <ListGroup title={t('accounts.myPage.selling')}>
        <SaleRequestsRow />
        <MyCarRows />
      </ListGroup>
      <ListGroup title={t('accounts.myPage.buying')}>
        <OrdersRow />
        <FavoritesRow />
        <PreferencesRow />
      </ListGroup>
      {!isCorporate && businessGroup}
      <ListGroup title={t('accounts.myPage.support')}>
        <ListRow
          icon={Settings}
          title={t('settings.title')}
          detail={t('settings.summary')}
          onPress={() => navigation.navigate('AppSettings')}
        />
        <ListRow
          icon={Headset}
          title={t('common.callCustomerCenter')}
          detail={phone}
          disabled={!phone}
          onPress={callCustomerCenter}
        />
        <ListRow
          icon={ScrollText}
          title={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
      {isSignedIn && (
        <ListGroup title={t('accounts.myPage.account')}>
          <SignOutRow />
          <ListRow
            icon={Trash}
            title={t('deletion.title')}
            onPress={openDeletion}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
