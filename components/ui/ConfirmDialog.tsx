import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Overlay } from './Overlay';
import { useActionAfterDismissal } from './useActionAfterDismissal';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Shown below the message, such as the list of what will change. */
  details?: ReactNode;
};

type Props = Confirmation & { onConfirm: () => void; onCancel: () => void };

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = 'warning-outline',
  isDestructive,
  details,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const { isDismissing, runAfterDismissal, onDismiss } = useActionAfterDismissal();
  const cancelDialog = () => runAfterDismissal(onCancel);
  return (
    <Overlay visible={!isDismissing} onClose={cancelDialog} onDismiss={onDismiss} position="center">
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.icon}>
            <IconDisc icon={icon} tone={isDestructive ? 'error' : 'brand'} size={56} />
          </View>
          <AppText variant="heading" role="heading" isCentered>
            {title}
          </AppText>
          <AppText variant="detail" color={colors.secondaryText} isCentered>
            {message}
          </AppText>
          {details}
        </ScrollView>
        <ButtonRow>
          <Button
            variant="outline"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={cancelDialog}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => runAfterDismissal(onConfirm)}
          />
        </ButtonRow>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  content: { gap: spacing.sm },
  icon: { alignItems: 'center', marginBottom: spacing.xs },
});
