import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/renderApp';
import { renderDrivenJournal } from '../../../../dev/testing/renderDrivenJournal';

const renderCalendar = () =>
  renderDrivenJournal({
    prepare: async journal => {
      await journal.writeEntry('2026-12-24', 'Snow');
      await journal.writeEntry('2027-01-05', 'A walk');
      await journal.writeEntry('2027-01-06', 'A swim');
      await journal.summarize('daily', '2027-01-05');
    },
    path: [/^Personal, /, 'Calendar'],
  });

test('says so when the day has no entries', async () => {
  await renderCalendar();

  expect(await screen.findByText('No entries on this day.')).toBeOnTheScreen();
});

test('shows only the entries of the chosen day', async () => {
  await renderCalendar();

  await pressButton('Wednesday, January 6, has entries');

  await screen.findByText('A swim');
  expect(screen.queryByText('A walk')).toBeNull();
});

test('opens the summary of the chosen day', async () => {
  await renderCalendar();
  await pressButton('Tuesday, January 5, has entries, has a summary');

  await pressButton(/^Daily summary/);

  expect(await screen.findByText('Built from 1 entry')).toBeOnTheScreen();
});

test('opens Summarize on a day without a summary', async () => {
  await renderCalendar();
  await pressButton('Previous month');
  await pressButton('Thursday, December 24, has entries');

  await pressButton('Summarize this day');

  expect(await screen.findByText('Dec 24, 2026')).toBeOnTheScreen();
});

test('returns to today', async () => {
  await renderCalendar();
  await pressButton('Previous month');

  await pressButton('Today');

  expect(
    await screen.findByRole('button', {
      name: 'Friday, January 8',
      selected: true,
    }),
  ).toBeOnTheScreen();
});

test('does not go past today', async () => {
  await renderCalendar();

  expect(
    await screen.findByRole('button', { name: 'Next month' }),
  ).toBeDisabled();
  expect(
    screen.getByRole('button', { name: 'Saturday, January 9' }),
  ).toBeDisabled();
});
