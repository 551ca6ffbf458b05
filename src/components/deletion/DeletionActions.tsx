import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import {
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
  type DeletionStatus,
} from '../../services/api/generated';
import { getRefusalCode } from '../../services/api/requestFailure';
import { ConfirmSheet, FailureNotice, SubmitButton } from '../ui';
import { DeletionEffects } from './DeletionScope';

export function RequestDeletionButton({ status }: { status: DeletionStatus }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const showToast = useToast();
  const [requestDeletion, { isLoading, error, reset }] =
    useRequestDeletionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isBlocked = status.blockers.length > 0;

  function closeSheet() {
    setIsConfirming(false);
    reset();
  }

  async function confirmDeletion() {
    const result = await requestDeletion();
    if (result.data) {
      setIsConfirming(false);
      showToast(t('deletion.requested'));
    } else if (getRefusalCode(result.error) === 'deletion_blocked') {
      // The screen refetches its status and lists the blocker.
      closeSheet();
      showToast(t('deletion.refused'), 'negative');
    }
  }

  return (
    <>
      <SubmitButton
        label={t('deletion.request')}
        variant="destructive"
        disabled={isBlocked}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('deletion.confirm.title')}
        detail={t('deletion.confirm.detail', {
          date: formatDate(status.purgeAt, 'date'),
        })}
        confirmLabel={t('deletion.confirm.action')}
        cancelLabel={t('deletion.confirm.cancel')}
        isDestructive
        isBusy={isLoading}
        error={error}
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      >
        <DeletionEffects status={status} />
      </ConfirmSheet>
    </>
  );
}

export function WithdrawDeletionButton() {
  const { t } = useTranslation();
  const showToast = useToast();
  const [withdrawDeletion, { isLoading, error }] =
    useWithdrawDeletionMutation();

  async function withdrawRequest() {
    if ((await withdrawDeletion()).data) {
      showToast(t('deletion.withdrawn'));
    }
  }

  return (
    <>
      <FailureNotice error={error} />
      <SubmitButton
        label={t('deletion.withdraw')}
        isBusy={isLoading}
        onPress={withdrawRequest}
      />
    </>
  );
}
