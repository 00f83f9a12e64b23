const { Client } = require('pg');
const { expect, server, test } = require('./fixtures');
const { getSwitch, tapRadio } = require('./support/settings');

const JOURNAL_NAME = 'Harbor notes';
const ENTRY_TEXT = 'The ferry left before the fog lifted.';

async function openLinkScreen(phone) {
  await phone.tapButton('Settings');
  await phone.tapButton('Link device');
}

/** Phone A, on Pro with one entry, shows its code; phone B has its scanner open. */
async function openPhones(openPhone, { colorScheme, width } = {}) {
  const a = await openPhone({ name: 'a', colorScheme, width });
  const b = await openPhone({ name: 'b' });
  await a.signIn({ plan: 'pro' });
  await b.signIn();
  const journal = await a.createJournal({ name: JOURNAL_NAME });
  await a.controls.writeEntries(journal.id, [{ body: ENTRY_TEXT }]);
  await openLinkScreen(a);
  await openLinkScreen(b);
  await tapRadio(b, 'Scan code');
  await expect(a.getText(/^Valid for \d:\d\d$/)).toBeVisible();
  return { a, b, journal };
}

async function finishLink(...phones) {
  for (const phone of phones) {
    await expect(phone.getText('Linked', { exact: true })).toBeVisible();
  }
  for (const phone of phones) {
    await phone.tapButton('Open journals');
  }
}

/** Ages one code, because the server's clock is shared with other tests. */
async function ageCode(phone, interval) {
  const { id } = (await phone.services.account.store.getState()).account;
  const client = new Client(process.env.E2E_DATABASE_URL);
  await client.connect();
  try {
    await client.query(
      'UPDATE link_sessions SET expires_at = expires_at - $2::interval WHERE account_id = $1',
      [id, interval],
    );
  } finally {
    await client.end();
  }
}

test('shows the journals on the scanning phone while the server holds only ciphertext', async ({
  openPhone,
}) => {
  const { a, b, journal } = await openPhones(openPhone);

  await b.scanScreen(a);
  await finishLink(a, b);
  await b.tapButton(new RegExp(`^${JOURNAL_NAME}, 1 entry`));

  await expect(b.getText(ENTRY_TEXT)).toBeVisible();
  const serverText =
    (await server.dumpDatabaseText()) + (await server.readLog());
  expect(serverText).toContain(journal.id);
  expect(serverText).not.toContain(JOURNAL_NAME);
  expect(serverText).not.toContain(ENTRY_TEXT);
});

test('says "Code expired." for a code shown six minutes ago', async ({
  openPhone,
}) => {
  const { a, b } = await openPhones(openPhone);
  const image = await a.page.screenshot();
  await ageCode(a, '6 minutes');

  await expect.poll(() => b.controls.isScannerOpen()).toBe(true);
  await b.controls.scanImage(image.toString('base64'));

  await expect(b.getText('Code expired.')).toBeVisible();
  await expect(a.getText('Code expired.')).toBeVisible();
});

test('merges the journals of both phones, from a small dark screen', async ({
  openPhone,
}) => {
  const { a, b } = await openPhones(openPhone, {
    colorScheme: 'dark',
    width: 320,
  });
  await b.createJournal({ name: 'Dreams' });

  await b.scanScreen(a);
  await b.tapButton('Join account');
  await finishLink(a, b);

  await expect(a.getButton(/^Dreams, /)).toBeVisible();
  await expect(b.getButton(new RegExp(`^${JOURNAL_NAME}, `))).toBeVisible();
});

test('shows a new entry on the other phone without a refresh', async ({
  openPhone,
}) => {
  const { a, b, journal } = await openPhones(openPhone);
  await b.scanScreen(a);
  await finishLink(a, b);
  await b.tapButton(new RegExp(`^${JOURNAL_NAME}, 1 entry`));

  await a.controls.writeEntries(journal.id, [{ body: 'Written just now.' }]);

  await expect(b.getText('Written just now.')).toBeVisible();
});

test('signs out a device that is removed in Settings', async ({
  openPhone,
}) => {
  const { a, b } = await openPhones(openPhone);
  await b.scanScreen(a);
  await finishLink(a, b);
  await a.tapButton('Settings');
  await expect(getSwitch(a, 'Sync')).toBeChecked();

  await a.tapButton(/^Remove iPhone/);
  await a.tapButton('Remove device');

  await expect(a.getButton(/^Remove iPhone/)).toBeHidden();
  await expect
    .poll(() => b.services.session.store.getState())
    .toMatchObject({ reason: 'deviceRevoked' });
});
