import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Language } from '../../locales';

export interface SecureStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export type PermissionName =
  'photoLibrary' | 'camera' | 'phone' | 'contacts' | 'microphone' | 'location';

/**
 * requestable: the system will show its dialog. blocked: only the system settings can grant it.
 * notRequired: this platform provides the feature without a permission. unavailable: the device lacks it.
 */
export type PermissionState =
  | 'granted'
  | 'limited'
  | 'requestable'
  | 'blocked'
  | 'notRequired'
  | 'unavailable';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionState>;
  requestPermission(name: PermissionName): Promise<PermissionState>;
  openSettings(): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationProvider {
  /** Returns null without a fix. The caller obtains the permission first. */
  getCurrentPosition(): Promise<Coordinates | null>;
}

export interface MapMarker extends Coordinates {
  id: string;
  label?: string;
  isSelected?: boolean;
}

export interface MapViewProps {
  /** The map frames several markers, and centres on a single one when it moves out of view. */
  markers: MapMarker[];
  accessibilityLabel: string;
  onPress?(coordinates: Coordinates): void;
  onMarkerPress?(markerId: string): void;
  /** Called when the map cannot load, such as without an API key. */
  onUnavailable?(): void;
  style?: StyleProp<ViewStyle>;
}

export const MAXIMUM_PHOTO_EDGE_PX = 1600;

/** A JPEG of at most MAXIMUM_PHOTO_EDGE_PX on its longer side. */
export interface PickedPhoto {
  uri: string;
}

export interface PhotoPicker {
  /** Returns an empty array when the user cancels, and rejects when the source fails. */
  pickPhotos(
    source: 'camera' | 'library',
    maximumCount: number,
  ): Promise<PickedPhoto[]>;
  /** Returns the photo's current URI, which can differ from a persisted `uri`. */
  resolveUri(photo: PickedPhoto): string;
  /** Picked photos stay on the device until this deletes them. */
  deletePhotosExcept(retainedPhotos: PickedPhoto[]): Promise<void>;
  /** Returns a multipart body whose `file` field is the photo. */
  createUploadBody(photo: PickedPhoto): Promise<FormData>;
}

export interface PickedContact {
  name: string;
  phoneNumbers: string[];
}

export interface ContactPicker {
  /** Returns null when the user cancels, and rejects when the picker fails. */
  pickContact(): Promise<PickedContact | null>;
}

export interface SpeechListeners {
  onPartialResult(text: string): void;
  /** Exactly one of `onResult` and `onError` ends a recognition that is not cancelled. */
  onResult(text: string): void;
  onError(reason: 'noMatch' | 'unavailable'): void;
}

export interface SpeechRecognizer {
  /** Returns the function that cancels recognition and removes the listeners. */
  startRecognition(language: Language, listeners: SpeechListeners): () => void;
}

export interface AudioClip {
  durationSeconds: number;
  play(onEnd: () => void): void;
  pause(): void;
  getPositionSeconds(): Promise<number>;
  release(): void;
}

export interface AudioPlayer {
  loadClip(url: string): Promise<AudioClip>;
}

export interface RemoteImageProps {
  uri: string;
  headers?: Record<string, string>;
  resizeMode?: 'cover' | 'contain';
  accessibilityLabel?: string;
  onError?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Capabilities with no browser implementation. index.js passes native adapters; dev/ and tests pass fakes. */
export interface DeviceAdapters {
  secureStorage: SecureStorage;
  permissions: Permissions;
  location: LocationProvider;
  photoPicker: PhotoPicker;
  contacts: ContactPicker;
  speech: SpeechRecognizer;
  audio: AudioPlayer;
  MapView: ComponentType<MapViewProps>;
  RemoteImage: ComponentType<RemoteImageProps>;
}
