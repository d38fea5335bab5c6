import type {Page} from '@playwright/test';

import {getScreenSize} from '../../../dev/frame/screenSizes';
import type {Language} from '../../../src/i18n/languages';
import type {ColorScheme} from '../../../src/theme/tokens';
import {capturePage} from './capturePage';

type Profile = {
  size: {width: number; height: number};
  colorScheme: ColorScheme;
  language: Language;
  fontScale: number;
};

const KEYBOARD_HEIGHT = 336;

const PHONE: Profile = {
  size: getScreenSize('phone', 'portrait'),
  colorScheme: 'light',
  language: 'en',
  fontScale: 1,
};

const OTHER_PROFILES: Record<string, Profile> = {
  'phone-dark': {...PHONE, colorScheme: 'dark'},
  'phone-chinese': {...PHONE, language: 'zh'},
  'phone-large-text': {...PHONE, fontScale: 2},
  'phone-small': {...PHONE, size: {width: 320, height: 640}},
  'phone-landscape': {...PHONE, size: getScreenSize('phone', 'landscape')},
  'tablet-portrait': {...PHONE, size: getScreenSize('tablet', 'portrait')},
  'tablet-landscape': {...PHONE, size: getScreenSize('tablet', 'landscape')},
};

/** Saves the app's open screen as out/screenshots/<profile>/<name>.png. */
export class ScreenRecorder {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  capturePhone(name: string) {
    return capturePage(this.page, `phone/${name}`);
  }

  async captureProfiles(name: string) {
    await this.capturePhone(name);
    for (const [profileName, profile] of Object.entries(OTHER_PROFILES)) {
      await this.applyProfile(profile);
      await capturePage(this.page, `${profileName}/${name}`);
    }
    await this.applyProfile(PHONE);
  }

  /** Lowers the window, because the preview has no on-screen keyboard. */
  async captureAboveKeyboard(name: string) {
    await this.page.setViewportSize({...PHONE.size, height: PHONE.size.height - KEYBOARD_HEIGHT});
    await this.capturePhone(name);
    await this.page.setViewportSize(PHONE.size);
  }

  /** Opens a sheet or a dialog with its button, captures it and closes it. */
  async captureModal(buttonName: string | RegExp, name: string) {
    const modal = this.page.getByRole('dialog');
    await this.page.getByRole('button', {name: buttonName, exact: true}).click();
    await modal.waitFor();
    await this.capturePhone(name);
    await this.page.keyboard.press('Escape');
    await modal.waitFor({state: 'detached'});
  }

  private async applyProfile({size, colorScheme, ...settings}: Profile) {
    await this.page.setViewportSize(size);
    await this.page.emulateMedia({colorScheme});
    await this.page.evaluate(async ({language, fontScale}) => {
      window.device.setFontScale(fontScale);
      await window.device.setLanguage(language);
    }, settings);
  }
}
