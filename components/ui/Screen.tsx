import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/theme';

type Props = {
  header: ReactNode;
  /** Set when the children end with a Footer, which then covers the bottom inset. */
  hasFooter?: boolean;
  children: ReactNode;
};

/** The frame of a stack screen. Tab screens get theirs from the tab navigator. */
export function Screen({ header, hasFooter, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {header}
      <View
        style={[
          styles.body,
          {
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: hasFooter ? 0 : insets.bottom,
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
});
