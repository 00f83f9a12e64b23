const which = require('which');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

/** Returns the path of `CHROMIUM_PATH` or an installed Chromium, if any. */
function findChromium() {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES;
  return names.map(name => which.sync(name, { nothrow: true })).find(Boolean);
}

/** Returns Playwright's launch options for the installed Chromium. */
function getLaunchOptions(extraArgs = []) {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH names none');
  }
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', ...extraArgs],
  };
}

module.exports = { findChromium, getLaunchOptions };
