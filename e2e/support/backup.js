const { expect } = require('@playwright/test');

/** On the Restore screen: picks the file and opens it with `code`. */
async function openBackup(phone, { name, bytes, code }) {
  await phone.pickFile(phone.getButton('Choose file'), {
    name,
    mimeType: 'application/octet-stream',
    buffer: bytes,
  });
  await phone.page.getByLabel('Recovery code').fill(code);
  await phone.tapButton('Open backup');
}

/** From Journals and back. */
async function restoreBackup(phone, backup) {
  await phone.tapButton('Settings');
  await phone.tapButton('Restore from a backup');
  await openBackup(phone, backup);
  await phone.tapButton('Restore');
  await expect(phone.getText('Your journals are back')).toBeVisible();
  await phone.tapButton('Done');
}

async function removeKeys(phone) {
  for (const name of await phone.services.keychain.listNames()) {
    await phone.services.keychain.removeItem(name);
  }
  await phone.relaunch();
}

module.exports = { openBackup, removeKeys, restoreBackup };
