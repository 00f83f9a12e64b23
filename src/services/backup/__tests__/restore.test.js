import fs from 'node:fs';
import * as fc from 'fast-check';
import { createSignedInPhone } from '../../../../dev/testing/phone';
import {
  changeRecord,
  createBackupBytes,
  damageRecord,
  listBodies,
  listRecords,
  RECOVERY_CODE,
  restoreBytes,
  withPickedFile,
  writeSummary,
} from '../../../../dev/testing/transfer';
import { listMemos } from '../../recording/memoTable';
import { getPeriod } from '../../summaries/periods';

let source;
let target;
let journal;

beforeEach(async () => {
  source = await createSignedInPhone({ plan: 'pro' });
  target = await createSignedInPhone({ plan: 'free' });
  journal = await source.createJournal('Travel');
});

const transferBackup = async (from = source, to = target) =>
  restoreBytes(to, await createBackupBytes(from));

const listContents = async (phone, recordType) =>
  (await listRecords(phone, recordType)).map(record => ({
    ...record,
    version: null,
    updatedAt: null,
    writerVersions: null,
  }));

describe('on a fresh install', () => {
  test('restores any text with every field, unknown ones included', async () => {
    const text = fc.string({ unit: 'binary' });
    for (const body of await fc.sample(text, { seed: 1, numRuns: 120 })) {
      await source.writeEntry(journal.id, body, {
        mood: 'calm',
        utcOffsetMinutes: 345,
      });
    }

    await transferBackup();

    expect(await listContents(target, 'entry')).toEqual(
      await listContents(source, 'entry'),
    );
    expect(await listContents(target, 'journal')).toEqual(
      await listContents(source, 'journal'),
    );
  });

  test('does not bring back what was deleted before the backup', async () => {
    const entry = await source.writeEntry(journal.id, 'Deleted');
    await source.services.entries.deleteEntry(entry.id);
    await transferBackup();
    expect(await listBodies(target)).toEqual([]);
  });

  test('gives a home to the entries of an unreadable journal', async () => {
    await source.writeEntry(journal.id, 'Kept');
    await damageRecord(source, journal.id);
    await transferBackup();
    expect(await target.services.journals.listJournals()).toMatchObject([
      { entryCount: 1 },
    ]);
  });

  test('makes the arriving journal read-only, not the one in use', async () => {
    await target.clock.advance(60_000);
    await target.createJournal('Mine');

    await transferBackup();

    expect(await target.services.journals.listJournals()).toMatchObject([
      { name: 'Mine', isReadOnly: false },
      { name: 'Travel', isReadOnly: true },
    ]);
  });

  test('finishes a cancelled restore without duplicates', async () => {
    for (let index = 0; index < 12; index++) {
      await source.writeEntry(journal.id, `${index}`.repeat(9000));
    }
    const bytes = await createBackupBytes(source);
    const controller = new AbortController();
    target.services.database.subscribe(() => controller.abort());
    await expect(
      restoreBytes(target, bytes, { signal: controller.signal }),
    ).rejects.toMatchObject({
      code: 'cancelled',
    });

    const result = await restoreBytes(target, bytes);

    expect(result.unchangedCount).toBeGreaterThan(0);
    expect(await listBodies(target)).toEqual(await listBodies(source));
  });
});

describe('over existing entries', () => {
  let entry;

  beforeEach(async () => {
    entry = await source.writeEntry(journal.id, 'First text');
    await transferBackup();
  });

  test('adds nothing the second time', async () => {
    expect(await transferBackup()).toMatchObject({
      journalCount: 0,
      entryCount: 0,
      unchangedCount: 1,
    });
  });

  test('keeps text that is newer than the backup', async () => {
    await changeRecord(target, entry.id, { body: 'Newer' });
    await transferBackup();
    expect(await listBodies(target)).toEqual(['Newer']);
  });

  test('follows the edits of each later backup', async () => {
    for (const body of ['Second', 'Third']) {
      await changeRecord(source, entry.id, { body });
      await transferBackup();
    }
    expect(await listBodies(target)).toEqual(['Third']);
  });

  test('keeps newer text when a restored copy is backed up and returns', async () => {
    await changeRecord(source, entry.id, { body: 'Newer' });
    await transferBackup(target, source);
    expect(await listBodies(source)).toEqual(['Newer']);
  });

  test('keeps both texts, once each, when both phones edited', async () => {
    await changeRecord(target, entry.id, { body: 'Edited here' });
    await changeRecord(source, entry.id, { body: 'Draft' });
    await changeRecord(source, entry.id, { body: 'Edited there' });

    const results = [await transferBackup(), await transferBackup()];

    expect(results.map(result => result.copyCount)).toEqual([1, 0]);
    expect(await listBodies(target)).toEqual(['Edited here', 'Edited there']);
  });

  test('brings back a deleted journal with its entries', async () => {
    await target.services.journals.deleteJournal(journal.id);
    await transferBackup();
    expect(await target.services.journals.listJournals()).toMatchObject([
      { name: 'Travel', entryCount: 1 },
    ]);
  });

  test('keeps the newer name of a journal', async () => {
    await changeRecord(target, journal.id, { name: 'Trips' });
    await transferBackup();
    expect(await listRecords(target, 'journal')).toMatchObject([
      { name: 'Trips' },
    ]);
  });

  test('adds the text of an unreadable entry beside it', async () => {
    await damageRecord(target, entry.id);
    await transferBackup();
    expect(await listBodies(target)).toEqual(['First text', undefined]);
  });
});

describe('over a deletion', () => {
  let entry;
  let olderBytes;
  let newerBytes;

  beforeEach(async () => {
    entry = await source.writeEntry(journal.id, 'Monday.');
    olderBytes = await createBackupBytes(source);
    await changeRecord(source, entry.id, { body: 'Tuesday, really.' });
    newerBytes = await createBackupBytes(source);
    await source.services.journals.deleteJournal(journal.id);
  });

  test('takes the text of a newer backup after an older one', async () => {
    await restoreBytes(source, olderBytes);
    await restoreBytes(source, newerBytes);
    expect(await listBodies(source)).toEqual(['Tuesday, really.']);
  });

  test('keeps the text of a newer backup after an older one', async () => {
    await restoreBytes(source, newerBytes);
    await restoreBytes(source, olderBytes);
    expect(await listBodies(source)).toEqual(['Tuesday, really.']);
  });

  test('keeps both texts when the older one was edited in between', async () => {
    await restoreBytes(source, olderBytes);
    await changeRecord(source, entry.id, { body: 'Edited' });
    await restoreBytes(source, newerBytes);
    expect(await listBodies(source)).toEqual(['Edited', 'Tuesday, really.']);
  });

  test('keeps an edit when the same backup is restored again', async () => {
    await restoreBytes(source, olderBytes);
    await changeRecord(source, entry.id, { body: 'Edited' });
    await restoreBytes(source, olderBytes);
    expect(await listBodies(source)).toEqual(['Edited']);
  });

  test('does not carry the older text over the newer on another phone', async () => {
    await restoreBytes(target, newerBytes);
    await restoreBytes(source, olderBytes);
    await transferBackup();
    expect(await listBodies(target)).toEqual(['Tuesday, really.']);
  });
});

describe('summaries', () => {
  const day = getPeriod('daily', '2026-01-06');
  const week = getPeriod('weekly', '2026-01-06');

  test('get the ids of the new key, also as sources', async () => {
    const daily = await writeSummary(source, journal.id, {
      period: day,
      body: 'Day',
    });
    await source.clock.advance(1);
    await writeSummary(source, journal.id, {
      period: week,
      body: 'Week',
      sourceIds: [daily.id],
    });

    await transferBackup();

    const dailyId = target.services.keyring.deriveId(
      'summary',
      journal.id,
      'daily',
      day.startDate,
    );
    expect(await listRecords(target, 'summary')).toMatchObject([
      { id: dailyId },
      { sourceIds: [dailyId] },
    ]);
  });

  test.each([
    ['the backup', 2, 'There'],
    ['this phone', 0, 'Here'],
  ])(
    'stay one to a period when %s has the newer',
    async (_name, createdAt, body) => {
      await writeSummary(source, journal.id, {
        period: day,
        body: 'There',
        createdAt,
      });
      await writeSummary(target, journal.id, {
        period: day,
        body: 'Here',
        createdAt: 1,
      });

      await transferBackup();

      expect(await listRecords(target, 'summary')).toMatchObject([{ body }]);
    },
  );
});

describe('a recording without a transcript', () => {
  const audio = Buffer.alloc(300_000, 'spoken words');

  function transcribeMemo(memo) {
    const { api, transcriber } = source.services;
    api.transcriptions.createTranscription = async () => ({
      text: 'Transcript',
      language: 'en',
    });
    return transcriber.transcribeMemo(memo);
  }

  beforeEach(async () => {
    await source.services.transcriptions.stop();
    await target.services.transcriptions.stop();
    await source.recordMemo(journal.id, { bytes: audio });
  });

  test('arrives with its audio, queued for transcription', async () => {
    await transferBackup();

    const [memo] = await listMemos(target.services.database);
    expect(memo).toMatchObject({ status: 'pending_upload', durationMs: 5000 });
    const restored = await target.services.audioStore.withPlaintextCopy(
      memo,
      fs.readFileSync,
    );
    expect(restored.equals(audio)).toBe(true);
  });

  test('leaves no plaintext audio on either phone', async () => {
    await transferBackup();
    for (const phone of [source, target]) {
      expect(phone.readStoredBytes().includes('spoken words')).toBe(false);
    }
  });

  test('does not return once it has been transcribed', async () => {
    const bytes = await createBackupBytes(source);
    const [memo] = await listMemos(source.services.database);
    await transcribeMemo(memo);

    expect(await restoreBytes(source, bytes)).toMatchObject({
      memoCount: 0,
      unchangedCount: 1,
    });
  });

  test('is backed up as its transcript if that arrives meanwhile', async () => {
    const { audioStore } = source.services;
    jest
      .spyOn(audioStore, 'createPlaintextCopy')
      .mockImplementationOnce(async memo => {
        await transcribeMemo(memo);
        return audioStore.createPlaintextCopy(memo);
      });

    await transferBackup();

    expect(await listRecords(target, 'entry')).toMatchObject([
      { body: 'Transcript', durationSec: 5 },
    ]);
  });

  test('counts as left out when its audio is damaged', async () => {
    fs.truncateSync(source.listLooseFiles()[0], 1000);
    expect(
      await source.services.backup.exportBackup(RECOVERY_CODE),
    ).toMatchObject({
      memoCount: 0,
      omittedCount: 1,
    });
  });
});

describe('with the key missing', () => {
  let bytes;

  beforeEach(async () => {
    await source.writeEntry(journal.id, 'Backed up');
    bytes = await createBackupBytes(source);
    source.adapters.keychain.items.clear();
    source.adapters.network.setOnline(false);
    await source.launch();
  });

  const eraseAndRestore = fileBytes =>
    withPickedFile(source, { bytes: fileBytes }, file =>
      source.services.restore.eraseAndRestore({ file, code: RECOVERY_CODE }),
    );

  test('restores offline, and the journals open after sign-in', async () => {
    await eraseAndRestore(bytes);
    expect(source.listLooseFiles()).toEqual([]);

    source.adapters.network.setOnline(true);
    await (await source.launch()).session.signIn();

    expect(await source.listEntries(journal.id)).toMatchObject([
      { previewText: 'Backed up' },
    ]);
  });

  test('erases nothing for a file that is damaged at its end', async () => {
    await expect(eraseAndRestore(bytes.subarray(0, -1))).rejects.toMatchObject({
      code: 'backup_damaged',
    });

    const { session } = await source.launch();
    expect(session.store.getState().status).toBe('keyMissing');
  });
});
