// Captures each scene in both themes and checks it with axe-core.
// Usage: npm run screenshots -- [scene name pattern] [--large-text]
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {startPreviewServer} from '../../dev/preview/previewServer';
import {findAccessibilityViolations} from '../e2e/accessibility';
import {launchBrowser, openSession, PHONE_VIEWPORT} from '../e2e/browser';
import {doubleTextSize, reportDoubleFontScale} from './largeText';
import {SCENES} from './sceneList';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const PARALLEL_SCENE_COUNT = Math.ceil(availableParallelism() * 0.75);
const SETTLE_DURATION_MS = 500;

const EXTRA_VIEWPORTS = {
  small: {width: 320, height: 568},
  landscape: {width: 844, height: 390},
  tablet: {width: 820, height: 1180},
};

const {positionals, values: flags} = parseArgs({
  allowPositionals: true,
  options: {'large-text': {type: 'boolean'}},
});

async function saveScreenshot(page, baseName) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${baseName}.png`)});
}

async function captureViewports(session, scene) {
  const {page, errors} = session;
  const viewports = {
    phone: page.viewportSize(),
    ...(scene.isMain && EXTRA_VIEWPORTS),
  };
  await scene.arrange(session);
  for (const [viewportName, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({colorScheme});
      await saveScreenshot(
        page,
        `${scene.name}.${viewportName}.${colorScheme}`,
      );
      if (viewportName === 'phone') {
        errors.push(...(await findAccessibilityViolations(page)));
      }
    }
  }
}

async function captureLargeText(session, scene) {
  const {page} = session;
  const {width, height} = page.viewportSize();
  await page.setViewportSize({width, height: 2 * height});
  await reportDoubleFontScale(page);
  await scene.arrange(session);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await doubleTextSize(page);
  await saveScreenshot(page, `${scene.name}.large-text`);
}

/** Returns the scene's page errors and accessibility violations. */
async function captureScene(browser, previewUrl, scene) {
  const session = await openSession(browser, {
    previewUrl,
    query: scene.query,
    viewport: {
      ...PHONE_VIEWPORT,
      height: scene.height ?? PHONE_VIEWPORT.height,
    },
    deviceScaleFactor: 2,
  });
  const capture = flags['large-text'] ? captureLargeText : captureViewports;
  await capture(session, scene).catch(error =>
    session.errors.push(error.message),
  );
  await session.close();
  return session.errors;
}

async function captureScenes(namePattern) {
  const preview = await startPreviewServer(0);
  const browser = await launchBrowser();
  const queuedScenes = SCENES.filter(({name}) => namePattern.test(name));
  let errorCount = 0;

  async function captureQueuedScenes() {
    while (queuedScenes.length > 0) {
      const scene = queuedScenes.shift();
      const errors = await captureScene(browser, preview.url, scene);
      console.log(scene.name, ...errors.map(error => `\n  ${error}`));
      errorCount += errors.length;
    }
  }

  await Promise.all(
    Array.from({length: PARALLEL_SCENE_COUNT}, captureQueuedScenes),
  );
  await browser.close();
  process.exit(errorCount > 0 ? 1 : 0);
}

captureScenes(new RegExp(positionals[0] ?? ''));
