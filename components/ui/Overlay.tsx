import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { ModalWindow } from './ModalWindow';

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
  const safeArea = {
    paddingTop: insets.top + spacing.xl,
    // A bottom sheet extends under the inset and pads its own content.
    paddingBottom: position === 'center' ? insets.bottom + spacing.xl : 0,
  };
  return (
    <ModalWindow transparent visible={visible} onClose={onClose} onDismiss={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the content already leaves free.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.backdrop}
      >
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.content, styles[position], safeArea]}>{children}</View>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: spacing.xl },
});
