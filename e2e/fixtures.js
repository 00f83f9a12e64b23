const fs = require('node:fs/promises');
const { test: baseTest, expect } = require('@playwright/test');
const axios = require('axios');
const { DEFAULT_WIDTH, PHONE_MODELS } = require('../dev/options');
const { dumpDatabaseText } = require('../dev/stack/database');
const { START_TIMEOUT_MS, createPhone } = require('./support/phone');

const METRO_SOCKET_PATH = /\/(hot|message)(\?|$)/;

function getVariable(name) {
  if (!process.env[name]) {
    throw new Error(`${name} must be set together with E2E_PREVIEW_URL`);
  }
  return process.env[name];
}

function rejectOnLoadFailure(page) {
  return new Promise((resolve, reject) => {
    page.on('pageerror', reject);
    page.on('response', response => {
      if (
        response.request().resourceType() === 'script' &&
        response.status() >= 400
      ) {
        // Chromium discards the body of a failed script, which names the cause.
        page.request
          .get(response.url().replace(/\w+\.localhost/, 'localhost'))
          .then(retry => retry.text())
          .then(
            body =>
              reject(new Error(`bundling failed: ${body.slice(0, 1500)}`)),
            reject,
          );
      }
    });
  });
}

async function removeAccount(accountId) {
  const config = await axios.get(
    `${process.env.E2E_PREVIEW_URL}/preview/config`,
  );
  await axios.delete(`${config.data.serverUrl}/dev/accounts/${accountId}`);
}

/** Reaches the server without going through a phone. */
const server = {
  removeAccount,
  dumpDatabaseText: () => dumpDatabaseText(getVariable('E2E_DATABASE_URL')),
  listAudioFiles: () => fs.readdir(getVariable('E2E_AUDIO_DIRECTORY')),
  readLog: () => fs.readFile(getVariable('E2E_SERVER_LOG'), 'utf8'),
  readLastMail: () => fs.readFile(getVariable('E2E_LAST_MAIL'), 'utf8'),
};

const test = baseTest.extend({
  /** Opens freshly installed phones. An uncaught error on one fails the test. */
  async openPhone({ browser }, provideFixture, testInfo) {
    const contexts = [];
    const pageErrors = [];
    const consoleLines = [];

    async function openPhone({
      name = 'a',
      colorScheme = 'light',
      width = DEFAULT_WIDTH,
      language = 'en',
      textScale = 1,
      timeZone = 'UTC',
    } = {}) {
      const context = await browser.newContext({
        viewport: { width, height: PHONE_MODELS[width].height },
        deviceScaleFactor: 2,
        colorScheme,
        reducedMotion: 'reduce',
        timezoneId: timeZone,
      });
      contexts.push(context);
      // Under a running Metro, a saved file must not reload the page mid-test.
      await context.routeWebSocket(METRO_SOCKET_PATH, () => {});

      const page = await context.newPage();
      page.on('console', message =>
        consoleLines.push(`${name}: ${message.text()}`),
      );
      page.on('pageerror', error =>
        pageErrors.push(error.stack || error.message),
      );
      const url = new URL(process.env.E2E_PREVIEW_URL);
      url.hostname = `${name}.localhost`;
      url.search = new URLSearchParams({
        view: 'screen',
        width,
        language,
        textScale,
      });

      const phone = createPhone(page);
      await Promise.race([
        page
          .goto(url.href, { timeout: START_TIMEOUT_MS })
          .then(phone.waitForStart),
        rejectOnLoadFailure(page),
      ]);
      return phone;
    }

    await provideFixture(openPhone);
    await testInfo.attach('console', { body: consoleLines.join('\n') });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

module.exports = { expect, server, test };
