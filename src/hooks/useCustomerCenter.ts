import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useGetCapabilitiesQuery } from '../services/api/generated';
import { useToast } from './useToast';

/** Returns a function that opens the dialler, which needs no permission, or shows the number without one. */
export function useDialPhone(): (phone: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return phone => {
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      showToast(t('common.cannotCall', { phone }), 'negative'),
    );
  };
}

/** `phone` is undefined until the capabilities have loaded. */
export function useCustomerCenter() {
  const phone = useGetCapabilitiesQuery().data?.customerCenterPhone;
  const dialPhone = useDialPhone();
  return { phone, callCustomerCenter: () => phone && dialPhone(phone) };
}
