import { useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import {
  addMedia,
  type CapturedMedia,
  type MediaChanges,
  removeMedia,
  toMedia,
} from '@/domain/media/mediaChanges';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { type Attachment, listAttachments } from '@/services/database/repositories/media';
import { deleteUnsavedFiles } from '@/services/media/captureMedia';

import { useMediaContext } from './useMediaContext';
import { usePhotoImport } from './usePhotoImport';
import { useVoiceRecording } from './useVoiceRecording';

type Options = {
  /** The opening need not be saved yet. */
  openingId: string;
  changes: MediaChanges;
  onChange: (changes: MediaChanges) => void;
  /** Writes `changes` to the draft. */
  storeChanges: (changes: MediaChanges) => Promise<void>;
};

export type OpeningMedia = ReturnType<typeof useOpeningMedia>;

/** Returns the saved media with `changes` applied. */
function useAttachments(openingId: string, { added, removedIds }: MediaChanges): Attachment[] {
  const { data: saved = [] } = useDatabaseQuery(['attachments', openingId], (reader) =>
    listAttachments(reader, openingId),
  );
  const unsaved = added
    .filter((captured) => !saved.some(({ id }) => id === captured.id))
    .map((captured): Attachment => ({ ...toMedia(captured, openingId), upload_state: 'local' }));
  return [...saved.filter(({ id }) => !removedIds.includes(id)), ...unsaved];
}

/** Captures and removes an opening's media. The caller stores `changes` and saves them. */
export function useOpeningMedia({ openingId, changes, ...callbacks }: Options) {
  const context = useMediaContext();
  const { camera, audio } = context.deviceServices;
  const attachments = useAttachments(openingId, changes);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [deniedPermission, setDeniedPermission] = useState<'camera' | 'microphone' | null>(null);

  // A capture ends several renders after it starts, and two can end before the next render.
  const latestChanges = useRef(changes);
  const latestCallbacks = useRef(callbacks);
  const isDiscarding = useRef(false);
  useLayoutEffect(() => {
    latestChanges.current = changes;
  }, [changes]);
  useLayoutEffect(() => {
    latestCallbacks.current = callbacks;
  });

  function setChanges(nextChanges: MediaChanges): void {
    latestChanges.current = nextChanges;
    if (!isDiscarding.current) latestCallbacks.current.onChange(nextChanges);
  }

  /** Stores the capture before showing it, so that what is on screen survives a kill. */
  async function addCaptured(media: CapturedMedia): Promise<void> {
    if (!isDiscarding.current) {
      const write = latestCallbacks.current.storeChanges(addMedia(latestChanges.current, media));
      // After a failure the capture can still be saved, and the next draft write shows the error.
      await write.catch(() => undefined);
    }
    setChanges(addMedia(latestChanges.current, media));
  }

  const { waitForImports, ...photoImport } = usePhotoImport(addCaptured);
  const { startedAtMs, startRecording, stopRecording } = useVoiceRecording(addCaptured);
  const isRecording = startedAtMs !== null;

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    if (await camera.requestPermission()) setIsCameraOpen(true);
    else setDeniedPermission('camera');
  }

  async function toggleRecording(): Promise<void> {
    Keyboard.dismiss();
    if (isRecording) await stopRecording();
    else if (await audio.requestPermission()) await startRecording();
    else setDeniedPermission('microphone');
  }

  /** Ends a running recording, waits for photos being compressed and returns the final changes. */
  async function finishCapture(): Promise<MediaChanges> {
    await Promise.all([stopRecording(), waitForImports()]);
    return latestChanges.current;
  }

  /** Deletes the unsaved files. A capture still in progress no longer reaches `onChange`. */
  async function discardChanges(): Promise<void> {
    const { added: addedEarlier } = latestChanges.current;
    isDiscarding.current = true;
    const { added } = await finishCapture();
    isDiscarding.current = false;
    await deleteUnsavedFiles(context, [...addedEarlier, ...added]);
  }

  return {
    ...photoImport,
    photos: attachments.filter(({ kind }) => kind === 'photo'),
    voiceNotes: attachments.filter(({ kind }) => kind === 'voice'),
    removeAttachment: (id: string) => setChanges(removeMedia(latestChanges.current, id)),
    isCameraOpen,
    openCamera,
    closeCamera: () => setIsCameraOpen(false),
    isRecording,
    recordingStartedAtMs: startedAtMs,
    toggleRecording,
    deniedPermission,
    dismissDeniedPermission: () => setDeniedPermission(null),
    isCapturing: isRecording || photoImport.pendingPhotoCount > 0,
    finishCapture,
    discardChanges,
  };
}
