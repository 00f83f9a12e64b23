import fs from 'node:fs';
import * as fc from 'fast-check';
import { createSignedInPhone } from '../../../../dev/testing/phone';
import {
  changeRecord,
  createBackupBytes,
  importFile,
  listBodies,
  listRecords,
  restoreBytes,
  withPickedFile,
} from '../../../../dev/testing/transfer';

const FIXTURE = fs.readFileSync(`${__dirname}/fixtures/Journal.json`, 'utf8');
const FIXTURE_BODIES = [
  'Harbour walk\n\nCold wind (again). Coffee at 8!\n\n#travel',
  'วันนี้อากาศดี 今天很好 Ґанок 👩‍👩‍👧 déjà vu, mañana',
];
const creationDate = '2025-01-01T23:00:00Z';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

const importJson = (bytes, options) =>
  importFile(phone, { name: 'Journal.json', bytes }, options);
const importEntries = (entries, options) =>
  importJson(JSON.stringify({ entries }), options);

async function expectRefusal(bytes, expectedError) {
  await expect(importJson(bytes)).rejects.toMatchObject(expectedError);
  expect(await listRecords(phone, 'journal')).toEqual([]);
}

test('counts everything first and changes nothing', async () => {
  const plan = await withPickedFile(
    phone,
    { name: 'Journal.json', bytes: FIXTURE },
    phone.services.dayOneImport.planImport,
  );

  expect(plan).toMatchObject({
    journals: [{ name: 'Journal', newCount: 2 }],
    ...{
      newCount: 2,
      emptyCount: 1,
      photoCount: 2,
      audioCount: 1,
      otherCount: 1,
    },
  });
  expect(await listRecords(phone, 'journal')).toEqual([]);
});

test('keeps the date and time zone of each entry', async () => {
  await importJson(FIXTURE);
  expect(await listRecords(phone, 'entry')).toMatchObject([
    {
      localDate: '2025-05-27',
      utcOffsetMinutes: 720,
      createdAt: Date.parse('2025-05-26T20:00Z'),
    },
    { localDate: '2025-11-20', utcOffsetMinutes: 480 },
  ]);
});

test.each([
  ['as exported', FIXTURE],
  ['with a byte order mark', `\uFEFF${FIXTURE}`],
  ['with CRLF line ends', FIXTURE.replaceAll('\n', '\r\n')],
  ['with CRLF inside the text', FIXTURE.replaceAll('\\n', '\\r\\n')],
  ['with blank lines around it', `\n\n${FIXTURE}\n\n`],
  [
    'with escaped non-Latin text',
    FIXTURE.replace(
      /[^\0-~]/g,
      unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    ),
  ],
  [
    'without metadata',
    JSON.stringify({ entries: JSON.parse(FIXTURE).entries }),
  ],
])('reads the same text %s', async (_name, bytes) => {
  await importJson(bytes);
  expect(await listBodies(phone)).toEqual(FIXTURE_BODIES);
});

describe('importing again', () => {
  beforeEach(() => importJson(FIXTURE));

  test('adds nothing', async () => {
    expect(await importJson(FIXTURE)).toMatchObject({
      newCount: 0,
      existingCount: 2,
    });
    expect(await phone.services.journals.listJournals()).toMatchObject([
      { entryCount: 2 },
    ]);
  });

  test('adds nothing after a move to a phone with another key', async () => {
    const bytes = await createBackupBytes(phone);
    phone = await createSignedInPhone();
    await restoreBytes(phone, bytes);
    expect(await importJson(FIXTURE)).toMatchObject({ newCount: 0 });
  });

  test('keeps an edit made here', async () => {
    await changeRecord(phone, (await listRecords(phone, 'entry'))[0].id, {
      body: 'Edited',
    });
    await importJson(FIXTURE);
    expect(await listBodies(phone)).toEqual(['Edited', FIXTURE_BODIES[1]]);
  });

  test('adds, once, a text that has changed in Day One', async () => {
    const changedFixture = FIXTURE.replace('Cold wind', 'Warm wind');
    await importJson(changedFixture);
    await importJson(changedFixture);
    expect(await listBodies(phone)).toEqual([
      FIXTURE_BODIES[0],
      FIXTURE_BODIES[0].replace('Cold', 'Warm'),
      FIXTURE_BODIES[1],
    ]);
  });

  test('adds a later entry to the same journal', async () => {
    await importEntries([{ creationDate, text: 'Later' }]);
    expect(await phone.services.journals.listJournals()).toMatchObject([
      { entryCount: 3 },
    ]);
  });

  test('brings back a deleted journal', async () => {
    await phone.services.journals.deleteJournal(
      (await listRecords(phone, 'journal'))[0].id,
    );
    await importJson(FIXTURE);
    expect(await listBodies(phone)).toEqual(FIXTURE_BODIES);
  });
});

test.each([
  ['no id', undefined],
  ['one shared id', 'A'.repeat(32)],
])('imports entries with %s once each', async (_name, uuid) => {
  const entries = ['One', 'Two', 'Two'].map(text => ({
    uuid,
    creationDate,
    text,
  }));
  await importEntries(entries);
  await importEntries(entries);
  expect(await listBodies(phone)).toEqual(['One', 'Two']);
});

test.each([
  ['the location', { location: { timeZoneName: 'Asia/Tokyo' } }, 540],
  ['the date', { creationDate: '2025-01-01T23:00:00-03:30' }, -210],
])(
  'takes a missing time zone from %s',
  async (_name, fields, utcOffsetMinutes) => {
    await importEntries([{ creationDate, text: 'Text', ...fields }]);
    expect(await listRecords(phone, 'entry')).toMatchObject([
      { utcOffsetMinutes },
    ]);
  },
);

test.each([
  '2025-01-01 23:00:00Z',
  '2025-01-02T01:00:00+0200',
  '2025-01-01T23:00:00.000Z',
])('reads the date %s', async date => {
  await importEntries([{ creationDate: date, text: 'Text' }]);
  expect(await listRecords(phone, 'entry')).toMatchObject([
    { createdAt: Date.parse(creationDate) },
  ]);
});

test('reports the entries that take the time zone of the phone', async () => {
  const plan = await importEntries([
    { creationDate, text: 'No zone' },
    { creationDate, text: 'Unknown zone', timeZone: 'Mars/Olympus' },
  ]);
  expect(plan).toMatchObject({ newCount: 2, unknownZoneCount: 2 });
});

test('reads the rich text of an entry that has no Markdown', async () => {
  const contents = [
    { text: '2 * 3\n' },
    { embeddedObjects: [] },
    { text: '# six' },
  ];
  await importEntries([
    { creationDate, richText: JSON.stringify({ contents }) },
  ]);
  expect(await listBodies(phone)).toEqual(['2 * 3\n# six']);
});

test('continues a text past the length limit in following entries', async () => {
  const text = 'слово '.repeat(8000).trim();
  await importEntries([{ creationDate, text }]);
  const entries = await listRecords(phone, 'entry');
  expect([entries.length, entries.map(entry => entry.body).join('')]).toEqual([
    3,
    text,
  ]);
});

test('adds a journal above the plan limit as read-only', async () => {
  await phone.createJournal('Mine');
  await importJson(FIXTURE);
  expect(await phone.services.journals.listJournals()).toMatchObject([
    { name: 'Mine', isReadOnly: false },
    { name: 'Journal', isReadOnly: true },
  ]);
});

test('finishes a cancelled import without duplicates', async () => {
  const entries = Array.from({ length: 120 }, (_, index) => ({
    creationDate,
    text: `Entry ${index}`,
  }));
  const controller = new AbortController();
  phone.services.database.subscribe(() => controller.abort());
  await expect(
    importEntries(entries, { signal: controller.signal }),
  ).rejects.toMatchObject({
    code: 'cancelled',
  });

  expect(await importEntries(entries)).toMatchObject({
    existingCount: 50,
    newCount: 70,
  });
  expect(await phone.services.journals.listJournals()).toMatchObject([
    { entryCount: 120 },
  ]);
});

describe('refuses', () => {
  test.each([
    ['an empty file', '', 'import_foreign'],
    ['plain text', 'Date: 1 January', 'json_foreign'],
    ['UTF-16', Buffer.from(`\uFEFF${FIXTURE}`, 'utf16le'), 'json_foreign'],
    ['other JSON', '{"notes": []}', 'import_foreign'],
    ['entries that are not a list', '{"entries": {"a": {}}}', 'import_foreign'],
    ['a backup', 'HUSHLEAF....', 'import_is_backup'],
    ['a cut file', FIXTURE.slice(0, -20), 'json_damaged'],
    ['two files joined', FIXTURE + FIXTURE, 'json_damaged'],
    [
      'Latin-1 text',
      Buffer.from('{"entries": [{"text": "déjà vu"}]}', 'latin1'),
      'json_damaged',
    ],
    ['deep nesting', `{"entries": ${'['.repeat(100_000)}`, 'entry_too_large'],
    [
      'a huge entry',
      `{"entries": [{"text": "${'a'.repeat(5e6)}"}]}`,
      'entry_too_large',
    ],
  ])('%s', (_name, bytes, code) => expectRefusal(bytes, { code }));

  test.each([
    undefined,
    '01/02/2025',
    '2025-01-01T10:00:00',
    '2025-02-30T10:00:00Z',
  ])('the date %s, naming its entry', date => {
    const entries = [
      { creationDate, text: 'Valid' },
      { creationDate: date, text: 'Invalid' },
    ];
    return expectRefusal(JSON.stringify({ entries }), {
      code: 'entry_date_invalid',
      details: { fileName: 'Journal.json', number: 2 },
    });
  });

  test('an import that the phone has no room for', () => {
    phone.adapters.files.freeByteCount = 0;
    return expectRefusal(FIXTURE, { code: 'storage_full' });
  });
});

test('imports an entry of any shape or names what is wrong with it', async () => {
  const fieldNames = [
    'text',
    'richText',
    'tags',
    'uuid',
    'timeZone',
    'location',
    'photos',
    'hushleaf',
  ];
  const fields = fc.dictionary(
    fc.constantFrom(...fieldNames),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const entry = fc.oneof(
    fc.jsonValue(),
    fields.map(values => ({ creationDate, ...values })),
  );
  await fc.assert(
    fc.asyncProperty(entry, value =>
      importEntries([value]).then(
        () => true,
        error =>
          ['entry_date_invalid', 'entry_text_invalid'].includes(error.code),
      ),
    ),
    { seed: 1, numRuns: 300 },
  );
});
