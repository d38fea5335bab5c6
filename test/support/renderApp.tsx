import {act, cleanupAsync, render} from '@testing-library/react-native';

import type {User} from '../../src/api/types';
import {App} from '../../src/App';
import {TestServer} from '../server/TestServer';
import {SALESPERSON} from '../server/users';
import type {TestServices} from '../services/createTestServices';
import {TestDevice} from './TestDevice';

type RenderAppOptions = {
  server?: TestServer;
  /** Who is signed in and synced when the app appears. Null starts at the sign-in screen. */
  user?: User | null;
  /** Runs before the app starts. */
  configureServices?: (services: TestServices) => void;
};

/** A device with the whole app rendered on it. */
class RenderedApp extends TestDevice {
  readonly server: TestServer;

  constructor(server: TestServer) {
    super(server.fetch);
    this.server = server;
  }

  async render() {
    render(<App services={this.services} />);
    await act(() => this.waitForSync());
  }

  async terminate() {
    await cleanupAsync();
    await super.terminate();
  }

  async restart() {
    await super.restart();
    await this.render();
  }

  async sync() {
    await act(() => super.sync());
  }

  async goOffline() {
    await act(() => super.goOffline());
  }

  async goOnline() {
    await act(() => super.goOnline());
  }
}

/** Renders the app against the in-memory server. By default it opens on a salesperson's Home. */
export async function renderApp({
  server = new TestServer(),
  user = SALESPERSON,
  configureServices,
}: RenderAppOptions = {}) {
  const app = new RenderedApp(server);
  configureServices?.(app.services);
  await app.start();
  if (user !== null) {
    await app.signIn(user);
  }
  await app.render();
  return app;
}
