import { randomUUID } from 'node:crypto';

import { canWrite } from '@/domain/permissions/canWrite';
import type { Entity, RecordType, Schemas, SyncRecord } from '@/types/records';

type Member = Schemas['MemberResponse'];
type PushResult = Schemas['PushResult'];

/** One company's records, with last write wins and a cursor. */
export function createFakeRecords(onChange: () => void) {
  const versions = new Map<string, { record: SyncRecord; cursorMs: number }>();
  const options = { pageSize: 500, clockOffsetMs: 0, databaseEpoch: randomUUID() };
  const rejections = new Map<string, Schemas['RecordError']['code']>();
  let cursorMs = 0;

  function getRecord(type: RecordType, id: string): SyncRecord | null {
    return versions.get(`${type}:${id}`)?.record ?? null;
  }

  function storeRecord(record: SyncRecord): void {
    cursorMs += 1;
    versions.set(`${record.type}:${record.id}`, { record, cursorMs });
    onChange();
  }

  /** Stores an edit as if another device had pushed it. It is the latest unless `fields` differ. */
  function saveEntity<Type extends RecordType>(
    type: Type,
    { id, ...data }: Entity<Type>,
    fields: Partial<Pick<SyncRecord, 'updated_at' | 'updated_by' | 'deleted_at'>> = {},
  ): void {
    const previousMs = Date.parse(getRecord(type, id)?.updated_at ?? '1970-01-01');
    const updated_at = new Date(Math.max(Date.now(), previousMs + 1)).toISOString();
    const envelope = { type, id, updated_at, updated_by: null, deleted_at: null, ...fields };
    storeRecord({ ...envelope, data } as SyncRecord);
  }

  function pushRecord(record: SyncRecord, member: Member): PushResult {
    const { type, id } = record;
    const stored = getRecord(type, id);
    const result = { type, id, record: stored, error: null };
    if (stored && JSON.stringify(stored) === JSON.stringify(record)) {
      return { ...result, status: 'applied' };
    }
    const code = canWrite(member.role, type) ? rejections.get(id) : 'forbidden';
    if (code) return { ...result, status: 'rejected', error: { code, message: code } };
    if (stored && stored.updated_at >= record.updated_at) {
      return { ...result, status: 'superseded' };
    }
    if (record.type === 'media') {
      record.data.object_key = stored?.type === 'media' ? stored.data.object_key : null;
    }
    storeRecord({ ...record, updated_by: member.user_id });
    return { ...result, status: 'applied', record: getRecord(type, id) };
  }

  function pullPage(since: string | null | undefined): Schemas['PullResponse'] {
    const changes = [...versions.values()]
      .filter((version) => version.cursorMs > (since ? Date.parse(since) : 0))
      .sort((first, second) => first.cursorMs - second.cursorMs);
    const page = changes.slice(0, options.pageSize);
    return {
      records: page.map((version) => version.record),
      cursor: new Date(page.at(-1)?.cursorMs ?? cursorMs).toISOString(),
      has_more: changes.length > page.length,
      remaining_count: since ? null : changes.length - page.length,
      server_time: new Date(Date.now() + options.clockOffsetMs).toISOString(),
      database_epoch: options.databaseEpoch,
    };
  }

  /** Returns the function that restores this backup, under a new epoch. */
  function takeBackup(): () => void {
    const backup = new Map(versions);
    return () => {
      versions.clear();
      backup.forEach((version, key) => versions.set(key, version));
      options.databaseEpoch = randomUUID();
    };
  }

  return {
    options,
    /** Error codes by record id: a push of that record is rejected. */
    rejections,
    getRecord,
    storeRecord,
    saveEntity,
    pushRecord,
    pullPage,
    takeBackup,
  };
}
