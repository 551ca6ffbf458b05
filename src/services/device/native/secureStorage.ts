import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStorage } from '../types';

const service = 'kr.carchi.app.session';

export const secureStorage: SecureStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    // Excluded from backups, and readable when iOS prewarms the app on a locked phone.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (
      !(await setGenericPassword('session', token, { service, accessible }))
    ) {
      throw new Error('The keychain did not store the session token');
    }
  },
  async clearToken() {
    await resetGenericPassword({ service });
  },
};
