import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { signOut } from '../../store/signOut';
import { ConfirmSheet, ListRow } from '../ui';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut() {
    setIsConfirming(false);
    dispatch(signOut());
    showToast(t('accounts.signOut.done'));
  }

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('accounts.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('accounts.signOut.title')}
        detail={t('accounts.signOut.detail')}
        confirmLabel={t('accounts.signOut.action')}
        isDestructive
        isLocal
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
