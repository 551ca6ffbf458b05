import { LRUCache } from 'lru-cache';
import { memoizePerPool, type Context } from '../../context.js';
import { SECOND_MS } from '../../time/clock.js';
import { getReadingMinutes, parseBlocks } from './article.js';
import { deleteTip, selectTips, upsertTip, type TipRow } from './queries.js';
import type { Tip } from './schemas.js';

export const MAXIMUM_TIP_COUNT = 30;

/** Longest delay before a running server lists a tip that another process published. */
const TIP_CACHE_TTL_MS = 5 * SECOND_MS;

function toTip({ body, ...row }: TipRow): Tip {
  return {
    ...row,
    blocks: { en: parseBlocks(body.en), ko: parseBlocks(body.ko) },
    readingMinutes: {
      en: getReadingMinutes(body.en, 'en'),
      ko: getReadingMinutes(body.ko, 'ko'),
    },
  };
}

const getTipCache = memoizePerPool(
  pool =>
    new LRUCache<'all', Tip[]>({
      max: 1,
      ttl: TIP_CACHE_TTL_MS,
      ignoreFetchAbort: true,
      fetchMethod: async () =>
        (await selectTips(pool, MAXIMUM_TIP_COUNT)).map(toTip),
    }),
);

/** Returns every tip with its full text, newest first. */
export function listTips(context: Context): Promise<Tip[]> {
  return getTipCache(context).forceFetch('all');
}

/** Adds a tip, or replaces the one with its slug. Returns whether it is new. */
export async function publishTip(
  context: Context,
  tip: Omit<TipRow, 'publishedAt'>,
): Promise<boolean> {
  const rows = await selectTips(context.pool, MAXIMUM_TIP_COUNT);
  const isNew = rows.every(({ slug }) => slug !== tip.slug);
  if (isNew && rows.length >= MAXIMUM_TIP_COUNT) {
    throw new Error(
      `The maximum of ${MAXIMUM_TIP_COUNT} tips is published; run remove-tip first`,
    );
  }
  await upsertTip(context.pool, { ...tip, publishedAt: context.clock.now() });
  getTipCache(context).clear();
  return isNew;
}

export async function removeTip(context: Context, slug: string): Promise<void> {
  if (!(await deleteTip(context.pool, slug))) {
    throw new Error(`No tip has the slug "${slug}"`);
  }
  getTipCache(context).clear();
}
