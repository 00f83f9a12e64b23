const { expect } = require('@playwright/test');

/** The microphone has said all of `SPOKEN_TEXT` by this point of a recording. */
const SPEECH_END_MS = 4500;

/** Signs in, creates the journal "Work" and opens it. Resolves to the journal. */
async function openNewJournal(phone) {
  await phone.signIn();
  const journal = await phone.createJournal({ name: 'Work' });
  await phone.tapButton(/^Work/);
  await expect(phone.getText('No entries yet.')).toBeVisible();
  return journal;
}

async function getRecordedMs(phone) {
  return (await phone.services.recording.store.getState()).durationMs;
}

/** Starts a recording and resolves once it holds the spoken words. */
async function captureSpeech(phone) {
  await phone.tapButton('Record');
  await expect.poll(() => getRecordedMs(phone)).toBeGreaterThan(SPEECH_END_MS);
}

/** Extends the open recording with silence to at least `durationMs`. */
async function extendRecording(phone, durationMs) {
  await phone.controls.appendSilence(durationMs - (await getRecordedMs(phone)));
}

async function recordSpeech(phone) {
  await captureSpeech(phone);
  await phone.tapButton('Stop and save');
}

module.exports = {
  captureSpeech,
  extendRecording,
  openNewJournal,
  recordSpeech,
};
