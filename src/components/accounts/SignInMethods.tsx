import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import {
  useGetCapabilitiesQuery,
  type User,
} from '../../services/api/generated';
import { formatPhone } from '../../utils/formatPhone';
import { Badge, ListGroup, ListRow } from '../ui';

export function SignInMethods({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSms = useGetCapabilitiesQuery().data?.hasSms;
  const verifiedBadge = (
    <Badge tone="positive" label={t('accounts.profile.verified')} />
  );
  return (
    <ListGroup title={t('accounts.profile.methods')}>
      {hasSms && (
        <ListRow
          icon={Smartphone}
          title={t('accounts.recipient.sms.tab')}
          detail={formatPhone(user.phone)}
          badge={
            user.isPhoneVerified ? (
              verifiedBadge
            ) : (
              <Badge tone="warning" label={t('accounts.profile.notVerified')} />
            )
          }
          onPress={() =>
            navigation.navigate('VerifyContact', { channel: 'sms' })
          }
        />
      )}
      <ListRow
        icon={Mail}
        title={t('accounts.recipient.email.tab')}
        detail={user.email ?? t('accounts.profile.notAdded')}
        badge={!!user.email && verifiedBadge}
        onPress={() =>
          navigation.navigate('VerifyContact', { channel: 'email' })
        }
      />
    </ListGroup>
  );
}
