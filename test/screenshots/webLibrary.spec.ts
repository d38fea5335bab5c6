import {DEMO_ADMIN, test} from '../e2e/support/backOfficeFixtures';
import {capturePage} from './support/capturePage';

const LINK_NAMES_BY_SCREEN = {
  folder: 'Sales kit',
  pdf: 'Spring lookbook',
  video: 'Range tour',
  presentation: 'Hotel range pitch',
};

test('the web library', async ({page, serverUrl}) => {
  await page.goto(`${serverUrl}/library/`);
  await capturePage(page, 'web-library/sign-in');
  await page.getByLabel('Email').fill(DEMO_ADMIN.email);
  await page.getByLabel('Password').fill(DEMO_ADMIN.password);
  await page.getByRole('button', {name: 'Sign in'}).click();
  await page.waitForURL('**/library/');
  await capturePage(page, 'web-library/library');

  for (const [screenName, linkName] of Object.entries(LINK_NAMES_BY_SCREEN)) {
    await page.getByRole('link', {name: linkName}).first().click();
    await page.getByRole('heading', {name: linkName}).waitFor();
    await page.waitForLoadState('networkidle');
    await capturePage(page, `web-library/${screenName}`);
    await page.goBack();
  }
});
