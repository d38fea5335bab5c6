import type {SystemService} from '../../src/services/SystemService';
import type {Unsubscribe} from '../../src/services/Unsubscribe';

export class FakeSystem implements SystemService {
  languageCodes = ['en'];
  wakeLockCount = 0;
  openSettingsCount = 0;

  getLanguageCodes(): string[] {
    return this.languageCodes;
  }

  keepScreenAwake(): Unsubscribe {
    this.wakeLockCount += 1;
    return () => {
      this.wakeLockCount -= 1;
    };
  }

  async openAppSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
