import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

const centeredContent = {
  flexGrow: 1,
  width: '100%',
  alignSelf: 'center',
  gap: spacing.md,
  padding: spacing.lg,
} as const;

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** The content container of a list or grid. */
  wideContent: { ...centeredContent, maxWidth: sizes.contentMaxWidth },
  /** The content container of a form or a single-column list. */
  narrowContent: { ...centeredContent, maxWidth: sizes.formMaxWidth },
});
