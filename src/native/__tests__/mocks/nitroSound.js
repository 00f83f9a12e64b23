// react-native-nitro-sound on iOS (Sound.swift). `audio` stands for the device:
// a recording holds the text passed to `capture`, one character per 100 ms.
import { Buffer } from 'node:buffer';
import { disk } from './fileAccess';

let state;

export const audio = {
  reset() {
    state = {
      isCallActive: false,
      recorder: null,
      player: null,
      listeners: {},
    };
  },
  getRecorder: () => state.recorder,
  getPlayer: () => state.player,
  getListeners: () => state.listeners,

  capture(text) {
    const { recorder } = state;
    if (recorder?.isRecording) {
      const bytes = Buffer.from(disk.files.get(recorder.path) + text);
      disk.files.set(recorder.path, bytes);
      state.listeners.record?.({
        currentPosition: bytes.length * 100,
        currentMetering: recorder.isMeteringEnabled ? -20 : -160,
      });
    }
  },

  // The library raises no event for an interruption.
  startCall() {
    state.isCallActive = true;
    state.recorder.isRecording = false;
  },
  endCall() {
    state.isCallActive = false;
  },
};
audio.reset();

const createListenerSetter = name => listener => {
  state.listeners[name] = listener;
};

export const createSound = () => ({
  setSubscriptionDuration() {},
  addRecordBackListener: createListenerSetter('record'),
  addPlayBackListener: createListenerSetter('play'),
  removePlayBackListener: createListenerSetter('play'),
  addPlaybackEndListener: createListenerSetter('end'),
  removePlaybackEndListener: createListenerSetter('end'),

  async startRecorder(path, settings, isMeteringEnabled) {
    if (state.isCallActive) {
      throw new Error('Audio session setup failed');
    }
    disk.files.set(path, Buffer.alloc(0));
    state.recorder = { path, settings, isMeteringEnabled, isRecording: true };
    return `file://${path}`;
  },
  async stopRecorder() {
    state.recorder = null;
  },

  async startPlayer(path) {
    // The library creates the player on another thread.
    await new Promise(resolve => setImmediate(resolve));
    state.player = { path, isPlaying: true };
  },
  async pausePlayer() {
    state.player.isPlaying = false;
  },
  async resumePlayer() {
    state.player.isPlaying = true;
  },
  async stopPlayer() {
    state.player = null;
  },
});
