import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

export const tableStyles = StyleSheet.create({
  groupHeader: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { paddingVertical: spacing.sm },
  angleColumn: { minWidth: 64, alignItems: 'center' },
  qtyColumn: { minWidth: 32, textAlign: 'right' },
});
