import type { LocalizedText } from '../../localization.js';
import type { BodyType, Brand, Fuel } from '../pricing/schemas.js';
import type { ItemResult, ListingState, Sensory } from './schemas.js';
import type { Color, Hashtag } from './vocabulary.js';

/** The fields that only an import changes. */
export interface ListingDescription {
  plate: string;
  brand: Brand;
  model: string;
  modelName: LocalizedText;
  bodyType: BodyType;
  year: number;
  trimId: string | null;
  trimName: LocalizedText | null;
  fuel: Fuel;
  color: Color;
  mileageKm: number;
  priceKrw: number;
  options: string[];
  hashtags: Hashtag[];
  photoFiles: string[];
}

export interface NewListing extends ListingDescription {
  diagnosis: { inspectedOn: string; items: Record<string, ItemResult> };
  sensory: Omit<Sensory, 'engineAudioUrl'> & { engineAudioFile: string };
}

export type StoredState = ListingState | 'withdrawn';

export interface ListingStatus {
  id: string;
  revision: number;
  state: StoredState;
  reservedUntil: Date | null;
}

export interface Listing extends ListingDescription, ListingStatus {
  reservedBy: string | null;
  listedAt: Date;
}

export type StateChange =
  | { state: 'available' | 'sold' | 'withdrawn' }
  | {
      state: 'reserved';
      reservedBy: string | null;
      reservedUntil: Date | null;
    };

/** An expired reservation is available, whether or not a job has released it. */
export function getCurrentState(
  { state, reservedUntil }: ListingStatus,
  now: Date,
): StoredState {
  return reservedUntil !== null && reservedUntil <= now ? 'available' : state;
}

export function applyReservationExpiry<Row extends Listing>(
  listing: Row,
  now: Date,
): Row {
  const state = getCurrentState(listing, now);
  return state === listing.state
    ? listing
    : { ...listing, state, reservedBy: null, reservedUntil: null };
}
