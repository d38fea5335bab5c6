import type {SystemService} from '../../../src/services/SystemService';

export const browserSystem: SystemService = {
  getLanguageCodes: () => navigator.languages.map(tag => new Intl.Locale(tag).language),
  // The simulated screen never sleeps.
  keepScreenAwake: () => () => {},
  // eslint-disable-next-line no-alert
  openAppSettings: async () => alert('In the preview, the control panel sets the permissions.'),
};
