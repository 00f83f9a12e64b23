const fs = require('node:fs/promises');
const path = require('node:path');
const { expect } = require('@playwright/test');
const { ROOT_DIRECTORY } = require('../../dev/stack/paths');

const START_TIMEOUT_MS = 150_000;
const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/** `proxy.a.b(...args)` calls `window.<root>.a.b(...args)` in `page`. */
function createRemoteProxy(page, names) {
  return new Proxy(() => {}, {
    get: (target, name) => createRemoteProxy(page, [...names, name]),
    apply: (target, receiver, args) =>
      page.evaluate(
        call => {
          const owner = call.names
            .slice(0, -1)
            .reduce((object, name) => object[name], window);
          return owner[call.names.at(-1)](...call.args);
        },
        { names, args },
      ),
  });
}

/** Wraps a page that shows one simulated phone's screen. */
function createPhone(page) {
  const controls = createRemoteProxy(page, ['preview']);
  const services = createRemoteProxy(page, ['preview', 'services']);

  function waitForStart() {
    return page.waitForFunction(
      () =>
        window.preview &&
        window.preview.services.session.store.getState().status !== 'starting',
      null,
      { timeout: START_TIMEOUT_MS },
    );
  }

  // Screens lower in the navigation stack stay in the document, hidden.
  function getText(text, options) {
    return page.getByText(text, options).filter({ visible: true });
  }

  function getButton(name) {
    return page.getByRole('button', { name, exact: true });
  }

  return {
    page,
    controls,
    services,
    getButton,
    getText,
    waitForStart,
    tapButton: name => getButton(name).click(),
    setPlan: plan => controls.setPlan(plan),

    async signIn({ plan } = {}) {
      await services.session.signIn();
      if (plan) {
        await controls.setPlan(plan);
      }
    },

    createJournal: fields =>
      services.journals.createJournal({
        name: 'Work',
        icon: 'briefcase',
        color: '#1E7FF0',
        ...fields,
      }),

    /** Kills the app, runs the optional `whileClosed`, and launches the app. */
    async relaunch(whileClosed) {
      const url = page.url();
      await page.goto('about:blank');
      await whileClosed?.();
      await page.goto(url, { timeout: START_TIMEOUT_MS });
      await waitForStart();
    },

    /** Points this phone's camera at the screen of `otherPhone`. */
    async scanScreen(otherPhone) {
      await expect.poll(() => controls.isScannerOpen()).toBe(true);
      const image = await otherPhone.page.screenshot();
      await controls.scanImage(image.toString('base64'));
    },

    /** Saves the file that the share sheet offers. */
    async saveSharedFile() {
      const [download] = await Promise.all([
        page.waitForEvent('download', { timeout: 90_000 }),
        getButton('Save to Files').click({ timeout: 90_000 }),
      ]);
      const filePath = await download.path();
      return {
        name: download.suggestedFilename(),
        path: filePath,
        bytes: await fs.readFile(filePath),
      };
    },

    /** Taps `button` and picks `file`: a path or `{name, mimeType, buffer}`. */
    async pickFile(button, file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button.click(),
      ]);
      await chooser.setFiles(file);
    },

    /** Writes the screen to screenshots/`name`.png. */
    async captureScreen(name) {
      await page.mouse.move(0, 0);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`),
        animations: 'disabled',
      });
    },
  };
}

module.exports = { START_TIMEOUT_MS, createPhone };
