import { hashKey, QueryClient, type Query, type QueryKey } from '@tanstack/react-query';

import { createRecordReader, type RecordReader } from './recordReader';
import type { RecordStore } from './recordStore';
import type { Topic } from './topics';

const topicsByQuery = new WeakMap<object, Set<Topic>>();

function hasReadAnyTopic(query: Query, changedTopics: ReadonlySet<Topic>): boolean {
  const readTopics = topicsByQuery.get(query) ?? [];
  return [...readTopics].some((topic) => changedTopics.has(topic));
}

/** Refetches the queries that have read any of `topics`. */
export async function refreshQueries(
  client: QueryClient,
  topics: ReadonlySet<Topic>,
): Promise<void> {
  const predicate = (query: Query): boolean => hasReadAnyTopic(query, topics);
  // Removed rather than marked stale, so that no form is initialized from outdated data.
  client.removeQueries({ predicate: (query) => !query.getObserversCount() && predicate(query) });
  // Invalidation alone would reuse a first load in progress, which may predate the change.
  await client.cancelQueries({ predicate });
  await client.invalidateQueries({ predicate });
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // SQLite is available offline, and its errors are not transient.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Creates a reader that registers every topic it reads with the query being fetched. */
export function createTrackingReader(
  store: RecordStore,
  { client, queryKey }: { client: QueryClient; queryKey: QueryKey },
): RecordReader {
  const query = client.getQueryCache().get(hashKey(queryKey));
  if (!query) return store;
  const readTopics = topicsByQuery.get(query) ?? new Set();
  topicsByQuery.set(query, readTopics);
  return createRecordReader((topics, run) => {
    for (const topic of topics) readTopics.add(topic);
    return store.query(topics, run);
  });
}
