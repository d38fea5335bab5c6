import {screen} from '@testing-library/react-native';

import type {Client} from '../../src/api/types';
import {TestServer} from '../server/TestServer';
import {renderApp} from '../support/renderApp';
import {pressButton} from './controls';

/** Renders the app on the list of `clients`, which are synced. */
export async function renderClientList(clients: Partial<Client>[] = []) {
  const server = new TestServer();
  clients.forEach(client => server.addClient(client));
  const app = await renderApp({server});
  await pressButton(/^Clients/);
  return app;
}

/** Renders the app on the details of the synced client Harbor Hotel. */
export async function renderClient(client: Partial<Client> = {}) {
  const app = await renderClientList([client]);
  await pressButton(/^Harbor Hotel/);
  await screen.findByRole('heading', {name: 'Harbor Hotel'});
  return app;
}

/** Saves the open form and waits for the client's details. */
export async function saveClientForm() {
  await pressButton('Save client');
  await screen.findByRole('button', {name: 'Add note'});
}
