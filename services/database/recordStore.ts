import type { Entity, RecordType, SyncRecord } from '@/types/records';

import { applyLocalEdits, type Author, type LocalEdit } from './applyLocalEdits';
import type { Database, WriteContext } from './database';
import { createRecordReader, type RecordReader, type RunQuery } from './recordReader';

/**
 * `save`, `remove` and `restore` collect edits, which are written in bulk before the next read
 * and before the commit. Read through the transaction: a read through the store would deadlock.
 */
export type RecordTransaction = RecordReader & {
  /** Creates or replaces a record. Saving a deleted record restores it. */
  save: <Type extends RecordType>(type: Type, entity: Entity<Type>) => void;
  remove: (type: RecordType, id: string) => void;
  restore: (type: RecordType, id: string) => void;
  /** Writes to a device-local table. `topics` name the data that it changes. */
  execute: RunQuery;
  context: WriteContext;
};

export type RecordStore = RecordReader & {
  transaction: <Result>(
    run: (tx: RecordTransaction) => Result | Promise<Result>,
  ) => Promise<Result>;
  database: Database;
};

function createTransaction(
  context: WriteContext,
  applyEdits: (edits: LocalEdit[]) => Promise<void>,
): { tx: RecordTransaction; flushEdits: () => Promise<void> } {
  const edits: LocalEdit[] = [];
  let lastFlush = Promise.resolve();

  function flushEdits(): Promise<void> {
    lastFlush = lastFlush.then(() => applyEdits(edits.splice(0)));
    return lastFlush;
  }

  const query: RunQuery = async (_topics, run) => {
    await flushEdits();
    return run(context.db);
  };

  const tx: RecordTransaction = {
    ...createRecordReader(query),
    context,
    save(type, { id, ...fields }) {
      // The round trip copies the entity and drops undefined fields, as storage does.
      const data: SyncRecord['data'] = JSON.parse(JSON.stringify(fields));
      edits.push({ type, id, data, isDeleted: false });
    },
    remove: (type, id) => void edits.push({ type, id, isDeleted: true }),
    restore: (type, id) => void edits.push({ type, id, isDeleted: false }),
    execute(topics, run) {
      for (const topic of topics) context.changedTopics.add(topic);
      return query(topics, run);
    },
  };
  return { tx, flushEdits };
}

export function createRecordStore(database: Database, getAuthor: () => Author): RecordStore {
  return {
    ...createRecordReader((_topics, run) => database.read(run)),
    database,
    transaction: (run) =>
      database.write(async (context) => {
        const { tx, flushEdits } = createTransaction(context, (edits) =>
          applyLocalEdits(context, edits, getAuthor()),
        );
        const result = await run(tx);
        await flushEdits();
        return result;
      }),
  };
}
