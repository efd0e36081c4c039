import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Logo } from '@/components/ui/Logo';
import { colors, radii, spacing } from '@/constants/theme';

type Props = {
  title: string;
  message: string;
  /** Omitted on the first screen, which has the larger logo and title. */
  onBack?: () => void;
  /** Shown below the card. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of the signed-out screens: the logo above one card. */
export function AuthLayout({ title, message, onBack, footer, children }: Props) {
  const { t } = useTranslation();
  return (
    <LinearGradient colors={[colors.page, colors.track]} style={styles.background}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.middleCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <SafeAreaView style={layoutStyles.fill}>
        <FormScrollView contentContainerStyle={styles.content}>
          {onBack && (
            <View style={styles.backButton}>
              <IconButton icon="chevron-back" label={t('common.actions.back')} onPress={onBack} />
            </View>
          )}
          <View style={styles.header}>
            <Logo size={onBack ? 48 : 80} />
            <AppText variant={onBack ? 'title' : 'display'} role="heading" isCentered>
              {title}
            </AppText>
            <AppText variant={onBack ? 'detail' : 'body'} color={colors.secondaryText} isCentered>
              {message}
            </AppText>
          </View>
          <Card style={styles.card}>{children}</Card>
          {footer}
        </FormScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.orangeHalo },
  topCircle: { width: 260, height: 260, top: -80, left: -90 },
  middleCircle: { width: 190, height: 190, top: '20%', right: -70 },
  bottomCircle: { width: 220, height: 220, bottom: -70, left: -40 },
  content: { maxWidth: 460, justifyContent: 'center', gap: spacing.lg },
  header: { alignItems: 'center', gap: 6 },
  backButton: { position: 'absolute', top: spacing.sm, left: spacing.xs, zIndex: 1 },
  card: { padding: spacing.lg, borderRadius: radii.sheet },
});
