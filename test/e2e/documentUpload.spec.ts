import {DEMO_ADMIN, expect, test} from './support/backOfficeFixtures';

const PDF_FILE = {name: 'Prices.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7')};

test.beforeEach(async ({backOffice}) => {
  await backOffice.signIn(DEMO_ADMIN);
  await backOffice.open('library');
});

test('one refused file does not stop the other documents of an upload', async ({backOffice}) => {
  const {page} = backOffice;
  const damagedFile = {...PDF_FILE, name: 'Notes.pdf', buffer: Buffer.from('plain text')};

  await page.getByLabel('Upload files').setInputFiles([damagedFile, PDF_FILE]);

  await expect(page.getByText('This file is damaged')).toBeVisible();
  await expect(page.getByRole('link', {name: 'Prices'})).toBeVisible();
});

test('an upload that lost its connection can be retried', async ({backOffice}) => {
  const {page} = backOffice;
  await page.route(/library\/documents/, route => route.abort(), {times: 1});
  await page.getByLabel('Upload files').setInputFiles(PDF_FILE);

  await backOffice.pressButton('Retry');

  await expect(page.getByRole('link', {name: 'Prices'})).toBeVisible();
});
