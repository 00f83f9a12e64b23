import { createSignedInPhone } from '../../../../dev/testing/phone';
import {
  createCancellingOptions,
  damageRecord,
  getSharedFile,
  writeSummary,
} from '../../../../dev/testing/transfer';
import { getPeriod } from '../../summaries/periods';

async function setUp({ plan = 'pro', name } = {}) {
  const phone = await createSignedInPhone({ plan });
  const { id: journalId } = await phone.createJournal(name);
  return {
    phone,
    journalId,
    writeEntry: (localDate, body) =>
      phone.writeEntry(journalId, body, {
        localDate,
        createdAt: Date.parse(`${localDate}T12:00Z`),
        utcOffsetMinutes: 0,
      }),
    /** The stand-in for the PDF library stores the HTML itself. */
    async exportHtml(request, options) {
      await phone.services.pdfExport.exportPdf(
        { journalId, ...request },
        options,
      );
      return getSharedFile(phone).bytes.toString();
    },
  };
}

const JANUARY = { startDate: '2026-01-01', endDate: '2026-01-31' };

test('prints entries oldest first under one heading a day', async () => {
  const { writeEntry, exportHtml } = await setUp();
  await writeEntry('2026-01-06', 'Later');
  await writeEntry('2026-01-05', 'Earlier');
  await writeEntry('2026-01-05', 'Earlier');

  const texts = (await exportHtml()).match(/\w+day, January \d|Earlier|Later/g);

  expect(texts).toEqual([
    'Monday, January 5',
    'Earlier',
    'Earlier',
    'Tuesday, January 6',
    'Later',
  ]);
});

test('prints every entry of a journal that is longer than a database page', async () => {
  const { writeEntry, exportHtml } = await setUp();
  for (let index = 0; index < 120; index++) {
    await writeEntry('2026-01-05', `entry-${index}`);
  }

  const bodies = (await exportHtml()).match(/entry-\d+/g);

  expect([bodies.length, new Set(bodies).size]).toEqual([120, 120]);
});

test('includes both ends of the range and nothing outside it', async () => {
  const { writeEntry, exportHtml } = await setUp();
  for (const date of ['2025-12-31', '2026-01-01', '2026-01-31', '2026-02-01']) {
    await writeEntry(date, `on ${date}`);
  }

  const html = await exportHtml({ range: JANUARY });

  expect(html.match(/on \d{4}[\d-]+/g)).toEqual([
    'on 2026-01-01',
    'on 2026-01-31',
  ]);
});

test('dates an entry by the place where it was written', async () => {
  const { phone, journalId, exportHtml } = await setUp();
  await phone.writeEntry(journalId, 'Auckland', {
    createdAt: Date.parse('2025-05-27T08:00+12:00'),
    localDate: '2025-05-27',
    utcOffsetMinutes: 720,
  });

  expect(await exportHtml()).toMatch(/Tuesday, May 27, 2025.*8:00\sAM/);
});

test('keeps markup in a name or an entry as text', async () => {
  const { writeEntry, exportHtml } = await setUp({
    name: '</title><img src=x>',
  });
  await writeEntry('2026-01-05', '<script>alert(1)</script> & more');

  const html = await exportHtml();

  expect(html).not.toMatch(/<script|<img/);
  expect(html).toContain('&lt;script&gt;alert(1)&lt;/script&gt; &amp; more');
});

test('writes its own text in the language of the interface', async () => {
  const { phone, writeEntry, exportHtml } = await setUp();
  await writeEntry('2026-01-05', 'Text');
  await phone.services.settings.update({ language: 'uk' });

  expect(await exportHtml()).toMatch(/1 запис<.*Понеділок, 5 січня 2026/s);
});

test('marks an unreadable entry in its place', async () => {
  const { phone, writeEntry, exportHtml } = await setUp();
  await damageRecord(phone, (await writeEntry('2026-01-05', 'Lost')).id);

  expect(await exportHtml()).toContain('This text couldn’t be decrypted.');
});

describe('summaries', () => {
  async function setUpSummaries() {
    const context = await setUp();
    const { phone, journalId, writeEntry } = context;
    await writeEntry('2026-01-05', 'First');
    await writeEntry('2026-02-01', 'Private');
    for (const [date, body] of [
      ['2026-01-05', 'early week'],
      ['2026-01-26', 'late week'],
    ]) {
      await writeSummary(phone, journalId, {
        period: getPeriod('weekly', date),
        body,
      });
    }
    return context;
  }

  test('are left out unless requested', async () => {
    const { exportHtml } = await setUpSummaries();
    expect(await exportHtml()).not.toMatch(/\w+ week</);
  });

  test('follow the entries when requested', async () => {
    const { exportHtml } = await setUpSummaries();
    expect(await exportHtml({ hasSummaries: true })).toMatch(
      /Private.*early week.*late week/s,
    );
  });

  test('never tell of an entry outside the range', async () => {
    const { exportHtml } = await setUpSummaries();
    const html = await exportHtml({ hasSummaries: true, range: JANUARY });
    expect(html.match(/\w+ week</g)).toEqual(['early week<']);
  });
});

test.each([
  ['US', 612, 792],
  ['MX', 612, 792],
  ['FR', 595, 842],
])('uses the paper of region %s', async (region, pageWidth, pageHeight) => {
  const { phone, writeEntry, exportHtml } = await setUp();
  await writeEntry('2026-01-05', 'Text');
  phone.adapters.locale.getRegion = () => region;
  const createFile = jest.spyOn(phone.adapters.pdf, 'createFile');

  await exportHtml();

  expect(createFile.mock.calls[0][0]).toMatchObject({ pageWidth, pageHeight });
});

test('names the file after the journal, without its path separators', async () => {
  const { phone, writeEntry, exportHtml } = await setUp({
    name: '../Work/Life',
  });
  await writeEntry('2026-01-05', 'Text');

  await exportHtml();

  expect(getSharedFile(phone).path).toMatch(
    /temporary\/[\w-]+\/Work Life\.pdf$/,
  );
});

describe('leaves no file behind', () => {
  test('after sharing', async () => {
    const { phone, writeEntry, exportHtml } = await setUp();
    await writeEntry('2026-01-05', 'Text');
    await exportHtml();
    expect(phone.listLooseFiles()).toEqual([]);
  });

  test('when the share sheet fails', async () => {
    const { phone, writeEntry, exportHtml } = await setUp();
    await writeEntry('2026-01-05', 'Text');
    phone.adapters.shareSheet.shareFile = () =>
      Promise.reject(new Error('No window'));
    await expect(exportHtml()).rejects.toThrow('No window');
    expect(phone.listLooseFiles()).toEqual([]);
  });

  test('when cancelled while the system prints', async () => {
    const { phone, writeEntry, exportHtml } = await setUp();
    await writeEntry('2026-01-05', 'Text');
    const { signal, onProgress: cancel } = createCancellingOptions();
    const { createFile } = phone.adapters.pdf;
    phone.adapters.pdf.createFile = input => createFile(input).finally(cancel);
    await expect(exportHtml({}, { signal })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect([phone.listLooseFiles(), getSharedFile(phone)]).toEqual([
      [],
      undefined,
    ]);
  });
});

test('needs Pro', async () => {
  const { writeEntry, exportHtml } = await setUp({ plan: 'comfort' });
  await writeEntry('2026-01-05', 'Text');
  await expect(exportHtml()).rejects.toMatchObject({ code: 'plan_required' });
});

test('refuses an empty range', async () => {
  const { exportHtml } = await setUp();
  await expect(exportHtml()).rejects.toMatchObject({
    code: 'nothing_to_export',
  });
});

test('refuses a range that is too large to print', async () => {
  const { phone, writeEntry, exportHtml } = await setUp();
  await writeEntry('2026-01-05', 'Text');
  await phone.services.database.query(
    "UPDATE records SET ciphertext = zeroblob(9000000) WHERE record_type = 'entry'",
  );
  await expect(exportHtml()).rejects.toMatchObject({ code: 'pdf_too_large' });
});
