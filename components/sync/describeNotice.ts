import type { TFunction } from 'i18next';

import type { NoticeItem } from '@/services/sync/reviewItems';

function getAction({ kind, previous_record, current_record }: NoticeItem) {
  if (kind !== 'replaced') return kind;
  if (current_record.deleted_at) return 'deleted';
  return previous_record.deleted_at ? 'restored' : 'changed';
}

/** Returns, for example, "Changed by Sam Reed". */
export function describeNotice(t: TFunction, item: NoticeItem, userId: string): string {
  const author =
    item.current_record.updated_by === userId
      ? t('sync.notice.you')
      : item.authorName || t('sync.notice.formerMember');
  return t(`sync.notice.${getAction(item)}`, { author });
}
