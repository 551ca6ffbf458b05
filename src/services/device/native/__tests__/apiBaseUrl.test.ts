import { NativeModules } from 'react-native';
import { resolveApiBaseUrl } from '../apiBaseUrl';

afterEach(() => {
  global.__DEV__ = true;
});

it.each(['localhost', '10.0.2.2', '192.168.0.7'])(
  'uses the Metro host %s in a debug build',
  host => {
    NativeModules.SourceCode.getConstants = () => ({
      scriptURL: `http://${host}:8081/index.bundle?platform=ios`,
    });
    expect(resolveApiBaseUrl('')).toBe(`http://${host}:4000`);
  },
);

it('refuses cleartext in a release build', () => {
  global.__DEV__ = false;
  expect(() => resolveApiBaseUrl('http://api.example.com')).toThrow(
    'CARCHI_API_URL',
  );
});

it('removes a trailing slash', () => {
  expect(resolveApiBaseUrl('https://api.example.com/')).toBe(
    'https://api.example.com',
  );
});
