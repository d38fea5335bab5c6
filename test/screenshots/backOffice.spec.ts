import {DEMO_ADMIN, test} from '../e2e/support/backOfficeFixtures';
import {BACK_OFFICE_VIEWS, openView} from '../e2e/support/backOfficeViews';
import {captureScreen} from './captureScreen';

const MIN_WIDTH = 768;

test.skip(({viewport}) => viewport!.width < MIN_WIDTH, 'The back office is for wider screens');

test('the back office in both languages', async ({backOffice, viewport}) => {
  test.slow();
  await backOffice.signIn(DEMO_ADMIN);
  await backOffice.page.setViewportSize(viewport!);

  for (const [language, languageName] of Object.entries({en: 'English', zh: '中文'})) {
    await backOffice.open('sign-in');
    await backOffice.pressButton(languageName);
    await backOffice.page.getByRole('button', {name: languageName, pressed: true}).waitFor();
    for (const [name, view] of Object.entries(BACK_OFFICE_VIEWS)) {
      await openView(backOffice, view);
      await captureScreen(backOffice.page, `back-office-${language}/${name}`);
    }
  }
});
