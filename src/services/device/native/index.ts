import type { DeviceAdapters } from '../types';
import { audio } from './audio';
import { contacts } from './contacts';
import { GoogleMapView, UnavailableMapView } from './GoogleMapView';
import { location } from './location';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { RemoteImage } from './RemoteImage';
import { secureStorage } from './secureStorage';
import { speech } from './speech';

export function createNativeAdapters(hasMapsKey: boolean): DeviceAdapters {
  const MapView = hasMapsKey ? GoogleMapView : UnavailableMapView;
  return {
    secureStorage,
    permissions,
    location,
    photoPicker,
    contacts,
    speech,
    audio,
    MapView,
    RemoteImage,
  };
}
