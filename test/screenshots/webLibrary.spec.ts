import {DEMO_ADMIN, test} from '../e2e/support/backOfficeFixtures';
import {captureWebPage} from './support/captureWebPage';

const PROFILES = {
  'web-library': {locale: 'en', colorScheme: 'light'},
  'web-library-chinese-dark': {locale: 'zh-CN', colorScheme: 'dark'},
} as const;
const LINK_NAMES_BY_SCREEN = {
  folder: 'Sales kit',
  pdf: 'Spring lookbook',
  image: 'Stand poster',
  video: 'Range tour',
  presentation: 'Hotel range pitch',
};
const PATHS_BY_SCREEN = {
  search: 'search?q=range',
  'no-results': 'search?q=unknown',
  'not-found': 'unknown',
  'expired-link': 'files/expired/prices.pdf',
};

for (const [profileName, options] of Object.entries(PROFILES)) {
  test.describe(profileName, () => {
    test.use(options);

    test('the web library', async ({page, serverUrl}) => {
      await page.goto(`${serverUrl}/library/`);
      await captureWebPage(page, `${profileName}/sign-in`);
      await page.locator('#email').fill(DEMO_ADMIN.email);
      await page.getByRole('button').click();
      await page.locator('.field-error').waitFor();
      await captureWebPage(page, `${profileName}/sign-in-error`);
      await page.locator('#password').fill(DEMO_ADMIN.password);
      await page.getByRole('button').click();
      await page.waitForURL(`${serverUrl}/library/`);
      await captureWebPage(page, `${profileName}/library`);

      for (const [screenName, linkName] of Object.entries(LINK_NAMES_BY_SCREEN)) {
        await page.getByRole('link', {name: linkName}).first().click();
        await page.getByRole('heading', {name: linkName}).waitFor();
        await page.waitForLoadState('networkidle');
        await captureWebPage(page, `${profileName}/${screenName}`);
        await page.goBack();
      }
      for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN)) {
        await page.goto(`${serverUrl}/library/${path}`);
        await captureWebPage(page, `${profileName}/${screenName}`);
      }
    });
  });
}
