import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useOrdersQuery } from '../../hooks/useOrders';
import { Badge, ListRow } from '../ui';

export function OrdersRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOpenOrder = useOrdersQuery().currentData?.some(
    ({ isOpen }) => isOpen,
  );
  return (
    <ListRow
      icon={ReceiptText}
      title={t('orders.title')}
      trailing={
        hasOpenOrder && <Badge label={t('orders.open')} tone="accent" />
      }
      onPress={() => navigation.navigate('Orders')}
    />
  );
}
