import type { AppraiserJobDetail } from '../../services/api/generated';
import { ContactCard } from '../sale-requests/ContactCard';
import { VisitCard } from '../sale-requests/VisitCard';
import { Column } from '../ui';
import { JobsMap } from './JobsMap';

/** The time, the place and the seller. A finished job has only its time and district. */
export function VisitDetails({ job }: { job: AppraiserJobDetail }) {
  const { seller, slotStart } = job;
  const isScheduled = job.status === 'scheduled';
  return (
    <Column>
      <VisitCard
        request={{
          slotStart,
          address: job.location?.address ?? job.districtName,
        }}
        isHighlighted={isScheduled}
      />
      {seller && <ContactCard party="seller" {...seller} />}
      {isScheduled && <JobsMap jobs={[job]} selectedJobId={job.id} />}
    </Column>
  );
}
