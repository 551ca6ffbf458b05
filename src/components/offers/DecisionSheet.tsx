import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import {
  useAcceptOfferMutation,
  useDeclineOfferMutation,
  type SaleRequest,
} from '../../services/api/generated';
import { Card, ConfirmSheet, Divider, ValueRow } from '../ui';
import { VehicleSummary } from '../vehicles/VehicleSummary';

export type Decision = 'accepted' | 'declined';

interface DecisionSheetProps {
  request: SaleRequest;
  inspection: NonNullable<SaleRequest['inspection']>;
  decision: Decision;
  onClose(): void;
}

export function DecisionSheet({
  request,
  inspection: { offer, findings },
  decision,
  onClose,
}: DecisionSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormat();
  const showToast = useToast();
  const mutations = {
    accepted: useAcceptOfferMutation(),
    declined: useDeclineOfferMutation(),
  };
  const [sendDecision, { isLoading, error }] = mutations[decision];

  async function confirmDecision() {
    const { data } = await sendDecision({ id: request.id });
    if (data) {
      onClose();
      showToast(t(`offers.${decision}.done`));
      if (data.needsPayoutAccount) {
        navigation.navigate('PayoutAccount', { saleRequestId: request.id });
      }
    }
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive={decision === 'declined'}
      title={t(`offers.${decision}.title`)}
      detail={t(`offers.${decision}.detail`)}
      confirmLabel={t(`offers.${decision}.confirm`)}
      cancelLabel={t('offers.keepDeciding')}
      isBusy={isLoading}
      error={error}
      onConfirm={confirmDecision}
      onClose={onClose}
    >
      <Card>
        <VehicleSummary
          vehicle={{
            ...request.estimate.vehicle,
            mileageKm: findings.mileageKm,
          }}
        />
        <Divider />
        <ValueRow
          isEmphasized
          label={t('offers.finalOffer')}
          value={formatPrice(offer.totalKrw)}
        />
      </Card>
    </ConfirmSheet>
  );
}
