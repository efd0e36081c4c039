import { useTranslation } from 'react-i18next';

import { ZoomableDrawing } from '@/components/drawing/ZoomableDrawing';
import { ModalWindow } from '@/components/ui/ModalWindow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { DrawableOpening } from '@/domain/drawing/drawableOpening';

type Props = { title: string; opening: DrawableOpening; onClose: () => void };

/** An unsaved opening's drawing, full screen. */
export function DrawingModal({ title, opening, onClose }: Props) {
  const { t } = useTranslation();
  const subtitle = t('drawing.viewer.zoomHint');
  return (
    <ModalWindow onClose={onClose}>
      <Screen header={<ScreenHeader title={title} subtitle={subtitle} onBack={onClose} />}>
        <ZoomableDrawing opening={opening} />
      </Screen>
    </ModalWindow>
  );
}
