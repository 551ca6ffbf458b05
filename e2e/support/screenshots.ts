import path from 'node:path';
import { expect } from '@playwright/test';
import { PROJECT_DIRECTORY } from './baseConfig';
import { findLayoutFaults } from './layoutFaults';

const DEVICES = [
  { name: '320', width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { name: '430', width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { name: '390', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const MAXIMUM_EXTRA_HEIGHT = 2400;
const SETTLE_DELAY_MS = 350;

function measureScrollOverflow() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    element => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(
    0,
    ...scrollers.map(element => element.scrollHeight - element.clientHeight),
  );
}

/** Imitates the system text size, which react-native-web ignores. A `scale` of 1 restores the page. */
function scaleText(scale) {
  document.getElementById('text-scale')?.remove();
  if (scale === 1) {
    return;
  }
  const elements = [
    ...document.querySelectorAll('[dir="auto"], input, textarea'),
  ].filter(
    element =>
      !element.closest('[role="tab"], [data-testid="fixed-size-text"]'),
  );
  const rules = elements.map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important }`;
  });
  document.head.append(
    Object.assign(document.createElement('style'), {
      id: 'text-scale',
      textContent: rules.join('\n'),
    }),
  );
}

/** Saves `<name>.<language>.<width>.png` for each device, `.large.png` at 130% text, and `.full.png` with all of a scrolling screen. A layout fault in any of them fails the test. `target` is a page, or a locator to keep in view. */
export async function captureScreenshots(target, name, language) {
  const isLocator = 'page' in target;
  const page = isLocator ? target.page() : target;
  const session = await page.context().newCDPSession(page);

  async function captureViewport(suffix, width, height) {
    await page.setViewportSize({ width, height });
    await page.evaluate(() => document.fonts.ready);
    if (isLocator) {
      await target.evaluate(element =>
        element.scrollIntoView({ block: 'center' }),
      );
    }
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const fileName = `${name}.${language}.${suffix}.png`;
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, 'screenshots', fileName),
    });
    expect
      .soft(await page.evaluate(findLayoutFaults), `layout of ${fileName}`)
      .toEqual([]);
  }

  for (const device of DEVICES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: device.insets,
    });
    await captureViewport(device.name, device.width, device.height);
  }
  await page.evaluate(scaleText, 1.3);
  await captureViewport('large', 390, 844);
  await page.evaluate(scaleText, 1);

  const overflowHeight = await page.evaluate(measureScrollOverflow);
  if (overflowHeight > 0) {
    await captureViewport(
      'full',
      390,
      844 + Math.min(overflowHeight, MAXIMUM_EXTRA_HEIGHT),
    );
    await page.setViewportSize({ width: 390, height: 844 });
  }
}
