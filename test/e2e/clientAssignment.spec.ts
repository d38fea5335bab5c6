import {DEMO_ADMIN, expect, test} from './support/backOfficeFixtures';

test('a client from the app reaches the back office, and leaves the device when reassigned', async ({
  backOffice,
  device,
  page,
  salesperson,
}) => {
  await test.step('create a client with a custom field in the app', async () => {
    await device.signIn(salesperson);
    await device.pressButton(/^Clients/);
    await page.getByRole('button', {name: 'New client'}).first().click();
    await page.getByLabel('Client name', {exact: true}).fill('Juniper Café');
    await page.getByLabel('Credit limit', {exact: true}).fill('1500');
    await device.pressButton('Save client');
  });

  await test.step('find it under its salesperson', async () => {
    const row = backOffice.page.getByRole('row', {name: /Juniper Café/});
    await backOffice.signIn(DEMO_ADMIN);
    await expect(async () => {
      await backOffice.open('clients');
      await expect(row).toContainText('Robin Tan', {timeout: 500});
    }).toPass();
    await backOffice.followLink('Juniper Café');
    await expect(backOffice.page.getByRole('main')).toContainText(/Credit limit\s*1500/);
  });

  await test.step('reassign it and sync', async () => {
    await backOffice.pressButton('Assign');
    await backOffice.dialog.getByLabel('Salesperson').selectOption('Sam Okafor');
    await backOffice.submitDialog('Assign', '1 client assigned');

    await device.restartApp();
    await device.pressButton(/^Clients/);
    await expect(device.getByText('No clients yet')).toBeVisible();
  });
});
