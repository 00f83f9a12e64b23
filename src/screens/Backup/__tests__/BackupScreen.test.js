import { fireEvent, screen } from '@testing-library/react-native';
import { createSignedInPhone } from '../../../../dev/testing/phone';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import {
  createBackupBytes,
  damageRecord,
  getSharedFile,
  listBodies,
  restoreBytes,
} from '../../../../dev/testing/transfer';

async function openBackup(prepare) {
  const app = await renderApp({
    plan: 'free',
    async prepare(_services, phone) {
      const entry = await phone.writeEntry(
        (await phone.createJournal()).id,
        'Kept',
      );
      await prepare?.(phone, entry);
    },
  });
  await pressButton('Settings');
  await pressButton(/^Backup/);
  await screen.findByText('Recovery code');
  return app;
}

async function createBackup() {
  await fireEvent(
    screen.getByLabelText('I’ve saved this code'),
    'valueChange',
    true,
  );
  await pressButton('Create backup');
}

const getCreateButton = () =>
  screen.getByRole('button', { name: 'Create backup' });

test('waits until the user has saved a new code', async () => {
  await openBackup();
  expect(getCreateButton()).toBeDisabled();
});

test('shares a backup that the copied code opens', async () => {
  const { phone, adapters } = await openBackup();
  await pressButton('Copy code');
  await createBackup();
  await screen.findByText('Backup saved');

  const otherPhone = await createSignedInPhone();
  await restoreBytes(otherPhone, getSharedFile(phone).bytes, {
    code: adapters.clipboard.text,
  });

  expect(await listBodies(otherPhone)).toEqual(['Kept']);
});

test('offers the code of the last backup again', async () => {
  await openBackup(createBackupBytes);
  expect(screen.getByText('H7K2M')).toBeOnTheScreen();
  expect(getCreateButton()).toBeEnabled();
});

test('waits again after the code is replaced', async () => {
  await openBackup(createBackupBytes);
  await pressButton(/^Use a new code/);
  expect(getCreateButton()).toBeDisabled();
});

test('says that nothing was saved when the share sheet is dismissed', async () => {
  const { adapters } = await openBackup();
  adapters.shareSheet.shareFile = async () => false;
  await createBackup();
  expect(await screen.findByText('The backup wasn’t saved.')).toBeOnTheScreen();
});

test('tells what the backup could not include', async () => {
  await openBackup((phone, entry) => damageRecord(phone, entry.id));
  await createBackup();
  expect(
    await screen.findByText('Items that couldn’t be decrypted'),
  ).toBeOnTheScreen();
});
