import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Stage } from '@/domain/production/openingProgress';
import type { ProjectStatus, StageCounts } from '@/domain/production/projectStatus';
import type { RecordType, Schemas, SyncRecord } from '@/types/records';

// Timestamps are ISO 8601 text in UTC with milliseconds, so text order is time order.

/** The version of each record that this device shows. */
export const records = sqliteTable(
  'records',
  {
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    parent_id: text(),
    updated_at: text().notNull(),
    updated_by: text(),
    deleted_at: text(),
    /** True while the content is that of an edit made on this device, pushed or not. */
    is_local_edit: integer({ mode: 'boolean' }).notNull(),
    data: text({ mode: 'json' }).$type<SyncRecord['data']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.id] }),
    index('records_by_parent').on(table.type, table.parent_id, table.id),
    index('records_by_deletion')
      .on(table.type, table.deleted_at)
      .where(sql`deleted_at IS NOT NULL`),
  ],
);

/** One row per record whose local version the server has not accepted. */
export const syncQueue = sqliteTable(
  'sync_queue',
  {
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    /** Ascending order puts a record after every record that it can reference. */
    push_order: integer().notNull(),
    byte_count: integer().notNull(),
    /** Null while the record is pending; set when the server rejects it. */
    error_code: text().$type<Schemas['RecordError']['code']>(),
    /** The server's latest known version, to which Discard returns. */
    server_record: text({ mode: 'json' }).$type<SyncRecord>(),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.id] }),
    index('sync_queue_by_order').on(table.error_code, table.push_order),
  ],
);

export const syncNotices = sqliteTable('sync_notices', {
  id: integer().primaryKey({ autoIncrement: true }),
  kind: text({ enum: ['replaced', 'remeasured', 'hand_changed', 'color_changed'] }).notNull(),
  is_announced: integer({ mode: 'boolean' }).notNull().default(false),
  previous_record: text({ mode: 'json' }).$type<SyncRecord>().notNull(),
  current_record: text({ mode: 'json' }).$type<SyncRecord>().notNull(),
});

/** Derived from `records`: one row per opening that is not deleted. */
export const openingSummaries = sqliteTable(
  'opening_summaries',
  {
    opening_id: text().primaryKey(),
    project_id: text().notNull(),
    stage: text().$type<Stage>().notNull(),
    piece_count: integer().notNull(),
    checked_count: integer().notNull(),
    last_edited_at: text().notNull(),
  },
  (table) => [index('opening_summaries_by_project').on(table.project_id)],
);

/** Derived from `records`: one row per visible project. */
export const projectSummaries = sqliteTable(
  'project_summaries',
  {
    project_id: text().primaryKey(),
    name: text().notNull(),
    site_address: text().notNull(),
    client_id: text().notNull(),
    client_name: text().notNull(),
    status: text().$type<ProjectStatus>().notNull(),
    opening_count: integer().notNull(),
    stage_counts: text({ mode: 'json' }).$type<StageCounts>().notNull(),
    last_edited_at: text().notNull(),
    sort_key: text().notNull(),
    search_text: text().notNull(),
  },
  (table) => [
    index('project_summaries_by_order').on(table.sort_key, table.search_text),
    index('project_summaries_by_status').on(table.status, table.sort_key, table.search_text),
  ],
);

/** The photo and voice files on this device. */
export const mediaFiles = sqliteTable(
  'media_files',
  {
    media_id: text().primaryKey(),
    upload_state: text({ enum: ['local', 'uploading', 'uploaded', 'failed'] }).notNull(),
  },
  (table) => [index('media_files_by_state').on(table.upload_state)],
);

export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  content: text({ mode: 'json' }).notNull(),
});

export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
