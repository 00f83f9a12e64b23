const { expect, test } = require('./fixtures');
const { restoreBackup } = require('./support/backup');
const { readPdfInfo, readPdfPages } = require('./support/pdf');

async function writeJournal(phone, entries) {
  await phone.signIn({ plan: 'pro' });
  const journal = await phone.createJournal({ name: 'Work' });
  await phone.controls.writeEntries(journal.id, entries);
}

async function openExport(phone) {
  await phone.tapButton('Settings');
  await phone.tapButton(/^Export PDF/);
  await expect(phone.getText(/ pages$/)).toBeVisible();
}

async function exportPdf(phone) {
  await phone.tapButton('Export PDF');
  const file = await phone.saveSharedFile();
  return { ...file, pages: readPdfPages(file.path) };
}

const FIVE_ENTRIES = [1, 2, 3, 4, 5].map(day => ({
  body: `Entry number ${day}`,
  createdAt: `2026-03-0${day}T12:00Z`,
}));

test('shares a PDF with five dated entries, and then deletes it', async ({
  openPhone,
}) => {
  const phone = await openPhone({ timeZone: 'UTC' });
  await writeJournal(phone, FIVE_ENTRIES);
  await openExport(phone);

  const { name, path, pages } = await exportPdf(phone);

  expect(name).toBe('Work.pdf');
  expect(readPdfInfo(path)).toMatch(/Page size: +612 x 792/);
  expect(pages).toHaveLength(2);
  expect(pages[1].match(/March \d, 2026|Entry number \d/g)).toEqual(
    [1, 2, 3, 4, 5].flatMap(day => [
      `March ${day}, 2026`,
      `Entry number ${day}`,
    ]),
  );
  await expect.poll(() => phone.controls.listFilePaths()).toEqual([]);
});

test('exports only the chosen dates', async ({ openPhone }) => {
  const phone = await openPhone({ timeZone: 'UTC' });
  await writeJournal(phone, FIVE_ENTRIES);
  await openExport(phone);
  await phone.page.getByLabel('From', { exact: true }).fill('2026-03-04');
  await expect(phone.getText('2 entries')).toBeVisible();

  const { pages } = await exportPdf(phone);

  expect(pages.join().match(/number \d/g)).toEqual(['number 4', 'number 5']);
});

test('prints every script, and markup as text', async ({ openPhone }) => {
  const phone = await openPhone();
  await writeJournal(phone, [{ body: 'วันนี้อากาศดี 今天很好 Ґанок 👩‍👩‍👧 <b>&' }]);
  await openExport(phone);

  const text = (await exportPdf(phone)).pages[1].replace(/\s/g, '');

  for (const part of ['อากาศ', '今天很好', 'Ґанок', '👩', '<b>&']) {
    expect(text).toContain(part);
  }
});

test('prints every line of the longest entry, with no blank page', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const lines = Array.from({ length: 380 }, (_, index) =>
    `Line-${index} of a long day.`.padEnd(49, 'o'),
  );
  const body = [...lines, 'x'.repeat(800)].join('\n').padEnd(20_000, '\n');
  await writeJournal(phone, [{ body }]);
  await openExport(phone);

  const { pages } = await exportPdf(phone);

  expect(pages.join('\n').match(/Line-.*/g)).toEqual(lines);
  expect(pages.slice(1).join().match(/x/g)).toHaveLength(800);
  expect(pages.filter(page => page.trim() === '')).toEqual([]);
});

test('dates an entry from Auckland 27 May in Los Angeles', async ({
  openPhone,
}) => {
  const auckland = await openPhone({ name: 'a', timeZone: 'Pacific/Auckland' });
  await writeJournal(auckland, [
    { body: 'Morning', createdAt: '2025-05-27T08:00+12:00' },
  ]);
  const code = await auckland.services.backup.generateCode();
  const [backup] = await Promise.all([
    auckland.saveSharedFile(),
    auckland.services.backup.exportBackup(code),
  ]);
  const phone = await openPhone({ name: 'b', timeZone: 'America/Los_Angeles' });
  await phone.signIn({ plan: 'pro' });
  await restoreBackup(phone, { ...backup, code });
  await openExport(phone);

  const { pages } = await exportPdf(phone);

  expect(pages[1]).toMatch(/Tuesday, May 27, 2025\s+8 ?: ?0 ?0\s*A ?M/);
});
