import {expect, type Page} from '@playwright/test';

import type {Credentials} from './DevicePage';

/** Drives the back office in its own browser context. */
export class BackOfficePage {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  async open(path: string) {
    await this.page.goto(`/admin/${path}`);
  }

  async signIn({email, password}: Credentials) {
    await this.open('');
    await this.fillField('Email', email);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
    await this.page.waitForURL('/admin/');
  }

  async fillField(label: string, value: string) {
    await this.page.getByLabel(label, {exact: true}).fill(value);
  }

  async pressButton(name: string) {
    await this.page.getByRole('button', {name, exact: true}).click();
  }

  /** Waits for the page's scripts too. */
  async followLink(name: string | RegExp) {
    const loadPromise = this.page.waitForEvent('load');
    await this.page.getByRole('link', {name, exact: true}).click();
    await loadPromise;
  }

  async pickOption(pickerLabel: string, search: string, optionName: string) {
    await this.page.getByRole('combobox', {name: pickerLabel, exact: true}).fill(search);
    await this.page.getByRole('option', {name: optionName}).click();
  }

  async submitDialog(buttonName: string, expectedNotice: string) {
    await this.dialog.getByRole('button', {name: buttonName, exact: true}).click();
    await this.waitForNotice(expectedNotice);
  }

  async saveForm(expectedNotice: string) {
    await this.pressButton('Save');
    await this.waitForNotice(expectedNotice);
  }

  private async waitForNotice(text: string) {
    await expect(this.page.locator('.notice')).toContainText(text);
    await this.page.waitForLoadState();
  }
}
