import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConnectedCar } from '../../hooks/useConnectedCar';
import type { ManualEstimateParams } from '../../navigation/types';
import { Notice } from '../ui';

/** Says why a plate led to the manual form, and offers to link a car where that would help. */
export function ManualReasonNotice({
  reason,
}: {
  reason: NonNullable<ManualEstimateParams['reason']>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeLink, isSupported } = useConnectedCar();
  const needsLink = reason === 'unlinked' || reason === 'linkUnavailable';
  if (!isSupported || (needsLink && activeLink)) {
    return null;
  }
  const linkAction = {
    label: t('connectedCar.link'),
    onPress: () => navigation.navigate('ConnectedCar'),
  };
  return (
    <Notice
      tone={reason === 'unlinked' ? 'accent' : 'warning'}
      title={t(`estimate.reason.${reason}`)}
      message={t(`estimate.reason.${reason}Detail`)}
      action={needsLink ? linkAction : undefined}
    />
  );
}
