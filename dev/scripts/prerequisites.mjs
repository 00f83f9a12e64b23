import { once } from 'node:events';
import net from 'node:net';
import { RECOGNIZER_COMMAND } from '../speech-engine/recognizer.js';
import { findChromium } from '../stack/chromium.js';
import { getDatabaseUrl, runMaintenanceQuery } from '../stack/database.js';
import which from 'which';

function isInstalled(command) {
  return which.sync(command, { nothrow: true }) !== null;
}

async function findDatabaseProblem() {
  const url = URL.parse(getDatabaseUrl());
  if (!url) {
    return 'DATABASE_URL is not a URL such as postgres://USER@127.0.0.1:5432/hushleaf_dev.';
  }
  try {
    await runMaintenanceQuery('SELECT 1');
    return null;
  } catch (error) {
    return `PostgreSQL at ${url.host} is unavailable (${error.message || error.code}): start it or set DATABASE_URL.`;
  }
}

async function findPortProblem([variableName, port]) {
  try {
    const server = net.createServer().listen(port, '127.0.0.1');
    await once(server, 'listening');
    await once(server.close(), 'close');
    return null;
  } catch (error) {
    return `Port ${port} is unavailable (${error.code}): free it or set ${variableName}.`;
  }
}

/** Resolves to one line for each problem that prevents a start. */
export async function listProblems(ports) {
  const problems = await Promise.all([
    !isInstalled('cargo') && 'Rust is missing: cargo is not on PATH.',
    findDatabaseProblem(),
    ...Object.entries(ports).map(findPortProblem),
  ]);
  return problems.filter(Boolean);
}

export function hasRecognizer() {
  return isInstalled(RECOGNIZER_COMMAND);
}

/** Returns one line for each missing program that only one feature needs. */
export function listWarnings() {
  return [
    !hasRecognizer() &&
      !process.env.SPEECH_ENGINE_URL &&
      `PocketSphinx is missing: ${RECOGNIZER_COMMAND} is not on PATH, so transcription is unavailable.`,
    !findChromium() &&
      'Chromium is missing: it is not on PATH or at CHROMIUM_PATH, so the preview cannot export a PDF.',
  ].filter(Boolean);
}
