import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import type { OpeningEditor } from '@/hooks/opening/useOpeningEditor';

import { DrawingModal } from './DrawingModal';

type Result = {
  enlargeDrawing: () => void;
  /** Render this outside the scroll view, which remounts the drawing when the keyboard closes. */
  drawingModal: ReactNode;
};

/** The viewer shows and prints the saved version, so unsaved values get a modal instead. */
export function useEnlargedDrawing(
  { form, hasChanges }: OpeningEditor,
  onOpenViewer: (openingId: string) => void,
): Result {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { opening } = form.preview;
  return {
    enlargeDrawing() {
      Keyboard.dismiss();
      if (form.stored && !hasChanges) onOpenViewer(form.stored.id);
      else setIsEnlarged(true);
    },
    drawingModal: isEnlarged && opening && (
      <DrawingModal
        title={formatOpeningTitle(form.values)}
        opening={opening}
        onClose={() => setIsEnlarged(false)}
      />
    ),
  };
}
