import { createSignedInPhone } from '../../../../dev/testing/phone';
import { waitUntil } from '../../../../dev/testing/waitUntil';

const AUDIO = Buffer.from('MARKER-AUDIO'.repeat(100));

let phone, journalId, recording, recorder;

beforeEach(async () => {
  phone = await createSignedInPhone();
  journalId = (await phone.createJournal()).id;
  ({ recording } = phone.services);
  ({ recorder } = phone.adapters);
  phone.adapters.network.setOnline(false);
});

const getState = () => recording.store.getState();
const waitUntilSaved = () => waitUntil(() => getState().status === 'saved');

async function playMemo() {
  const [entry] = await phone.listEntries(journalId);
  await phone.services.playback.toggle(entry.id);
  return phone.adapters.player.current;
}

test('saves a stopped recording as a pending entry', async () => {
  await phone.recordMemo(journalId, { durationMs: 30_000 });
  expect(await phone.listEntries(journalId)).toMatchObject([
    { kind: 'voice', status: 'pending_upload', durationSec: 30 },
  ]);
});

test('keeps no readable audio once capture stops', async () => {
  await phone.recordMemo(journalId, { bytes: AUDIO });
  expect(phone.readStoredBytes().includes('MARKER-AUDIO')).toBe(false);
});

test('stops at the maximum of the plan', async () => {
  await recording.start(journalId);
  recorder.captureAudio(120_000);
  await waitUntilSaved();
  expect(getState()).toMatchObject({
    stopReason: 'maximum',
    durationMs: 120_000,
  });
});

test('counts captured time, not time on the clock', async () => {
  await recording.start(journalId);
  recorder.captureAudio(30_000);
  await recording.pause();
  phone.clock.advance(60_000);
  await recording.resume();
  recorder.captureAudio(30_000);
  await recording.stop();
  expect(await phone.listEntries(journalId)).toMatchObject([
    { durationSec: 60 },
  ]);
});

describe('when progress reports stop at 20 s', () => {
  beforeEach(async () => {
    await recording.start(journalId);
    recorder.captureAudio(20_000);
    phone.clock.advance(2000);
  });

  test('stops showing a live recording', () => {
    expect(getState().status).toBe('interrupted');
  });

  test('has saved the 20 s', async () => {
    await phone.listEntries(journalId);
    await phone.launch();
    expect(await phone.listEntries(journalId)).toMatchObject([
      { durationSec: 20, memo: { hasAudio: true } },
    ]);
  });

  test('goes live again when they return', () => {
    recorder.captureAudio(100);
    expect(getState().status).toBe('recording');
  });
});

test('recovers the audio of a capture that was killed', async () => {
  await recording.start(journalId);
  recorder.captureAudio(3000, AUDIO);
  await phone.launch();
  expect((await playMemo()).bytes).toEqual(AUDIO);
});

test('leaves no entry for a capture that was killed before any audio', async () => {
  await recording.start(journalId);
  await phone.launch();
  expect([await phone.listEntries(journalId), phone.listLooseFiles()]).toEqual([
    [],
    [],
  ]);
});

test('keeps the audio when encrypting it fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest
    .spyOn(phone.adapters.files, 'appendBytes')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await phone.recordMemo(journalId, { bytes: AUDIO });
  await recording.reset();
  expect((await playMemo()).bytes).toEqual(AUDIO);
});

test('encrypts a capture whose save failed before the next one starts', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest
    .spyOn(phone.adapters.files, 'appendBytes')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await phone.recordMemo(journalId, { bytes: AUDIO });
  await recording.start(journalId);
  expect(phone.readStoredBytes().includes('MARKER-AUDIO')).toBe(false);
});

test('keeps the capture open when pausing fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(recorder, 'pause').mockRejectedValueOnce(new Error('ENOSPC'));
  await recording.start(journalId);
  await recording.pause();
  expect(getState().status).toBe('interrupted');
});

test('leaves no entry or file after a discard', async () => {
  await recording.start(journalId);
  recorder.captureAudio(3000);
  await recording.discard();
  expect([await phone.listEntries(journalId), phone.listLooseFiles()]).toEqual([
    [],
    [],
  ]);
});

test('reports a denied microphone', async () => {
  phone.adapters.permissions.granted.microphone = false;
  await recording.start(journalId);
  expect(getState().status).toBe('permissionDenied');
});

test('does not start on full storage', async () => {
  phone.adapters.files.freeByteCount = 0;
  await recording.start(journalId);
  expect(getState().status).toBe('storageFull');
});

test('stops and saves when storage fills up', async () => {
  await recording.start(journalId);
  phone.adapters.files.freeByteCount = 0;
  recorder.captureAudio(1000);
  await waitUntilSaved();
  expect(getState().stopReason).toBe('storageFull');
});

test('removes the plaintext copy when playback ends', async () => {
  await phone.recordMemo(journalId, { bytes: AUDIO });
  await (await playMemo()).onEnd();
  expect(phone.readStoredBytes().includes('MARKER-AUDIO')).toBe(false);
});

test('removes the plaintext copy that a kill during playback left', async () => {
  await phone.recordMemo(journalId, { bytes: AUDIO });
  await playMemo();
  await phone.launch();
  expect(phone.readStoredBytes().includes('MARKER-AUDIO')).toBe(false);
});
