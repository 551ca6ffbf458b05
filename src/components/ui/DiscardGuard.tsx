import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before a back button or gesture discards typed input. Navigation after a submit passes through. */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type)
      ? setPendingAction(action)
      : navigation.dispatch(action),
  );

  return (
    <ConfirmSheet
      isVisible={pendingAction !== null}
      title={t('common.discard.title')}
      detail={t('common.discard.detail')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      isLocal
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
