import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** A violation fails the test without stopping it. */
export async function expectAccessiblePage(page: Page, name: string) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .analyze();

  expect.soft(violations, name).toEqual([]);
}
