import {
  openTestJournal,
  replaceMasterKey,
} from '../../../../dev/testing/journalDriver';

let journal;
let phone;

beforeEach(async () => {
  journal = await openTestJournal();
  phone = journal.phone;
});

async function findBodies(query, options) {
  const { matches } = await phone.services.search.findMatches({
    query,
    ...options,
  });
  return matches.map(match => match.body);
}

async function listCachedMonths() {
  const rows = await phone.services.database.query(
    'SELECT month FROM search_blocks ORDER BY month',
  );
  return rows.map(row => row.month);
}

describe('results', () => {
  test('include entries and summaries, newest first', async () => {
    await journal.writeEntry('2026-03-01', 'river in March');
    await journal.writeEntry('2027-01-05', 'river in January');
    await journal.writeEntry('2027-01-06', 'a lake');
    await journal.summarize('daily', '2026-03-01');

    expect(await findBodies('river')).toEqual([
      'river in January',
      'About: river in March',
      'river in March',
    ]);
  });

  test('hold only the entry that has both Chinese words', async () => {
    await journal.writeEntry('2027-01-05', '你好 再见');
    await journal.writeEntry('2027-01-05', '你好');

    expect(await findBodies('你好 再见')).toEqual(['你好 再见']);
  });

  test('follow the journal filter', async () => {
    const { id: journalId } = await phone.createJournal('Work');
    await journal.writeEntry('2027-01-05', 'note at home');
    await journal.writeEntry('2027-01-05', 'note at work', { journalId });

    expect(await findBodies('note', { journalId })).toEqual(['note at work']);
  });

  test('are empty for a blank query', async () => {
    await journal.writeEntry('2027-01-05', 'two words');

    expect(await findBodies(' \u3000')).toEqual([]);
  });

  test('leave out an unreadable record', async () => {
    await journal.damageRecord(
      (await journal.writeEntry('2027-01-06', 'note damaged')).id,
    );
    await journal.writeEntry('2027-01-05', 'note intact');

    expect(await findBodies('note')).toEqual(['note intact']);
  });

  test('begin to arrive before older months are read', async () => {
    await journal.writeEntry('2026-12-05', 'note old');
    await journal.writeEntry('2027-01-05', 'note new');
    const decryptRow = jest.spyOn(phone.services.recordStore, 'decryptRow');
    const decryptedCounts = [];

    await findBodies('note', {
      onProgress: () => decryptedCounts.push(decryptRow.mock.calls.length),
    });

    expect(decryptedCounts).toEqual([1, 2]);
  });

  test('stop when the search is cancelled', async () => {
    await journal.writeEntry('2026-12-05', 'note old');
    await journal.writeEntry('2027-01-05', 'note new');
    const controller = new AbortController();

    await expect(
      findBodies('note', {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(await listCachedMonths()).toEqual(['2027-01']);
  });

  test('are complete and in order for a month of several blocks', async () => {
    const bodies = Array.from(
      { length: 60 },
      (_, index) => `note ${index} ${'x'.repeat(5000)}`,
    );
    for (const [index, body] of bodies.entries()) {
      await journal.writeEntry('2027-01-31', body, { createdAt: 1000 - index });
    }

    expect(await findBodies('note')).toEqual(bodies);
    expect(await listCachedMonths()).toHaveLength(3);
    await phone.launch();
    expect(await findBodies('note')).toEqual(bodies);
  });
});

describe('the cache', () => {
  let entry;

  beforeEach(async () => {
    await journal.writeEntry('2026-12-05', 'December');
    entry = await journal.writeEntry('2027-01-05', 'A secret Walk');
    await phone.services.search.preloadBlocks();
  });

  test('holds no readable text', async () => {
    expect(await listCachedMonths()).toEqual(['2026-12', '2027-01']);
    expect(phone.readStoredBytes().includes('secret')).toBe(false);
  });

  test('answers after a restart without the record cipher', async () => {
    await phone.launch();
    const decryptRow = jest.spyOn(phone.services.recordStore, 'decryptRow');

    expect(await findBodies('walk')).toEqual(['A secret Walk']);
    expect(decryptRow).not.toHaveBeenCalled();
  });

  test.each([
    [
      'a new entry',
      () => journal.writeEntry('2027-01-06', 'Walk two'),
      ['Walk two', 'A secret Walk'],
    ],
    [
      'an edit',
      () => journal.updateRecord(entry, { body: 'A long walk' }),
      ['A long walk'],
    ],
    ['a delete', () => phone.services.entries.deleteEntry(entry.id), []],
    [
      'a removed row',
      () =>
        phone.services.database.runTransaction(transaction =>
          phone.services.recordStore.removeRow(transaction, entry.id),
        ),
      [],
    ],
    [
      'a move',
      async () =>
        phone.services.entries.moveEntry(
          entry.id,
          (await phone.createJournal('Work')).id,
        ),
      [],
    ],
  ])(
    'drops only the written month after %s',
    async (_name, write, expectedBodies) => {
      await write();

      expect(await listCachedMonths()).toEqual(['2026-12']);
      expect(
        await findBodies('walk', { journalId: journal.journalId }),
      ).toEqual(expectedBodies);
    },
  );

  test('drops every month when the master key changes', async () => {
    await replaceMasterKey(phone.services);

    expect(await listCachedMonths()).toEqual([]);
    expect(await findBodies('walk')).toEqual(['A secret Walk']);
  });

  test('rebuilds a damaged block', async () => {
    await phone.services.database.query(
      'UPDATE search_blocks SET ciphertext = zeroblob(80)',
    );
    await phone.launch();

    expect(await findBodies('walk')).toEqual(['A secret Walk']);
  });

  test('does not store a block that a write made stale during its rebuild', async () => {
    const { recordStore, search } = phone.services;
    await journal.updateRecord(entry, { body: 'First walk' });
    const { decryptRow } = recordStore;
    let concurrentWrite;
    jest.spyOn(recordStore, 'decryptRow').mockImplementationOnce(row => {
      concurrentWrite = journal.updateRecord(entry, { body: 'Second walk' });
      return decryptRow(row);
    });

    await search.preloadBlocks();
    await concurrentWrite;

    expect(await listCachedMonths()).toEqual(['2026-12']);
    expect(await findBodies('walk')).toEqual(['Second walk']);
  });

  test('keeps nothing in memory from an erased phone', async () => {
    const { session } = phone.services;
    await session.eraseDevice();
    await session.signIn();
    const { id: journalId } = await phone.createJournal();
    await journal.writeEntry('2027-01-05', 'Another walk', { journalId });

    expect(await findBodies('walk')).toEqual(['Another walk']);
  });
});
