import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { useReleaseReservationMutation } from '../../services/api/generated';
import { ConfirmSheet } from '../ui';

interface ReleaseSheetProps {
  listingId: string;
  onClose(): void;
}

export function ReleaseSheet({ listingId, onClose }: ReleaseSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [releaseReservation, { isLoading, error }] =
    useReleaseReservationMutation();

  async function confirmRelease() {
    const result = await releaseReservation({ listingId });
    if (!result.error) {
      onClose();
      showToast(t('checkout.release.done'));
    }
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('checkout.release.title')}
      detail={t('checkout.release.detail')}
      confirmLabel={t('checkout.release.confirm')}
      cancelLabel={t('checkout.release.keep')}
      isBusy={isLoading}
      error={error}
      onConfirm={confirmRelease}
      onClose={onClose}
    />
  );
}
