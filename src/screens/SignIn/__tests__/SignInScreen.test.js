import { screen, waitFor } from '@testing-library/react-native';
import {
  createPhone,
  createSignedInPhone,
} from '../../../../dev/testing/phone';
import { launchApp, pressButton } from '../../../../dev/testing/renderApp';

async function launchWithoutKey() {
  const phone = await createSignedInPhone();
  await phone.createJournal();
  phone.adapters.keychain.items.clear();
  await launchApp(phone);
  await screen.findByText('Your key is missing');
  return phone;
}

test('shows the medical disclaimer', async () => {
  await launchApp(createPhone());

  expect(await screen.findByText(/does not replace medical/)).toBeOnTheScreen();
});

test('opens Journals after one tap', async () => {
  await launchApp(createPhone());

  await pressButton('Sign in');

  expect(
    await screen.findByText('Create your first journal.'),
  ).toBeOnTheScreen();
});

test('says that signing in needs a connection', async () => {
  const phone = createPhone();
  phone.api.isReachable = false;
  await launchApp(phone);

  await pressButton('Sign in');

  expect(await screen.findByText(/^Needs connection\./)).toBeOnTheScreen();
});

test('explains that the account was removed', async () => {
  const phone = await createSignedInPhone();
  phone.api.isAccountGone = true;

  await launchApp(phone);

  expect(await screen.findByText('This account was removed')).toBeOnTheScreen();
});

test('opens the journals when a missing key is back on retry', async () => {
  const phone = await createSignedInPhone();
  await phone.createJournal();
  const { items } = phone.adapters.keychain;
  const savedItems = new Map(items);
  items.clear();
  await launchApp(phone);
  await screen.findByText('Your key is missing');

  savedItems.forEach((value, name) => items.set(name, value));
  await pressButton('Try again');

  expect(await screen.findByText('Personal')).toBeOnTheScreen();
});

test('erases nothing when the erase confirmation is cancelled', async () => {
  const phone = await launchWithoutKey();

  await pressButton('Erase and start over');
  await pressButton('Cancel');

  expect(
    await phone.services.database.query('SELECT id FROM records'),
  ).toHaveLength(1);
});

test('returns to a first run after a confirmed erase', async () => {
  await launchWithoutKey();

  await pressButton('Erase and start over');
  await pressButton('Erase journals');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

test('erases the journals of a signed-out phone after confirmation', async () => {
  const phone = await createSignedInPhone();
  await phone.createJournal();
  await phone.services.session.signOut();
  await launchApp(phone);

  await pressButton('Erase this iPhone');
  await pressButton('Erase journals');

  await waitFor(() =>
    expect(phone.services.session.store.getState()).toEqual({
      status: 'signedOut',
      reason: 'firstRun',
    }),
  );
  expect(await phone.services.database.query('SELECT id FROM records')).toEqual(
    [],
  );
});
