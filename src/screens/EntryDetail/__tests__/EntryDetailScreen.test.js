import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderJournal } from '../../../../dev/testing/renderApp';
import { MAX_ENTRY_LENGTH } from '../../../constants/limits';

const enterText = async text =>
  fireEvent.changeText(await screen.findByLabelText('Entry text'), text);

async function openNewEntry() {
  const app = await renderJournal();
  await pressButton('Type');
  return app;
}

async function openEntry(body, fields) {
  const app = await renderJournal({
    prepare: (journal, phone) => phone.writeEntry(journal.id, body, fields),
  });
  await pressButton(/Jan 8, /);
  await screen.findByLabelText('Entry text');
  return app;
}

test('saves text as it is typed', async () => {
  const { phone, journal } = await openNewEntry();

  await enterText('First words');
  await act(() => phone.clock.advance(1000));

  await screen.findByText('Saved');
  expect(await phone.listEntries(journal.id)).toMatchObject([
    { previewText: 'First words' },
  ]);
});

test('keeps text typed just before going back', async () => {
  await openNewEntry();

  await enterText('Last words');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /Last words/ }),
  ).toBeOnTheScreen();
});

test('creates no entry when nothing was typed', async () => {
  const { phone, journal } = await openNewEntry();

  await pressButton('Done');

  await screen.findByText('No entries yet.');
  expect(await phone.listEntries(journal.id)).toEqual([]);
});

describe('after a failed save', () => {
  async function failSave() {
    const { services } = await openNewEntry();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const transaction = jest
      .spyOn(services.database, 'runTransaction')
      .mockRejectedValue(new Error('disk is full'));
    await enterText('Unsaved words');
    await pressButton('Done');
    await screen.findByText('Not saved');
    return transaction;
  }

  test('stays open with the text', async () => {
    await failSave();

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue(
      'Unsaved words',
    );
  });

  test('asks before going back', async () => {
    await failSave();

    await pressButton('Back');

    expect(await screen.findByText('Your text isn’t saved')).toBeOnTheScreen();
  });

  test('goes back without asking once saving works again', async () => {
    (await failSave()).mockRestore();

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: /Unsaved words/ }),
    ).toBeOnTheScreen();
  });
});

test('holds back a transcript until the input loses focus', async () => {
  const { phone, journal } = await renderJournal();
  const reply = Promise.withResolvers();
  phone.api.setHandler('POST /transcriptions', () => reply.promise);
  await act(() => phone.recordMemo(journal.id));
  await pressButton(/Transcribing/);
  const input = await screen.findByLabelText('Entry text');
  await fireEvent(input, 'focus');

  reply.resolve({
    data: {
      id: crypto.randomUUID(),
      text: 'Spoken',
      language: 'en',
      durationSec: 5,
    },
  });
  await screen.findByText(/audio deleted/);
  expect(input).toHaveDisplayValue('');

  await fireEvent(input, 'blur');
  expect(await screen.findByDisplayValue('Spoken')).toBeOnTheScreen();
});

test('counts characters near the limit', async () => {
  await openEntry('a'.repeat(19_000));

  expect(screen.getByText('19,000 / 20,000')).toBeOnTheScreen();
});

test('refuses typing past the limit', async () => {
  const body = 'a'.repeat(MAX_ENTRY_LENGTH);
  await openEntry(body);

  await enterText(`${body}b`);

  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue(body);
});

test('continues a paste over the limit in a new entry and says so', async () => {
  const { phone, services, journal } = await openNewEntry();
  const pastedText = 'word '.repeat(5000);

  await enterText(pastedText);
  await act(() => phone.clock.advance(1000));

  await screen.findByText(/saved in a new entry/);
  const items = await phone.listEntries(journal.id);
  const entries = await Promise.all(
    items.map(item => services.entries.getEntry(item.id)),
  );
  expect(entries.map(entry => entry.body).join('')).toBe(pastedText);
});

test('does not revive a deleted entry with unsaved typing', async () => {
  const { phone, journal } = await openEntry('Old text');
  await enterText('Old text and more');

  await pressButton('Delete entry');
  await screen.findByText('Delete this entry?');
  await pressButton('Delete entry');

  await screen.findByText('No entries yet.');
  await act(() => phone.clock.advance(10_000));
  expect(await phone.listEntries(journal.id)).toEqual([]);
});

test('explains a conflict copy', async () => {
  await openEntry('Other text', { conflictOf: crypto.randomUUID() });

  expect(screen.getByText(/edited in two places/)).toBeOnTheScreen();
});

test('offers no editing in a read-only journal', async () => {
  const { phone, services } = await renderJournal({
    plan: 'pro',
    prepare: async (journal, { clock, createJournal, writeEntry }) => {
      await writeEntry(journal.id, 'Kept text');
      clock.setTime(clock.now() - 1000);
      await createJournal('Older');
    },
  });
  phone.api.plan = 'free';
  await act(() => services.account.refresh());

  await pressButton(/Kept text/);

  await screen.findByText('January 8, 2027');
  expect(screen.getByLabelText('Entry text')).toBeDisabled();
});
