import Geolocation from 'react-native-geolocation-service';
import type { LocationProvider } from '../types';

// showLocationDialog would interrupt a prefill that the user did not ask for.
const OPTIONS = {
  enableHighAccuracy: true,
  timeout: 10_000,
  maximumAge: 60_000,
  showLocationDialog: false,
};

export const location: LocationProvider = {
  getCurrentPosition: () =>
    new Promise(resolve => {
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        OPTIONS,
      );
    }),
};
