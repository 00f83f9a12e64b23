import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../../../dev/api.fake';
import { pressButton, renderJournal } from '../../../../dev/testing/renderApp';
import { createTestClock } from '../../../../dev/testing/testClock';

const writeEntry = (journal, phone) =>
  phone.writeEntry(journal.id, 'A quiet morning');

async function renderMemo(reply) {
  const app = await renderJournal();
  app.phone.api.setHandler('POST /transcriptions', () => reply);
  await act(() => app.phone.recordMemo(app.journal.id));
  return app;
}

test('shows an entry at the date and time where it was written', async () => {
  await renderJournal({
    clock: createTestClock({
      now: '2027-06-01T12:00:00Z',
      timeZone: 'America/Los_Angeles',
    }),
    prepare: (journal, phone) =>
      phone.writeEntry(journal.id, 'Auckland', {
        createdAt: Date.parse('2027-05-27T08:00:00+12:00'),
        localDate: '2027-05-27',
        utcOffsetMinutes: 720,
      }),
  });

  expect(await screen.findByText('May 27, 8:00 AM')).toBeOnTheScreen();
});

test('shows Transcribing while the server works', async () => {
  await renderMemo(new Promise(() => {}));

  expect(await screen.findByText('Transcribing')).toBeOnTheScreen();
});

test('shows Pending upload for a memo recorded offline', async () => {
  const { phone, journal } = await renderJournal();

  await act(async () => {
    phone.adapters.network.setOnline(false);
    await phone.recordMemo(journal.id);
  });

  expect(await screen.findByText('Pending upload')).toBeOnTheScreen();
});

test('offers an upgrade for a memo over the daily quota', async () => {
  await renderMemo(
    createErrorReply(402, 'quota_exceeded', { limit: 3, used: 3 }),
  );

  await screen.findByText('You’ve used today’s transcriptions.');
  expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
});

test('says that the server has no speech engine', async () => {
  await renderMemo(
    createErrorReply(503, 'engine_unavailable', { reason: 'not_configured' }),
  );

  expect(await screen.findByText(/no speech engine/)).toBeOnTheScreen();
});

test('counts down to the deletion of audio that failed for good', async () => {
  await renderMemo(createErrorReply(422, 'no_speech'));

  expect(
    await screen.findByText('The audio will be deleted in 24 hours.'),
  ).toBeOnTheScreen();
});

test('shows the transcript after a manual retry', async () => {
  const { phone } = await renderMemo(createErrorReply(422, 'no_speech'));
  await screen.findByText('Failed');
  phone.api.setHandler('POST /transcriptions', () => ({
    data: {
      id: crypto.randomUUID(),
      text: 'Second attempt',
      language: 'en',
      durationSec: 5,
    },
  }));

  await pressButton('Retry transcription');

  expect(await screen.findByText('Second attempt')).toBeOnTheScreen();
});

test('stops a playing memo when the journal is left', async () => {
  const { adapters } = await renderMemo(createErrorReply(422, 'no_speech'));
  await screen.findByText('Failed');
  await pressButton('Play recording');
  await screen.findByRole('button', { name: 'Pause playback' });

  await pressButton('Back');

  await waitFor(() => expect(adapters.player.current).toBeNull());
});

test('deletes an entry through its VoiceOver action', async () => {
  await renderJournal({ prepare: writeEntry });
  const row = await screen.findByRole('button', { name: /A quiet morning/ });

  await fireEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete entry' },
  });
  await pressButton('Delete entry');

  expect(await screen.findByText('No entries yet.')).toBeOnTheScreen();
});

test('moves an entry through its long-press menu', async () => {
  const { user } = await renderJournal({
    plan: 'pro',
    prepare: async (journal, phone) => {
      await phone.createJournal('Work');
      await writeEntry(journal, phone);
    },
  });

  await user.longPress(
    await screen.findByRole('button', { name: /A quiet morning/ }),
  );
  await pressButton('Move to another journal');
  await pressButton('Work', 'radio');

  expect(await screen.findByText('Moved to Work')).toBeOnTheScreen();
});
