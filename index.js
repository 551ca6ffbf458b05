import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/services/device/native';
import { resolveApiBaseUrl } from './src/services/device/native/apiBaseUrl';

/** The props are build settings, passed by MainActivity.kt and AppDelegate.swift. */
function Root({ apiUrl, hasMapsKey }) {
  return (
    <App
      deviceAdapters={createNativeAdapters(hasMapsKey)}
      apiBaseUrl={resolveApiBaseUrl(apiUrl)}
    />
  );
}

AppRegistry.registerComponent(appName, () => Root);
