import ExternalLink from 'lucide-react-native/icons/external-link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { LinkDetails } from '../../components/connected-car/LinkDetails';
import { LinkIntroduction } from '../../components/connected-car/LinkIntroduction';
import {
  EmptyState,
  FailureNotice,
  HeadingSkeleton,
  ListGroupSkeleton,
  QueryView,
  Screen,
  Skeleton,
  SubmitButton,
} from '../../components/ui';
import { useConnectedCar } from '../../hooks/useConnectedCar';
import { useConsent } from '../../hooks/useConsent';
import { useEstimateRequest } from '../../hooks/useEstimateRequest';
import type { RootScreenProps } from '../../navigation/types';

const SKELETON = (
  <>
    <HeadingSkeleton />
    <Skeleton height={152} radius="cardLarge" />
    <ListGroupSkeleton rowCount={3} />
  </>
);

export function ConnectedCarScreen(props: RootScreenProps<'ConnectedCar'>) {
  const { t } = useTranslation();
  const { query, link, activeLink, isSupported } = useConnectedCar();
  const consent = useConsent(props);
  const estimateRequest = useEstimateRequest();

  if (!isSupported && !link) {
    return (
      <Screen title={t('connectedCar.title')}>
        <EmptyState
          icon={Unlink}
          title={t('connectedCar.unsupportedTitle')}
          detail={t('connectedCar.unsupportedDetail')}
          action={{
            label: t('estimate.plate.manual'),
            onPress: () => props.navigation.replace('ManualEstimate'),
          }}
        />
      </Screen>
    );
  }

  const linkLabel = t(link ? 'connectedCar.relink' : 'connectedCar.link');
  const footer = (
    <>
      <FailureNotice error={estimateRequest.error ?? consent.error} />
      {activeLink ? (
        <SubmitButton
          label={t('estimate.plate.priceLinkedCar')}
          isBusy={estimateRequest.isLoading}
          onPress={() => estimateRequest.pricePlate(activeLink.plate)}
        />
      ) : (
        <SubmitButton
          label={consent.isCompleting ? t('connectedCar.linking') : linkLabel}
          icon={ExternalLink}
          isBusy={consent.isStarting || consent.isCompleting}
          onPress={consent.openConsent}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t('connectedCar.title')}
      footer={query.currentData && footer}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {() => (link ? <LinkDetails link={link} /> : <LinkIntroduction />)}
      </QueryView>
    </Screen>
  );
}
