import type {Permission, PermissionStatus} from '../../src/services/Permission';

export class FakePermission implements Permission {
  status: PermissionStatus = 'undetermined';
  /** The user's answer to the system prompt. */
  promptResult: 'granted' | 'denied' = 'granted';

  async getStatus(): Promise<PermissionStatus> {
    return this.status;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.status === 'undetermined') {
      this.status = this.promptResult;
    }
    return this.status;
  }
}
