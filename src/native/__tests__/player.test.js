import { createPlayer } from '../player';
import { audio } from './mocks/nitroSound';

jest.mock('react-native-nitro-sound', () => require('./mocks/nitroSound'));

const listeners = { onProgress: jest.fn(), onEnd: jest.fn() };
let player;

beforeEach(() => {
  jest.clearAllMocks();
  audio.reset();
  player = createPlayer();
});

test('reports the position and the end of playback', async () => {
  await player.start('/memo.aac', listeners);
  audio.getListeners().play({ currentPosition: 1500, duration: 4000 });
  audio.getListeners().end({ currentPosition: 4000, duration: 4000 });

  expect(listeners.onProgress).toHaveBeenCalledWith(1500);
  expect(listeners.onEnd).toHaveBeenCalledTimes(1);
});

test('pauses and resumes the same file', async () => {
  await player.start('/memo.aac', listeners);

  await player.pause();
  expect(audio.getPlayer().isPlaying).toBe(false);
  await player.resume();
  expect(audio.getPlayer()).toEqual({ path: '/memo.aac', isPlaying: true });
});

test('plays nothing after a stop that overlaps the start', async () => {
  await Promise.all([player.start('/memo.aac', listeners), player.stop()]);

  expect(audio.getPlayer()).toBeNull();
});
