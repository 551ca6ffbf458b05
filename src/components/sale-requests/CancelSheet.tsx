import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import {
  useCancelSaleRequestMutation,
  type SaleRequest,
} from '../../services/api/generated';
import { ConfirmSheet } from '../ui';

export function CancelSheet({
  request,
  onClose,
}: {
  request: SaleRequest;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const showToast = useToast();
  const [cancelSaleRequest, { isLoading, error }] =
    useCancelSaleRequestMutation();

  async function confirmCancellation() {
    const { data } = await cancelSaleRequest({ id: request.id });
    if (data) {
      onClose();
      showToast(t('saleRequests.cancel.done'));
    }
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('saleRequests.cancel.title')}
      detail={t('saleRequests.cancel.detail', {
        time: formatDate(request.slotStart, 'dayTime'),
      })}
      confirmLabel={t('saleRequests.cancel.confirm')}
      cancelLabel={t('saleRequests.cancel.keep')}
      isBusy={isLoading}
      error={error}
      onConfirm={confirmCancellation}
      onClose={onClose}
    />
  );
}
