const fs = require('node:fs/promises');
const path = require('node:path');
const sirv = require('sirv');
const {
  createPreviewMiddleware,
} = require('../../dev/preview-service/middleware');
const { startSpeechEngine } = require('../../dev/speech-engine/server');
const { createSpeechWav } = require('../../dev/speech-engine/testData');
const { createTestDatabase } = require('../../dev/stack/database');
const { startHttpServer } = require('../../dev/stack/http');
const { exportPreview } = require('../../dev/stack/metro');
const { buildServer, startServer } = require('../../dev/stack/server');
const { startMailServer } = require('../../dev/testing/mailServer');
const { MICROPHONE_PATH, RUN_DIRECTORY } = require('./createConfig');

function servePreview({ exportDirectory, serverUrl }) {
  const handlePreviewRequest = createPreviewMiddleware({ serverUrl });
  const serveFile = sirv(exportDirectory);
  return startHttpServer((request, response) =>
    handlePreviewRequest(request, response, () => serveFile(request, response)),
  );
}

/** Starts the stack and describes it to the workers in `E2E_*` variables. */
async function startStack(cleanups) {
  const binaryPath = await buildServer();
  const exportDirectory = path.join(RUN_DIRECTORY, 'preview');
  cleanups.push(() => fs.rm(exportDirectory, { recursive: true, force: true }));
  await exportPreview(exportDirectory);

  const database = await createTestDatabase();
  cleanups.push(database.drop);
  const engine = await startSpeechEngine();
  cleanups.push(engine.stop);
  const mailPath = path.join(RUN_DIRECTORY, 'last-message.eml');
  const mailServer = await startMailServer(({ source }) =>
    fs.writeFile(mailPath, source),
  );
  cleanups.push(mailServer.stop);

  const logPath = path.join(RUN_DIRECTORY, 'server.log');
  const logStream = (await fs.open(logPath, 'w')).createWriteStream();
  cleanups.push(() => logStream.end());
  const server = await startServer({
    binaryPath,
    databaseUrl: database.url,
    environment: { SPEECH_ENGINE_URL: engine.url, ...mailServer.environment },
    onOutput: text => logStream.write(text),
  });
  cleanups.push(server.stop);
  const preview = await servePreview({
    exportDirectory,
    serverUrl: server.url,
  });
  cleanups.push(preview.stop);

  Object.assign(process.env, {
    E2E_PREVIEW_URL: `http://localhost:${preview.port}`,
    E2E_DATABASE_URL: database.url,
    E2E_AUDIO_DIRECTORY: server.audioDirectory,
    E2E_SERVER_LOG: logPath,
    E2E_LAST_MAIL: mailPath,
  });
}

module.exports = async function setUpRun() {
  const cleanups = [];
  async function tearDownRun() {
    for (const cleanUp of cleanups.reverse()) {
      await cleanUp();
    }
  }

  await fs.mkdir(RUN_DIRECTORY, { recursive: true });
  await fs.writeFile(MICROPHONE_PATH, createSpeechWav({ silenceSec: 1 }));
  try {
    if (!process.env.E2E_PREVIEW_URL) {
      await startStack(cleanups);
    }
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
};
