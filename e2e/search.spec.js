const { expect, test } = require('./fixtures');
const { NOW, generateSummary, prepareJournal } = require('./support/summaries');

const ENTRIES = {
  '2025-08-02': 'Breakfast at the Café Lune.',
  '2025-10-20': 'Met Ana at the cafe after work.',
  '2025-10-21': 'ฉันชอบกินข้าวเช้า',
};

async function searchFor(phone, query) {
  await phone.tapButton('Search');
  await phone.page.getByRole('textbox').pressSequentially(query);
}

const getResults = phone => phone.page.getByRole('button', { name: / · / });

test('finds entries offline, newest first, whatever their case and accents', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await prepareJournal(phone, ENTRIES, { plan: 'free' });
  await phone.controls.setConditions({ isOnline: false });

  await searchFor(phone, 'CAFE');

  await expect(getResults(phone)).toHaveText([/Met Ana/, /Café Lune/]);
  await expect(phone.getText('Café', { exact: true })).toBeVisible();
});

test('finds a Thai word inside a sentence', async ({ openPhone }) => {
  const phone = await openPhone();
  await prepareJournal(phone, ENTRIES);

  await searchFor(phone, 'ข้าว');

  await expect(getResults(phone)).toHaveText([/ฉันชอบกินข้าวเช้า/]);
});

test('opens a summary from the results', async ({ openPhone }) => {
  const phone = await openPhone();
  const { journalId } = await prepareJournal(phone, ENTRIES);
  await generateSummary(phone, journalId, 'daily', '2025-10-20');
  await searchFor(phone, 'ana');

  await phone.tapButton(/Daily summary/);

  await expect(phone.getText('Built from 1 entry')).toBeVisible();
});

test('shows an edit made from a result on the way back', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await prepareJournal(phone, ENTRIES);
  await searchFor(phone, 'cafe');
  await phone.tapButton(/Met Ana/);

  await expect(phone.page.getByRole('textbox')).toHaveValue(
    ENTRIES['2025-10-20'],
  );
  await phone.page.getByRole('textbox').fill('Met Ana at the park.');
  await phone.tapButton('Back');

  await expect(getResults(phone)).toHaveText([/Café Lune/]);
});

test('leaves no readable text in storage', async ({ openPhone }) => {
  const phone = await openPhone();
  await prepareJournal(phone, ENTRIES);

  await searchFor(phone, 'breakfast');

  await expect(phone.getText('1 result')).toBeVisible();
  expect(
    await phone.services.database.query('SELECT month FROM search_blocks'),
  ).toHaveLength(2);
  expect(await phone.controls.dumpStoredText()).not.toMatch(/breakfast/i);
});

test('draws only the visible part of a long result list', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { journalId } = await prepareJournal(phone, {});
  const entries = Array.from({ length: 400 }, (_, index) => ({
    body: `Morning walk number ${index}`,
    createdAt: NOW - index * 24 * 3600_000,
  }));
  await phone.controls.writeEntries(journalId, entries);

  await searchFor(phone, 'morning walk');

  await expect(phone.getText('400 results')).toBeVisible();
  await expect(getResults(phone).first()).toContainText('number 0');
  expect(await getResults(phone).count()).toBeLessThan(50);
});
