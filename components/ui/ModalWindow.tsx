import { Modal, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useIsPhone } from '@/hooks/useIsPhone';

type Props = Pick<ModalProps, 'visible' | 'transparent' | 'onDismiss' | 'children'> & {
  /** Called for Android Back and the VoiceOver escape gesture. */
  onClose: () => void;
};

/** The native modal under every overlay. It is edge to edge and rotates as the screens do. */
export function ModalWindow({ visible = true, onClose, children, ...modalProps }: Props) {
  const isPhone = useIsPhone();
  return (
    <Modal
      {...modalProps}
      visible={visible}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={
        isPhone ? ['portrait'] : ['portrait', 'portrait-upside-down', 'landscape']
      }
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. A collapsed view gets no escape. */}
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={onClose}>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}
