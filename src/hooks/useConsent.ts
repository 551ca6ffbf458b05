import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { RootScreenProps } from '../navigation/types';
import {
  useLinkConnectedCarMutation,
  useStartConnectedCarConsentMutation,
} from '../services/api/generated';
import { getRefusalCode } from '../services/api/requestFailure';
import { useToast } from './useToast';

/** Opens the maker's consent in the system browser, and completes it from the returning deep link. */
export function useConsent({
  navigation,
  route,
}: RootScreenProps<'ConnectedCar'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [startConsent, start] = useStartConnectedCarConsentMutation();
  const [linkCar, completion] = useLinkConnectedCarMutation();
  const { state, code, error: consentError } = route.params ?? {};
  const isRefused =
    !!consentError ||
    getRefusalCode(completion.error) === 'connected_car_unavailable';

  useEffect(() => {
    if (state && code) {
      // The state is single-use, so it must not be sent again when this screen is restored.
      navigation.replaceParams({});
      linkCar({ body: { state, code } }).then(({ error }) => {
        if (!error) {
          showToast(t('connectedCar.linkedToast'));
        }
      });
    }
  }, [state, code, linkCar, navigation, showToast, t]);

  useEffect(() => {
    if (isRefused) {
      navigation.popTo(
        'ManualEstimate',
        { reason: 'linkUnavailable' },
        { merge: true },
      );
    }
  }, [isRefused, navigation]);

  async function openConsent() {
    completion.reset();
    const { data } = await startConsent();
    if (data) {
      await Linking.openURL(data.consentUrl).catch(() =>
        showToast(t('connectedCar.browserFailure'), 'negative'),
      );
    }
  }

  return {
    openConsent,
    isStarting: start.isLoading,
    isCompleting: completion.isLoading,
    error: start.error ?? completion.error,
  };
}
