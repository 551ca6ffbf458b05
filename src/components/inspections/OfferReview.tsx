import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLargeDeviation } from '../../../server/src/input-rules/inspection';
import { useInspectionDraft } from '../../hooks/useAppraiserJobs';
import { useFormat } from '../../hooks/useFormat';
import { useAppDispatch } from '../../hooks/useStore';
import type { AppraiserJobDetail } from '../../services/api/generated';
import { draftCleared } from '../../store/inspectionDraftsSlice';
import {
  Card,
  Column,
  ConfirmSheet,
  Divider,
  HeroFigure,
  Notice,
  Section,
  Text,
} from '../ui';
import { VehicleSummary } from '../vehicles/VehicleSummary';
import { FindingsCard } from './FindingsCard';
import { JobStatusBadge } from './JobStatusBadge';
import { OfferBreakdown } from './OfferBreakdown';
import { useDeviationText } from './useDeviationText';

interface OfferReviewProps {
  job: AppraiserJobDetail;
  inspection: NonNullable<AppraiserJobDetail['inspection']>;
}

/** The submitted inspection, before and after its offer is sent. */
export function OfferReview({ job, inspection }: OfferReviewProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate, formatPrice } = useFormat();
  const draft = useInspectionDraft(job.id);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { findings, offer } = inspection;
  const { vehicle } = job.estimate;
  const deviationText = useDeviationText(offer.baseKrw, offer.totalKrw);
  const isUnsent = job.status === 'inspected';
  const hasWarning =
    isUnsent && isLargeDeviation(offer.baseKrw, offer.totalKrw);

  function discardDraft() {
    dispatch(draftCleared(job.id));
    setIsDiscarding(false);
  }

  return (
    <>
      <Column align="flex-start" gap="sm">
        <JobStatusBadge job={job} />
        <HeroFigure role="heading">{formatPrice(offer.totalKrw)}</HeroFigure>
        <Text color={hasWarning ? 'warning' : 'textSecondary'}>
          {deviationText}
        </Text>
      </Column>
      <Column>
        {job.offerExpiresAt !== null && (
          <Notice
            tone="positive"
            message={t('inspections.offer.deadline', {
              deadline: formatDate(job.offerExpiresAt, 'dayTime'),
            })}
          />
        )}
        {isUnsent && draft && (
          <Notice
            tone="warning"
            message={t('inspections.offer.unsubmittedEdits')}
            action={{
              label: t('inspections.offer.discardEdits'),
              onPress: () => setIsDiscarding(true),
            }}
          />
        )}
        <Card isLarge>
          <VehicleSummary
            vehicle={{ ...vehicle, mileageKm: findings.mileageKm }}
          />
          <Divider />
          <OfferBreakdown
            inspection={inspection}
            statedMileageKm={vehicle.mileageKm}
          />
        </Card>
      </Column>
      <Section isCompact title={t('inspections.job.findings')}>
        <FindingsCard findings={findings} statedMileageKm={vehicle.mileageKm} />
      </Section>
      <ConfirmSheet
        isVisible={isDiscarding}
        title={t('inspections.discard.title')}
        detail={t('inspections.discard.detail')}
        confirmLabel={t('inspections.discard.confirm')}
        isDestructive
        isLocal
        onConfirm={discardDraft}
        onClose={() => setIsDiscarding(false)}
      />
    </>
  );
}
