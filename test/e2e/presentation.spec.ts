import logins from '../../dev/logins.json';
import {expect, test} from './support/fixtures';

test('a buyer browses offline, and the salesperson takes over and scans', async ({
  device,
  page,
}) => {
  await device.signIn(logins[0]!);
  await device.setConnection('offline');
  await device.pressButton(/^Catalog/);
  await device.pressButton('Present');
  await device.pressButton(/^Start presentation mode/);

  await test.step('a swipe turns the photo and a double tap zooms it', async () => {
    await page.getByTestId('product-list').evaluate(list => (list.scrollTop = 600));
    await device.getByText('Everyday Mug').click();
    const photo = page.getByRole('slider');
    await photo.dragTo(photo, {
      sourcePosition: {x: 340, y: 250},
      targetPosition: {x: 40, y: 250},
      steps: 10,
    });
    await expect(photo).toHaveAccessibleName('Photo 2 of 3');

    await photo.dblclick();
    await expect(page.getByTestId('photo-zoom')).toHaveCSS('transform', /^matrix\(2\.5,/);
  });

  await test.step('the list keeps its position', async () => {
    await device.pressButton('Back');
    await expect(device.getByText('Everyday Mug')).toBeInViewport();
  });

  await test.step('a long press ends presentation mode', async () => {
    await page.getByRole('button', {name: 'Leave presentation mode'}).hover();
    await expect(page.getByTestId('keyboard-capture')).toBeFocused();
    await page.mouse.down();
    await expect(page.getByRole('button', {name: 'Back'})).toBeVisible();
    await page.mouse.up();
  });

  await test.step('50 scans without a visible field are all added', async () => {
    await page.keyboard.type('2000001010037\n'.repeat(50));
    await expect(device.getByText('$4,800.00')).toBeVisible();
  });

  await test.step('rapid scans into the search field are added one by one', async () => {
    const searchField = page.getByRole('searchbox');
    await searchField.pressSequentially('2000001010013\n2000001010020\n2000001010013\n');
    await expect(device.getByText('$5,160.00')).toBeVisible();
    await expect(searchField).toBeEmpty();
  });
});
