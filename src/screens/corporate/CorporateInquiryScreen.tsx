import { useTranslation } from 'react-i18next';
import { InquiryForm } from '../../components/corporate/InquiryForm';
import {
  FieldSkeleton,
  QueryView,
  Screen,
  Skeleton,
} from '../../components/ui';
import { useCorporateOverviewQuery } from '../../hooks/useCorporateOverview';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';
import { useToast } from '../../hooks/useToast';
import type { RootScreenProps } from '../../navigation/types';

export function CorporateInquiryScreen({
  navigation,
}: RootScreenProps<'CorporateInquiry'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const overviewQuery = useCorporateOverviewQuery();
  const userQuery = useCurrentUserQuery();
  const overview = overviewQuery.currentData;
  const user = userQuery.currentData;

  function showInquiries() {
    showToast(t('corporate.form.sent'));
    navigation.popTo('Corporate');
  }

  if (overview && user) {
    return (
      <InquiryForm
        registration={overview.registration}
        phone={user.phone}
        onSent={showInquiries}
      />
    );
  }
  const skeleton = (
    <>
      <Skeleton height={24} width="55%" />
      <Skeleton height={46} radius="control" />
      <FieldSkeleton />
      <Skeleton height={24} width="40%" />
      <FieldSkeleton />
      <FieldSkeleton />
      <FieldSkeleton />
    </>
  );
  return (
    <Screen title={t('corporate.form.title')}>
      <QueryView<unknown>
        query={overview ? userQuery : overviewQuery}
        skeleton={skeleton}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
