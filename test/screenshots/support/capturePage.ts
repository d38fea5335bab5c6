import {expect, type Page} from '@playwright/test';

/** Saves out/screenshots/<name>.png once two consecutive captures are identical, and returns it. */
export async function capturePage(page: Page, name: string) {
  const path = `out/screenshots/${name}.png`;
  let image: Buffer = Buffer.alloc(0);

  await expect(async () => {
    const previousImage = image;
    image = await page.screenshot({path, animations: 'disabled'});
    expect(image.equals(previousImage)).toBe(true);
  }).toPass({intervals: [400]});

  return image;
}
