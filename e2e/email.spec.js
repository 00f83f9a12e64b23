const { findMailedCode } = require('../dev/testing/mailServer');
const { expect, server, test } = require('./fixtures');
const { openSettings } = require('./support/settings');

async function confirmAddress(phone, address) {
  await openSettings(phone);
  await phone.tapButton(/^Security notices/);
  await phone.page.getByRole('textbox').fill(address);
  await phone.tapButton('Send code');
  await expect(phone.getText('Check your inbox')).toBeVisible();
  const code = findMailedCode(await server.readLastMail());
  await phone.page.getByRole('textbox').fill(code);
  await phone.tapButton('Confirm');
}

test('confirms an address with the mailed code', async ({ openPhone }) => {
  const phone = await openPhone();

  await confirmAddress(phone, 'confirmed@example.org');

  await expect(phone.getText('Notices go to this address')).toBeVisible();
});

test('erases a removed address from the server', async ({ openPhone }) => {
  const phone = await openPhone();
  await confirmAddress(phone, 'removed@example.org');

  await phone.tapButton('Remove address');
  await phone.tapButton('Remove');

  await expect(phone.getText('Address removed')).toBeVisible();
  expect(await server.dumpDatabaseText()).not.toContain('removed@example.org');
});
