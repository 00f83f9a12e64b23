import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  pressButton,
  renderApp,
  renderJournal,
} from '../../../../dev/testing/renderApp';
import { JOURNAL_COLORS } from '../../../constants/journalStyles';

const enterName = async name =>
  fireEvent.changeText(await screen.findByLabelText('Journal name'), name);

async function openNewJournal() {
  const app = await renderApp();
  await pressButton('New journal');
  return app;
}

test('creates a journal with the chosen name, color and icon', async () => {
  const { services } = await openNewJournal();

  await enterName('Work');
  await pressButton('Teal', 'radio');
  await pressButton('Moon', 'radio');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Work, 0 entries' });
  expect(await services.journals.listJournals()).toMatchObject([
    { name: 'Work', color: JOURNAL_COLORS.teal, icon: 'moon' },
  ]);
});

test('asks for a name when a blank one is saved', async () => {
  await openNewJournal();

  await enterName('   ');
  await pressButton('Save');

  expect(
    await screen.findByText('Give your journal a name.'),
  ).toBeOnTheScreen();
});

test('flags a name of 41 characters as it is typed', async () => {
  await openNewJournal();

  await enterName('a'.repeat(41));

  expect(
    await screen.findByText('Use 40 characters or fewer.'),
  ).toBeOnTheScreen();
});

test('announces a name error to VoiceOver', async () => {
  await openNewJournal();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Give your journal a name.',
  );
});

test('keeps a typed name when closing is cancelled', async () => {
  await openNewJournal();
  await enterName('Work');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Journal name')).toHaveDisplayValue('Work');
});

test('renames a journal', async () => {
  await renderJournal();
  await pressButton('More');
  await pressButton('Edit journal');

  await enterName('Private');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Private, 0 entries' }),
  ).toBeOnTheScreen();
});

test('states the entry count before deleting a journal', async () => {
  await renderJournal({
    prepare: async (journal, phone) => {
      await phone.writeEntry(journal.id, 'One');
      await phone.writeEntry(journal.id, 'Two');
    },
  });
  await pressButton('More');

  await pressButton('Delete journal');

  expect(await screen.findByText(/^Its 2 entries/)).toBeOnTheScreen();
});

test('returns to Journals after a confirmed deletion', async () => {
  await renderJournal();
  await pressButton('More');

  await pressButton('Delete journal');
  await screen.findByText('Delete “Personal”?');
  await pressButton('Delete journal');

  expect(
    await screen.findByText('Create your first journal.'),
  ).toBeOnTheScreen();
});
