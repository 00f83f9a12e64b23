import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSignedInPhone } from '../../../../dev/testing/phone';
import {
  launchApp,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';
import {
  createBackupBytes,
  listBodies,
  RECOVERY_CODE,
} from '../../../../dev/testing/transfer';

let source;
let bytes;

beforeEach(async () => {
  source = await createSignedInPhone({ plan: 'pro' });
  await source.writeEntry((await source.createJournal('Travel')).id, 'Kept');
  bytes = await createBackupBytes(source);
});

async function pickFile(phone, fileBytes) {
  phone.adapters.filePicker.nextFile = {
    name: 'Old.hushleaf',
    bytes: fileBytes,
  };
  await pressButton('Choose file');
}

async function submitCode(code) {
  await fireEvent.changeText(
    await screen.findByLabelText('Recovery code'),
    code,
  );
  await pressButton('Open backup');
}

async function openRestore(fileBytes, prepare) {
  const { phone } = await renderApp({ plan: 'free', prepare });
  await pressButton('Settings');
  await pressButton('Restore from a backup');
  await pickFile(phone, fileBytes);
  return phone;
}

test('shows the contents before it changes anything', async () => {
  const phone = await openRestore(bytes);
  await submitCode(RECOVERY_CODE);
  await screen.findByText('Backup checked');
  expect(await listBodies(phone)).toEqual([]);
});

test('restores, and removes its copy of the file', async () => {
  const phone = await openRestore(bytes);
  await submitCode(RECOVERY_CODE.toLowerCase());
  await pressButton('Restore');

  await screen.findByText('Your journals are back');
  expect(await listBodies(phone)).toEqual(['Kept']);
  await waitFor(() => expect(phone.listLooseFiles()).toEqual([]));
});

test('keeps a wrong code in the field, with the cause beside it', async () => {
  await openRestore(bytes);
  const wrongCode = RECOVERY_CODE.replace('H', 'J');
  await submitCode(wrongCode);

  await screen.findByText(/^This code doesn’t open this backup/);
  expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue(wrongCode);
});

test('names a foreign file without asking for a code', async () => {
  await openRestore(Buffer.from('A photo'));
  expect(
    await screen.findByText(/^This file isn’t a Hushleaf backup/),
  ).toBeOnTheScreen();
});

test('takes another file after a damaged one', async () => {
  const phone = await openRestore(bytes.subarray(0, -1));
  await submitCode(RECOVERY_CODE);
  await screen.findByText(/^This backup is damaged/);

  await pickFile(phone, bytes);
  await pressButton('Open backup');

  expect(await screen.findByText('Backup checked')).toBeOnTheScreen();
});

test('explains a journal that arrives read-only', async () => {
  await openRestore(bytes, (_services, phone) => phone.createJournal());
  await submitCode(RECOVERY_CODE);
  await pressButton('Restore');
  expect(await screen.findByText(/some are read-only/)).toBeOnTheScreen();
});

describe('with the key missing', () => {
  beforeEach(async () => {
    source.adapters.keychain.items.clear();
    await launchApp(source);
    await pressButton('Restore from a backup');
    await pickFile(source, bytes);
    await submitCode(RECOVERY_CODE);
    await pressButton('Restore');
  });

  test('erases nothing without a confirmation', async () => {
    await pressButton('Cancel');
    expect(source.services.session.store.getState().status).toBe('keyMissing');
  });

  test('erases and restores after a confirmation', async () => {
    await pressButton('Erase and restore');
    await screen.findByText('Sign in to open them.');
    expect(await listBodies(source)).toEqual(['Kept']);
  });
});
