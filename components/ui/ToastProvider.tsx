import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { type Toast, ToastContext } from '@/contexts/ToastContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Keeps the toast above a tab bar and the actions pinned to it. */
const BOTTOM_OFFSET = 140;
/** Keeps the toast above the footer that rises with the keyboard. */
const KEYBOARD_OFFSET = 88;

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onHide={() => setToast(null)} />}
    </ToastContext>
  );
}

function ToastView({
  toast: { message, isError, action },
  onHide,
}: {
  toast: Toast;
  onHide: () => void;
}) {
  const insets = useSafeAreaInsets();

  function runAction(): void {
    onHide();
    action?.onPress();
  }

  return (
    <View
      style={[
        styles.container,
        { paddingBottom: insets.bottom + BOTTOM_OFFSET },
        !action && styles.untouchable,
      ]}
    >
      <KeyboardStickyView
        offset={{ opened: insets.bottom + BOTTOM_OFFSET - KEYBOARD_OFFSET }}
        style={styles.column}
      >
        <View role="status" style={[styles.toast, isError && styles.error]}>
          <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={colors.textOnNavy} />
          <AppText variant="detail" color={colors.textOnNavy} style={layoutStyles.fill}>
            {message}
          </AppText>
          {action && (
            <Touchable onPress={runAction} style={styles.action}>
              <AppText variant="label" color={isError ? colors.textOnNavy : colors.orange}>
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
  column: { width: '100%', maxWidth: 480 },
  toast: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.navy,
    boxShadow: shadows.overlay,
  },
  error: { backgroundColor: colors.error },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});
