import fs from 'node:fs';
import { BYTES_PER_SECOND, createWavHeader } from '../dev/audio/wav';
import { startSpeechEngine } from '../dev/speech-engine/server';
import { createSpeechWav, SPOKEN_TEXT } from '../dev/speech-engine/testData';
import { waitUntil } from '../dev/testing/waitUntil';
import { startTestServer } from './support/testServer';

let engine, server, phone, journalId;

beforeAll(async () => {
  engine = await startSpeechEngine();
  server = await startTestServer({
    environment: { SPEECH_ENGINE_URL: engine.url },
  });
});

afterAll(() => Promise.all([server.stop(), engine.stop()]));

beforeEach(async () => {
  phone = await server.createPhone();
  journalId = (await phone.createJournal()).id;
});

const recordSpeech = () =>
  phone.recordMemo(journalId, { bytes: createSpeechWav() });
const getUsage = async () => (await phone.services.account.refresh()).usage;

/** Also moves the clock, so that probes and retries fall due. */
function waitForStatus(status) {
  return waitUntil(async () => {
    phone.clock.advance(1000);
    await phone.services.transcriptions.waitUntilIdle();
    const [entry] = await phone.listEntries(journalId);
    return entry.status === status && entry;
  });
}

test('turns speech into an entry and leaves no audio on either side', async () => {
  await recordSpeech();
  expect((await waitForStatus('ready')).previewText).toBe(SPOKEN_TEXT);
  expect([
    phone.listLooseFiles(),
    fs.readdirSync(server.instance.audioDirectory),
  ]).toEqual([[], []]);
});

test('invents no text and uses no quota for five seconds of silence', async () => {
  const samples = Buffer.alloc(5 * BYTES_PER_SECOND);
  const bytes = Buffer.concat([createWavHeader(samples.length), samples]);
  await phone.recordMemo(journalId, { bytes });
  expect(await waitForStatus('failed')).toMatchObject({
    previewText: '',
    memo: { errorCode: 'no_speech' },
  });
  expect((await getUsage()).transcriptions).toBe(0);
});

test('charges once when the reply is lost and the memo is sent again', async () => {
  const { transcriptions } = phone.services.api;
  const { createTranscription } = transcriptions;
  jest
    .spyOn(transcriptions, 'createTranscription')
    .mockImplementationOnce(async request => {
      await createTranscription(request);
      throw Object.assign(new Error('The reply was lost'), { code: 'offline' });
    });
  await recordSpeech();
  await waitForStatus('ready');
  expect((await getUsage()).transcriptions).toBe(1);
});

test('recovers by itself after the server is killed during a transcription', async () => {
  await recordSpeech();
  await waitUntil(() => fs.readdirSync(server.instance.audioDirectory).length);
  await server.instance.kill();
  await server.restart();
  expect((await waitForStatus('ready')).previewText).toBe(SPOKEN_TEXT);
});

test('keeps its journals and starts a new account after its device is removed', async () => {
  const { api, credentials, session, account, journals } = phone.services;
  const formerAccountId = account.store.getState().account.id;
  await api.devices.revokeDevice(credentials.getIdentity().deviceId);
  await account.requestRefresh();
  await session.signIn();
  expect(account.store.getState().account.id).not.toBe(formerAccountId);
  expect(await journals.listJournals()).toMatchObject([{ id: journalId }]);
});
