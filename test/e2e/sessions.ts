import {launchBrowser, openSession} from './browser';

let browser;
const sessions = [];

beforeAll(async () => {
  browser = await launchBrowser();
});
afterEach(() => Promise.all(sessions.splice(0).map(({close}) => close())));
afterAll(() => browser.close());

/** Opens a preview session that closes after the test. */
export async function startSession(options) {
  const session = await openSession(browser, options);
  sessions.push(session);
  return session;
}
