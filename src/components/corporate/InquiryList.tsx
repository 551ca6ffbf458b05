import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { CorporateInquiry } from '../../services/api/generated';
import { formatPhone } from '../../utils/formatPhone';
import { Badge, ListGroup, ListRow } from '../ui';

const STATE_TONES = {
  new: 'accent',
  contacted: 'positive',
  closed: 'neutral',
} as const;

export function InquiryList({ inquiries }: { inquiries: CorporateInquiry[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <ListGroup title={t('corporate.inquiries')}>
      {inquiries.map(
        ({ id, direction, vehicleCount, state, createdAt, contactPhone }) => (
          <ListRow
            key={id}
            title={t(`corporate.${direction}`, { count: vehicleCount })}
            detail={`${formatDate(createdAt, 'date')} · ${formatPhone(contactPhone)}`}
            badge={
              <Badge
                label={t(`corporate.inquiryStates.${state}`)}
                tone={STATE_TONES[state]}
              />
            }
          />
        ),
      )}
    </ListGroup>
  );
}
