const { SPOKEN_TEXT } = require('../dev/speech-engine/testData');
const { expect, server, test } = require('./fixtures');
const { recordSpeech } = require('./support/journal');

const JOURNAL_NAME = 'MarkerJournal7341';
const ENTRY_TEXT = 'MarkerEntry9265';

test('stores and logs no journal name, typed text or transcript in plaintext', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.signIn();
  const journal = await phone.createJournal({ name: JOURNAL_NAME });
  await phone.tapButton(new RegExp(`^${JOURNAL_NAME}`));
  await phone.tapButton('Type');
  await phone.page
    .getByRole('textbox', { name: 'Entry text' })
    .fill(ENTRY_TEXT);
  await expect(phone.getText('Saved', { exact: true })).toBeVisible();
  await phone.tapButton('Back');
  await recordSpeech(phone);
  await expect(phone.getText(SPOKEN_TEXT)).toBeVisible({ timeout: 120_000 });

  const phoneText = await phone.controls.dumpStoredText();
  const databaseText = await server.dumpDatabaseText();
  const logText = await server.readLog();

  // Each dump holds this session's traces, so an absent marker is meaningful.
  expect(phoneText).toContain(journal.id);
  expect(databaseText).toContain(await phone.controls.getAccountId());
  expect(logText).toContain('/transcriptions');
  const leakedMarkers = [JOURNAL_NAME, ENTRY_TEXT, SPOKEN_TEXT].filter(marker =>
    [phoneText, databaseText, logText].some(text => text.includes(marker)),
  );
  expect(leakedMarkers).toEqual([]);
});
