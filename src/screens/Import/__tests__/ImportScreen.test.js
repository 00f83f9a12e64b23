import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { importFile, listBodies } from '../../../../dev/testing/transfer';

const createFile = entry => ({
  name: 'Travel.json',
  bytes: JSON.stringify({ entries: [entry] }),
});
const FILE = createFile({
  creationDate: '2025-01-01T10:00:00Z',
  text: 'Harbour walk',
  photos: [{}, {}, {}],
});

async function openFile(file, prepare) {
  const { phone } = await renderApp({ plan: 'free', prepare });
  await pressButton('Settings');
  await pressButton('Import from Day One');
  phone.adapters.filePicker.nextFile = file;
  await pressButton('Choose file');
  return phone;
}

test('shows the counts, with what is left out, before it adds anything', async () => {
  const phone = await openFile(FILE);

  await screen.findByText('Ready to import');

  for (const text of [
    'Travel',
    'Photos',
    '3',
    /without a known time zone: 1/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(await listBodies(phone)).toEqual([]);
});

test('imports, and removes its copy of the file', async () => {
  const phone = await openFile(FILE);

  await pressButton('Import');

  await screen.findByText('1 entry imported');
  await waitFor(() => expect(phone.listLooseFiles()).toEqual([]));
});

test('offers no second import, and removes its copy of the file on leaving', async () => {
  const phone = await openFile(FILE, (_services, owner) =>
    importFile(owner, FILE),
  );
  await screen.findByText('Nothing new to add');

  await pressButton('Done');

  await waitFor(() => expect(phone.listLooseFiles()).toEqual([]));
});

test('names the entry that cannot be read', async () => {
  await openFile(createFile({ creationDate: 'yesterday' }));
  expect(
    await screen.findByText(/^Entry 1 in “Travel.json” has no date/),
  ).toBeOnTheScreen();
});

test('stays on its first step when the picker is dismissed', async () => {
  await openFile(null);
  expect(
    await screen.findByRole('button', { name: 'Choose file', busy: false }),
  ).toBeOnTheScreen();
});
