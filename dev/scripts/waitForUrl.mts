import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

function isReachable(url: string): Promise<boolean> {
  return fetch(url, {method: 'HEAD'}).then(
    () => true,
    () => false,
  );
}

/** Resolves when a server answers at `url`. Rejects when `signal` aborts. */
export async function waitForUrl(url: string, signal?: AbortSignal): Promise<void> {
  while (!(await isReachable(url))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, {signal});
  }
}
