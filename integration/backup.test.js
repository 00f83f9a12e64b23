import fs from 'node:fs';
import {
  createBackupBytes,
  importFile,
  restoreBytes,
} from '../dev/testing/transfer';
import {
  createLinkedPair,
  createSyncPhone,
  linkPhones,
  syncPhones,
} from './support/syncPhones';
import { startTestServer } from './support/testServer';

const DAY_ONE_PATH = `${__dirname}/../src/services/dayOne/__tests__/fixtures/Journal.json`;

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function expectSynced(phones, bodies) {
  await syncPhones(phones);
  for (const phone of phones) {
    expect(await phone.listBodies()).toEqual(bodies);
    expect(await phone.listJournalNames()).toEqual(['Personal']);
  }
}

/** Two linked phones and a backup of them. */
async function createBackedUpPair() {
  const pair = await createLinkedPair(server);
  return { ...pair, bytes: await createBackupBytes(pair.a) };
}

test('keeps every restored entry after a deletion that has synced', async () => {
  const { a, b, journal, bytes } = await createBackedUpPair();
  await a.services.journals.deleteJournal(journal.id);
  await syncPhones([a, b]);

  await restoreBytes(a, bytes);

  await expectSynced([a, b], ['first']);
});

test('keeps entries restored on a phone that has not seen their deletion', async () => {
  const { a, b, journal, bytes } = await createBackedUpPair();
  await a.services.journals.deleteJournal(journal.id);
  await syncPhones([a, b]);
  const newPhone = await createSyncPhone(server);

  await restoreBytes(newPhone, bytes);
  await linkPhones(a, newPhone);

  await expectSynced([a, b, newPhone], ['first']);
});

test('adds no duplicate when a restored phone is linked', async () => {
  const { a, bytes } = await createBackedUpPair();
  const newPhone = await createSyncPhone(server);

  await restoreBytes(newPhone, bytes);
  await linkPhones(a, newPhone);

  await expectSynced([a, newPhone], ['first']);
});

test('does not replace a later edit on a linked phone', async () => {
  const { a, entry, bytes } = await createBackedUpPair();
  await a.editEntry(entry.id, 'rewritten');
  const newPhone = await createSyncPhone(server);

  await restoreBytes(newPhone, bytes);
  await linkPhones(a, newPhone);

  await expectSynced([a, newPhone], ['rewritten']);
});

test('syncs a deletion made after the restore', async () => {
  const { a, b, entry, bytes } = await createBackedUpPair();
  await a.services.entries.deleteEntry(entry.id);
  await restoreBytes(a, bytes);
  await syncPhones([a, b]);

  await b.services.entries.deleteEntry(entry.id);

  await expectSynced([a, b], []);
});

test('syncs imported entries, which a linked phone then does not import again', async () => {
  const { a, b } = await createLinkedPair(server);
  const file = { name: 'Personal.json', bytes: fs.readFileSync(DAY_ONE_PATH) };
  await importFile(a, file);
  await syncPhones([a, b]);

  expect(await importFile(b, file)).toMatchObject({
    newCount: 0,
    existingCount: 2,
  });
});
