import { waitUntil } from '../dev/testing/waitUntil';
import { markRestored } from '../src/services/sync/syncTable';
import {
  createLinkedPair,
  createSyncPhone,
  failConnection,
  linkPhones,
  syncPhones,
} from './support/syncPhones';
import { startTestServer } from './support/testServer';

const HOUR_MS = 3600_000;

let server, a, b, journal, entry;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  ({ a, b, journal, entry } = await createLinkedPair(server));
});

async function expectBodiesOnBoth(bodies) {
  await syncPhones([a, b]);
  expect(await a.listBodies()).toEqual(bodies);
  expect(await b.listRecords()).toEqual(await a.listRecords());
}

const goOffline = () => Promise.all([a.goOffline(), b.goOffline()]);

describe('changes', () => {
  test('uploads a change without being asked', async () => {
    await a.editEntry(entry.id, 'second');
    await a.services.sync.waitUntilIdle();
    await b.sync();

    expect(await b.listBodies()).toEqual(['second']);
  });

  test('carries a move to the other phone', async () => {
    const work = await a.createJournal('Work');
    await a.services.entries.moveEntry(entry.id, work.id);
    await syncPhones([a, b]);

    expect(await b.listEntries(work.id)).toMatchObject([{ id: entry.id }]);
  });

  test('deletes a journal and its entries on the other phone', async () => {
    await a.services.journals.deleteJournal(journal.id);
    await syncPhones([a, b]);

    expect(await b.listRecords()).toEqual([]);
  });

  test('keeps no copy of a deleted journal once the deletion has synced', async () => {
    await a.services.journals.deleteJournal(journal.id);
    await syncPhones([a, b]);

    for (const { services } of [a, b]) {
      expect(
        await services.database.query('SELECT id FROM deleted_journals'),
      ).toEqual([]);
    }
  });

  test('holds a voice entry back until it has text', async () => {
    await a.goOffline();
    await a.services.transcriptions.stop();
    await a.recordMemo(journal.id);
    await syncPhones([a, b]);
    expect(await b.listBodies()).toEqual(['first']);

    const memo = (await a.listEntries(journal.id)).find(item => item.memo);
    await a.editEntry(memo.id, 'typed');
    await expectBodiesOnBoth(['first', 'typed']);
  });

  test('keeps fields that a later release adds through an edit elsewhere', async () => {
    const { id } = await a.writeEntry(journal.id, 'new', { mood: 'calm' });
    await syncPhones([a, b]);
    await b.editEntry(id, 'edited');
    await syncPhones([b, a]);

    expect(await a.listRecords('entry')).toContainEqual(
      expect.objectContaining({ body: 'edited', mood: 'calm' }),
    );
  });

  test('does not write when an open, unedited entry receives new text', async () => {
    const draft = b.services.drafts.openDraft({
      entry: await b.services.entries.getEntry(entry.id),
    });
    await a.editEntry(entry.id, 'new text');
    await syncPhones([a, b]);
    await waitUntil(() => draft.store.getState().body === 'new text');
    await draft.close();

    await expectBodiesOnBoth(['new text']);
    expect(b.listRequests('POST /sync/blobs')).toEqual([]);
  });

  test('transfers nothing in later rounds when a clock is an hour ahead', async () => {
    a.clock.setTime(a.clock.now() + HOUR_MS);
    await a.editEntry(entry.id, 'from the future');
    await syncPhones([a, b]);
    await b.editEntry(entry.id, 'from the present');
    await syncPhones([b, a]);
    a.traffic.requests.length = b.traffic.requests.length = 0;

    for (let round = 0; round < 10; round++) {
      await a.sync();
      await b.sync();
    }

    const requests = [...a.traffic.requests, ...b.traffic.requests];
    expect(
      requests.flatMap(({ body, reply }) => body?.blobs ?? reply.blobs ?? []),
    ).toEqual([]);
    await expectBodiesOnBoth(['from the present']);
  });
});

describe('conflicts', () => {
  test.each([
    ['the loser', () => [a, b]],
    ['the winner', () => [b, a]],
  ])(
    'keeps the lower version as one conflict copy when %s syncs first',
    async (_, getOrder) => {
      await goOffline();
      await a.editEntry(entry.id, 'one long edit');
      for (const body of ['short 1', 'short 2', 'short 3']) {
        await b.editEntry(entry.id, body);
      }
      await syncPhones(getOrder());

      await expectBodiesOnBoth(['one long edit', 'short 3']);
      expect((await a.services.entries.getEntry(entry.id)).body).toBe(
        'short 3',
      );
      expect(await a.listEntries(journal.id)).toContainEqual(
        expect.objectContaining({
          previewText: 'one long edit',
          isConflictCopy: true,
        }),
      );
    },
  );

  test('gives a tie of versions to the later edit', async () => {
    await goOffline();
    await b.editEntry(entry.id, 'earlier');
    a.clock.setTime(b.clock.now() + 1000);
    await a.editEntry(entry.id, 'later');
    await syncPhones([b, a]);

    expect((await b.services.entries.getEntry(entry.id)).body).toBe('later');
  });

  test('makes no copy when both phones write the same text', async () => {
    await goOffline();
    await a.editEntry(entry.id, 'same');
    await b.editEntry(entry.id, 'same');

    await expectBodiesOnBoth(['same']);
  });

  test('does not bring back a conflict copy that the user deleted', async () => {
    await goOffline();
    await b.editEntry(entry.id, 'loser');
    await b.sync();
    await a.editEntry(entry.id, 'draft');
    await a.editEntry(entry.id, 'winner');
    await a.sync();
    const items = await a.listEntries(journal.id);
    await a.services.entries.deleteEntry(
      items.find(item => item.isConflictCopy).id,
    );

    await expectBodiesOnBoth(['winner']);
  });

  test('keeps an edit that the deleting phone never saw', async () => {
    await goOffline();
    await a.editEntry(entry.id, 'about to be deleted');
    await a.services.entries.deleteEntry(entry.id);
    await b.editEntry(entry.id, 'unseen');

    await expectBodiesOnBoth(['unseen']);
  });

  test.each([
    ['deleting', () => [a, b]],
    ['writing', () => [b, a]],
  ])(
    'restores a deleted journal for unseen text when the %s phone syncs first',
    async (_, getOrder) => {
      await goOffline();
      await a.services.journals.deleteJournal(journal.id);
      await b.writeEntry(journal.id, 'unseen');
      await syncPhones(getOrder());

      await expectBodiesOnBoth(['unseen']);
      expect(await a.listJournalNames()).toEqual(['Personal']);
    },
  );

  test('keeps an untranscribed memo and its deleted journal', async () => {
    await b.services.transcriptions.stop();
    await b.recordMemo(journal.id);
    await a.services.journals.deleteJournal(journal.id);
    await syncPhones([a, b]);

    expect(await b.listEntries(journal.id)).toMatchObject([
      { memo: { hasAudio: true } },
    ]);
    expect(b.listLooseFiles()).toHaveLength(1);
    expect(await a.listJournalNames()).toEqual(['Personal']);
  });

  test('keeps the audio of an entry that the other phone deletes', async () => {
    await b.services.transcriptions.stop();
    await b.recordMemo(journal.id);
    const memo = (await b.listEntries(journal.id)).find(item => item.memo);
    await b.editEntry(memo.id, 'typed');
    await syncPhones([b, a]);
    await a.services.entries.deleteEntry(memo.id);
    await syncPhones([a, b]);

    expect(await b.services.entries.getEntry(memo.id)).toMatchObject({
      memo: { hasAudio: true },
    });
  });

  test('resolves a conflict that arises between the download and the upload', async () => {
    a.interceptOnce('POST /sync/blobs', async ({ send }) => {
      await b.editEntry(entry.id, 'from b');
      await b.sync();
      return send();
    });
    await a.editEntry(entry.id, 'from a');

    await expectBodiesOnBoth(['from a', 'from b']);
  });
});

describe('interrupted uploads', () => {
  async function editAndLoseReply(body) {
    a.interceptOnce('POST /sync/blobs', ({ send }) =>
      send().then(failConnection),
    );
    await a.editEntry(entry.id, body);
    await a.services.sync.waitUntilIdle();
  }

  test('has no conflict with its own write after a lost reply', async () => {
    await editAndLoseReply('stored');
    await a.editEntry(entry.id, 'edited again');

    await expectBodiesOnBoth(['edited again']);
  });

  test('has no conflict with an edit made on top of that write', async () => {
    await editAndLoseReply('stored');
    await b.sync();
    await b.editEntry(entry.id, 'continued');
    await b.sync();

    await expectBodiesOnBoth(['continued']);
  });

  test('uploads an edit made while the upload is in flight', async () => {
    a.interceptOnce('POST /sync/blobs', async ({ send }) => {
      await a.editEntry(entry.id, 'during the upload');
      return send();
    });
    await a.editEntry(entry.id, 'before the upload');
    await a.services.sync.waitUntilIdle();
    await b.sync();

    expect(await b.listBodies()).toEqual(['during the upload']);
  });
});

describe('unreadable records', () => {
  const damageEntry = phone =>
    phone.services.database.query(
      'UPDATE records SET ciphertext = zeroblob(80) WHERE id = ?',
      [entry.id],
    );

  test('never uploads one, and uploads the others', async () => {
    await a.goOffline();
    await a.editEntry(entry.id, 'damaged before its upload');
    await damageEntry(a);
    await a.writeEntry(journal.id, 'healthy');
    await syncPhones([a, b]);

    expect(await b.listBodies()).toEqual(['first', 'healthy']);
    expect(a.getSyncState()).toMatchObject({ blockedCount: 1 });
  });

  test('never rewrites one', async () => {
    await damageEntry(a);
    await b.editEntry(entry.id, 'second');
    await syncPhones([b, a]);

    expect(await a.services.entries.getEntry(entry.id)).toMatchObject({
      isUnreadable: true,
    });
  });
});

test('deletes an entry on a phone that returns after 31 days', async () => {
  const ownServer = await startTestServer();
  try {
    ({ a, b, entry } = await createLinkedPair(ownServer));
    await a.services.entries.deleteEntry(entry.id);
    await a.sync();
    const offsetSec = 31 * 24 * 3600;
    await ownServer.callDevRoute('post', '/clock', { offsetSec });
    [a, b].forEach(({ clock }) =>
      clock.setTime(clock.now() + offsetSec * 1000),
    );

    await expectBodiesOnBoth([]);
  } finally {
    await ownServer.stop();
  }
});

describe('a record restored with its history on a phone that links later', () => {
  let c;

  beforeEach(async () => {
    c = await createSyncPhone(server);
    const { database, recordStore } = c.services;
    await database.runTransaction(async transaction => {
      for (const record of [journal, entry]) {
        await recordStore.storeRecord(transaction, record);
        await markRestored(transaction, record.id);
      }
    });
  });

  test('is not uploaded when the server has the same change', async () => {
    await linkPhones(a, c);

    expect(c.listRequests('POST /sync/blobs')).toEqual([]);
  });

  test('gives way to a later edit, with no conflict copy', async () => {
    await a.editEntry(entry.id, 'rewritten');
    await linkPhones(a, c);

    await expectBodiesOnBoth(['rewritten']);
  });

  test('outlasts an earlier deletion', async () => {
    await a.services.journals.deleteJournal(journal.id);
    await linkPhones(a, c);

    await expectBodiesOnBoth(['first']);
    expect(await b.listJournalNames()).toEqual(['Personal']);
  });

  test('is deleted like any other once it has synced', async () => {
    await linkPhones(a, c);
    await a.services.entries.deleteEntry(entry.id);
    await syncPhones([a, c]);

    expect(await c.listBodies()).toEqual([]);
  });
});

test('passes an edit on to a third phone', async () => {
  const c = await createSyncPhone(server);
  await linkPhones(b, c);
  await c.editEntry(entry.id, 'from c');
  await c.sync();

  await expectBodiesOnBoth(['from c']);
});
