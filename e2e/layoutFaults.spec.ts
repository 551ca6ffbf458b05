import { expect, test } from '@playwright/test';
import { findLayoutFaults } from './support/layoutFaults';

const CASES = [
  [
    'clipped: "Overflowing"',
    '<div style="width:30px;overflow:hidden"><div dir="auto">Overflowing</div></div>',
  ],
  [
    'split word: "128,800,000"',
    '<div dir="auto" style="width:50px;overflow-wrap:break-word">128,800,000</div>',
  ],
  [
    'overlap: "First" and "Second"',
    '<div dir="auto" style="height:0">First</div><div dir="auto">Second</div>',
  ],
  [
    'truncated heading: "Licences"',
    '<div dir="auto" role="heading" style="width:30px;overflow:hidden;text-overflow:ellipsis">Licences</div>',
  ],
  [
    'small target: "Close"',
    '<div role="button" aria-label="Close" style="width:44px;height:32px"></div>',
  ],
];

for (const [expectedFault, markup] of CASES) {
  test(`reports ${expectedFault} @english`, async ({ page }) => {
    await page.setContent(markup);
    expect(await page.evaluate(findLayoutFaults)).toEqual([expectedFault]);
  });
}
