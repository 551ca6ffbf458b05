import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { useSaleRequestsQuery } from '../../hooks/useSaleRequests';
import { Badge, ListRow } from '../ui';

export function SaleRequestsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOpenRequest = useSaleRequestsQuery().currentData?.some(
    ({ isOpen }) => isOpen,
  );
  return (
    <ListRow
      icon={ClipboardList}
      title={t('saleRequests.title')}
      trailing={
        hasOpenRequest && <Badge label={t('saleRequests.open')} tone="accent" />
      }
      onPress={() => navigation.navigate('SaleRequests')}
    />
  );
}
