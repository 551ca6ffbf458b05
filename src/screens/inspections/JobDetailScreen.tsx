import { useTranslation } from 'react-i18next';
import { EstimateBreakdown } from '../../components/estimate/EstimateBreakdown';
import { JobActions } from '../../components/inspections/JobActions';
import { JobGate } from '../../components/inspections/JobGate';
import { JobSkeleton } from '../../components/inspections/JobSkeletons';
import { JobStatusBadge } from '../../components/inspections/JobStatusBadge';
import { OfferReview } from '../../components/inspections/OfferReview';
import { VisitDetails } from '../../components/inspections/VisitDetails';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { Screen, Section } from '../../components/ui';
import { VehicleHero } from '../../components/vehicles/VehicleHero';
import { useFormat } from '../../hooks/useFormat';
import { useVehicleText } from '../../hooks/useVehicleText';
import type { RootScreenProps } from '../../navigation/types';

export function JobDetailScreen({ route }: RootScreenProps<'JobDetail'>) {
  const { t } = useTranslation();
  const { formatPriceRange } = useFormat();
  const { formatName, formatSpecs } = useVehicleText();
  return (
    <JobGate
      jobId={route.params.jobId}
      title={t('inspections.job.title.scheduled')}
      skeleton={<JobSkeleton />}
    >
      {(job, refetchJob) => (
        // The key scrolls back to the top, where a new status shows its result.
        <Screen
          key={job.status}
          title={t(`inspections.job.title.${job.status}`)}
          footer={<JobActions job={job} />}
          onRefresh={refetchJob}
        >
          {job.inspection ? (
            <OfferReview job={job} inspection={job.inspection} />
          ) : (
            <VehicleHero
              car={job.estimate.vehicle}
              name={formatName(job.estimate.vehicle)}
              detail={formatSpecs(job.estimate.vehicle)}
              badge={<JobStatusBadge job={job} />}
            />
          )}
          <VisitDetails job={job} />
          {job.inspection === null && (
            <Section
              isCompact
              title={t('inspections.estimate')}
              detail={t('inspections.job.range', {
                range: formatPriceRange(job.estimate),
              })}
            >
              <EstimateBreakdown estimate={job.estimate} />
            </Section>
          )}
          {job.sellerPhotos.length > 0 && (
            <Section isCompact title={t('inspections.job.sellerPhotos')}>
              <PhotoStrip photos={job.sellerPhotos} />
            </Section>
          )}
        </Screen>
      )}
    </JobGate>
  );
}
