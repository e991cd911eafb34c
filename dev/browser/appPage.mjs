import { readFile } from 'node:fs/promises';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** A user's actions on the app, and the simulator's controls, over a Playwright `page`. */
function createAppPage(page, consoleErrors) {
  const getVisible = locator => locator.filter({ visible: true }).last();
  const getControl = (role, name) =>
    getVisible(page.getByRole(role, { name, exact: true }));
  const getText = text => getVisible(page.getByText(text, { exact: true }));

  const app = {
    page,
    consoleErrors,
    getControl,
    getText,
    waitForText: text => getText(text).waitFor(),
    pressText: text => getText(text).click(),
    pressButton: name => getControl('button', name).click(),
    pressMenuItem: name => getControl('menuitem', name).click(),
    openTab: name => getControl('tab', name).click(),
    fillField: (label, text) =>
      getVisible(
        page
          .getByLabel(label, { exact: true })
          .and(page.locator('input, textarea')),
      ).fill(text),
    restartApp: () => page.evaluate(() => window.cellwright.restartApp()),
    loadSampleProfiles: () =>
      page.evaluate(() => window.cellwright.loadSampleProfiles()),

    /** Calls a method of `window.cellwright`, such as 'boards.healthy.setFault'. */
    callSimulator: (path, ...args) =>
      page.evaluate(
        ([keys, methodArgs]) =>
          keys.reduce(
            (target, key) => target[key],
            window.cellwright,
          )(...methodArgs),
        [path.split('.'), args],
      ),

    async pressBoard(boardKey) {
      await app.pressText(
        await page.evaluate(
          key => window.cellwright.boards[key].name,
          boardKey,
        ),
      );
    },

    async connectBoard(boardKey) {
      await app.pressButton('Scan');
      await app.pressBoard(boardKey);
      await app.waitForText('State of charge');
    },

    /** From Live Status. */
    async openTransfer(profileName) {
      await app.pressButton('Transfer a profile');
      await app.pressMenuItem(profileName);
    },

    async confirmAndSend() {
      await getControl(
        'checkbox',
        'I confirm these protection changes',
      ).click();
      await app.pressButton('Send');
    },

    async importFile(buttonName, name, content) {
      const chooserPromise = page.waitForEvent('filechooser');
      await app.pressButton(buttonName);
      const file = {
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      };
      await (await chooserPromise).setFiles(file);
    },

    /** Runs `shareFile` and resolves the `{name, text}` of the file that it shares. */
    async receiveFile(shareFile) {
      const downloadPromise = page.waitForEvent('download');
      await shareFile();
      const download = await downloadPromise;
      return {
        name: download.suggestedFilename(),
        text: await readFile(await download.path(), 'utf8'),
      };
    },
  };
  return app;
}

/** Opens a fresh installation. `preparePage(page)` runs before it loads. */
export async function openAppPage(
  browser,
  baseUrl,
  { storage = 'local', preparePage, ...pageOptions } = {},
) {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    ...pageOptions,
  });
  const consoleErrors = [];
  page.on('pageerror', error => consoleErrors.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });
  await preparePage?.(page);
  await page.goto(`${baseUrl}?frame=none&storage=${storage}`);
  const app = createAppPage(page, consoleErrors);
  await app.getControl('button', 'Scan').waitFor();
  return app;
}
