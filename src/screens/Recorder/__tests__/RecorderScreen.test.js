import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';

async function renderHome() {
  const app = await renderApp({
    prepare: (services, phone) => phone.createJournal(),
  });
  await act(() => app.adapters.network.setOnline(false));
  return app;
}

async function startRecording(durationMs) {
  const app = await renderHome();
  await pressButton('Record');
  await screen.findByText('Recording');
  await act(() => app.adapters.recorder.captureAudio(durationMs));
  return app;
}

function fireScrollEvent(eventName) {
  const [scrollView] = screen.container.queryAll(
    node => node.props.alwaysBounceVertical === false,
  );
  return fireEvent(scrollView, eventName);
}

test('records from Journals in one tap and shows the captured time', async () => {
  await startRecording(47_000);

  expect(screen.getByText('0:47')).toBeOnTheScreen();
});

test('opens the journal with the new entry after stopping', async () => {
  await startRecording(5000);

  await pressButton('Stop and save');

  expect(await screen.findByText('Pending upload')).toBeOnTheScreen();
});

test('stops capturing while paused', async () => {
  const { adapters } = await startRecording(5000);

  await pressButton('Pause');

  await screen.findByText('Paused');
  expect(adapters.recorder.isCapturing()).toBe(false);
});

test('shows an interruption when progress reports stop', async () => {
  const { phone } = await startRecording(20_000);

  await act(() => phone.clock.advance(5000));

  expect(await screen.findByText('Interrupted')).toBeOnTheScreen();
});

test('shows no interruption while a drag holds back progress reports', async () => {
  const { phone } = await startRecording(20_000);

  await fireScrollEvent('scrollBeginDrag');
  await act(() => phone.clock.advance(5000));

  expect(screen.getByText('Recording')).toBeOnTheScreen();
});

test('shows an interruption that outlasts a drag', async () => {
  const { phone } = await startRecording(20_000);

  await fireScrollEvent('scrollBeginDrag');
  await fireScrollEvent('scrollEndDrag');
  await act(() => phone.clock.advance(5000));

  expect(await screen.findByText('Interrupted')).toBeOnTheScreen();
});

test('counts down the last ten seconds', async () => {
  await startRecording(112_000);

  expect(screen.getByText('Stops in 8 s')).toBeOnTheScreen();
});

test('says that recording stopped at the maximum', async () => {
  await startRecording(120_000);

  expect(
    await screen.findByText(/stopped at your plan’s 2:00 limit/),
  ).toBeOnTheScreen();
});

test('closes the discard dialog when the maximum saves the recording', async () => {
  const { adapters } = await startRecording(119_000);
  await pressButton('Discard recording');

  await act(() => adapters.recorder.captureAudio(1000));

  await screen.findByText(/2:00 limit/);
  expect(screen.queryByText('Discard this recording?')).toBeNull();
});

test('keeps recording when closing is cancelled', async () => {
  const { adapters } = await startRecording(5000);

  await pressButton('Close');
  await pressButton('Keep recording');

  expect(adapters.recorder.isCapturing()).toBe(true);
});

test('saves no entry after a confirmed discard', async () => {
  await startRecording(5000);

  await pressButton('Discard recording');
  await pressButton('Discard');

  expect(
    await screen.findByRole('button', { name: 'Personal, 0 entries' }),
  ).toBeOnTheScreen();
});

test('opens Settings when the microphone is denied', async () => {
  const { adapters } = await renderHome();
  adapters.permissions.granted.microphone = false;
  const openSettings = jest.spyOn(adapters.permissions, 'openSettings');
  await pressButton('Record');

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('explains that storage is full', async () => {
  const { adapters } = await renderHome();
  jest.spyOn(adapters.files, 'getFreeByteCount').mockResolvedValue(0);

  await pressButton('Record');

  expect(await screen.findByText('Your iPhone is full')).toBeOnTheScreen();
});

test('returns to the open sheet after a recording started by the reminder', async () => {
  const { adapters } = await renderHome();
  await pressButton('New journal');
  await screen.findByRole('button', { name: 'Restore' });
  await act(() => adapters.notifications.emitTap());
  await screen.findByText('Recording');
  await act(() => adapters.recorder.captureAudio(5000));

  await pressButton('Stop and save');

  await screen.findByText('Recording saved');
  expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});
