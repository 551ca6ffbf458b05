const BLANK_PAGE = '/api/health';

async function writeStorage(page, entries) {
  if (page.url() === 'about:blank') {
    await page.goto(BLANK_PAGE);
  }
  await page.evaluate(
    items =>
      Object.entries(items).forEach(([key, value]) =>
        localStorage.setItem(key, value),
      ),
    entries,
  );
}

/** Stores a session as the app does, for the next page load. */
export function storeSession(page, { user, token }) {
  return writeStorage(page, {
    'dev:keychain': token,
    'persist:session': JSON.stringify({ userId: JSON.stringify(user.id) }),
  });
}

/** Replaces the fake device's state; see DeviceState in dev/fakes/deviceState.ts. */
export function setDeviceState(page, state) {
  return writeStorage(page, { 'dev:device': JSON.stringify(state) });
}

/** Fails every API request whose URL matches `urlPattern` with a 500 response. */
export function failRequests(page, urlPattern) {
  return page.route(urlPattern, route =>
    route.fulfill({ status: 500, body: '' }),
  );
}

/** Holds every matching API request until the returned function is called. */
export async function delayRequests(page, urlPattern) {
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await page.route(urlPattern, route => release.then(() => route.fallback()));
  return releaseRequests;
}
