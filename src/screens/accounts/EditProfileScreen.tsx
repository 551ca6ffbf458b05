import { useTranslation } from 'react-i18next';
import { ProfileForm } from '../../components/accounts/ProfileForm';
import {
  ErrorState,
  FieldSkeleton,
  ListGroupSkeleton,
  LoadingState,
  Screen,
  Skeleton,
} from '../../components/ui';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const {
    currentData: user,
    error,
    isFetching,
    refetch,
  } = useCurrentUserQuery();
  if (user) {
    return <ProfileForm key={user.id} user={user} />;
  }
  return (
    <Screen title={t('accounts.profile.title')}>
      {error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <LoadingState>
          <FieldSkeleton />
          <FieldSkeleton />
          <Skeleton height={12} width="80%" />
          <ListGroupSkeleton rowCount={2} />
        </LoadingState>
      )}
    </Screen>
  );
}
