import type { Context } from '../../context.js';
import { getListing, incrementViewCount } from '../listings/service.js';
import { recordView } from '../trends/eventService.js';
import {
  deleteRecentViews,
  selectPreferences,
  upsertPreferences,
  upsertRecentView,
} from './profileQueries.js';
import type { Preferences } from './schemas.js';

export const MAXIMUM_RECENT_VIEW_COUNT = 20;

interface Viewer {
  userId: string | null;
  installationId: string | null;
  clientAddress: string;
}

export async function getPreferences(
  context: Context,
  userId: string,
): Promise<Preferences> {
  return (
    (await selectPreferences(context.pool, userId)) ?? {
      budgetKrw: null,
      hashtags: [],
    }
  );
}

export async function savePreferences(
  context: Context,
  userId: string,
  { budgetKrw, hashtags }: Preferences,
): Promise<Preferences> {
  const preferences = { budgetKrw, hashtags: [...new Set(hashtags)] };
  await upsertPreferences(context.pool, userId, preferences);
  return preferences;
}

/** Only a view that the trends count adds to the listing's popularity, so both share the flood caps. */
export async function recordListingView(
  context: Context,
  listingId: string,
  { userId, installationId, clientAddress }: Viewer,
): Promise<void> {
  const { id, model } = await getListing(context, listingId);
  if (userId !== null) {
    await upsertRecentView(context.pool, userId, id, MAXIMUM_RECENT_VIEW_COUNT);
  }
  const isCounted = await recordView(context, {
    listingId: id,
    model,
    viewerId: userId ?? installationId,
    clientAddress,
  });
  if (isCounted) {
    await incrementViewCount(context.pool, id);
  }
}

export function clearRecentViews(
  context: Context,
  userId: string,
): Promise<void> {
  return deleteRecentViews(context.pool, userId);
}
