import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { colors, spacing } from '@/constants/theme';

/** Replaces the app after a render error. Trying again remounts it and touches no stored data. */
export function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen header={null}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.states.crashTitle')}
        message={t('common.states.crashMessage')}
        action={{ label: t('common.actions.retry'), onPress: resetErrorBoundary }}
      >
        <AppText
          variant="caption"
          color={colors.secondaryText}
          isCentered
          selectable
          numberOfLines={6}
          style={{ marginTop: spacing.lg }}
        >
          {String(error)}
        </AppText>
      </EmptyState>
    </Screen>
  );
}
