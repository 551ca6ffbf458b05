import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';
import { useCorporateOverviewQuery } from '../../hooks/useCorporateOverview';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { ListRow } from '../ui';

export function CorporateRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const registration = useCorporateOverviewQuery().currentData?.registration;
  return (
    <ListRow
      icon={Building}
      tone="accent"
      title={t('corporate.title')}
      detail={registration?.company ?? t('corporate.summary')}
      onPress={() => requireSignIn(() => navigation.navigate('Corporate'))}
    />
  );
}
