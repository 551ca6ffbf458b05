import { useTranslation } from 'react-i18next';
import { useInspectionDraft } from '../../hooks/useAppraiserJobs';
import type { AppraiserJob } from '../../services/api/generated';
import { Badge } from '../ui';

const TONES = {
  scheduled: 'accent',
  next: 'accent',
  draft: 'warning',
  inspected: 'warning',
  offered: 'positive',
} as const;

export function JobStatusBadge({
  job,
  isNext,
  isScheduledHidden,
}: {
  job: AppraiserJob;
  /** True for the first visit of today that is still to be made. */
  isNext?: boolean;
  isScheduledHidden?: boolean;
}) {
  const { t } = useTranslation();
  const draft = useInspectionDraft(job.id);
  const plainStatus = isNext ? 'next' : job.status;
  const status = draft && job.status === 'scheduled' ? 'draft' : plainStatus;
  return status === 'scheduled' && isScheduledHidden ? null : (
    <Badge label={t(`inspections.status.${status}`)} tone={TONES[status]} />
  );
}
