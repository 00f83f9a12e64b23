const { expect, test } = require('./fixtures');
const {
  generateSummary,
  jumpToDate,
  prepareJournal,
} = require('./support/summaries');

const ENTRIES = {
  '2024-10-31': 'Carved a pumpkin with the neighbors.',
  '2025-10-14': 'A long walk by the river.',
  '2025-10-29': 'Finished the draft.',
  '2025-10-30': 'Sent it off.',
};

async function openCalendar(phone) {
  await phone.tapButton(/^Work/);
  await phone.tapButton('Calendar');
}

test('marks the days that have entries and summaries', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { journalId } = await prepareJournal(phone, ENTRIES);
  await generateSummary(phone, journalId, 'daily', '2025-10-14');

  await openCalendar(phone);

  await expect(phone.getButton(/has entries/)).toHaveText(['14', '29', '30']);
  await expect(phone.getButton(/has a summary/)).toHaveText(['14']);
});

test('opens a day, and an entry of it', async ({ openPhone }) => {
  const phone = await openPhone();
  await prepareJournal(phone, ENTRIES);
  await openCalendar(phone);

  await phone.tapButton(/October 14, has entries/);
  await phone.tapButton(/A long walk/);

  await expect(phone.page.getByRole('textbox')).toHaveValue(
    ENTRIES['2025-10-14'],
  );
});

test('jumps to a date in another year', async ({ openPhone }) => {
  const phone = await openPhone();
  await prepareJournal(phone, ENTRIES);
  await openCalendar(phone);

  await jumpToDate(phone, '2024-10-31');

  await expect(phone.getText('October 2024')).toBeVisible();
  await expect(phone.getButton(/Carved a pumpkin/)).toBeVisible();
});

test('Journals shows the streak', async ({ openPhone }) => {
  const phone = await openPhone();

  await prepareJournal(phone, ENTRIES);

  await expect(phone.getText('2 days in a row')).toBeVisible();
});

test('"On this day" opens last year’s entry', async ({ openPhone }) => {
  const phone = await openPhone();
  await prepareJournal(phone, ENTRIES);

  await phone.tapButton(/^1 year ago/);

  await expect(phone.page.getByRole('textbox')).toHaveValue(
    ENTRIES['2024-10-31'],
  );
});

test('keeps each day a full touch target at 320 points', async ({
  openPhone,
}) => {
  const phone = await openPhone({ width: 320 });
  await prepareJournal(phone, { '2025-10-28': 'A walk.' });
  await phone.tapButton(/^Work/);

  await phone.tapButton('Calendar');

  const box = await phone.getButton(/^Tuesday, October 28/).boundingBox();
  expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
});
