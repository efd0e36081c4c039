import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; icon?: IconName; onPress: () => void };
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, tone, action, children }: Props) {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} tone={tone} size={88} />
      <AppText variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      {!!message && (
        <AppText variant="detail" color={colors.secondaryText} isCentered>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
