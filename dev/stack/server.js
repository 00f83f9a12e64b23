const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { runProcess, startProcess } = require('./childProcess');
const { ROOT_DIRECTORY } = require('./paths');

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const ULIMIT_BLOCK_BYTES = 512;

/**
 * Builds the server's dev entry and resolves to the path of the binary.
 * `DEV_SERVER_BINARY` names a binary to use without building.
 */
async function buildServer({ isRelease = false } = {}) {
  if (process.env.DEV_SERVER_BINARY) {
    return process.env.DEV_SERVER_BINARY;
  }
  await runProcess(
    'cargo',
    ['build', '--example', 'dev-server', ...(isRelease ? ['--release'] : [])],
    {
      cwd: SERVER_DIRECTORY,
    },
  );
  const targetDirectory = path.resolve(
    SERVER_DIRECTORY,
    process.env.CARGO_TARGET_DIR ?? 'target',
  );
  return path.join(
    targetDirectory,
    isRelease ? 'release' : 'debug',
    'examples/dev-server',
  );
}

/** A write past `maxFileBytes` then fails, as it does on a full disk. */
function limitFileSize(binaryPath, maxFileBytes) {
  const script = 'trap "" XFSZ; ulimit -f "$1"; exec "$2"';
  const blockCount = `${maxFileBytes / ULIMIT_BLOCK_BYTES}`;
  return ['/bin/sh', ['-c', script, 'sh', blockCount, binaryPath]];
}

/**
 * Starts the dev server with an empty audio directory. The server creates the
 * database of `databaseUrl` if it is missing. `port` 0 selects a free port.
 */
async function startServer({
  binaryPath,
  databaseUrl,
  host = '127.0.0.1',
  port = 0,
  maxFileBytes,
  environment,
  onOutput,
}) {
  const audioDirectory = await fs.mkdtemp(
    path.join(os.tmpdir(), 'hushleaf-audio-'),
  );
  const [command, args] = maxFileBytes
    ? limitFileSize(binaryPath, maxFileBytes)
    : [binaryPath, []];
  const child = startProcess(command, args, {
    environment: {
      DATABASE_URL: databaseUrl,
      BIND_ADDRESS: `${host}:${port}`,
      AUDIO_DIRECTORY: audioDirectory,
      ...environment,
    },
    onOutput,
  });
  const exited = child.exited.then(() =>
    fs.rm(audioDirectory, { recursive: true, force: true }),
  );
  const [, url] = await child.waitForOutput(/listening on (http:\S+)\n/);

  return {
    url,
    port: Number(new URL(url).port),
    audioDirectory,
    exited,
    readLog: child.readLog,
    stop: () => child.stop().then(() => exited),
    kill: () => child.kill().then(() => exited),
  };
}

module.exports = { buildServer, startServer };
