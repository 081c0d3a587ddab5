// Captures each scene in both themes and checks it with axe-core.
// Usage: npm run screenshots -- [scene name pattern]
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {startPreviewServer} from '../../dev/preview/previewServer';
import {findAccessibilityViolations} from '../e2e/accessibility';
import {launchBrowser, openSession, PHONE_VIEWPORT} from '../e2e/browser';
import {SCENES} from './sceneList';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const PARALLEL_SCENE_COUNT = Math.ceil(availableParallelism() * 0.75);
const SETTLE_DURATION_MS = 400;

const EXTRA_VIEWPORTS = {
  small: {width: 320, height: 568},
  landscape: {width: 844, height: 390},
  tablet: {width: 820, height: 1180},
};

const {positionals} = parseArgs({allowPositionals: true});
const namePattern = new RegExp(positionals[0] ?? '');

async function captureScene(browser, previewUrl, scene) {
  const phone = {
    ...PHONE_VIEWPORT,
    height: scene.height ?? PHONE_VIEWPORT.height,
  };
  const viewports = {phone, ...(scene.isMain && EXTRA_VIEWPORTS)};
  const session = await openSession(browser, {
    previewUrl,
    query: scene.query,
    viewport: phone,
    deviceScaleFactor: 2,
  });
  const {page} = session;
  try {
    await scene.arrange(session);
    for (const [viewportName, viewport] of Object.entries(viewports)) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({colorScheme});
        await page.waitForTimeout(SETTLE_DURATION_MS);
        const fileName = `${scene.name}.${viewportName}.${colorScheme}.png`;
        await page.screenshot({path: path.join(OUTPUT_DIRECTORY, fileName)});
        if (viewport === phone) {
          session.errors.push(...(await findAccessibilityViolations(page)));
        }
      }
    }
  } catch (error) {
    session.errors.push(error.message);
  }
  await session.close();
  return session.errors;
}

async function captureScenes() {
  const preview = await startPreviewServer(0);
  const browser = await launchBrowser();
  let failureCount = 0;
  const queuedScenes = SCENES.filter(({name}) => namePattern.test(name));

  async function captureQueuedScenes() {
    while (queuedScenes.length > 0) {
      const scene = queuedScenes.shift();
      const errors = await captureScene(browser, preview.url, scene);
      console.log(scene.name, ...errors.map(error => `\n  ${error}`));
      failureCount += errors.length;
    }
  }

  await Promise.all(
    Array.from({length: PARALLEL_SCENE_COUNT}, captureQueuedScenes),
  );
  await browser.close();
  process.exit(failureCount > 0 ? 1 : 0);
}

captureScenes();
