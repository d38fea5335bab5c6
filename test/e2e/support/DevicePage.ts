import type {Page} from '@playwright/test';

import {networkStates, type ConnectionType} from '../../../dev/device/connectionType';
import {getScreenSize, type DeviceType, type Orientation} from '../../../dev/frame/screenSizes';
import type {PushMessage} from '../../../src/services/PushService';

export type Credentials = {email: string; password: string};

/** Drives the app on the preview's simulated device, with the actions of the control panel. */
export class DevicePage {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async open(previewUrl: string) {
    await this.page.goto(`${previewUrl}/preview/device.html?systemBars`);
    await this.waitForStart();
  }

  async restartApp() {
    await this.page.reload();
    await this.waitForStart();
  }

  /** Signs in and waits until the first sync leads to Home. */
  async signIn({email, password}: Credentials) {
    await this.page.getByLabel('Email', {exact: true}).fill(email);
    await this.page.getByLabel('Password', {exact: true}).fill(password);
    await this.pressButton('Sign in');
    await this.page.getByText(/^Hello, /).waitFor({timeout: 60_000});
  }

  /** A string must match the whole accessible name. */
  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', {name, exact: true}).click();
  }

  /** Ignores the screens that are lower in the stack, which stay in the DOM. */
  getByText(text: string | RegExp) {
    return this.page.getByText(text).filter({visible: true});
  }

  async setScreen(deviceType: DeviceType, orientation: Orientation) {
    await this.page.setViewportSize(getScreenSize(deviceType, orientation));
  }

  async setConnection(connectionType: ConnectionType) {
    await this.page.evaluate(
      state => window.device.services.network.setState(state),
      networkStates[connectionType],
    );
  }

  async scanCode(code: string) {
    await this.page.evaluate(scannedCode => window.device.scanCode(scannedCode), code);
  }

  async emitPush(message: PushMessage) {
    await this.page.evaluate(pushMessage => window.device.services.push.emit(pushMessage), message);
  }

  /** Waits for the first file that the app passes to the share sheet. */
  async readSharedFile() {
    const fileHandle = await this.page.waitForFunction(
      () => window.device.services.share.sharedFiles[0],
    );
    const {bytes, ...request} = await fileHandle.evaluate(async ({content, ...fields}) => ({
      ...fields,
      bytes: new Uint8Array(await content.arrayBuffer()),
    }));
    return {...request, content: Buffer.from(bytes)};
  }

  async drawSignature() {
    const pad = this.page.getByLabel('Signature area');
    await pad.hover({position: {x: 40, y: 100}});
    const {x, y} = (await pad.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + 110, y + 40, {steps: 5});
    await this.page.mouse.move(x + 150, y + 110, {steps: 5});
    await this.page.mouse.move(x + 260, y + 60, {steps: 5});
    await this.page.mouse.up();
  }

  private async waitForStart() {
    await this.page.waitForFunction(() => window.device !== undefined, null, {timeout: 90_000});
  }
}
