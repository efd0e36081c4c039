import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
};

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  brand: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

export function Banner({ tone, title, message, icon = TONE_ICONS[tone], action, children }: Props) {
  const { foreground, background } = tones[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? (title ?? message) : undefined);
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.banner, { backgroundColor: background, borderColor: `${foreground}33` }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        {!!title && (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        )}
        {!!message && (
          <AppText variant="detail" color={foreground}>
            {message}
          </AppText>
        )}
        {children}
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 2, justifyContent: 'center' },
  action: {
    alignSelf: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    marginLeft: -spacing.xs,
  },
});
