const { expect, server, test } = require('./fixtures');

test('wipes the phone and shows Sign-in when the account was removed', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.signIn();
  const journal = await phone.createJournal({ name: 'Work' });
  const { keychain } = phone.services;
  expect(await phone.controls.dumpStoredText()).toContain(journal.id);
  expect(await keychain.listNames()).not.toEqual([]);

  const accountId = await phone.controls.getAccountId();
  await phone.relaunch(() => server.removeAccount(accountId));

  await expect(phone.getText('This account was removed')).toBeVisible();
  await expect(phone.getButton('Sign in')).toBeVisible();
  await expect.poll(() => keychain.listNames()).toEqual([]);
  expect(await phone.controls.dumpStoredText()).not.toContain(journal.id);
});
