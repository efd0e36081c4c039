import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { colors } from '@/constants/theme';

type Props = { onClose: () => void; children: ReactNode };

/** The black frame of the camera and the photo viewer. Android Back calls `onClose`. */
export function FullScreenModal({ onClose, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <Modal
      visible
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={styles.background}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            layoutStyles.fill,
            { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left },
          ]}
        >
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: colors.black },
});
