import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { useClearRecentViewsMutation } from '../../services/api/generated';
import { ConfirmSheet, ListRow } from '../ui';

export function ClearViewsRow() {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [clearRecentViews, { isLoading, error, reset }] =
    useClearRecentViewsMutation();

  function closeSheet() {
    setIsConfirming(false);
    reset();
  }

  async function clearViews() {
    if (!(await clearRecentViews()).error) {
      closeSheet();
      showToast(t('recommendations.clearViews.done'));
    }
  }

  return (
    <>
      <ListRow
        icon={Eraser}
        title={t('recommendations.clearViews.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('recommendations.clearViews.title')}
        detail={t('recommendations.clearViews.detail')}
        confirmLabel={t('recommendations.clearViews.confirm')}
        isDestructive
        isBusy={isLoading}
        error={error}
        onConfirm={clearViews}
        onClose={closeSheet}
      />
    </>
  );
}
