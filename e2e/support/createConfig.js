const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('../../dev/stack/chromium');
const { ROOT_DIRECTORY } = require('../../dev/stack/paths');

// Workers load the configuration again and inherit the id from the runner.
process.env.E2E_RUN_ID ??= `${process.pid}`;

const RUN_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'test-results',
  process.env.E2E_RUN_ID,
);
const MICROPHONE_PATH = path.join(RUN_DIRECTORY, 'microphone.wav');

/** Each run writes to a directory of its own, so runs can overlap. */
function createConfig(overrides) {
  return defineConfig({
    testMatch: '*.spec.js',
    outputDir: path.join(RUN_DIRECTORY, 'tests'),
    globalSetup: require.resolve('./globalSetup'),
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    workers: 1,
    timeout: 180_000,
    expect: { timeout: 30_000 },
    use: {
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
      launchOptions: getLaunchOptions([
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-audio-capture=${MICROPHONE_PATH}%noloop`,
        '--autoplay-policy=no-user-gesture-required',
      ]),
    },
    ...overrides,
  });
}

module.exports = { MICROPHONE_PATH, RUN_DIRECTORY, createConfig };
