import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { JOURNAL_COLORS } from '../../src/constants/journalStyles';
import { createServices } from '../../src/services/createServices';
import { createFakeApi } from '../api.fake';
import { createAppProcess } from './appProcess';
import { createNodeDatabase } from './nodeStorage';
import { createTestAdapters } from './testAdapters';
import { createTestClock } from './testClock';

const openPhones = new Set();

const createSilentSocket = () =>
  Object.assign(new EventTarget(), { send() {}, close() {} });

function listFilePaths(directory) {
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(item => item.isFile())
    .map(item => path.join(item.parentPath, item.name));
}

/**
 * A simulated phone with real SQLite and files. It talks to the server at
 * `serverUrl`, or else to `phone.api`, an in-memory fake on `plan`.
 */
export function createPhone({
  serverUrl,
  plan,
  clock = createTestClock(),
  createDatabase = createNodeDatabase,
  adapters: overrides,
} = {}) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'hushleaf-phone-'));
  const api = serverUrl ? null : createFakeApi({ clock, plan });
  const adapters = {
    ...createTestAdapters({ directory, clock, createDatabase }),
    serverUrl: serverUrl ?? 'https://server.invalid',
    transport: serverUrl
      ? { httpAdapter: 'http', createWebSocket: url => new WebSocket(url) }
      : { httpAdapter: api.httpAdapter, createWebSocket: createSilentSocket },
    ...overrides,
  };
  let appProcess = null;

  const phone = {
    adapters,
    api,
    clock,
    services: null,

    kill: () => appProcess?.kill(),

    /** Kills the running app, and returns the adapters for a new run of it. */
    startProcess() {
      phone.kill();
      appProcess = createAppProcess(adapters);
      return appProcess.adapters;
    },

    async launch() {
      phone.services = createServices(phone.startProcess());
      await phone.services.session.start();
      return phone.services;
    },

    /** Audio and temporary files: everything on disk but the database. */
    listLooseFiles: () =>
      listFilePaths(directory).filter(
        filePath => !filePath.startsWith(adapters.database.path),
      ),

    readStoredBytes: () =>
      Buffer.concat([
        ...listFilePaths(directory).map(filePath => fs.readFileSync(filePath)),
        Buffer.from(
          [
            ...adapters.settingsStorage.items,
            ...adapters.keychain.items,
          ].join(),
        ),
      ]),

    createJournal: (name = 'Personal') =>
      phone.services.journals.createJournal({
        name,
        icon: 'leaf',
        color: JOURNAL_COLORS.blue,
      }),

    /** Saves a text entry dated now, unless `fields` say otherwise. */
    writeEntry(journalId, body, fields) {
      const { database, entryWriter } = phone.services;
      const entry = entryWriter.buildEntry({ journalId, kind: 'text' });
      return database.runTransaction(transaction =>
        entryWriter.saveEntry(transaction, { ...entry, body, ...fields }),
      );
    },

    async recordMemo(journalId, { durationMs = 5000, bytes } = {}) {
      await phone.services.recording.start(journalId);
      adapters.recorder.captureAudio(durationMs, bytes);
      await phone.services.recording.stop();
    },

    listEntries: async journalId =>
      (await phone.services.entries.listEntries({ journalId })).items,

    dispose() {
      phone.kill();
      fs.rmSync(directory, { recursive: true, force: true });
      openPhones.delete(phone);
    },
  };
  openPhones.add(phone);
  return phone;
}

export async function createSignedInPhone(options) {
  const phone = createPhone(options);
  const { session, account } = await phone.launch();
  await session.signIn();
  await account.waitUntilIdle();
  return phone;
}

export function disposePhones() {
  [...openPhones].forEach(phone => phone.dispose());
}
