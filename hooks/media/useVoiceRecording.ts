import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/contexts/ToastContext';
import type { CapturedMedia } from '@/domain/media/mediaChanges';
import { MAX_VOICE_NOTE_SECONDS, storeVoiceNote } from '@/services/media/captureMedia';

import { useMediaContext } from './useMediaContext';

type VoiceRecording = {
  /** Null unless a note is being recorded. */
  startedAtMs: number | null;
  startRecording: () => Promise<void>;
  /** Resolves once `onRecorded` has the note. Safe to call at any time. */
  stopRecording: () => Promise<void>;
};

export function useVoiceRecording(
  onRecorded: (media: CapturedMedia) => Promise<void>,
): VoiceRecording {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const context = useMediaContext();
  const { audio, connectivity, haptics } = context.deviceServices;
  const recorder = audio.useRecorder();
  const [startedAtMs, setStartedAtMs] = useState<number | null>(null);
  const isRecorderActive = useRef(false);
  const lastCommand = useRef(Promise.resolve());

  /** Runs recorder commands in order, so that a double tap or an early Save cannot overlap one. */
  function enqueueCommand(command: () => Promise<void>): Promise<void> {
    lastCommand.current = lastCommand.current
      .then(command)
      .catch(() => showToast({ message: t('media.voice.recordingFailed'), isError: true }));
    return lastCommand.current;
  }

  const startRecording = () =>
    enqueueCommand(async () => {
      if (isRecorderActive.current) return;
      haptics.trigger('selection');
      await recorder.start();
      isRecorderActive.current = true;
      setStartedAtMs(Date.now());
    });

  const stopRecording = () =>
    enqueueCommand(async () => {
      if (!isRecorderActive.current) return;
      isRecorderActive.current = false;
      try {
        await onRecorded(await storeVoiceNote(context, await recorder.stop()));
      } finally {
        setStartedAtMs(null);
      }
    });

  const handleLimit = useEffectEvent(() => {
    haptics.trigger('warning');
    showToast({ message: t('media.voice.limitReached', { minutes: MAX_VOICE_NOTE_SECONDS / 60 }) });
    void stopRecording();
  });

  // The system may kill a background app, and an unfinished MP4 file cannot be played.
  const handleForegroundChange = useEffectEvent((isForeground: boolean) => {
    if (!isForeground) void stopRecording();
  });

  useEffect(() => {
    if (startedAtMs === null) return;
    const timer = setTimeout(() => handleLimit(), MAX_VOICE_NOTE_SECONDS * 1000);
    const unsubscribe = connectivity.onForegroundChange((state) => handleForegroundChange(state));
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [connectivity, startedAtMs]);

  return { startedAtMs, startRecording, stopRecording };
}
