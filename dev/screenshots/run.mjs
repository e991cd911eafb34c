import { mkdir } from 'node:fs/promises';
import { PHONE_VIEWPORT } from '../browser/appPage.mjs';
import { startPreview } from '../browser/previewServer.mjs';
import * as appScenes from './appScenes.mjs';
import * as deviceScenes from './deviceScenes.mjs';
import * as profileScenes from './profileScenes.mjs';
import * as statusScenes from './statusScenes.mjs';
import * as transferScenes from './transferScenes.mjs';

// Usage: npm run screenshots [-- <part of a scene's function name>...]

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_MS = 400;
const WORKER_COUNT = 3;
const SCENES = {
  ...appScenes,
  ...deviceScenes,
  ...profileScenes,
  ...statusScenes,
  ...transferScenes,
};

const DEFAULT_VARIANT = {
  suffix: 'light',
  colorScheme: 'light',
  viewport: PHONE_VIEWPORT,
};
const STATE_VARIANTS = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, suffix: 'dark', colorScheme: 'dark' },
];
const MAIN_VARIANTS = [
  ...STATE_VARIANTS,
  { ...DEFAULT_VARIANT, suffix: '320', viewport: { width: 320, height: 640 } },
  {
    ...DEFAULT_VARIANT,
    suffix: 'tablet',
    viewport: { width: 820, height: 1180 },
  },
];

async function applyVariant(page, { colorScheme, viewport }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
}

async function runScene(preview, sceneName) {
  const app = await preview.openApp({ deviceScaleFactor: 2 });
  const { page } = app;

  async function captureState(stateName, { isMain = false } = {}) {
    await page.mouse.move(0, 0);
    for (const variant of isMain ? MAIN_VARIANTS : STATE_VARIANTS) {
      await applyVariant(page, variant);
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${stateName}.${variant.suffix}.png`,
      });
    }
    await applyVariant(page, DEFAULT_VARIANT);
  }

  const [result] = await Promise.allSettled([
    SCENES[sceneName](app, captureState),
  ]);
  const errors = [...app.consoleErrors, result.reason?.stack].filter(Boolean);
  console.log(
    `${errors.length === 0 ? 'ok    ' : 'FAILED'} ${sceneName}`,
    ...errors,
  );
  if (errors.length > 0) {
    process.exitCode = 1;
  }
  await page.close();
}

const filters = process.argv.slice(2);
const pendingNames = Object.keys(SCENES).filter(
  name => filters.length === 0 || filters.some(filter => name.includes(filter)),
);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const preview = await startPreview('development');
await Promise.all(
  Array.from({ length: WORKER_COUNT }, async () => {
    while (pendingNames.length > 0) {
      await runScene(preview, pendingNames.shift());
    }
  }),
);
await preview.close();
