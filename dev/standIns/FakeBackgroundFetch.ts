import type {BackgroundFetchService} from '../../src/services/BackgroundFetchService';

export class FakeBackgroundFetch implements BackgroundFetchService {
  private task: (() => Promise<void>) | null = null;

  registerTask(task: () => Promise<void>): void {
    this.task = task;
  }

  async runTask(): Promise<void> {
    if (this.task === null) {
      throw new Error('runTask was called before registerTask');
    }
    await this.task();
  }
}
