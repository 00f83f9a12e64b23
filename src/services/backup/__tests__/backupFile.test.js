import fs from 'node:fs';
import CRC32 from 'crc-32';
import * as fc from 'fast-check';
import { createSignedInPhone } from '../../../../dev/testing/phone';
import {
  createBackupBytes,
  createCancellingOptions,
  damageRecord,
  getSharedFile,
  listBodies,
  listRecords,
  RECOVERY_CODE,
  restoreBytes,
} from '../../../../dev/testing/transfer';

const HEADER_BYTES = 80;

/** A phone whose backup has several frames. */
async function createSourcePhone() {
  const phone = await createSignedInPhone();
  const journal = await phone.createJournal('Secret name');
  for (let index = 0; index < 8; index++) {
    await phone.writeEntry(journal.id, `secret word ${index} `.repeat(1300));
  }
  return phone;
}

function splitFrames(bytes) {
  const frames = [];
  for (let offset = HEADER_BYTES; offset < bytes.length;) {
    frames.push(
      bytes.subarray(offset, offset + 4 + bytes.readUInt32BE(offset)),
    );
    offset += frames.at(-1).length;
  }
  return { header: bytes.subarray(0, HEADER_BYTES), frames };
}

describe('writing', () => {
  test('holds no journal text in the clear', async () => {
    const bytes = await createBackupBytes(await createSourcePhone());
    expect(bytes.toString('latin1')).not.toMatch(/secret|entry|journal/i);
  });

  test('leaves no file behind', async () => {
    const phone = await createSourcePhone();
    await createBackupBytes(phone);
    expect(phone.listLooseFiles()).toEqual([]);
  });

  test('shares and leaves nothing when cancelled', async () => {
    const phone = await createSourcePhone();
    await expect(
      phone.services.backup.exportBackup(
        RECOVERY_CODE,
        createCancellingOptions(),
      ),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect([phone.listLooseFiles(), getSharedFile(phone)]).toEqual([
      [],
      undefined,
    ]);
  });

  test('names a full disk as the cause', async () => {
    const phone = await createSourcePhone();
    phone.adapters.files.freeByteCount = 0;
    phone.adapters.files.appendBytes = () =>
      Promise.reject(new Error('ENOSPC'));
    await expect(createBackupBytes(phone)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });

  test('does not share a file that fails to read back', async () => {
    const phone = await createSourcePhone();
    const { appendBytes } = phone.adapters.files;
    phone.adapters.files.appendBytes = (path, bytes) =>
      appendBytes(path, bytes.subarray(0, 4096));
    await expect(createBackupBytes(phone)).rejects.toMatchObject({
      code: 'backup_damaged',
    });
    expect(getSharedFile(phone)).toBeUndefined();
  });

  test('counts an unreadable record as left out', async () => {
    const phone = await createSourcePhone();
    await damageRecord(phone, (await listRecords(phone, 'entry'))[0].id);
    expect(
      await phone.services.backup.exportBackup(RECOVERY_CODE),
    ).toMatchObject({
      entryCount: 7,
      omittedCount: 1,
    });
  });

  test('remembers the code of a saved backup', async () => {
    const phone = await createSourcePhone();
    await createBackupBytes(phone);
    expect(await phone.services.backup.getLastCode()).toBe(RECOVERY_CODE);
  });

  test('records no backup when the share sheet is dismissed', async () => {
    const phone = await createSourcePhone();
    const { backup } = phone.services;
    phone.adapters.shareSheet.shareFile = async () => false;
    await backup.exportBackup(RECOVERY_CODE);
    expect([
      await backup.getLastCode(),
      await backup.getLastBackupDate(),
    ]).toEqual([null, null]);
  });
});

describe('reading', () => {
  let bytes;
  let phone;

  beforeEach(async () => {
    bytes = await createBackupBytes(await createSourcePhone());
    phone = await createSignedInPhone();
  });

  /** Resolves to the error code, after checking that the phone is unchanged. */
  async function expectRefusal(fileBytes, options) {
    const error = await restoreBytes(phone, fileBytes, options).catch(
      reason => reason,
    );
    expect(
      await phone.services.database.query('SELECT id FROM records'),
    ).toEqual([]);
    expect(phone.listLooseFiles()).toEqual([]);
    return error.code;
  }

  test('refuses a wrong code', async () => {
    const code = RECOVERY_CODE.replace('H', 'J');
    expect(await expectRefusal(bytes, { code })).toBe('recovery_code_wrong');
  });

  test('refuses a code of the wrong length', async () => {
    expect(await expectRefusal(bytes, { code: 'H7K2M' })).toBe(
      'recovery_code_length',
    );
  });

  test.each(['', 'PK\x03\x04', '{"entries": []}'])(
    'refuses the foreign file %j',
    async text => {
      expect(await expectRefusal(Buffer.from(text))).toBe('backup_foreign');
    },
  );

  test('refuses a later format version', async () => {
    bytes.writeUInt32BE(2, 8);
    bytes.writeInt32BE(CRC32.buf(bytes.subarray(0, 76)), 76);
    expect(await expectRefusal(bytes)).toBe('backup_too_new');
  });

  test('refuses a backup that the phone has no room for', async () => {
    phone.adapters.files.freeByteCount = bytes.length;
    expect(await expectRefusal(bytes)).toBe('storage_full');
  });

  test.each([
    ['lacks its last frame', frames => frames.slice(0, -1)],
    ['lacks a middle frame', frames => frames.toSpliced(1, 1)],
    [
      'has swapped frames',
      ([first, second, ...rest]) => [second, first, ...rest],
    ],
    ['has trailing bytes', frames => [...frames, Buffer.from('\n')]],
    ['has no frames', () => []],
  ])('refuses a file that %s', async (_name, changeFrames) => {
    const { header, frames } = splitFrames(bytes);
    const changedBytes = Buffer.concat([header, ...changeFrames(frames)]);
    expect(await expectRefusal(changedBytes)).toBe('backup_damaged');
  });

  const createOffsets = () =>
    fc.oneof(
      fc.integer({ min: 8, max: 100 }),
      fc.integer({ min: 8, max: bytes.length - 1 }),
    );

  test('reports any changed byte as damage, never as a wrong code', async () => {
    await fc.assert(
      fc.asyncProperty(
        createOffsets(),
        fc.integer({ min: 1, max: 255 }),
        async (offset, addend) => {
          const changedBytes = Buffer.from(bytes);
          changedBytes[offset] += addend;
          return (await expectRefusal(changedBytes)) === 'backup_damaged';
        },
      ),
      { seed: 1, numRuns: 150 },
    );
  });

  test('reports a cut at any length as damage', async () => {
    await fc.assert(
      fc.asyncProperty(
        createOffsets(),
        async length =>
          (await expectRefusal(bytes.subarray(0, length))) === 'backup_damaged',
      ),
      { seed: 1 },
    );
  });
});

test('restores the pinned file of format version 1', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.network.setOnline(false);
  const bytes = fs.readFileSync(`${__dirname}/fixtures/version1.hushleaf`);

  const result = await restoreBytes(phone, bytes);

  expect(result).toMatchObject({
    journalCount: 1,
    entryCount: 2,
    summaryCount: 1,
    memoCount: 1,
  });
  expect(await listBodies(phone)).toEqual(['', 'วันนี้อากาศดี 今天很好 Ґанок']);
});
