import { randomBytes } from 'node:crypto';
import { createLinkedPair, syncPhones } from './support/syncPhones';
import { startTestServer } from './support/testServer';

let server, a, b, journal, entry;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  ({ a, b, journal, entry } = await createLinkedPair(server));
});

const createRandomBase64 = byteCount =>
  randomBytes(byteCount).toString('base64');

async function readServerBlob(id) {
  const { blobs } = await a.services.api.sync.listBlobs({});
  return blobs.find(blob => blob.id === id);
}

/** Syncs `b` through a server that rewrites the blobs of its next page. */
function syncWithTampering(changeBlobs) {
  b.interceptOnce('GET /sync/blobs', async ({ send }) => {
    const page = await send();
    return { ...page, blobs: changeBlobs(page.blobs) };
  });
  return b.sync();
}

const FORGERIES = {
  'a corrupted ciphertext': blob => ({
    ...blob,
    ciphertext: createRandomBase64(200),
  }),
  'an empty ciphertext': blob => ({ ...blob, ciphertext: '' }),
  'a short nonce': blob => ({ ...blob, nonce: createRandomBase64(3) }),
  'a raised version': blob => ({ ...blob, version: blob.version + 5 }),
  'another record type': blob => ({ ...blob, recordType: 'summary' }),
  'an unknown record type': blob => ({ ...blob, recordType: 'photo' }),
  'a deleted flag': blob => ({ ...blob, deleted: true }),
  'a forged tombstone': blob => ({
    ...blob,
    deleted: true,
    version: blob.version + 1,
    ciphertext: createRandomBase64(60),
  }),
  'a value that is not a blob': () => null,
};

test.each(Object.entries(FORGERIES))(
  'keeps the local record and syncs the rest after %s',
  async (_, forge) => {
    const forgery = forge(await readServerBlob(entry.id));
    const recordsBefore = await b.listRecords();
    const added = await a.writeEntry(journal.id, 'healthy');
    await a.sync();

    await syncWithTampering(blobs => [forgery, ...blobs]);

    const records = await b.listRecords();
    expect(records.filter(({ id }) => id !== added.id)).toEqual(recordsBefore);
    expect(records).toContainEqual(added);
    expect(b.getSyncState().status).toBe('synced');
  },
);

test('rejects blobs whose ids are swapped', async () => {
  const other = await a.writeEntry(journal.id, 'other');
  await syncPhones([a, b]);
  const first = await readServerBlob(entry.id);
  const second = await readServerBlob(other.id);
  const recordsBefore = await b.listRecords();

  await syncWithTampering(() => [
    { ...first, id: second.id },
    { ...second, id: first.id },
  ]);

  expect(await b.listRecords()).toEqual(recordsBefore);
});

test("rejects another record's tombstone", async () => {
  const other = await a.writeEntry(journal.id, 'other');
  await a.services.entries.deleteEntry(other.id);
  await syncPhones([a, b]);
  const tombstone = await readServerBlob(other.id);

  await syncWithTampering(() => [{ ...tombstone, id: entry.id }]);

  expect(await b.listBodies()).toEqual(['first']);
});

describe('a replayed version', () => {
  let replay;

  beforeEach(async () => {
    replay = { ...(await readServerBlob(entry.id)), sequence: 999 };
  });

  test('does not undo an edit', async () => {
    await a.editEntry(entry.id, 'second');
    await syncPhones([a, b]);
    await syncWithTampering(() => [replay]);

    expect(await b.listBodies()).toEqual(['second']);
  });

  test('does not undo an edit in the same page', async () => {
    await a.editEntry(entry.id, 'second');
    await a.sync();
    await syncWithTampering(blobs => [...blobs, replay]);

    expect(await b.listBodies()).toEqual(['second']);
  });

  test('does not revive a deleted entry', async () => {
    await a.services.entries.deleteEntry(entry.id);
    await syncPhones([a, b]);
    await syncWithTampering(() => [replay]);

    expect(await b.listBodies()).toEqual([]);
  });

  test('ends in a failure, not a loop, if every page repeats it', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await a.editEntry(entry.id, 'second');
    await syncPhones([a, b]);
    b.intercept('GET /sync/blobs', async ({ send }) => ({
      ...(await send()),
      blobs: [replay],
    }));
    await b.sync();

    expect(b.getSyncState().errorCode).toBe('sync_incomplete');
  });
});

test('does not let a replayed tombstone delete a revived entry', async () => {
  await b.goOffline();
  await a.services.entries.deleteEntry(entry.id);
  await a.sync();
  const tombstone = await readServerBlob(entry.id);
  await b.editEntry(entry.id, 'revived');
  await b.sync();

  await syncWithTampering(() => [tombstone]);

  expect(await b.listBodies()).toEqual(['revived']);
});

test('reports a blob that it cannot read, and fetches it on a retry', async () => {
  await a.writeEntry(journal.id, 'second');
  await a.sync();
  await syncWithTampering(blobs => blobs.map(FORGERIES['a raised version']));
  expect(b.getSyncState().blockedCount).toBe(1);

  await b.services.sync.rereadServerCopy();

  expect(await b.listBodies()).toEqual(['first', 'second']);
  expect(b.getSyncState().blockedCount).toBe(0);
});

describe('a forged blob in the database', () => {
  async function storeForgery(forge) {
    const blob = await readServerBlob(entry.id);
    await a.services.api.sync.writeBlobs({
      blobs: [{ ...forge(blob), baseSequence: blob.sequence }],
    });
  }

  test('is replaced by the local record', async () => {
    const { ciphertext } = await readServerBlob(entry.id);
    await storeForgery(FORGERIES['a corrupted ciphertext']);
    await b.sync();

    expect(await readServerBlob(entry.id)).toMatchObject({ ciphertext });
  });

  test('blocks only its own record when it cannot be replaced', async () => {
    await storeForgery(FORGERIES['a forged tombstone']);
    await b.writeEntry(journal.id, 'healthy');
    await syncPhones([b, a]);

    expect(await a.listBodies()).toEqual(['first', 'healthy']);
    expect(b.getSyncState()).toMatchObject({
      status: 'synced',
      blockedCount: 1,
    });
  });
});

test('shows entries whose journal is withheld, and later its real name', async () => {
  const work = await a.createJournal('Work');
  await a.writeEntry(work.id, 'at work');
  await a.sync();
  await syncWithTampering(blobs => blobs.filter(blob => blob.id !== work.id));
  expect(await b.listEntries(work.id)).toHaveLength(1);

  await syncPhones([b, a]);

  expect(await a.listJournalNames()).toEqual(['Personal', 'Work']);
  expect(await b.listJournalNames()).toEqual(['Personal', 'Work']);
});
