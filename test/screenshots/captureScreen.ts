import type {Page} from '@playwright/test';

import {expect, test} from '../e2e/support/fixtures';

/** Saves out/screenshots/<project>/<name>.png once two consecutive captures are identical. */
export async function captureScreen(page: Page, name: string) {
  const path = `out/screenshots/${test.info().project.name}/${name}.png`;
  let previousImage: Buffer = Buffer.alloc(0);

  await expect(async () => {
    const image = await page.screenshot({path});
    const isStable = image.equals(previousImage);
    previousImage = image;
    expect(isStable).toBe(true);
  }).toPass({intervals: [500]});
}
