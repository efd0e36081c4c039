import { renderHook } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { expoAudio } from './expoAudio';

// Only the native module is replaced, so expo-audio's own per-platform JavaScript runs.
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const calls = [];
  const players = [];

  class AudioRecorder extends core.SharedObject {
    uri = 'file:///document/recording.m4a';
    durationMillis = 0;
    async prepareToRecordAsync(options) {
      calls.push({ name: 'prepare', options });
    }
    record() {
      calls.push({ name: 'record' });
      this.durationMillis = 12_400;
    }
    getStatus() {
      return { durationMillis: this.durationMillis };
    }
    async stop() {
      this.durationMillis = 0;
    }
    release() {}
  }

  class AudioPlayer extends core.SharedObject {
    play = jest.fn();
    pause = jest.fn();
    release = jest.fn();
    constructor(source) {
      super();
      this.source = source;
      players.push(this);
    }
  }

  const audioModule = {
    calls,
    players,
    AudioRecorder,
    AudioPlayer,
    requestRecordingPermissionsAsync: async () => ({ granted: false }),
    setAudioModeAsync: async (options) => calls.push({ name: 'setMode', options }),
  };
  return {
    ...core,
    requireNativeModule: (name) =>
      name === 'ExpoAudio' ? audioModule : core.requireOptionalNativeModule(name),
  };
});

const { calls, players } = requireNativeModule('ExpoAudio');

async function startRecording() {
  calls.length = 0;
  const recorder = renderHook(() => expoAudio.useRecorder()).result.current;
  await recorder.start();
  return recorder;
}

test('reports a denied microphone permission', async () => {
  expect(await expoAudio.requestPermission()).toBe(false);
});

test('sets the audio mode before it prepares and records', async () => {
  await startRecording();

  expect(calls.map(({ name }) => name)).toEqual(['setMode', 'prepare', 'record']);
});

test('records mono AAC outside the cache', async () => {
  await startRecording();

  expect(calls[1].options).toMatchObject({
    extension: '.m4a',
    numberOfChannels: 1,
    directory: 'document',
    ...Platform.select({
      ios: { outputFormat: 'aac ' },
      android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    }),
  });
});

test('allows recording on iOS only until the recorder stops', async () => {
  const recorder = await startRecording();
  await recorder.stop();

  const modes = calls.filter(({ name }) => name === 'setMode');
  expect(modes.map(({ options }) => options.allowsRecording)).toEqual(
    Platform.select({ ios: [true, false], android: [undefined, undefined] }),
  );
});

test('returns the file with the duration that it had before stopping', async () => {
  const recorder = await startRecording();

  expect(await recorder.stop()).toEqual({
    uri: 'file:///document/recording.m4a',
    durationSeconds: 12.4,
  });
});

test('plays a file and reports its position', async () => {
  const onStatus = jest.fn();
  await expoAudio.startPlayback('file:///note.m4a', onStatus);

  players.at(-1).emit('playbackStatusUpdate', { currentTime: 3, didJustFinish: false });

  expect(players.at(-1).source).toEqual({ uri: 'file:///note.m4a' });
  expect(players.at(-1).play).toHaveBeenCalled();
  expect(onStatus).toHaveBeenCalledWith({ positionSeconds: 3, hasFinished: false });
});

test('releases the player when playback stops', async () => {
  const playback = await expoAudio.startPlayback('file:///note.m4a', jest.fn());

  playback.stop();

  expect(players.at(-1).release).toHaveBeenCalled();
});
