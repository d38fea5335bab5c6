import {readFile} from 'node:fs/promises';

import {DEMO_ADMIN, expect, test} from './support/backOfficeFixtures';
import {BACK_OFFICE_VIEWS, openView} from './support/backOfficeViews';
import {expectAccessiblePage} from './support/expectAccessiblePage';

test.beforeEach(({backOffice}) => backOffice.signIn(DEMO_ADMIN));

test('no page or dialog has an accessibility violation', async ({backOffice}) => {
  test.slow();
  for (const [name, view] of Object.entries(BACK_OFFICE_VIEWS)) {
    await openView(backOffice, view);

    await expectAccessiblePage(backOffice.page, name);
  }
});

test('a bulk action applies to the rows that a search as you type found', async ({
  backOffice,
  database,
}) => {
  const {page} = backOffice;
  await backOffice.open('products');
  await backOffice.fillField('Search', 'MG-101');
  await expect(page.getByRole('link', {name: 'All 1', exact: true})).toBeVisible();

  await page.getByLabel('Select this page').check();
  await backOffice.pressButton('Deactivate');
  await backOffice.submitDialog('Apply to 1 product', '1 product updated');

  expect(database.queryRows('SELECT code FROM products WHERE NOT active')).toEqual([
    {code: 'MG-101'},
  ]);
});

test('one unusable file does not stop the other photos of an upload', async ({backOffice}) => {
  const {page} = backOffice;
  await backOffice.open('products/new');

  await page.getByLabel('Add photos').setInputFiles([
    {name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain text')},
    {name: 'logo.png', mimeType: 'image/png', buffer: await readFile('dev/demo/branding/logo.png')},
  ]);

  await expect(page.getByRole('img', {name: 'Uploaded picture'})).toHaveCount(1);
  await expect(page.getByRole('alert')).toHaveText(
    'notes.jpg: Choose a JPEG, PNG or WebP picture.',
  );
});

test('a photo that is dragged to the front becomes the cover', async ({backOffice}) => {
  await openView(backOffice, BACK_OFFICE_VIEWS.product);
  const photos = backOffice.page.getByRole('img', {name: 'Uploaded picture'});
  const lastPhotoUrl = await photos.last().getAttribute('src');

  await photos.last().dragTo(photos.first());
  await backOffice.saveForm('Product saved');

  await expect(photos.first()).toHaveAttribute('src', lastPhotoUrl!);
});

test('the branding preview shows an unsaved color with readable text', async ({backOffice}) => {
  await backOffice.open('branding');

  await backOffice.fillField('Header color', '#FFDD00');

  const header = backOffice.page.locator('.preview-header');
  await expect(header).toHaveCSS('background-color', 'rgb(255, 221, 0)');
  await expect(header).toHaveCSS('color', 'rgb(0, 0, 0)');
});

test('a form whose save cannot reach the server can be saved again', async ({backOffice}) => {
  const {page} = backOffice;
  await backOffice.open('settings');
  await backOffice.fillField('Address', '1 Mill Lane');
  await page.route('**/admin/settings*', route => route.abort(), {times: 1});
  await backOffice.saveForm('The server cannot be reached');

  await backOffice.saveForm('Saved');

  await expect(page.getByLabel('Address')).toHaveValue('1 Mill Lane');
});

test('a promotion lists the products of a category as soon as it is chosen', async ({
  backOffice,
}) => {
  await backOffice.open('promotions/new');

  await backOffice.pickOption('Add from a category', 'Mugs', 'Mugs');

  await expect(backOffice.page.getByRole('button', {name: 'Remove Everyday Mug'})).toBeVisible();
});
