import { useTranslation } from 'react-i18next';
import { FleetArtwork } from '../../components/corporate/FleetArtwork';
import { InquiryList } from '../../components/corporate/InquiryList';
import { InquirySteps } from '../../components/corporate/InquirySteps';
import { RegistrationCard } from '../../components/corporate/RegistrationCard';
import {
  Button,
  HeadingSkeleton,
  ListGroupSkeleton,
  PageHeading,
  QueryView,
  Screen,
  Skeleton,
} from '../../components/ui';
import { useCorporateOverviewQuery } from '../../hooks/useCorporateOverview';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';

export function CorporateScreen({ navigation }: RootScreenProps<'Corporate'>) {
  const { t } = useTranslation();
  const query = useCorporateOverviewQuery();
  const userQuery = useCurrentUserQuery();
  const skeleton = (
    <>
      <HeadingSkeleton />
      <Skeleton height={136} radius="cardLarge" />
      <ListGroupSkeleton rowCount={3} />
    </>
  );
  return (
    <Screen
      title={t('corporate.title')}
      onRefresh={() => Promise.all([query.refetch(), userQuery.refetch()])}
      footer={
        query.currentData && (
          <Button
            label={t('corporate.newInquiry')}
            onPress={() => navigation.navigate('CorporateInquiry')}
          />
        )
      }
    >
      <QueryView query={query} skeleton={skeleton}>
        {({ registration, inquiries }) => (
          <>
            {inquiries.length === 0 && (
              <>
                <PageHeading
                  title={t('corporate.headline')}
                  detail={t('corporate.detail')}
                />
                <FleetArtwork />
              </>
            )}
            <RegistrationCard registration={registration} />
            {inquiries.length > 0 && <InquiryList inquiries={inquiries} />}
            <InquirySteps latestInquiry={inquiries[0]} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
