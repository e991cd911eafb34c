import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPreview } from '../../dev/browser/previewServer.mjs';

/**
 * Returns a `test` whose body receives a fresh installation. The test also
 * fails on a console error, and on a request to anything but the preview.
 */
export function setUpPreview() {
  let preview;
  before(async () => {
    preview = await startPreview('development');
  });
  after(() => preview?.close());

  return function testApp(title, runTest) {
    test(title, async context => {
      const hostnames = new Set();
      const app = await preview.openApp({
        preparePage: page =>
          page.on('request', request =>
            hostnames.add(new URL(request.url()).hostname),
          ),
      });
      context.after(() => app.page.close());

      await runTest(app);

      assert.deepEqual(app.consoleErrors, []);
      assert.deepEqual([...hostnames].filter(Boolean), ['127.0.0.1']);
    });
  };
}
