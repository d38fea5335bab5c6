/** Runs a function one at a time. All requests made during a run share one further run. */
export class SerialTask {
  private readonly run: () => Promise<void>;
  private completion: Promise<void> | null = null;
  private isRequested = false;

  constructor(run: () => Promise<void>) {
    this.run = run;
  }

  get isRunning(): boolean {
    return this.completion !== null;
  }

  /** Resolves after a run that started no earlier than this call. */
  requestRun(): Promise<void> {
    this.isRequested = true;
    // Deferred, so that `completion` is set before `run` can cause another request.
    this.completion ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.completion;
  }

  async waitUntilIdle(): Promise<void> {
    await this.completion;
  }

  private async runWhileRequested(): Promise<void> {
    try {
      while (this.isRequested) {
        this.isRequested = false;
        await this.run();
      }
    } finally {
      this.completion = null;
    }
  }
}
