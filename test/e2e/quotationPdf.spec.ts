import type {Page} from '@playwright/test';

import type {LocalQuotation} from '../../src/domain/quotation';
import {renderQuotationHtml} from '../../src/pdf/quotationHtml';
import {buildDraft, buildQuoteLines} from '../support/drafts';
import {buildClientMutation, buildCompany, buildQuoteLine, PNG_BASE64} from '../support/factories';
import {signInToApi} from './support/api';
import {expect, test} from './support/fixtures';
import {readPdf} from './support/readPdf';

async function printSignedQuotation(page: Page, values: Partial<LocalQuotation>) {
  const signature = {signerName: 'Marta Keller', signedAt: '2027-03-15T10:24:00'};
  await page.setContent(
    renderQuotationHtml({
      quotation: buildDraft({status: 'signed', ...signature, ...values}),
      company: buildCompany(),
      logoDataUri: null,
      signatureDataUri: `data:image/png;base64,${PNG_BASE64}`,
      photoDataUris: new Map(),
    }),
  );
  return readPdf(await page.pdf({format: 'A4'}));
}

test('the shared PDF has the lines, totals and signature, and no hidden field', async ({
  device,
  request,
  serverUrl,
  salesperson,
}) => {
  const client = buildClientMutation({
    name: 'Nordlicht Living',
    contact: 'Marta Keller',
    custom: {email: 'buying@nordlicht.example', creditLimit: '40000'},
    hiddenKeys: ['creditLimit'],
  });
  const postJson = await signInToApi(request, serverUrl, salesperson);
  await postJson('/clients/sync', {clients: [client]});
  await device.signIn(salesperson);
  await device.getByText(/ready for offline use/).waitFor();
  await device.setConnection('offline');
  await device.pressButton(/^Quote cart/);
  await device.getByText('The cart is empty').waitFor();
  await device.scanCode('MG-101-SAGE');
  await device.pressButton('Review and sign');
  await device.pressButton(/^Nordlicht Living/);
  await device.drawSignature();
  await device.pressButton('Accept');
  await device.pressButton('Share');

  const {text, imageCount} = await readPdf((await device.readSharedFile()).content);

  expect(text).toMatch(/Everyday Mug.*MG-101-SAGE.*12 pc 10\.00 120\.00.*Total USD 120\.00/);
  expect(text).toMatch(/Marta Keller Signed /);
  expect(imageCount, 'the logo, the photo and the signature').toBe(3);
  expect(text).toContain('buying@nordlicht.example');
  expect(text).not.toMatch(/Credit limit|40,?000/);
});

test('the printed total is the sum of the rounded lines', async ({page}) => {
  const lines = buildQuoteLines(3, {qty: '0.5', unitPrice: '2.01'});

  const {text} = await printSignedQuotation(page, {lines});

  expect(text.match(/0\.5 pc 2\.01 1\.01/g)).toHaveLength(3);
  expect(text).toContain('Total USD 3.03');
});

test('a unit price is printed with all its decimals', async ({page}) => {
  const lines = [buildQuoteLine({qty: '10000', unitPrice: '0.0295'})];

  expect((await printSignedQuotation(page, {lines})).text).toContain('10,000 pc 0.0295 295.00');
});

test('Chinese and accented text in an English PDF can be extracted', async ({page}) => {
  const lines = [buildQuoteLine({productName: '陶瓷杯 Café 350ml'})];

  expect((await printSignedQuotation(page, {lines})).text).toContain('陶瓷杯 Café 350ml');
});

test('60 lines and a note of 3,000 characters break across pages without loss', async ({page}) => {
  const lines = buildQuoteLines(60);
  lines[8].note = 'packaging '.repeat(300);

  const {text, pageTexts} = await printSignedQuotation(page, {lines});

  expect(text.match(/Sample \d{3}/g)).toEqual(lines.map(line => line.productName));
  expect(text.match(/packaging/g)).toHaveLength(300);
  for (const pageText of pageTexts.filter(candidate => candidate.includes('Sample'))) {
    expect(pageText).toContain('ITEM QTY PRICE AMOUNT');
  }
  expect(pageTexts.at(-1)).toMatch(/Total USD 14,400\.00.*Signed 15 March 2027, 10:24/);
});

test('terms that are longer than a page are printed in full', async ({page}) => {
  const terms = 'Clause\n'.repeat(150);

  const {text} = await printSignedQuotation(page, {lines: [buildQuoteLine()], terms});

  expect(text.match(/Clause/g)).toHaveLength(150);
  expect(text).toContain('Signed 15 March 2027');
});
