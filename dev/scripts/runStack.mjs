import { startSpeechEngine } from '../speech-engine/server.js';
import { getDatabaseUrl } from '../stack/database.js';
import { startPhoneMetro, startPreviewMetro } from '../stack/metro.js';
import { buildServer, startServer } from '../stack/server.js';
import { hasRecognizer, listProblems, listWarnings } from './prerequisites.mjs';

const ports = {
  SERVER_PORT: Number(process.env.SERVER_PORT ?? 3000),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8082),
};
const runningServices = [];
let isStopping = false;

function createLogger(name) {
  return text =>
    text
      .split('\n')
      .filter(line => line.trim())
      .forEach(line => console.log(`[${name}] ${line}`));
}

async function stopStack(exitCode) {
  if (!isStopping) {
    isStopping = true;
    await Promise.all(runningServices.map(service => service.stop()));
    process.exit(exitCode);
  }
}

async function startService(name, start, options) {
  const service = await start({ ...options, onOutput: createLogger(name) });
  runningServices.push(service);
  service.exited?.then(() => {
    if (!isStopping) {
      console.error(`${name} exited; stopping the other processes.`);
      stopStack(1);
    }
  });
  return service.url;
}

async function startServices() {
  const binaryPath = await buildServer();
  let engineUrl = process.env.SPEECH_ENGINE_URL;
  if (!engineUrl && hasRecognizer()) {
    engineUrl = await startService('speech', startSpeechEngine);
  }
  const serverUrl = await startService('server', startServer, {
    binaryPath,
    databaseUrl: getDatabaseUrl(),
    host: process.env.SERVER_HOST,
    port: ports.SERVER_PORT,
    environment: { SPEECH_ENGINE_URL: engineUrl },
  });
  const metroUrl = await startService('metro', startPhoneMetro, {
    port: ports.METRO_PORT,
  });
  const previewUrl = await startService('preview', startPreviewMetro, {
    port: ports.PREVIEW_PORT,
    serverUrl: `http://127.0.0.1:${ports.SERVER_PORT}`,
  });

  console.log(`
Hushleaf is running. Press Ctrl-C to stop.

  Browser preview   ${previewUrl}
  Server            ${serverUrl}
  Speech engine     ${engineUrl ?? 'none'}
  Metro for iPhone  ${metroUrl}
`);
  listWarnings().forEach(warning => console.warn(warning));
}

export async function runStack() {
  const problems = await listProblems(ports);
  if (problems.length > 0) {
    problems.forEach(problem => console.error(problem));
    process.exit(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopStack(0));
  }
  try {
    await startServices();
  } catch (error) {
    console.error(error.message);
    await stopStack(1);
  }
}
