import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

type Props = {
  children: ReactNode;
  /** Keeps the chips on one scrolling line. By default they wrap. */
  isScrollable?: boolean;
};

export function ChipRow({ children, isScrollable }: Props) {
  if (!isScrollable) return <View style={[styles.row, styles.wrapping]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
