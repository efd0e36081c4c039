import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';

type Props = {
  visible: boolean;
  title: string;
  onClose: () => void;
  onDismiss?: () => void;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Set to false when the content is a list or a wheel, which scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
};

/**
 * A bottom sheet on a phone and a centred panel on a tablet. iOS presents one sibling modal at a
 * time, so render a dialog or sheet that opens from this one inside it.
 */
export function Sheet({
  visible,
  title,
  onClose,
  onDismiss,
  footer,
  isScrollable = true,
  children,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  return (
    <Overlay
      visible={visible}
      onClose={onClose}
      onDismiss={onDismiss}
      position={isTablet ? 'center' : 'bottom'}
    >
      <View style={[styles.sheet, isTablet ? styles.panel : { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
        </View>
        {isScrollable ? (
          <SheetScrollView style={styles.body} contentContainerStyle={styles.content}>
            {children}
          </SheetScrollView>
        ) : (
          <View style={[styles.body, styles.content]}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  panel: { borderRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
