import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import { useIsPhone } from '@/hooks/useIsPhone';

type Props = {
  visible: boolean;
  /** Called for a tap on the backdrop, Android Back and the VoiceOver escape gesture. */
  onClose: () => void;
  /** iOS only: called once the native modal has left the screen. */
  onDismiss?: () => void;
  position: 'bottom' | 'center';
  children: ReactNode;
};

/** The modal backdrop that sheets and dialogs share. Its content stays above the keyboard. */
export function Overlay({ visible, onClose, onDismiss, position, children }: Props) {
  const insets = useSafeAreaInsets();
  const isPhone = useIsPhone();
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={
        isPhone ? ['portrait'] : ['portrait', 'portrait-upside-down', 'landscape']
      }
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which a bottom sheet already leaves free.
        keyboardVerticalOffset={position === 'bottom' ? -insets.bottom : 0}
        style={styles.backdrop}
      >
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, styles[position], { paddingTop: insets.top + spacing.xl }]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', padding: spacing.xl },
});
