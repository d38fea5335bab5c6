import {test} from './support/fixtures';
import {runSync, searchFor, signInAndDownload} from './support/steps';

test('clients', async ({device, page, recorder, updateServer}) => {
  await signInAndDownload(device);
  await device.pressButton(/^Clients/);
  await recorder.captureProfiles('clients');
  await searchFor(device, 'umbrella');
  await recorder.capturePhone('clients-no-results');
  await device.pressButton('Clear search');

  await device.pressButton('New client');
  await device.pressButton('Save client');
  await recorder.capturePhone('client-form-invalid');
  await page.getByLabel('Client name').fill('Casa Oliva');
  await recorder.capturePhone('client-form-duplicate');
  await device.pressButton('Back');
  await recorder.capturePhone('client-form-discard');
  await device.pressButton('Discard');

  await device.pressButton(/^Nordlicht Living/);
  await recorder.captureProfiles('client');
  await recorder.captureModal('Add note', 'client-note');
  await device.pressButton('Edit client');
  await recorder.captureProfiles('client-form');
  await recorder.captureModal('Client type', 'client-form-choice');
  await recorder.captureModal('Client since', 'client-form-date');

  await device.setConnection('offline');
  await page.getByLabel('Contact person').fill('Jonas Weber');
  await device.pressButton('Save client');
  await recorder.capturePhone('client-offline');
  updateServer(`UPDATE clients SET contact = 'Marta Keller-Berg'`);
  await device.setConnection('wifi');
  await device.getByText('Conflict copy').waitFor();
  await device.getByText('Delete client').scrollIntoViewIfNeeded();
  await recorder.capturePhone('client-conflict');
  await recorder.captureModal('Delete client', 'client-delete');

  updateServer(`UPDATE clients SET owner_id = (SELECT id FROM users WHERE owner_code = 'SO')`);
  await runSync(device);
  await recorder.capturePhone('client-reassigned');
});
