import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

/** Renders nothing once the first pull is complete. */
export function FirstSyncBanner() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  if (!status?.firstPullProgress) return null;
  if (status.connection !== 'online') {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('projects.firstSync.offlineTitle')}
        message={t('projects.firstSync.offlineMessage')}
      />
    );
  }
  return (
    <Banner
      tone="brand"
      icon="cloud-download-outline"
      title={t('projects.firstSync.title')}
      message={t('projects.firstSync.message')}
    >
      <ProgressBar
        label={t('projects.firstSync.title')}
        value={status.firstPullProgress.received_count}
        total={status.firstPullProgress.total_count}
        style={styles.bar}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: spacing.sm },
});
