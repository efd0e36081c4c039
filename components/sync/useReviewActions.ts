import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/useConfirmation';
import { describeRecord } from '@/domain/sync/describeRecord';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import type { RecordStore } from '@/services/database/recordStore';
import {
  discardFailedRecords,
  listFailedKeys,
  retryFailedRecords,
} from '@/services/sync/failedRecords';
import { dismissNotice, dismissNoticesUpTo, restoreReplacedVersion } from '@/services/sync/notices';
import type { FailedItem, NoticeItem } from '@/services/sync/reviewItems';

type Write = (store: RecordStore) => Promise<void>;

export type ReviewActions = {
  retry: (item: FailedItem) => void;
  retryAll: () => void;
  discard: (item: FailedItem) => void;
  discardAll: () => void;
  restore: (item: NoticeItem) => void;
  dismiss: (item: NoticeItem) => void;
  dismissUpTo: (newestItem: NoticeItem) => void;
};

type Result = { actions: ReviewActions; hasFailed: boolean; confirmationDialog: ReactNode };

export function useReviewActions(): Result {
  const { t } = useTranslation();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const { mutate, isError } = useDatabaseMutation((store, write: Write) => write(store));

  async function confirmDiscard(title: string, message: string, write: Write): Promise<void> {
    const confirmLabel = t('common.actions.discard');
    if (await requestConfirmation({ title, message, confirmLabel, isDestructive: true })) {
      mutate(write);
    }
  }

  const actions: ReviewActions = {
    retry: ({ record }) => mutate((store) => retryFailedRecords(store, [record])),
    retryAll: () => mutate(async (store) => retryFailedRecords(store, await listFailedKeys(store))),
    discard: ({ record, hasServerVersion }) =>
      confirmDiscard(
        t('sync.discard.title'),
        t(hasServerVersion ? 'sync.discard.revert' : 'sync.discard.erase', {
          name: describeRecord(t, record),
        }),
        (store) => discardFailedRecords(store, [record]),
      ),
    discardAll: () =>
      confirmDiscard(t('sync.discard.allTitle'), t('sync.discard.allMessage'), async (store) =>
        discardFailedRecords(store, await listFailedKeys(store)),
      ),
    restore: (item) => mutate((store) => restoreReplacedVersion(store, item)),
    dismiss: ({ id }) => mutate((store) => dismissNotice(store, id)),
    dismissUpTo: ({ id }) => mutate((store) => dismissNoticesUpTo(store, id)),
  };
  return { actions, hasFailed: isError, confirmationDialog };
}
