import { and, eq } from 'drizzle-orm';

import { hasHandChanged } from '@/domain/opening/hasHandChanged';
import { filterCurrentChecks } from '@/domain/production/pieceChecks';
import { getColorKey } from '@/domain/variant/variantColor';
import type { Sql } from '@/services/database/database';
import { selectLiveRows, toEntity, type RecordRow } from '@/services/database/recordRows';
import { records } from '@/services/database/schema';
import type { Opening, Variant } from '@/types/records';

import type { SyncNotice } from './notices';

async function hasOwnChecks(db: Sql, opening: Opening, userId: string): Promise<boolean> {
  const isOwnCheck = and(eq(records.parent_id, opening.id), eq(records.updated_by, userId));
  const checks = await selectLiveRows(db, 'piece_check', isOwnCheck);
  return filterCurrentChecks(opening, checks.map(toEntity)).length > 0;
}

async function hasOwnChecksInVariant(db: Sql, variant: Variant, userId: string): Promise<boolean> {
  const rows = await selectLiveRows(db, 'opening', eq(records.parent_id, variant.project_id));
  for (const row of rows.filter(({ data }) => data.variant_id === variant.id)) {
    if (await hasOwnChecks(db, toEntity(row), userId)) return true;
  }
  return false;
}

function getOpeningNoticeKind(before: Opening, after: Opening): SyncNotice['kind'] | null {
  if (before.calculation_id !== after.calculation_id) return 'remeasured';
  return hasHandChanged(before, after) ? 'hand_changed' : null;
}

/** Returns how a change affects the pieces that the user has checked, or null if it does not. */
export async function findCutPieceNoticeKind(
  db: Sql,
  previous: RecordRow,
  next: RecordRow,
  userId: string,
): Promise<SyncNotice['kind'] | null> {
  if (previous.type === 'opening' && next.type === 'opening') {
    const kind = getOpeningNoticeKind(toEntity(previous), toEntity(next));
    return kind && (await hasOwnChecks(db, toEntity(previous), userId)) ? kind : null;
  }
  // The variant form forbids this change, unless the checks had not reached its device.
  if (previous.type === 'variant' && next.type === 'variant') {
    if (getColorKey(previous.data) === getColorKey(next.data)) return null;
    return (await hasOwnChecksInVariant(db, toEntity(previous), userId)) ? 'color_changed' : null;
  }
  return null;
}
