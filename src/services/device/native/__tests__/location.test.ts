import Geolocation from 'react-native-geolocation-service';
import { location } from '../location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

it('returns the coordinates of a fix', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onFix =>
    onFix({ coords: { latitude: 37.5, longitude: 127 } }),
  );
  expect(await location.getCurrentPosition()).toEqual({ lat: 37.5, lng: 127 });
});

it.each([1, 2, 3, 4, 5, -1])(
  'returns null on the error code %d',
  async code => {
    Geolocation.getCurrentPosition.mockImplementation((_onFix, onError) =>
      onError({ code }),
    );
    expect(await location.getCurrentPosition()).toBeNull();
  },
);
