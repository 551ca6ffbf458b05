import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStorage } from '../secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('returns the stored token', async () => {
  getGenericPassword.mockResolvedValue({ password: 'token' });
  expect(await secureStorage.getToken()).toBe('token');
});

it('returns null from an empty keychain', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await secureStorage.getToken()).toBeNull();
});

it('rejects when the keychain refuses the token', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(secureStorage.setToken('token')).rejects.toThrow(
    'did not store',
  );
});
