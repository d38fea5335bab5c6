import {getScreenSize} from '../../dev/frame/screenSizes';
import {DEMO_ADMIN, test} from '../e2e/support/backOfficeFixtures';
import {BACK_OFFICE_VIEWS, openView} from '../e2e/support/backOfficeViews';
import {capturePage} from './support/capturePage';

const DESKTOP_SIZE = {width: 1280, height: 860};
const PROFILES = {
  'back-office': {size: DESKTOP_SIZE, languageName: 'English'},
  'back-office-chinese': {size: DESKTOP_SIZE, languageName: '中文'},
  'back-office-tablet': {size: getScreenSize('tablet', 'portrait'), languageName: 'English'},
};

test('the back office', async ({backOffice}) => {
  const {page} = backOffice;
  await backOffice.signIn(DEMO_ADMIN);

  for (const [profileName, {size, languageName}] of Object.entries(PROFILES)) {
    await page.setViewportSize(size);
    await backOffice.open('sign-in');
    await backOffice.pressButton(languageName);
    await page.getByRole('button', {name: languageName, pressed: true}).waitFor();
    for (const [name, view] of Object.entries(BACK_OFFICE_VIEWS)) {
      await openView(backOffice, view);
      await capturePage(page, `${profileName}/${name}`);
    }
  }
});
