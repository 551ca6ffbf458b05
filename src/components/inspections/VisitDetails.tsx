import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useDialPhone } from '../../hooks/useCustomerCenter';
import type { AppraiserJobDetail } from '../../services/api/generated';
import { formatPhone } from '../../utils/formatPhone';
import { VisitCard } from '../sale-requests/VisitCard';
import { Column, IconButton, ListGroup, ListRow } from '../ui';
import { JobsMap } from './JobsMap';

/** The time, the place and the seller. A finished job has only its time and district. */
export function VisitDetails({ job }: { job: AppraiserJobDetail }) {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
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
      {seller && (
        <ListGroup>
          <ListRow
            icon={UserRound}
            title={seller.name}
            detail={t('inspections.job.seller', {
              phone: formatPhone(seller.phone),
            })}
            trailing={
              <IconButton
                icon={Phone}
                label={t('inspections.job.call', { name: seller.name })}
                color="onAccent"
                background="accent"
                onPress={() => dialPhone(formatPhone(seller.phone))}
              />
            }
          />
        </ListGroup>
      )}
      {isScheduled && <JobsMap jobs={[job]} selectedJobId={job.id} />}
    </Column>
  );
}
