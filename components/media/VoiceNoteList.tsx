import { useState } from 'react';

import type { Attachment } from '@/services/database/repositories/media';

import { useDeleteConfirmation } from './useDeleteConfirmation';
import { VoiceNoteRow } from './VoiceNoteRow';

type Props = {
  notes: Attachment[];
  /** Starting playback would end a recording on iOS. */
  isRecording: boolean;
  /** Omitted for a member who may not edit. */
  onDelete?: (id: string) => void;
};

/** Plays one note at a time. */
export function VoiceNoteList({ notes, isRecording, onDelete }: Props) {
  const { confirmDeletion, confirmationDialog } = useDeleteConfirmation('voice');
  const [playingId, setPlayingId] = useState<string | null>(null);
  if (isRecording && playingId) setPlayingId(null);

  async function deleteNote(id: string): Promise<void> {
    if (await confirmDeletion()) onDelete?.(id);
  }

  return (
    <>
      {notes.map((note, index) => (
        <VoiceNoteRow
          key={note.id}
          note={note}
          number={index + 1}
          isPlaying={note.id === playingId}
          isPlaybackDisabled={isRecording}
          onPlayingChange={(isPlaying) => setPlayingId(isPlaying ? note.id : null)}
          onDelete={onDelete && (() => deleteNote(note.id))}
        />
      ))}
      {confirmationDialog}
    </>
  );
}
