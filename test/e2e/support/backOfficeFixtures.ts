import logins from '../../../dev/logins.json';
import {BackOfficePage} from './BackOfficePage';
import {test as base, expect} from './fixtures';

export const DEMO_ADMIN = logins.find(login => login.role === 'admin')!;

type Fixtures = {
  /** Signed out. A script error or a violation of the content security policy fails the test. */
  backOffice: BackOfficePage;
};

export const test = base.extend<Fixtures>({
  async backOffice({browser, serverUrl}, runTest) {
    const viewport = {width: 1280, height: 860};
    const context = await browser.newContext({baseURL: serverUrl, viewport});
    const errorMessages: string[] = [];
    context.on('weberror', webError => errorMessages.push(webError.error().message));
    context.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        errorMessages.push(message.text());
      }
    });

    await runTest(new BackOfficePage(await context.newPage()));

    await context.close();
    expect(errorMessages).toEqual([]);
  },
});

export {expect};
