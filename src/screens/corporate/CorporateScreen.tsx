import { useTranslation } from 'react-i18next';
import { FleetArtwork } from '../../components/corporate/FleetArtwork';
import { InquiryList } from '../../components/corporate/InquiryList';
import { RegistrationCard } from '../../components/corporate/RegistrationCard';
import {
  Button,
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
      <Skeleton height={74} width="70%" />
      <Skeleton height={140} radius="cardLarge" />
      <Skeleton height={128} />
    </>
  );
  return (
    <Screen
      title={t('corporate.title')}
      onRefresh={() => Promise.all([query.refetch(), userQuery.refetch()])}
      footer={
        query.currentData && (
          <Button
            label={t('corporate.form.title')}
            onPress={() => navigation.navigate('CorporateInquiry')}
          />
        )
      }
    >
      <QueryView query={query} skeleton={skeleton}>
        {({ registration, inquiries }) => (
          <>
            {inquiries.length === 0 && (
              <PageHeading
                title={t('corporate.headline')}
                detail={t('corporate.detail')}
              />
            )}
            <FleetArtwork />
            <RegistrationCard registration={registration} />
            {inquiries.length > 0 && <InquiryList inquiries={inquiries} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
