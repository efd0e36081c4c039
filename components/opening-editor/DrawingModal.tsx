import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ZoomableDrawing } from '@/components/drawing/ZoomableDrawing';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { DrawableOpening } from '@/domain/drawing/drawableOpening';

type Props = { title: string; opening: DrawableOpening; onClose: () => void };

/** An unsaved opening's drawing, full screen. On Android a modal needs its own gesture root. */
export function DrawingModal({ title, opening, onClose }: Props) {
  const { t } = useTranslation();
  const subtitle = t('drawing.viewer.zoomHint');
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Screen header={<ScreenHeader title={title} subtitle={subtitle} onBack={onClose} />}>
          <ZoomableDrawing opening={opening} />
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}
