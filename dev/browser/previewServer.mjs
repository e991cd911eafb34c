import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';
import { launchChromium } from '../chromium.mjs';
import { openAppPage } from './appPage.mjs';

const configFile = fileURLToPath(
  new URL('../preview/vite.config.mjs', import.meta.url),
);

/**
 * Builds the preview, serves it on a free local port and starts Chromium.
 * The 'development' `mode` keeps React's warnings.
 */
export async function startPreview(mode) {
  process.env.NODE_ENV = mode;
  const outDir = await mkdtemp(join(tmpdir(), 'cellwright-preview-'));
  const config = {
    configFile,
    mode,
    logLevel: 'error',
    build: { outDir, minify: false },
  };
  await build(config);
  const server = await preview({
    ...config,
    preview: { host: '127.0.0.1', port: 0 },
  });
  const browser = await launchChromium();
  return {
    browser,
    openApp: options =>
      openAppPage(browser, server.resolvedUrls.local[0], options),
    async close() {
      await browser.close();
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
