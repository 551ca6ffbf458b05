import { NativeModules } from 'react-native';

/** Returns the configured address. A debug build without one uses port 4000 of the computer that runs Metro. */
export function resolveApiBaseUrl(configuredUrl: string): string {
  if (__DEV__ && !configuredUrl) {
    const { scriptURL } = NativeModules.SourceCode.getConstants();
    return `http://${/^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost'}:4000`;
  }
  if (!__DEV__ && !configuredUrl.startsWith('https://')) {
    throw new Error(
      `CARCHI_API_URL must be an https address, received "${configuredUrl}"`,
    );
  }
  return configuredUrl.replace(/\/$/, '');
}
