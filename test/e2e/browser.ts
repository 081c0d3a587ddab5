import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';
import {startKitServer} from '../../dev/kit/kitServer';

export const PHONE_VIEWPORT = {width: 390, height: 844};

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser'].map(name => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error('Neither chromium nor chromium-browser is on PATH');
  }
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    // No hostname resolves, which also silences Chromium's own requests.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  });
}

/**
 * Opens the preview with empty storage beside a new stand-in kit. Requests to anything but the
 * preview and the session's kits are aborted and listed in `errors`, with page and console errors.
 */
export async function openSession(
  browser,
  {previewUrl = process.env.PREVIEW_URL, query = '', ...contextOptions} = {},
) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    ...contextOptions,
  });
  const page = await context.newPage();
  page.setDefaultTimeout(30_000);
  const errors = [];
  const kits = [];
  let clockOffsetMs = 0;

  async function startKit(settings = {}) {
    const newKit = await startKitServer({
      getNow: () => Date.now() + clockOffsetMs,
    });
    newKit.device.configure(settings);
    kits.push(newKit);
    return newKit;
  }
  const kit = await startKit();

  const isForeignUrl = url =>
    url.origin !== previewUrl &&
    kits.every(({address}) => address !== url.host);
  await context.route(isForeignUrl, route => {
    errors.push(`Request to ${route.request().url()} was aborted`);
    return route.abort();
  });
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    // Chromium logs each failed request, and several tests make the kit fail.
    const isRequestLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestLog) {
      errors.push(message.text());
    }
  });
  await page.clock.install();
  await page.goto(`${previewUrl}/${query}`, {timeout: 120_000});

  /** Hidden screens stay in the document, so this matches visible elements only. */
  const getByTestId = testID =>
    page.getByTestId(testID).filter({visible: true}).last();

  return {
    page,
    kit,
    errors,
    startKit,
    getByTestId,
    tap: testID => getByTestId(testID).click(),
    waitForText: text =>
      page.getByText(text).filter({visible: true}).first().waitFor(),

    async connect(address = kit.address) {
      await getByTestId('address-input').fill(address);
      await getByTestId('connect-button').click();
      await page
        .getByTestId('address-input')
        .first()
        .waitFor({state: 'detached'});
    },

    /** Fast-forwards the page and the kits through `pollCount` polls of a live screen. */
    async advancePolls(pollCount) {
      for (let index = 0; index < pollCount; index++) {
        const reply = page.waitForEvent('requestfinished', request =>
          request.url().endsWith('/api/sensors'),
        );
        clockOffsetMs += 1000;
        await page.clock.fastForward(1000);
        await reply;
      }
    },

    async close() {
      await context.close();
      await Promise.all(kits.map(({stop}) => stop()));
    },
  };
}
