import type {Page} from '@playwright/test';

import {expectAccessiblePage} from '../../e2e/support/expectAccessiblePage';
import {capturePage} from './capturePage';

/** Captures a server-rendered page at its full height, and checks its accessibility. */
export async function captureWebPage(page: Page, name: string) {
  const viewportSize = page.viewportSize()!;
  const height = await page.locator('html').evaluate(element => element.scrollHeight);
  await page.setViewportSize({...viewportSize, height});
  await capturePage(page, name);
  await expectAccessiblePage(page, name);
  await page.setViewportSize(viewportSize);
}
