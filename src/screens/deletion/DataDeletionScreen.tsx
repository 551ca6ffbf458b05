import { useTranslation } from 'react-i18next';
import {
  RequestDeletionButton,
  WithdrawDeletionButton,
} from '../../components/deletion/DeletionActions';
import { DeletionBlockers } from '../../components/deletion/DeletionBlockers';
import {
  DeletionEffects,
  DeletionScope,
} from '../../components/deletion/DeletionScope';
import { PendingDeletionCard } from '../../components/deletion/PendingDeletionCard';
import {
  Card,
  HeadingSkeleton,
  ListGroupSkeleton,
  PageHeading,
  QueryView,
  Screen,
} from '../../components/ui';
import {
  useGetDeletionStatusQuery,
  type DeletionStatus,
} from '../../services/api/generated';

export function DataDeletionScreen() {
  const { t } = useTranslation();
  // An operator can settle a blocker at any time.
  const query = useGetDeletionStatusQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const currentStatus = query.currentData;

  function renderHeading({
    requestedAt,
    purgeAt,
    blockers,
    gracePeriodDays,
  }: DeletionStatus) {
    if (requestedAt !== null) {
      return (
        <PendingDeletionCard requestedAt={requestedAt} purgeAt={purgeAt} />
      );
    }
    return blockers.length > 0 ? (
      <PageHeading
        title={t('deletion.blocked.headline')}
        detail={t('deletion.blocked.detail')}
      />
    ) : (
      <PageHeading
        title={t('deletion.headline')}
        detail={t('deletion.detail', { days: gracePeriodDays })}
      />
    );
  }

  const skeleton = (
    <>
      <HeadingSkeleton />
      <ListGroupSkeleton rowCount={1} />
      <ListGroupSkeleton rowCount={4} />
    </>
  );

  return (
    <Screen
      title={t('deletion.title')}
      onRefresh={query.refetch}
      footer={
        currentStatus &&
        (currentStatus.requestedAt === null ? (
          <RequestDeletionButton status={currentStatus} />
        ) : (
          <WithdrawDeletionButton />
        ))
      }
    >
      <QueryView query={query} skeleton={skeleton}>
        {status => (
          <>
            {renderHeading(status)}
            {status.blockers.length > 0 && (
              <DeletionBlockers blockers={status.blockers} />
            )}
            {status.requestedAt === null && status.blockers.length === 0 && (
              <Card isLarge>
                <DeletionEffects status={status} />
              </Card>
            )}
            <DeletionScope />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
