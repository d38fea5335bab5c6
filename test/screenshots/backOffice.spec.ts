import {getScreenSize} from '../../dev/frame/screenSizes';
import {DEMO_ADMIN} from '../e2e/support/backOfficeFixtures';
import {BACK_OFFICE_VIEWS, openView} from '../e2e/support/backOfficeViews';
import {capturePage} from './support/capturePage';
import {test} from './support/fixtures';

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

test('an import', async ({backOffice}) => {
  const {page} = backOffice;
  const priceList = 'Item No.,Product name,Price\nJG-700,Milk Jug,12.50\nJG-701,Water Jug,ask';
  await backOffice.signIn(DEMO_ADMIN);
  await backOffice.followLink('Import');

  await page
    .getByLabel('Spreadsheet')
    .setInputFiles({name: 'prices.csv', mimeType: 'text/csv', buffer: Buffer.from(priceList)});
  await backOffice.pressButton('Continue');
  await page.getByLabel('Import Price as').waitFor();
  await capturePage(page, 'back-office/import-columns');

  await page.getByRole('button', {name: 'Review the import'}).first().click();
  await page.getByRole('button', {name: 'Import 1 product'}).waitFor();
  await capturePage(page, 'back-office/import-review');

  await backOffice.pressButton('Import 1 product');
  await page.getByRole('heading', {name: 'Import finished'}).waitFor();
  await capturePage(page, 'back-office/import-finished');
});

test('an export of more than 5,000 rows', async ({backOffice, updateServer}) => {
  const {page} = backOffice;
  updateServer(`
    INSERT INTO clients
    SELECT copy.* FROM clients, generate_series(1, 1000) AS copy_number, jsonb_populate_record(
      clients, jsonb_build_object('id', gen_random_uuid(), 'name', name || ' ' || copy_number)
    ) AS copy`);
  await backOffice.signIn(DEMO_ADMIN);
  await backOffice.followLink('Clients');

  await backOffice.followLink('Export');
  await page.getByText('Your export is ready').waitFor();
  await capturePage(page, 'back-office/export-done');

  for (const status of ['pending', 'failed']) {
    updateServer(`UPDATE export_jobs SET status = '${status}'`);
    await page.reload();
    await capturePage(page, `back-office/export-${status}`);
  }
});
