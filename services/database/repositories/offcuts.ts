import { and, eq, isNull } from 'drizzle-orm';

import type { StockOffcut } from '@/domain/bar-plan/offcutStock';
import { getUnitKey, type PieceUnit } from '@/domain/production/pieceChecks';
import { isOneOf } from '@/services/database/bulkSql';
import type { RecordReader } from '@/services/database/recordReader';
import type { RecordStore, RecordTransaction } from '@/services/database/recordStore';
import { records } from '@/services/database/schema';
import type { Offcut, Series } from '@/types/records';

// A consumed offcut is a tombstone that still names its plan, so that the plan stays current. An
// offcut that a member removes names none, so that its plan goes out of date.

/** Lists the stock, longest first. A reservation lapses when its plan or project is deleted. */
export async function listStockOffcuts(reader: RecordReader): Promise<StockOffcut[]> {
  const offcuts = await reader.list('offcut');
  const plans = await reader.getMany('bar_plan', listHolderIds(offcuts));
  const projects = await reader.getMany(
    'project',
    plans.map((plan) => plan.project_id),
  );
  const series = await listSeriesNames(reader, offcuts);

  const projectIdsByPlanId = new Map(plans.map((plan) => [plan.id, plan.project_id]));
  const namesById = new Map([...projects, ...series].map(({ id, name }) => [id, name]));
  const getName = (id?: string | null) => (id && namesById.get(id)) ?? null;
  return offcuts
    .sort((first, second) => second.length_mm - first.length_mm || (first.id < second.id ? -1 : 1))
    .map((offcut) => ({
      ...offcut,
      supplierName: offcut.group.manufacturer ?? getName(offcut.group.series_id) ?? '',
      reservingProjectName: getName(projectIdsByPlanId.get(offcut.reserved_by_bar_plan_id ?? '')),
    }));
}

/** Includes deleted series, whose offcuts are still on the rack. */
async function listSeriesNames(
  reader: RecordReader,
  offcuts: readonly Offcut[],
): Promise<Pick<Series, 'id' | 'name'>[]> {
  const ids = new Set(offcuts.flatMap(({ group }) => group.series_id ?? []));
  const seriesRecords = await Promise.all([...ids].map((id) => reader.getRecord('series', id)));
  return seriesRecords.flatMap((record) =>
    record ? { id: record.id, name: record.data.name } : [],
  );
}

/** Reads a consumed or removed offcut too. */
export async function getAnyOffcut(reader: RecordReader, id: string): Promise<Offcut | null> {
  const record = await reader.getRecord('offcut', id);
  return record && { ...record.data, id };
}

/** Does nothing if the offcut was added before, even if it has since been used. */
export function addOffcut(store: RecordStore, offcut: Offcut): Promise<void> {
  return store.transaction(async (tx) => {
    if (!(await getAnyOffcut(tx, offcut.id))) tx.save('offcut', offcut);
  });
}

/** Returns the offcut as it was, which undoes the removal when it is saved. */
export function removeOffcut(store: RecordStore, id: string): Promise<Offcut | null> {
  return store.transaction(async (tx) => {
    const offcut = await tx.get('offcut', id);
    if (offcut) tx.save('offcut', { ...offcut, reserved_by_bar_plan_id: null });
    tx.remove('offcut', id);
    return offcut;
  });
}

/** Takes out of stock each reserved offcut that one of the checked `units` is cut from. */
export async function consumeOffcuts(
  tx: RecordTransaction,
  units: readonly PieceUnit[],
): Promise<void> {
  const offcuts = await tx.listChildren('offcut', await listPlanIds(tx, units));
  if (offcuts.length === 0) return;

  const holdersByOffcutId = new Map(
    offcuts.map((offcut) => [offcut.id, offcut.reserved_by_bar_plan_id]),
  );
  const plans = await tx.getMany('bar_plan', listHolderIds(offcuts));
  const unitKeys = new Set(units.map(getUnitKey));
  for (const plan of plans) {
    for (const { offcut_id, pieces } of plan.bars) {
      if (offcut_id === null || holdersByOffcutId.get(offcut_id) !== plan.id) continue;
      if (pieces.some((piece) => unitKeys.has(getUnitKey(piece)))) tx.remove('offcut', offcut_id);
    }
  }
}

function listHolderIds(offcuts: readonly Offcut[]): string[] {
  return offcuts.flatMap((offcut) => offcut.reserved_by_bar_plan_id ?? []);
}

/** Lists the plans of the projects of `units` by id alone, since a plan can be large. */
async function listPlanIds(tx: RecordTransaction, units: readonly PieceUnit[]): Promise<string[]> {
  const openings = await tx.getMany('opening', [...new Set(units.map((unit) => unit.opening_id))]);
  const isProjectPlan = and(
    eq(records.type, 'bar_plan'),
    isOneOf(
      records.parent_id,
      openings.map((opening) => opening.project_id),
    ),
    isNull(records.deleted_at),
  );
  const rows = await tx.query(['bar_plan'], (db) =>
    db.select({ id: records.id }).from(records).where(isProjectPlan),
  );
  return rows.map(({ id }) => id);
}
