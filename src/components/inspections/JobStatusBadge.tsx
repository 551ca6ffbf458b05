import { useTranslation } from 'react-i18next';
import { useInspectionDraft } from '../../hooks/useAppraiserJobs';
import type { AppraiserJob } from '../../services/api/generated';
import { Badge } from '../ui';

const TONES = {
  scheduled: 'accent',
  draft: 'warning',
  inspected: 'warning',
  offered: 'positive',
} as const;

export function JobStatusBadge({
  job,
  isScheduledHidden,
}: {
  job: AppraiserJob;
  isScheduledHidden?: boolean;
}) {
  const { t } = useTranslation();
  const draft = useInspectionDraft(job.id);
  const status = draft && job.status === 'scheduled' ? 'draft' : job.status;
  return status === 'scheduled' && isScheduledHidden ? null : (
    <Badge label={t(`inspections.status.${status}`)} tone={TONES[status]} />
  );
}
