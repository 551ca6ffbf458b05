import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import { useVehicleText } from '../../hooks/useVehicleText';
import {
  useUnlinkConnectedCarMutation,
  type ConnectedCarLink,
} from '../../services/api/generated';
import { Badge, Button, ConfirmSheet, Notice } from '../ui';
import { VehicleHero } from '../vehicles/VehicleHero';

export function LinkDetails({ link }: { link: ConnectedCarLink }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatName } = useVehicleText();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [unlinkCar, { isLoading, error }] = useUnlinkConnectedCarMutation();

  async function confirmUnlink() {
    if (!(await unlinkCar()).error) {
      setIsConfirming(false);
      showToast(t('connectedCar.unlinkedToast'));
    }
  }

  return (
    <>
      <VehicleHero
        car={link}
        name={formatName(link)}
        detail={t('connectedCar.linkedOn', {
          date: formatDate(link.linkedAt, 'date'),
        })}
        badge={
          <Badge
            label={t(`connectedCar.${link.isExpired ? 'expired' : 'linked'}`)}
            tone={link.isExpired ? 'warning' : 'positive'}
          />
        }
      />
      {link.isExpired ? (
        <Notice tone="warning" message={t('connectedCar.expiredDetail')} />
      ) : (
        <Notice
          tone="neutral"
          title={t('connectedCar.privacy')}
          message={t('connectedCar.privacyDetail')}
        />
      )}
      <Button
        label={t('connectedCar.unlink')}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('connectedCar.unlinkTitle')}
        detail={t('connectedCar.unlinkDetail')}
        confirmLabel={t('connectedCar.unlink')}
        isDestructive
        isBusy={isLoading}
        error={error}
        onConfirm={confirmUnlink}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
