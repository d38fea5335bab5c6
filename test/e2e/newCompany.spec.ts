import {expect, test} from './support/backOfficeFixtures';
import {createCompany} from './support/createCompany';
import {createDatabaseName, deleteServerData, queryRows} from './support/database';
import {runServerCommand} from './support/processes';

const ADMIN = {email: 'ada@example.com', password: 'password-of-ada'};
const SALESPERSON = {email: 'noor@example.com', password: 'password-of-noor'};

test.use({
  async database({}, runTest) {
    const name = createDatabaseName();
    await runServerCommand(name, ['python', '-m', 'dev', 'prepare', '--no-seed']);
    await createCompany(name, ADMIN);
    await runTest({name, queryRows: sql => queryRows(name, sql)});
    await deleteServerData(name);
  },
});

test('a new company gets from an empty database to a shipped order', async ({
  backOffice,
  device,
  page,
  serverUrl,
}) => {
  test.slow();
  const adminPage = backOffice.page;

  await test.step('add a product with a photo, a category and two priced colors', async () => {
    await backOffice.signIn(ADMIN);
    await expect(adminPage.getByText('0 of 5 done')).toBeVisible();
    await backOffice.followLink('Products');
    await backOffice.followLink('New product');
    await backOffice.fillField('Name', 'Camp Mug');
    await backOffice.fillField('Product code', 'CM-1');
    await backOffice.fillField('Minimum batch', '12');
    await adminPage.getByLabel('Add photos').setInputFiles('dev/demo/branding/background.webp');
    await adminPage.getByRole('img', {name: 'Uploaded picture'}).waitFor();
    await backOffice.pickOption('Category', 'Mugs', 'Create “Mugs”');
    await backOffice.fillField('Price USD', '10.00');
    await backOffice.pressButton('Add a quantity price');
    await backOffice.fillField('From quantity', '24');
    await backOffice.fillField('Quantity price USD', '8.00');

    await backOffice.pressButton('Add attribute');
    await adminPage.keyboard.type('Color\nSage\nOat');
    await expect(adminPage.getByRole('rowheader')).toHaveText(['Sage', 'Oat']);
    await backOffice.saveForm('Product saved');
  });

  await test.step('invite a salesperson, who sets a password', async () => {
    await backOffice.followLink('Team');
    await backOffice.pressButton('Invite someone');
    await backOffice.fillField('Full name', 'Noor Haddad');
    await backOffice.fillField('Email', SALESPERSON.email);
    await backOffice.submitDialog('Invite', 'Invitation sent');
    const link = new URL(await adminPage.getByLabel('Invitation link').inputValue());

    const invitationPage = await page.context().newPage();
    await invitationPage.goto(`${serverUrl}${link.pathname}`);
    await invitationPage.getByLabel('New password').fill(SALESPERSON.password);
    await invitationPage.getByRole('button', {name: 'Set password'}).click();
    await expect(invitationPage.getByRole('heading')).toHaveText('Your password is set');
    await invitationPage.close();
  });

  await test.step('sell two dozen mugs in the app', async () => {
    await device.signIn(SALESPERSON);
    await device.pressButton(/^Catalog/);
    await device.pressButton(/^Camp Mug/);
    const quantityField = page.getByRole('textbox', {name: /^Quantity of Camp Mug/});
    await quantityField.fill('24');
    await quantityField.press('Enter');
    await device.pressButton('Add · $192.00');
    await device.pressButton('Back');
    await device.pressButton(/Cart \(1\)/);
    await device.pressButton('Choose client');
    await page.getByLabel('Search, or type a new name').fill('Juniper Café');
    await device.pressButton(/^Create/);
    await page.getByRole('button', {name: 'Change client, Juniper Café'}).waitFor();
    await device.pressButton('Review and sign');
    await device.drawSignature();
    await page.getByLabel('Signer name').fill('Maya Ortiz');
    await device.pressButton('Accept');
    await device.pressButton('Submit');
    await device.pressButton('Submit quotation');
    await expect(device.getByText(/^Submitted$/).first()).toBeVisible();
  });

  await test.step('accept and ship the order', async () => {
    await backOffice.followLink('Dashboard');
    await backOffice.followLink('Juniper Café');
    await expect(adminPage.getByRole('row', {name: /Camp Mug/})).toContainText('$192.00');
    await backOffice.pressButton('Accept');
    await backOffice.submitDialog('Accept', '1 quotation accepted');
    await backOffice.pressButton('Mark as shipped');
    await adminPage.getByLabel(/^Tracking number for NH-/).fill('KW48201937');
    await backOffice.submitDialog('Mark as shipped', '1 order shipped');
  });

  await test.step('see the shipment in the app', async () => {
    await device.restartApp();
    await device.pressButton(/Juniper Café.*Shipped/);
    await expect(device.getByText('KW48201937').first()).toBeVisible();
  });
});
