const { BYTES_PER_SECOND, createWavHeader } = require('../../audio/wav');
const { startSpeechEngine } = require('../server');
const { SPOKEN_TEXT, createSpeechWav } = require('../testData');

jest.setTimeout(120_000);

let engine;

beforeAll(async () => {
  engine = await startSpeechEngine({ concurrency: 1 });
});

afterAll(() => engine.stop());

async function transcribeFile(bytes, partName = 'file') {
  const form = new FormData();
  form.append(partName, new Blob([bytes]), 'audio.wav');
  const response = await fetch(`${engine.url}/audio/transcriptions`, {
    method: 'POST',
    body: form,
  });
  return { status: response.status, body: await response.json() };
}

test('returns the spoken words', async () => {
  const { body } = await transcribeFile(createSpeechWav());

  expect(body).toMatchObject({ text: SPOKEN_TEXT, language: 'en' });
});

test('returns no text for silence', async () => {
  const { body } = await transcribeFile(
    Buffer.concat([
      createWavHeader(BYTES_PER_SECOND),
      Buffer.alloc(BYTES_PER_SECOND),
    ]),
  );

  expect(body).toMatchObject({ text: '', segments: [], duration: 1 });
});

test('queues requests beyond its concurrency', async () => {
  const replies = await Promise.all([
    transcribeFile(createSpeechWav()),
    transcribeFile(createSpeechWav()),
  ]);

  expect(replies.map(reply => reply.body.text)).toEqual([
    SPOKEN_TEXT,
    SPOKEN_TEXT,
  ]);
});

test('rejects a file that is not WAV', async () => {
  expect(await transcribeFile('plain text')).toEqual({
    status: 400,
    body: { error: { message: 'file is not a WAV file' } },
  });
});

test('rejects another sample rate', async () => {
  const wav = createSpeechWav();
  wav.writeUInt32LE(44_100, 24);

  const { body } = await transcribeFile(wav);

  expect(body.error.message).toContain('sampleRate=44100');
});

test('rejects a request without the file part', async () => {
  const { status } = await transcribeFile(createSpeechWav(), 'audio');

  expect(status).toBe(400);
});
