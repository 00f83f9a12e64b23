const { expect, test } = require('./fixtures');

const HOUR_MS = 3_600_000;

async function openJournal(openPhone, entryCount) {
  const phone = await openPhone();
  await phone.signIn();
  const journal = await phone.createJournal();
  const entries = Array.from({ length: entryCount }, (_, index) => ({
    body: `Entry number ${index + 1}.`,
    createdAt: Date.now() - (entryCount - index) * HOUR_MS,
  }));
  await phone.controls.writeEntries(journal.id, entries);
  await phone.tapButton(/^Work, /);
  return phone;
}

test('scrolls through the pages of a journal to its oldest entry', async ({
  openPhone,
}) => {
  const phone = await openJournal(openPhone, 100);
  await phone.getText('Entry number 100.').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.getText('Entry number 1.')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test('deletes an entry with a swipe', async ({ openPhone }) => {
  const phone = await openJournal(openPhone, 1);
  const { mouse } = phone.page;
  const { y } = await phone.getText('Entry number 1.').boundingBox();

  await mouse.move(330, y);
  await mouse.down();
  await mouse.move(150, y, { steps: 12 });
  await mouse.up();
  await phone.page.getByLabel('Delete entry').click();
  await phone.tapButton('Delete entry');

  await expect(phone.getText('No entries yet.')).toBeVisible();
});
