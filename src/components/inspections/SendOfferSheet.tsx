import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  isLargeDeviation,
  LARGE_DEVIATION_PERCENT,
  parseAmount,
} from '../../../server/src/input-rules/inspection';
import { useApplySavedJob } from '../../hooks/useAppraiserJobs';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import {
  useConfirmOfferMutation,
  type ItemizedOffer,
} from '../../services/api/generated';
import { ConfirmSheet, FormNumberField, Notice } from '../ui';
import { useDeviationText } from './useDeviationText';

interface SendOfferSheetProps {
  jobId: string;
  offer: ItemizedOffer;
  onClose(): void;
}

/** Confirms the offer. One far from the estimate must also be typed again, which a double tap cannot do. */
export function SendOfferSheet({ jobId, offer, onClose }: SendOfferSheetProps) {
  const { t } = useTranslation();
  const { formatPrice, formatExactPrice } = useFormat();
  const showToast = useToast();
  const applySavedJob = useApplySavedJob();
  const [confirmOffer, { isLoading, error }] = useConfirmOfferMutation();
  const form = useForm({ defaultValues: { amount: '' } });
  const { baseKrw, totalKrw } = offer;
  const deviationText = useDeviationText(baseKrw, totalKrw);
  const mustRetype = isLargeDeviation(baseKrw, totalKrw);

  const sendOffer = form.handleSubmit(async () => {
    const { data } = await confirmOffer({
      id: jobId,
      body: { offerKrw: totalKrw, isDeviationConfirmed: mustRetype },
    });
    if (data) {
      applySavedJob(data);
      showToast(t('inspections.offer.sent'));
    }
  });

  const validateAmount = (text: string) =>
    parseAmount(text) === totalKrw ||
    t('inspections.offer.mismatch', { amount: formatExactPrice(totalKrw) });

  return (
    <ConfirmSheet
      isVisible
      title={t('inspections.offer.confirmTitle', {
        amount: formatPrice(totalKrw),
      })}
      detail={t('inspections.offer.confirmDetail')}
      confirmLabel={t('inspections.offer.send')}
      isBusy={isLoading}
      error={error}
      onConfirm={sendOffer}
      onClose={onClose}
    >
      {mustRetype && (
        <>
          <Notice
            tone="warning"
            title={deviationText}
            message={t('inspections.offer.deviation', {
              percent: LARGE_DEVIATION_PERCENT,
            })}
          />
          <FormNumberField
            control={form.control}
            name="amount"
            rules={{ validate: validateAmount }}
            label={t('inspections.offer.retype')}
            unit={t('inspections.won')}
          />
        </>
      )}
    </ConfirmSheet>
  );
}
