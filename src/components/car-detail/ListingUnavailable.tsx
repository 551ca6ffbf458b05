import CarFront from 'lucide-react-native/icons/car-front';
import { useTranslation } from 'react-i18next';
import { useBrowseCarsAction } from '../../hooks/useOpenBuyTab';
import { getRequestFailure } from '../../services/api/requestFailure';
import { EmptyState, Screen } from '../ui';

/** True for a withdrawn or unknown listing (404) and for a malformed id in a link (400). */
export function isListingUnavailable(error: unknown): boolean {
  const failure = getRequestFailure(error);
  return failure.kind === 'refused' && [400, 404].includes(failure.status);
}

export function ListingUnavailable() {
  const { t } = useTranslation();
  const browseCarsAction = useBrowseCarsAction();
  return (
    <Screen>
      <EmptyState
        icon={CarFront}
        title={t('carDetail.withdrawn.title')}
        detail={t('carDetail.withdrawn.detail')}
        action={browseCarsAction}
      />
    </Screen>
  );
}
