import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

import { ItemTitle } from './ItemTitle';
import { SYNC_APPEARANCE } from './syncAppearance';

/** Renders nothing once this device has pulled the company's data. */
export function FirstSyncProgress() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  if (!status?.firstPullProgress) return null;

  const { received_count, total_count } = status.firstPullProgress;
  const state = status.connection === 'online' ? 'downloading' : 'offline';
  return (
    <Card>
      <ItemTitle
        {...SYNC_APPEARANCE[state]}
        title={t(`sync.firstSync.${state}.title`)}
        detail={t(`sync.firstSync.${state}.message`)}
      />
      <ProgressBar
        label={t('sync.firstSync.progress')}
        value={received_count}
        total={total_count}
      />
      {total_count > 0 && (
        <AppText variant="caption" color={colors.secondaryText}>
          {t('sync.firstSync.percent', {
            percent: Math.floor((100 * received_count) / total_count),
          })}
        </AppText>
      )}
    </Card>
  );
}
