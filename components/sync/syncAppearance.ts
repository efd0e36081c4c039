import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import { getSyncState, type SyncState, type SyncStatus } from '@/services/sync/syncStatus';

export const SYNC_APPEARANCE: Record<SyncState, { tone: Tone; icon: IconName }> = {
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  offline: { tone: 'neutral', icon: 'cloud-offline-outline' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  downloading: { tone: 'info', icon: 'cloud-download-outline' },
  synced: { tone: 'success', icon: 'cloud-done-outline' },
};

export function formatBadgeLabel(t: TFunction, status: SyncStatus): string {
  const state = getSyncState(status);
  const count = state === 'failed' ? status.failedCount : status.pendingCount;
  if (state === 'offline' && count > 0) return t('sync.badge.offlinePending', { count });
  return t(`sync.badge.${state}`, { count });
}
