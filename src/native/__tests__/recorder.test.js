import { createFiles } from '../files';
import { createRecorder } from '../recorder';
import { disk } from './mocks/fileAccess';
import { audio } from './mocks/nitroSound';

jest.mock('react-native-file-access', () => require('./mocks/fileAccess'));
jest.mock('react-native-quick-base64', () => require('./mocks/quickBase64'));
jest.mock('react-native-nitro-sound', () => require('./mocks/nitroSound'));

const PATH = '/audio/entry.aac';
const readRecording = () => disk.files.get(PATH).toString();

let recorder;
let onProgress;

beforeEach(async () => {
  disk.reset();
  audio.reset();
  onProgress = jest.fn();
  recorder = createRecorder({ files: createFiles() });
  await recorder.start(PATH, onProgress);
  audio.capture('first ');
});

async function captureAfterPause(text) {
  await recorder.pause();
  await recorder.resume();
  audio.capture(text);
}

test('records mono AAC at a speech bitrate', () => {
  expect(audio.getRecorder().settings).toMatchObject({
    AVFormatIDKeyIOS: 'aac',
    AVNumberOfChannelsKeyIOS: 1,
    AudioEncodingBitRate: 32000,
  });
});

test('reports the captured duration and the level', () => {
  expect(onProgress).toHaveBeenLastCalledWith({
    durationMs: 600,
    levelDb: -20,
  });
});

test('leaves one file with the audio from both sides of a pause', async () => {
  await recorder.pause();
  audio.capture('unheard ');
  await recorder.resume();
  audio.capture('second');
  await recorder.stop();

  expect(readRecording()).toBe('first second');
  expect([...disk.files.keys()]).toEqual([PATH]);
});

test('continues the duration after a pause, counting encoder padding', async () => {
  await captureAfterPause('second');

  expect(onProgress.mock.lastCall[0].durationMs).toBe(600 + 200 + 600);
});

test('keeps the audio from before a call when it resumes', async () => {
  audio.startCall();
  audio.endCall();
  await recorder.resume();
  audio.capture('second');
  await recorder.stop();

  expect(readRecording()).toBe('first second');
});

test('rejects a resume during a call and loses nothing', async () => {
  audio.startCall();

  await expect(recorder.resume()).rejects.toThrow('Audio session');
  await recorder.stop();
  expect(readRecording()).toBe('first ');
});

test('finishes a resume before a stop that overlaps it', async () => {
  await recorder.pause();
  await Promise.all([recorder.resume(), recorder.stop()]);

  expect(audio.getRecorder()).toBeNull();
});

test('ignores a tick that arrives after stop', async () => {
  const emitTick = audio.getListeners().record;
  await recorder.stop();
  emitTick({ currentPosition: 700, currentMetering: -20 });

  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('recovers the audio captured between a resume and a kill', async () => {
  await captureAfterPause('second');

  await createRecorder({ files: createFiles() }).recover(PATH);

  expect(readRecording()).toBe('first second');
});

test('keeps a segment that a full disk could not merge', async () => {
  await captureAfterPause('second');
  disk.freeByteCount = 0;
  await expect(recorder.stop()).rejects.toThrow('expectedSize=12');

  disk.freeByteCount = 100;
  await recorder.recover(PATH);

  expect(readRecording()).toBe('first second');
});
