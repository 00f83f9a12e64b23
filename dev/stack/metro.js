const { runProcess, startProcess } = require('./childProcess');
const { PREVIEW_DIRECTORY, ROOT_DIRECTORY } = require('./paths');

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

async function startMetro({ projectDirectory, port, flags, ...options }) {
  const child = startProcess(
    process.execPath,
    [EXPO_CLI_PATH, 'start', projectDirectory, '--port', `${port}`, ...flags],
    {
      environment: { ...EXPO_ENVIRONMENT, ...options.environment },
      onOutput: options.onOutput,
    },
  );
  await child.waitForOutput(/Waiting on/);
  return {
    url: `http://localhost:${port}`,
    exited: child.exited,
    stop: child.stop,
  };
}

/** Serves the phone's bundle to a Debug build of the iOS app. */
function startPhoneMetro({ port, onOutput }) {
  return startMetro({
    projectDirectory: ROOT_DIRECTORY,
    port,
    flags: ['--dev-client'],
    onOutput,
  });
}

/** Serves the browser preview, connected to the server at `serverUrl`. */
function startPreviewMetro({ port, serverUrl, flags = [], onOutput }) {
  return startMetro({
    projectDirectory: PREVIEW_DIRECTORY,
    port,
    flags: ['--web', ...flags],
    environment: { PREVIEW_SERVER_URL: serverUrl },
    onOutput,
  });
}

/** Writes the browser preview to `outputDirectory` as static files. */
function exportPreview(outputDirectory) {
  return runProcess(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      outputDirectory,
    ],
    { cwd: PREVIEW_DIRECTORY, environment: EXPO_ENVIRONMENT },
  );
}

module.exports = { exportPreview, startPhoneMetro, startPreviewMetro };
