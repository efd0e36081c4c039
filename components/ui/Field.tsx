import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export type FieldProps = {
  label: string;
  /** Hides the label from sight but not from screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

export type Option<Value extends string | number> = { value: Value; label: string };

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color={colors.secondaryText}>
          {label}
        </AppText>
      )}
      {children}
      {!!error && (
        <AppText variant="caption" color={colors.error} role="alert">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color={colors.secondaryText}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});

/** The bordered box of a text field or a select, in each state. */
export const controlStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.orange, boxShadow: `0 0 0 1px ${colors.orange}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  readOnly: { borderColor: colors.border, backgroundColor: colors.fill },
});
