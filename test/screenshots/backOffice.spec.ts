import {getScreenSize} from '../../dev/frame/screenSizes';
import {DEMO_ADMIN} from '../e2e/support/backOfficeFixtures';
import {BACK_OFFICE_VIEWS, openView, type View} from '../e2e/support/backOfficeViews';
import {createCompany} from '../e2e/support/createCompany';
import {capturePage} from './support/capturePage';
import {captureWebPage} from './support/captureWebPage';
import {test} from './support/fixtures';

const DESKTOP_SIZE = {width: 1280, height: 860};
const PROFILES = {
  'back-office': {size: DESKTOP_SIZE, languageName: 'English'},
  'back-office-chinese': {size: DESKTOP_SIZE, languageName: '中文'},
  'back-office-tablet': {size: getScreenSize('tablet', 'portrait'), languageName: 'English'},
  'back-office-phone': {size: getScreenSize('phone', 'portrait'), languageName: 'English'},
};
const VIEWS: Record<string, View> = {
  ...BACK_OFFICE_VIEWS,
  'forgot-password': {path: 'forgot-password'},
  'expired-link': {path: 'password/expired'},
  'not-found': {path: 'unknown'},
  'no-results': {path: 'products?q=unknown'},
  acceptance: {path: 'quotations', row: 'Harbour House Hotel', dialog: 'accepted'},
  shipping: {path: 'quotations', row: 'Casa Oliva', dialog: 'shipped'},
  'tracking-number': {path: 'quotations', row: 'Fern & Field', dialog: 'tracking-number'},
  'new-product': {path: 'products/new'},
  'product-deletion': {path: 'products', row: 'Everyday Mug', dialog: 'delete'},
  'category-deletion': {path: 'categories', dialog: 'delete'},
  tag: {path: 'categories', dialog: 'tags/new'},
  assignment: {path: 'clients', row: 'Harbour House Hotel', dialog: 'assign'},
  'client-field': {path: 'clients/fields', dialog: 'fields/new'},
  'new-folder': {path: 'library', dialog: 'new-folder'},
  'folder-deletion': {path: 'library', row: 'Sales kit', dialog: 'delete'},
  'wechat-link': {path: 'library', dialog: 'web-link'},
  deactivation: {path: 'team', row: 'Lin Wei', dialog: 'deactivate'},
  'password-link': {path: 'team', row: 'Lin Wei', dialog: 'password-link'},
};

for (const [profileName, {size, languageName}] of Object.entries(PROFILES)) {
  test(`the pages of ${profileName}`, async ({backOffice}) => {
    const {page} = backOffice;
    await page.setViewportSize(size);
    await backOffice.signIn(DEMO_ADMIN);
    await backOffice.open('sign-in');
    await backOffice.pressButton(languageName);
    await page.getByRole('button', {name: languageName, pressed: true}).waitFor();

    for (const [name, view] of Object.entries(VIEWS)) {
      await openView(backOffice, view);
      await captureWebPage(page, `${profileName}/${name}`);
    }
  });
}

test('a new company', async ({backOffice, database}) => {
  const admin = {email: 'ada@example.com', password: 'password-of-ada'};
  await createCompany(database.name, admin);
  await backOffice.signIn(admin);

  for (const name of [
    'dashboard',
    'search',
    'quotations',
    'products',
    'categories',
    'promotions',
    'clients',
    'library',
  ]) {
    await openView(backOffice, VIEWS[name]);
    await captureWebPage(backOffice.page, `back-office/empty-${name}`);
  }
});

test('a selection and refused saves', async ({backOffice, updateServer}) => {
  const {page} = backOffice;
  await backOffice.signIn(DEMO_ADMIN);
  await backOffice.open('products?q=mug');
  await page.getByLabel('Select this page').check();
  await captureWebPage(page, 'back-office/selection');

  await openView(backOffice, VIEWS.product);
  await backOffice.fillField('Product code', '');
  await page.getByLabel('Price USD').first().fill('ask');
  await backOffice.pressButton('Save');
  await page.getByText('Check the marked fields').waitFor();
  await captureWebPage(page, 'back-office/invalid-form');

  updateServer("UPDATE products SET unit = 'box' WHERE code = 'MG-101'");
  await backOffice.pressButton('Save');
  await page.getByText('Someone else changed this').waitFor();
  await captureWebPage(page, 'back-office/stale-form');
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
