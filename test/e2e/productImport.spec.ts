import {readFile} from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';

import {DEMO_ADMIN, expect, test} from './support/backOfficeFixtures';

const PRICE_LIST = [
  'Spring price list',
  'Item No.;Product name;Glaze;Unit cost;Price',
  'JG-700;Milk Jug;Matte;3,10;12,50',
  ';;Gloss;3,10;ask',
].join('\n');

test('an administrator imports their own spreadsheet and a photo', async ({
  backOffice,
  database,
}) => {
  const {page} = backOffice;
  const photo = await readFile('dev/demo/branding/logo.png');
  await backOffice.signIn(DEMO_ADMIN);
  await backOffice.followLink('Import');

  await page
    .getByLabel('Spreadsheet')
    .setInputFiles({name: 'prices.csv', mimeType: 'text/csv', buffer: Buffer.from(PRICE_LIST)});
  await backOffice.pressButton('Continue');
  await page.getByLabel('Import Glaze as').selectOption('Attribute');
  expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);
  await page.getByRole('button', {name: 'Review the import'}).first().click();

  await page.getByRole('row', {name: /^4 Price ask Enter a number/}).waitFor();
  await page.waitForLoadState();
  await page
    .getByLabel('Add photos')
    .setInputFiles({name: 'JG-700.png', mimeType: 'image/png', buffer: photo});
  await page.getByText('1 photo matched').waitFor();
  await backOffice.pressButton('Import 1 product');
  await page.getByRole('heading', {name: 'Import finished'}).waitFor();

  expect(
    database.queryRows(`
      SELECT combo, prices, cardinality(image_ids) AS image_count
      FROM skus JOIN products ON products.id = product_id WHERE products.code = 'JG-700'`),
  ).toEqual([
    {combo: {Glaze: 'Matte'}, prices: [{currency: 'USD', amount: '12.50'}], image_count: 1},
  ]);
});
