import {screen} from '@testing-library/react-native';

import {pressButton} from '../steps/controls';
import {renderApp} from '../support/renderApp';

function CrashingView(): never {
  throw new Error('Cannot render Harbor Hotel');
}

async function renderCrashedApp() {
  const app = await renderApp({configureServices: ({views}) => (views.DatePicker = CrashingView)});
  await pressButton(/^Clients/);
  await pressButton('New client');
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await pressButton('Next visit');
  await screen.findByText('Samplecase ran into a problem');
  consoleError.mockRestore();
  return app;
}

test('restarts at Home after a screen crashes', async () => {
  await renderCrashedApp();

  await pressButton('Restart');

  expect(await screen.findByText('Hello, Lin')).toBeOnTheScreen();
});

test('reports the crash without its message, which can hold client data', async () => {
  const {services} = await renderCrashedApp();

  const [report] = services.crashReporter.captureError.mock.lastCall;

  expect(report.stack).toContain('CrashingView');
  expect(report.stack).not.toContain('Harbor Hotel');
});
