import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { getSyncState } from '@/services/sync/syncStatus';

import { formatBadgeLabel, SYNC_APPEARANCE } from './syncAppearance';
import { SyncSheet } from './SyncSheet';

export function SyncBadge() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!status) return null;

  const label = formatBadgeLabel(t, status);
  const { noticeCount } = status;
  const spokenLabel =
    noticeCount > 0
      ? t('sync.badge.labelWithNotices', { label, count: noticeCount })
      : t('sync.badge.label', { label });

  return (
    <>
      <Touchable
        aria-label={spokenLabel}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        {noticeCount > 0 && <Badge label={String(noticeCount)} tone="info" icon="notifications" />}
        <Badge label={label} {...SYNC_APPEARANCE[getSyncState(status)]} />
      </Touchable>
      <SyncSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
