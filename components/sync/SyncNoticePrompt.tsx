import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import { describeRecord } from '@/domain/sync/describeRecord';
import { takeUnannouncedNotices } from '@/services/sync/notices';
import { getNoticeItem } from '@/services/sync/reviewItems';

import { describeNotice } from './describeNotice';
import { SyncSheet } from './SyncSheet';

/** Announces each new notice once, on whichever screen is open. Mount it once per session. */
export function SyncNoticePrompt() {
  const { t } = useTranslation();
  const { store, member } = useSession();
  const { haptics } = useDeviceServices();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const announceNotices = useEffectEvent(async () => {
    const notices = await takeUnannouncedNotices(store);
    // A change to cut pieces comes first, because someone may still be working on them.
    const notice = notices.find(({ kind }) => kind !== 'replaced') ?? notices[0];
    if (!notice) return;
    const item = await getNoticeItem(store, notice);
    const summary = `${describeRecord(t, item.previous_record)}: ${describeNotice(t, item, member.user_id)}`;
    const count = notices.length - 1;
    haptics.trigger('warning');
    showToast({
      message: count > 0 ? t('sync.notice.andMore', { summary, count }) : summary,
      isError: true,
      action: { label: t('sync.notice.review'), onPress: () => setIsSheetOpen(true) },
    });
  });

  useEffect(() => {
    void announceNotices();
    return store.database.subscribe((topics) => {
      if (topics.has('sync_notices')) void announceNotices();
    });
  }, [store]);

  return <SyncSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />;
}
