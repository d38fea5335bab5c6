import type {Unsubscribe} from './Unsubscribe';

export interface SystemService {
  /** Returns the user's ISO 639 language codes, most preferred first, such as `['zh', 'en']`. */
  getLanguageCodes(): string[];
  /** Keeps the screen on until every caller has called its returned function. */
  keepScreenAwake(): Unsubscribe;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
