import {
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useMemo } from 'react';

import type { Audio, AudioRecorder } from './deviceServices';

// AAC in an MP4 container, which both platforms play. LOW_QUALITY would write AMR on Android.
const VOICE_RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  directory: 'document',
};
const PLAYBACK_UPDATE_INTERVAL_MS = 250;

/** While `allowsRecording` is true, iOS plays through the earpiece instead of the speaker. */
function setRecordingMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

function useExpoRecorder(): AudioRecorder {
  const recorder = useAudioRecorder(VOICE_RECORDING_OPTIONS);
  return useMemo(
    () => ({
      async start() {
        await setRecordingMode(true);
        // Without options, iOS reuses the previous recording's file.
        await recorder.prepareToRecordAsync(VOICE_RECORDING_OPTIONS);
        recorder.record();
      },

      async stop() {
        // Stopping resets the duration.
        const { durationMillis } = recorder.getStatus();
        await recorder.stop();
        const { uri } = recorder;
        await setRecordingMode(false);
        if (!uri) throw new Error('AudioRecorder.uri is empty after stop().');
        return { uri, durationSeconds: durationMillis / 1000 };
      },
    }),
    [recorder],
  );
}

export const expoAudio: Audio = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

  useRecorder: useExpoRecorder,

  async startPlayback(uri, onStatus) {
    await setRecordingMode(false);
    const player = createAudioPlayer(uri, { updateInterval: PLAYBACK_UPDATE_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onStatus({ positionSeconds: status.currentTime, hasFinished: status.didJustFinish }),
    );
    player.play();
    return {
      stop() {
        subscription.remove();
        player.pause();
        player.release();
      },
    };
  },
};
