import {expect, test} from './support/fixtures';

test('a narrow window shows the app alone', async ({page, previewUrl}) => {
  await page.goto(previewUrl);

  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

test('the control panel drives the simulated device', async ({page, previewUrl}) => {
  await page.setViewportSize({width: 1400, height: 920});
  await page.goto(previewUrl);
  const app = page.frameLocator('iframe');

  await test.step('sign in with a demo login', async () => {
    await page.getByRole('button', {name: 'New salesperson'}).click();
    await app.getByRole('button', {name: 'Sign in'}).click();
    await app.getByRole('button', {name: /^Catalog/}).click({timeout: 60_000});
    await expect(app.getByRole('button', {name: /^Add /}).first()).toBeVisible();
  });

  await test.step('scan a barcode', async () => {
    await page.getByRole('button', {name: 'Scan'}).click();
    await expect(app.getByText(/^Added 12 × Everyday Mug/)).toBeVisible();
  });

  await test.step('erase the device', async () => {
    await page.getByRole('button', {name: 'Erase device'}).click();
    await expect(app.getByRole('button', {name: 'Sign in'})).toBeVisible();
  });
});
