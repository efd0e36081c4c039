import type { RecordType } from '@/types/records';

type TopicName =
  | RecordType
  | 'drafts'
  | 'media_files'
  | 'opening_summaries'
  // Published when a record becomes pending, unlike sync_queue, which any change publishes.
  | 'pending_records'
  | 'project_summaries'
  | 'settings'
  | 'sync_notices'
  | 'sync_queue';

/**
 * Names data that a query reads or a transaction changes: a whole record type or table, or the
 * part of it with one id or one parent id. A query is refreshed when one of its topics changes.
 */
export type Topic = TopicName | `${TopicName}:${string}`;
