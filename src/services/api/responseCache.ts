import AsyncStorage from '@react-native-async-storage/async-storage';

// Increment when a cached response changes shape: rows of another version are discarded.
const CACHE_VERSION = 1;

// Each group is one AsyncStorage row with its own bound, so browsing never evicts favourites.
// 400,000 characters stay under Android's 2 MB row limit at 3 bytes per Hangul syllable.
const MAXIMUM_GROUP_LENGTH = 400_000;

const CACHE_GROUPS = [
  {
    name: 'reference',
    pathPattern: /^\/(capabilities|listings\/filters|catalog)/,
    isPrivate: false,
  },
  { name: 'insights', pathPattern: /^\/insights\//, isPrivate: false },
  { name: 'estimates', pathPattern: /^\/estimates\//, isPrivate: true },
  { name: 'orders', pathPattern: /^\/orders/, isPrivate: true },
  { name: 'tips', pathPattern: /^\/tips/, isPrivate: false },
  {
    name: 'account',
    pathPattern: /^\/(me|sale-requests|favorites|appraiser\/jobs)([/?]|$)/,
    isPrivate: true,
  },
  {
    name: 'diagnoses',
    pathPattern: /^\/listings\/.+\/diagnosis/,
    isPrivate: true,
  },
  {
    name: 'laterListingPages',
    pathPattern: /^\/listings\?.*cursor=/,
    isPrivate: true,
  },
  {
    name: 'listingDetails',
    pathPattern: /^\/listings\/[\da-f-]{36}/,
    isPrivate: true,
  },
  {
    name: 'listings',
    pathPattern: /^\/(listings|recommendations)/,
    isPrivate: true,
  },
];

type Entries = Map<string, string>;

function getStorageKey(groupName: string): string {
  return `responses:${groupName}`;
}

async function loadEntries(groupName: string): Promise<Entries> {
  const row = JSON.parse(
    (await AsyncStorage.getItem(getStorageKey(groupName))) ?? 'null',
  );
  return new Map(row?.version === CACHE_VERSION ? row.entries : []);
}

function evictOldestEntries(entries: Entries): void {
  let totalLength = [...entries.values()].reduce(
    (sum, body) => sum + body.length,
    0,
  );
  for (const [url, body] of entries) {
    if (totalLength <= MAXIMUM_GROUP_LENGTH) {
      return;
    }
    entries.delete(url);
    totalLength -= body.length;
  }
}

/** The latest GET responses, served when the server is unreachable. A storage failure is a cache miss. */
export function createResponseCache() {
  const entriesByGroup = new Map<string, Promise<Entries>>();
  const findGroup = (url: string) =>
    CACHE_GROUPS.find(({ pathPattern }) => pathPattern.test(url));

  function getEntries(groupName: string): Promise<Entries> {
    const entries =
      entriesByGroup.get(groupName) ??
      loadEntries(groupName).catch(() => new Map());
    entriesByGroup.set(groupName, entries);
    return entries;
  }

  return {
    async readResponse(url: string): Promise<unknown> {
      const group = findGroup(url);
      const body = group && (await getEntries(group.name)).get(url);
      return body === undefined ? undefined : JSON.parse(body);
    },

    async writeResponse(url: string, data: unknown): Promise<void> {
      const group = findGroup(url);
      if (!group) {
        return;
      }
      const entries = await getEntries(group.name);
      entries.delete(url);
      entries.set(url, JSON.stringify(data));
      evictOldestEntries(entries);
      const row = JSON.stringify({
        version: CACHE_VERSION,
        entries: [...entries],
      });
      await AsyncStorage.setItem(getStorageKey(group.name), row).catch(
        () => undefined,
      );
    },

    async clearPrivateResponses(): Promise<void> {
      const groupNames = CACHE_GROUPS.filter(group => group.isPrivate).map(
        group => group.name,
      );
      for (const groupName of groupNames) {
        (await getEntries(groupName)).clear();
      }
      await AsyncStorage.multiRemove(groupNames.map(getStorageKey));
    },
  };
}

export type ResponseCache = ReturnType<typeof createResponseCache>;
