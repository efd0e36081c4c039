import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalWindow } from '@/components/ui/ModalWindow';
import { colors } from '@/constants/theme';

type Props = { onClose: () => void; children: ReactNode };

/** The black frame of the camera and the photo viewer. */
export function FullScreenModal({ onClose, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <ModalWindow onClose={onClose}>
      <StatusBar style="light" />
      <View
        style={[
          styles.frame,
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        ]}
      >
        {children}
      </View>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.black },
});
