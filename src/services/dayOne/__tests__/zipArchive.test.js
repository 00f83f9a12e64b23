import fs from 'node:fs';
import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createSignedInPhone } from '../../../../dev/testing/phone';
import {
  importFile,
  listBodies,
  withPickedFile,
} from '../../../../dev/testing/transfer';

const CENTRAL_SIGNATURE = 'PK\x01\x02';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone({ plan: 'pro' });
});

const createJson = text =>
  strToU8(
    JSON.stringify({
      entries: [{ creationDate: '2025-01-01T10:00:00Z', text }],
    }),
  );
const createZip = (members, options) => Buffer.from(zipSync(members, options));
const importZip = bytes => importFile(phone, { name: 'Export.zip', bytes });
const planZip = bytes =>
  withPickedFile(phone, { bytes }, phone.services.dayOneImport.planImport);
const listNames = async () =>
  (await phone.services.journals.listJournals()).map(({ name }) => name);

test.each([0, 6])(
  'imports each JSON file as a journal, at compression level %d',
  async level => {
    await importZip(
      createZip(
        { 'Work.json': createJson('One'), 'Мечты.json': createJson('Two') },
        { level },
      ),
    );
    expect([await listNames(), await listBodies(phone)]).toEqual([
      ['Work', 'Мечты'],
      ['One', 'Two'],
    ]);
  },
);

test('reads an export that Finder has compressed again', async () => {
  const litter = Uint8Array.of(0, 5, 22, 7);
  await importZip(
    createZip({
      [`Export/${'Été'.normalize('NFD')}.json`]: createJson('One'),
      'Export/.DS_Store': litter,
      'Export/._Work.json': litter,
      '__MACOSX/Export/._Été.json': litter,
    }),
  );
  expect(await listNames()).toEqual(['Été']);
});

test('reads a ZIP64 archive', async () => {
  await importZip(fs.readFileSync(`${__dirname}/fixtures/zip64.zip`));
  expect(await listBodies(phone)).toHaveLength(2);
});

test('does not read the photos', async () => {
  const bytes = createZip(
    {
      'photos/large.jpeg': new Uint8Array(20_000_000),
      'Work.json': createJson('One'),
    },
    { level: 0 },
  );
  const readBytes = jest.spyOn(phone.adapters.files, 'readBytes');

  await planZip(bytes);

  const byteCount = readBytes.mock.calls.reduce(
    (total, [, range]) => total + range.length,
    0,
  );
  expect(byteCount).toBeLessThan(2_000_000);
});

describe('refuses', () => {
  const createValidZip = () =>
    createZip({ 'Work.json': createJson('Some words') });
  const createBomb = () =>
    createZip({ 'Work.json': new Uint8Array(20_000_000).fill(32) });

  function changeCentralField(bytes, offset, value) {
    bytes.writeUInt32LE(value, bytes.lastIndexOf(CENTRAL_SIGNATURE) + offset);
    return bytes;
  }

  function createManyJournals() {
    const members = Array.from({ length: 1001 }, (_, index) => [
      `${index}.json`,
      createJson('A'),
    ]);
    return createZip(Object.fromEntries(members));
  }

  test.each([
    ['a ZIP bomb', createBomb, 'import_too_large'],
    [
      'a ZIP bomb that understates its size',
      () => changeCentralField(createBomb(), 24, 1000),
      'archive_damaged',
    ],
    ['more than 1,000 journals', createManyJournals, 'import_too_large'],
    [
      'a cut archive',
      () => createValidZip().subarray(0, -30),
      'archive_damaged',
    ],
    [
      'a wrong checksum',
      () => changeCentralField(createValidZip(), 16, 1),
      'archive_damaged',
    ],
    [
      'a password',
      () => changeCentralField(createValidZip(), 8, 1),
      'archive_unsupported',
    ],
    [
      'an archive without JSON',
      () => createZip({ 'Journal.txt': strToU8('Text') }),
      'import_foreign',
    ],
  ])('%s', async (_name, createBytes, code) => {
    await expect(importZip(createBytes())).rejects.toMatchObject({ code });
    expect(await listNames()).toEqual([]);
  });
});

test('reads an archive with any changed byte correctly, or names a cause', async () => {
  const bytes = createZip({
    'Work.json': createJson('One'),
    'Home.json': createJson('Two'),
  });
  const offsets = fc.nat(bytes.length - 1);
  // Nothing in a ZIP file protects the names, which select the members.
  const isName = offset =>
    ['Work.json', 'Home.json'].some(name => {
      const index = offset - bytes.lastIndexOf(name);
      return index >= 0 && index < name.length;
    });
  await fc.assert(
    fc.asyncProperty(
      offsets.filter(offset => !isName(offset)),
      fc.integer({ min: 1, max: 255 }),
      (offset, addend) => {
        const changedBytes = Buffer.from(bytes);
        changedBytes[offset] += addend;
        return planZip(changedBytes).then(
          plan => plan.newCount === 2,
          error => error.name === 'AppError',
        );
      },
    ),
    { seed: 1, numRuns: 600 },
  );
});
