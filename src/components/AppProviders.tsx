import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { colors } from '../constants/theme';
import { ServicesContext } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import { createI18n } from '../locales';
import type { DeviceAdapters } from '../services/device/types';
import { restoreStore, subscribeToDeviceEvents } from '../store/lifecycle';
import { selectLanguage } from '../store/settingsSlice';
import { createStore } from '../store/store';

export interface AppDependencies {
  deviceAdapters: DeviceAdapters;
  apiBaseUrl: string;
}

function LanguageProvider({ children }: { children: ReactNode }) {
  const language = useAppSelector(selectLanguage);
  const [i18n] = useState(() => createI18n(language));
  useEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

/** Renders `children` once the persisted state and the session are restored. */
export function AppProviders({
  deviceAdapters,
  apiBaseUrl,
  children,
}: AppDependencies & { children: ReactNode }) {
  const [{ store, services }] = useState(() =>
    createStore(deviceAdapters, apiBaseUrl),
  );
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    restoreStore(store).then(() => setIsRestored(true));
    return subscribeToDeviceEvents(store, apiBaseUrl);
  }, [store, apiBaseUrl]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <ServicesContext value={services}>
            {isRestored && <LanguageProvider>{children}</LanguageProvider>}
          </ServicesContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
