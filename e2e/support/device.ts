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

/** Drags one finger from the centre of `source` to the centre of `target`. */
export async function dragWithTouch(page, source, target) {
  const STEP_COUNT = 12;
  await source.hover();
  const [start, end] = await Promise.all(
    [source, target].map(async locator => {
      const { x, y, width, height } = await locator.boundingBox();
      return { x: x + width / 2, y: y + height / 2 };
    }),
  );
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [start]);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const x = start.x + ((end.x - start.x) * step) / STEP_COUNT;
    const y = start.y + ((end.y - start.y) * step) / STEP_COUNT;
    await sendTouch('touchMove', [{ x, y }]);
  }
  await sendTouch('touchEnd', []);
}
