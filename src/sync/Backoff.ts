const INITIAL_DELAY_MS = 5_000;
const MAX_DELAY_MS = 300_000;

/** Schedules retries with a delay that doubles until `reset`. */
export class Backoff {
  private attemptCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Does nothing while a retry is already scheduled. */
  scheduleRetry(retry: () => void): void {
    if (this.timer !== undefined) {
      return;
    }
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.attemptCount, MAX_DELAY_MS);
    this.attemptCount += 1;
    // The jitter keeps a team's devices from retrying at the same moment after an outage.
    const jitterMs = (delayMs * Math.random()) / 4;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      retry();
    }, delayMs - jitterMs);
  }

  cancelRetry(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  reset(): void {
    this.cancelRetry();
    this.attemptCount = 0;
  }
}
