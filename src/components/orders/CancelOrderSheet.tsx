import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { useCancelOrderMutation } from '../../services/api/generated';
import { ConfirmSheet } from '../ui';

export function CancelOrderSheet({
  orderId,
  onClose,
}: {
  orderId: string;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [cancelOrder, { isLoading, error }] = useCancelOrderMutation();

  async function confirmCancellation() {
    const { data } = await cancelOrder({ id: orderId });
    if (data) {
      onClose();
      showToast(t('orders.cancel.done'));
    }
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('orders.cancel.title')}
      detail={t('orders.cancel.detail')}
      confirmLabel={t('orders.cancel.confirm')}
      cancelLabel={t('orders.cancel.keep')}
      isBusy={isLoading}
      error={error}
      onConfirm={confirmCancellation}
      onClose={onClose}
    />
  );
}
