import './mockPhoneRuntime';
import '../../index';

import {captureException} from '@sentry/react-native';
import {render, waitFor} from '@testing-library/react-native';
import {AppRegistry, NativeModules, Platform} from 'react-native';

import {signOut} from '../../src/features/session/sessionThunks';
import {getAppStore} from '../../src/store';
import {TestServer} from '../server/TestServer';
import {PASSWORD, SALESPERSON} from '../server/users';
import {fillField, pressButton} from '../steps/controls';
import {drawSignature, submitQuotation} from '../steps/quotations';
import {answerDownloads} from './mocks/reactNativeFs';

const [, getRoot] = jest.mocked(AppRegistry.registerComponent).mock.calls[0];
const Root = getRoot();

function connectServer() {
  const server = new TestServer();
  jest.spyOn(globalThis, 'fetch').mockImplementation(server.fetch);
  answerDownloads(async ({fromUrl, headers}) => {
    const response = await server.fetch(new Request(fromUrl, {headers}));
    const body = Buffer.from(await response.arrayBuffer()).toString('latin1');
    return {statusCode: response.status, body};
  });
  NativeModules.ReactNativeBlobUtil.fetchBlob.mockImplementation((...nativeArguments) => {
    const onResponse = nativeArguments.at(-1);
    onResponse(null, 'utf8', JSON.stringify(server.listRows('quotations')[0]), {status: 200});
  });
  return server;
}

// Signing out stops the timers of the sync and the query cache, which would keep Jest running.
afterAll(() => getAppStore(Root().props.services).dispatch(signOut()));

describe(`index.js on ${Platform.OS}`, () => {
  test('registers the background task before any component mounts', () => {
    expect(AppRegistry.registerHeadlessTask).toHaveBeenCalledWith(
      'BackgroundFetch',
      expect.any(Function),
    );
  });

  test('signs in, syncs and submits a signed quotation through the native adapters', async () => {
    const server = connectServer();
    server.addClient({name: 'Harbor Hotel', contact: 'Maria Silva'});
    render(<Root />);

    await fillField('Email', SALESPERSON.email);
    await fillField('Password', PASSWORD);
    await pressButton('Sign in');
    await pressButton(/^Clients/);
    await pressButton(/^Harbor Hotel/);
    await pressButton('New quotation');
    await pressButton('Add products');
    await pressButton('Add Hearth Teapot');
    await pressButton(/Cart/);
    await pressButton('Review and sign');
    await drawSignature();
    await pressButton('Accept');
    await submitQuotation();

    await waitFor(() => expect(NativeModules.ReactNativeBlobUtil.fetchBlob).toHaveBeenCalled());
    expect(server.listRows('quotations')).toMatchObject([{total: '100.00'}]);
    expect(captureException).not.toHaveBeenCalled();
  });
});
