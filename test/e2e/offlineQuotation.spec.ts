import {expect, test} from './support/fixtures';

const SUBMITTED_LINES_SQL = `
  SELECT quotations.id, clients.name AS client_name, quote_lines.qty, total::text, signer_name,
         pdf_hash IS NOT NULL AS has_pdf
  FROM quotations
  JOIN clients ON clients.id = quotations.client_id
  JOIN quote_lines ON quote_lines.quotation_id = quotations.id
  WHERE number LIKE 'RT-%'`;

test('a quotation that is signed offline reaches the server once, with its PDF', async ({
  device,
  page,
  salesperson,
  database,
  request,
  serverUrl,
}) => {
  await test.step('sync the catalog and go offline', async () => {
    await device.signIn(salesperson);
    await expect(device.getByText('ready for offline use')).toBeVisible({timeout: 60_000});
    await device.setConnection('offline');
  });

  await test.step('add 13 mugs, which round up to two dozen', async () => {
    await device.pressButton(/^Catalog/);
    await page.getByPlaceholder('Name, code or tag').fill('everyday');
    await device.pressButton(/^Everyday Mug/);
    const quantityField = page.getByRole('textbox', {name: /^Quantity of Everyday Mug/});
    await quantityField.fill('13');
    await quantityField.press('Enter');
    await expect(device.getByText('Rounded up to 24')).toBeVisible();
    await device.pressButton('Add · $240.00');
  });

  await test.step('give a discount and create a client', async () => {
    await device.pressButton('Back');
    await device.pressButton(/Cart \(1\)/);
    await device.pressButton(/^Discount, Everyday Mug/);
    await page.getByLabel('Discount (%)').fill('10');
    await device.pressButton('Apply');
    await device.pressButton('Choose client');
    await page.getByLabel('Search, or type a new name').fill('Juniper Café');
    await device.pressButton(/^Create/);
    await expect(page.getByRole('button', {name: 'Change client, Juniper Café'})).toBeVisible();
  });

  const signedPdf = await test.step('sign, and share the PDF', async () => {
    await device.pressButton('Review and sign');
    await device.drawSignature();
    await page.getByLabel('Signer name').fill('Maya Ortiz');
    await device.pressButton('Accept');
    await expect(page.getByTestId('pdf-view')).toContainText(
      /Juniper Café.*Everyday Mug.*Total USD 216\.00.*Maya Ortiz/s,
    );
    await device.pressButton('Share');
    return device.readSharedFile();
  });

  await test.step('submit, and restart the app while still offline', async () => {
    await device.pressButton('Submit');
    await device.pressButton('Submit quotation');
    await expect(device.getByText('Quotation queued')).toBeVisible();
    await device.restartApp();
    await expect(page.getByRole('button', {name: /Juniper Café.*Queued/})).toBeVisible();
    expect(database.queryRows(SUBMITTED_LINES_SQL)).toEqual([]);
  });

  await test.step('reconnect', async () => {
    await device.setConnection('wifi');
    await expect(page.getByRole('button', {name: /Juniper Café.*Submitted/})).toBeVisible();
    await expect
      .poll(() => database.queryRows(SUBMITTED_LINES_SQL))
      .toMatchObject([
        {
          client_name: 'Juniper Café',
          qty: 24,
          total: '216.00',
          signer_name: 'Maya Ortiz',
          has_pdf: true,
        },
      ]);
  });

  await test.step('download the same PDF from the server', async () => {
    const [{id}] = database.queryRows(SUBMITTED_LINES_SQL);
    const loginResponse = await request.post(`${serverUrl}/auth/login`, {
      data: {...salesperson, region: 'domestic'},
    });
    const {accessToken} = await loginResponse.json();
    const pdfResponse = await request.get(`${serverUrl}/quotations/${id}/pdf`, {
      headers: {Authorization: `Bearer ${accessToken}`},
    });
    expect(signedPdf.content.equals(await pdfResponse.body())).toBe(true);
  });
});
