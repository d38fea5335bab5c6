import {screen} from '@testing-library/react-native';

import {baseColors} from '../../src/theme/tokens';
import {chooseOption, pressButton, pressElement} from '../steps/controls';
import {countRows, queueQuotation} from '../support/deviceRecords';
import {renderApp} from '../support/renderApp';

async function changePreference(title: RegExp, optionName: string | RegExp) {
  await pressButton('Settings');
  await chooseOption(title, optionName);
}

test('starts in the first device language that the app has', async () => {
  await renderApp({configureServices: ({system}) => (system.languageCodes = ['de', 'zh', 'en'])});

  expect(await screen.findByText('产品目录')).toBeOnTheScreen();
});

test('keeps the chosen language after a restart', async () => {
  const app = await renderApp();
  await changePreference(/^Language/, '中文');

  await app.restart();

  expect(await screen.findByText('产品目录')).toBeOnTheScreen();
});

test('applies the dark appearance', async () => {
  await renderApp();

  await changePreference(/^Appearance/, 'Dark');

  expect(screen.getByText('Lin Wei')).toHaveStyle({color: baseColors.dark.text});
});

test('syncs with the other region’s address after a region change', async () => {
  const app = await renderApp();
  await changePreference(/^Region/, /^Overseas/);

  await app.sync();

  expect(app.server.listRequests('GET /sync').at(-1)?.url).toContain('https://overseas.test/');
});

test('asks for the notification permission', async () => {
  await renderApp({configureServices: ({push}) => (push.status = 'undetermined')});
  await pressButton('Settings');

  await pressElement(await screen.findByText('Turn on'));

  expect(await screen.findByText('On')).toBeOnTheScreen();
});

test('opens the system settings when notifications were refused', async () => {
  const {services} = await renderApp({configureServices: ({push}) => (push.status = 'denied')});
  await pressButton('Settings');

  await pressElement(await screen.findByText('Off'));

  expect(services.system.openSettingsCount).toBe(1);
});

test('opens the system settings when Android denies a repeated permission request', async () => {
  const {services} = await renderApp({configureServices: ({push}) => (push.status = 'denied')});
  jest.spyOn(services.push, 'getStatus').mockResolvedValue('undetermined');
  await pressButton(/^Library/);
  await pressButton('Back');
  await pressButton('Settings');

  await pressElement(await screen.findByText('Turn on'));

  expect(services.system.openSettingsCount).toBe(1);
});

test('Clear cache removes the images and keeps an unsent quotation', async () => {
  const app = await renderApp();
  await app.goOffline();
  const {pdfPath} = await queueQuotation(app);
  await pressButton('Settings');

  await pressButton('Clear cache');
  await pressButton('Clear');

  await screen.findByText('Cache cleared');
  expect(await countRows(app, 'mediaFiles')).toBe(0);
  expect(await app.services.files.exists(pdfPath)).toBe(true);
});

test('Clear cache removes the copies of shared files', async () => {
  const {services} = await renderApp();
  const removeCopies = jest.spyOn(services.share, 'removeCopies');
  await pressButton('Settings');

  await pressButton('Clear cache');
  await pressButton('Clear');

  await screen.findByText('Cache cleared');
  expect(removeCopies).toHaveBeenCalledTimes(1);
});

test('says how much is unsent before signing out', async () => {
  const app = await renderApp();
  await app.goOffline();
  await queueQuotation(app);
  await app.restart();
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText(/^Not sent yet: 1 quotation, 1 client\./)).toBeOnTheScreen();
});

test('returns to sign-in after signing out', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton('Sign out');
  await pressButton('Sign out now');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
