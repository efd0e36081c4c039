import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

type Props = ViewProps & { gap?: number; isWrapping?: boolean; isTopAligned?: boolean };

/** A horizontal stack. Align fields at the top, so that an error below one does not move the other. */
export function Row({ gap = spacing.sm, isWrapping, isTopAligned, style, ...viewProps }: Props) {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap },
        isWrapping && styles.wrapping,
        isTopAligned && styles.topAligned,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  topAligned: { alignItems: 'flex-start' },
});
