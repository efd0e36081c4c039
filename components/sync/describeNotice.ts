import type { TFunction } from 'i18next';

import { describeHand } from '@/domain/drawing/describeOpening';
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

/** Says what a change means for the pieces that the user has cut. Null for a replaced edit. */
export function describeCutPieceWarning(t: TFunction, item: NoticeItem): string | null {
  const { kind, previous_record: before, current_record: after } = item;
  if (kind === 'remeasured') return t('sync.notice.checksReset');
  if (kind === 'color_changed') return t('sync.notice.cutInOldColor');
  if (kind === 'hand_changed' && before.type === 'opening' && after.type === 'opening') {
    const hands = { before: describeHand(t, before.data), after: describeHand(t, after.data) };
    return t('sync.notice.cutForOldHand', hands);
  }
  return null;
}
