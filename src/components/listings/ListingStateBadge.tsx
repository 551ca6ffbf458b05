import { useTranslation } from 'react-i18next';
import type { ListingSummary } from '../../services/api/generated';
import { Badge } from '../ui';

/** Renders nothing for an available car. */
export function ListingStateBadge({ state }: Pick<ListingSummary, 'state'>) {
  const { t } = useTranslation();
  return (
    state !== 'available' && (
      <Badge
        label={t(`listings.state.${state}`)}
        tone={state === 'reserved' ? 'warning' : 'negative'}
      />
    )
  );
}
