import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { createSignedInPhone } from '../../../../dev/testing/phone';
import {
  launchApp,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

async function openReminder() {
  const app = await renderApp({ adapters: { DatePickerView: View } });
  await pressButton('Settings');
  await pressButton(/^Daily reminder/);
  return app;
}

async function turnOnReminder() {
  const toggle = await screen.findByRole('switch', { name: /^Remind me/ });
  await fireEvent(toggle, 'valueChange', true);
}

const findRecorder = () =>
  screen.findByRole('button', { name: 'Stop and save' });

test('schedules the reminder at the chosen time', async () => {
  const { adapters } = await openReminder();
  await turnOnReminder();

  await fireEvent(
    await screen.findByLabelText('Reminder time'),
    'change',
    new Date(2001, 0, 1, 7, 30),
  );

  expect(await screen.findByText('7:30 AM')).toBeOnTheScreen();
  await waitFor(() =>
    expect(adapters.notifications.schedule).toMatchObject({
      hour: 7,
      minute: 30,
    }),
  );
});

test('offers the iPhone’s Settings when notifications are denied', async () => {
  const { adapters } = await openReminder();
  adapters.notifications.isGranted = false;

  await turnOnReminder();

  expect(
    await screen.findByRole('button', { name: 'Open Settings' }),
  ).toBeOnTheScreen();
});

test('warns when the permission is withdrawn later', async () => {
  const { adapters } = await openReminder();
  await turnOnReminder();
  await screen.findByLabelText('Reminder time');

  await act(async () => adapters.appState.setState('background'));
  adapters.notifications.isGranted = false;
  await act(async () => adapters.appState.setState('active'));

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

describe('a tap on the reminder', () => {
  test('opens the Recorder from any screen', async () => {
    const { adapters } = await renderApp({
      prepare: (services, phone) => phone.createJournal(),
    });
    await pressButton('Settings');

    await act(async () => adapters.notifications.emitTap());

    expect(await findRecorder()).toBeOnTheScreen();
  });

  test('opens the Recorder when it launched the app', async () => {
    const phone = await createSignedInPhone();
    await phone.createJournal();
    phone.adapters.notifications.subscribeToTaps = listener => listener();

    await launchApp(phone);

    expect(await findRecorder()).toBeOnTheScreen();
  });

  test('leaves a recording in progress alone', async () => {
    const { adapters, services } = await renderApp({
      prepare: (_, phone) => phone.createJournal(),
    });
    await act(async () => adapters.notifications.emitTap());
    await waitFor(() => expect(adapters.recorder.isCapturing()).toBe(true));
    await act(async () => adapters.recorder.captureAudio(2000));

    await act(async () => adapters.notifications.emitTap());

    expect(services.recording.store.getState().durationMs).toBe(2000);
  });

  test('stays on Journals when there is no journal', async () => {
    const { adapters } = await renderApp();
    await screen.findByText('Create your first journal.');

    await act(async () => adapters.notifications.emitTap());

    expect(screen.getByText('Create your first journal.')).toBeOnTheScreen();
  });
});
