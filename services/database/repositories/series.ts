import { dequal } from 'dequal';

import { sortSeries } from '@/domain/series/catalogGroups';
import type { SeriesContent } from '@/domain/series/seriesForm';
import type { RecordReader } from '@/services/database/recordReader';
import type { RecordTransaction } from '@/services/database/recordStore';
import type { Series } from '@/types/records';

export async function listSeries(reader: RecordReader): Promise<Series[]> {
  return sortSeries(await reader.list('series'));
}

/** Creates or replaces a company series. A change to its content increments the stored version. */
export async function saveSeries(
  tx: RecordTransaction,
  id: string,
  content: SeriesContent,
): Promise<Series> {
  const stored = (await tx.getRecord('series', id))?.data;
  const storedVersion = stored?.version ?? 0;
  const isUnchanged = dequal(stored, { ...stored, ...content });
  const version = isUnchanged ? storedVersion : storedVersion + 1;
  const series: Series = { ...content, id, source: 'custom', version };
  tx.save('series', series);
  return series;
}
