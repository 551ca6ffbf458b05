import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import type { DeletionBlocker } from '../../services/api/generated';
import { ListGroup, ListRow } from '../ui';

export function DeletionBlockers({
  blockers,
}: {
  blockers: DeletionBlocker[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openBlocker({ type, id }: DeletionBlocker) {
    if (type === 'payout') {
      navigation.navigate('SaleRequestDetail', { saleRequestId: id });
    } else {
      navigation.navigate('OrderDetail', { orderId: id });
    }
  }

  return (
    <ListGroup title={t('deletion.blocked.title')}>
      {blockers.map(blocker => (
        <ListRow
          key={blocker.id}
          icon={blocker.type === 'order' ? ReceiptText : Banknote}
          tone="warning"
          title={t(`deletion.blockers.${blocker.type}`)}
          detail={t(`deletion.blockerDetails.${blocker.type}`)}
          onPress={() => openBlocker(blocker)}
        />
      ))}
    </ListGroup>
  );
}
