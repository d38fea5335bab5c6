import {screen} from '@testing-library/react-native';

import {pressButton} from '../../../../test/steps/controls';
import {renderApp} from '../../../../test/support/renderApp';

test.each([
  {field: 'logoUrl', contentType: 'image/png', expectedTitle: 'Company logo'},
  {field: 'bgImageUrl', contentType: 'image/png', expectedTitle: 'Background picture'},
  {field: 'musicUrl', contentType: 'audio/mpeg', expectedTitle: 'Slideshow music'},
])('lists a failed $field as $expectedTitle', async ({field, contentType, expectedTitle}) => {
  const app = await renderApp();
  app.server.updateCompany({[field]: app.server.addMedia(contentType)});
  app.server.faults.failAll('internalError', 'GET /media');
  await app.sync();

  await pressButton(/^Sync/);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
