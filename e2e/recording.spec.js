const { SPOKEN_TEXT } = require('../dev/speech-engine/testData');
const { expect, server, test } = require('./fixtures');
const {
  captureSpeech,
  extendRecording,
  openNewJournal,
  recordSpeech,
} = require('./support/journal');

const TRANSCRIPTION_TIMEOUT_MS = 120_000;

function expectTranscript(phone) {
  return expect(phone.getText(SPOKEN_TEXT)).toBeVisible({
    timeout: TRANSCRIPTION_TIMEOUT_MS,
  });
}

async function listEntries(phone, journal) {
  return (await phone.services.entries.listEntries({ journalId: journal.id }))
    .items;
}

/** Delays every upload until the returned function is called. */
async function holdUploads(phone) {
  const release = Promise.withResolvers();
  await phone.page.route('**/transcriptions', async route => {
    await release.promise;
    await route.continue();
  });
  return release.resolve;
}

test('turns 30 seconds of audio into the spoken words and deletes the audio', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openNewJournal(phone);
  const releaseUploads = await holdUploads(phone);

  await captureSpeech(phone);
  await extendRecording(phone, 30_000);
  await phone.tapButton('Stop and save');
  await expect(phone.getText('Transcribing')).toBeVisible();
  expect(await phone.controls.listFilePaths()).not.toEqual([]);
  releaseUploads();

  await expectTranscript(phone);
  await expect(phone.getText('Transcribing')).toBeHidden();
  await expect.poll(() => phone.controls.listFilePaths()).toEqual([]);
  await expect.poll(server.listAudioFiles).toEqual([]);
});

test('stops at 2:00 on Free and saves the entry', async ({ openPhone }) => {
  const phone = await openPhone();
  const journal = await openNewJournal(phone);

  await captureSpeech(phone);
  await extendRecording(phone, 118_000);

  await expectTranscript(phone);
  expect(await listEntries(phone, journal)).toMatchObject([
    { kind: 'voice', durationSec: 120, status: 'ready' },
  ]);
});

test('keeps a voice memo and offers an upgrade when the daily quota is used', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openNewJournal(phone);
  await phone.controls.setUsage({ transcriptions: 3 });

  await recordSpeech(phone);

  await expect(phone.getText('Voice memo', { exact: true })).toBeVisible();
  await expect(
    phone.getText('You’ve used today’s transcriptions.'),
  ).toBeVisible();
  await expect(phone.getButton('Play recording')).toBeVisible();
  await phone.tapButton('Upgrade');
  await expect(phone.getButton(/^Restore/)).toBeVisible();
});

test('transcribes an offline recording after reconnecting', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openNewJournal(phone);
  await phone.controls.setConditions({ isOnline: false });

  await recordSpeech(phone);
  await expect(phone.getText('Pending upload')).toBeVisible();
  await phone.controls.setConditions({ isOnline: true });

  await expectTranscript(phone);
  await expect(phone.getText('Pending upload')).toBeHidden();
});

test('keeps what was captured when the app is killed during a recording', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const journal = await openNewJournal(phone);
  await captureSpeech(phone);

  await phone.relaunch();
  await phone.tapButton(/^Work/);

  await expectTranscript(phone);
  expect(await listEntries(phone, journal)).toHaveLength(1);
  await expect.poll(() => phone.controls.listFilePaths()).toEqual([]);
});

test('saves the audio captured before an interruption', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openNewJournal(phone);
  await captureSpeech(phone);

  await phone.controls.interruptRecorder();
  await expect(phone.getText('Interrupted')).toBeVisible();
  await phone.tapButton('Stop and save');

  await expectTranscript(phone);
});

test('offers Settings when the microphone is denied', async ({ openPhone }) => {
  const phone = await openPhone();
  await openNewJournal(phone);
  await phone.controls.setConditions({ isMicrophoneAllowed: false });

  await phone.tapButton('Record');
  await phone.tapButton('Open Settings');

  expect(await phone.controls.getSystemState()).toMatchObject({
    settingsOpenCount: 1,
  });
});
