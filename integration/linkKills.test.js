import fs from 'node:fs';
import { disposePhones } from '../dev/testing/phone';
import { listMemos } from '../src/services/recording/memoTable';
import {
  createSyncPhone,
  finishLink,
  getInvitation,
  getJoining,
  scanCode,
  showCode,
  syncPhones,
  writeEntries,
} from './support/syncPhones';
import { startTestServer } from './support/testServer';

/** More than one batch of the key migration. */
const OWN_ENTRY_COUNT = 55;
const AUDIO = Buffer.alloc(4000, 'audio');
const WRITE_METHODS = {
  keychain: ['setItem', 'removeItem'],
  settingsStorage: ['setItem'],
  files: ['writeBytes', 'appendBytes', 'remove'],
};

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/**
 * Kills `phone` just after its `stepNumber`th lasting effect: a write to the
 * keychain, settings or a file, a commit, or a request that changes the server.
 */
async function killAfterStep(phone, stepNumber) {
  const { adapters } = phone;
  let remainingCount = Infinity;
  let onKilled;
  const killed = new Promise(resolve => {
    onKilled = resolve;
  });

  const countStep =
    (call, isStep = () => true) =>
    async (...args) => {
      const result = await call(...args);
      if (isStep(...args) && --remainingCount === 0) {
        phone.kill();
        onKilled('killed');
      }
      return result;
    };

  for (const [name, methods] of Object.entries(WRITE_METHODS)) {
    for (const method of methods) {
      adapters[name][method] = countStep(adapters[name][method]);
    }
  }
  const openDatabase = adapters.database.open;
  adapters.database.open = async () => {
    const connection = await openDatabase();
    const execute = countStep(connection.execute, sql => sql === 'COMMIT');
    return { ...connection, execute };
  };
  phone.traffic.interceptor = countStep(
    request => request.send(),
    request => !request.route.startsWith('GET'),
  );
  await phone.launch();
  await phone.services.account.waitUntilIdle();
  await phone.services.transcriptions.waitUntilIdle();
  remainingCount = stepNumber;
  return {
    killed,
    cancelKill() {
      remainingCount = Infinity;
    },
  };
}

async function createPhones() {
  const a = await createSyncPhone(server, { plan: 'pro' });
  const b = await createSyncPhone(server);
  await a.writeEntry((await a.createJournal('Work')).id, 'written on a');
  const journal = await b.createJournal('Dreams');
  await writeEntries(b, journal.id, OWN_ENTRY_COUNT);
  await b.services.transcriptions.stop();
  await b.recordMemo(journal.id, { bytes: AUDIO });
  // A failed memo waits for the user, so it is still there after the link.
  await b.services.database.query("UPDATE memos SET status = 'failed'");
  return { a, b };
}

/** Does what the two screens still ask of the user, which may be nothing. */
async function continueLink(a, b) {
  await finishLink(a, b);
  if (
    getJoining(b).status === 'idle' &&
    b.getAccount().id !== a.getAccount().id
  ) {
    await scanCode(b, getInvitation(a).qrText ?? (await showCode(a)));
    await finishLink(a, b);
  }
  await syncPhones([a, b]);
}

async function describeResult(a, b) {
  const [memo] = await listMemos(b.services.database);
  const audio = await b.services.audioStore.withPlaintextCopy(memo, path =>
    fs.readFileSync(path),
  );
  const countTexts = async phone =>
    (await phone.listBodies()).filter(Boolean).length;
  return {
    journalNames: [await a.listJournalNames(), await b.listJournalNames()],
    textCounts: [await countTexts(a), await countTexts(b)],
    statuses: [a.getSyncState().status, b.getSyncState().status],
    hasAudio: audio.includes(AUDIO),
    fileCount: b.listLooseFiles().length,
    keyIds: b.services.keyring.listKeyIds(),
  };
}

test.each([
  ['old', 'a', 6],
  ['new', 'b', 20],
])(
  'finishes the link after a kill of the %s phone at each step',
  async (_, phoneName, minStepCount) => {
    let stepNumber = 0;
    let outcome;
    do {
      stepNumber += 1;
      const phones = await createPhones();
      const { a, b } = phones;
      const { killed, cancelKill } = await killAfterStep(
        phones[phoneName],
        stepNumber,
      );
      outcome = await Promise.race([killed, continueLink(a, b)]);
      cancelKill();
      if (outcome === 'killed') {
        await phones[phoneName].launch();
        await continueLink(a, b);
      }

      expect({ stepNumber, ...(await describeResult(a, b)) }).toEqual({
        stepNumber,
        journalNames: Array(2).fill(['Dreams', 'Work']),
        textCounts: Array(2).fill(OWN_ENTRY_COUNT + 1),
        statuses: Array(2).fill('synced'),
        hasAudio: true,
        fileCount: 1,
        keyIds: a.services.keyring.listKeyIds(),
      });
      disposePhones();
    } while (outcome === 'killed');

    expect(stepNumber).toBeGreaterThan(minStepCount);
  },
  600_000,
);
