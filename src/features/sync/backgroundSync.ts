import type {Services} from '../../services/Services';
import {getAppStore} from '../../store';
import {requestSync} from './syncThunks';

/** Lets the system send unsent work and announce documents while the app is not in use. */
export function registerBackgroundSync(services: Services): void {
  services.backgroundFetch.registerTask(async () => {
    const store = getAppStore(services);
    await store.ready;
    await store.dispatch(requestSync());
  });
}
