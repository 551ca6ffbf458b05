import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { permissions } from '../permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function stubStatuses(method, ...statuses) {
  method.mockImplementation(async names =>
    Object.fromEntries(names.map((name, index) => [name, statuses[index]])),
  );
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['ios', 'camera', ['granted'], 'granted'],
  ['ios', 'camera', ['unavailable'], 'unavailable'],
  ['ios', 'location', ['denied'], 'requestable'],
  ['ios', 'microphone', ['granted', 'blocked'], 'blocked'],
  ['ios', 'contacts', [], 'notRequired'],
  ['ios', 'photoLibrary', [], 'notRequired'],
  ['android', 'contacts', ['denied'], 'requestable'],
  ['android', 'location', ['denied', 'granted'], 'limited'],
  ['android', 'phone', [], 'notRequired'],
])(
  'on %s reports %s with statuses %j as %s',
  async (platform, name, statuses, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    stubStatuses(checkMultiple, ...statuses);
    expect(await permissions.checkPermission(name)).toBe(expected);
  },
);

it('returns the answer to the system dialog', async () => {
  stubStatuses(checkMultiple, 'denied');
  stubStatuses(requestMultiple, 'blocked');
  expect(await permissions.requestPermission('camera')).toBe('blocked');
});

it('does not ask again for a precise location after an approximate one', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  stubStatuses(checkMultiple, 'denied', 'granted');
  await permissions.requestPermission('location');
  expect(requestMultiple).not.toHaveBeenCalled();
});
