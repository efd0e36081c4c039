import type { TFunction } from 'i18next';

import {
  BLANK_SERIES,
  copySeries,
  type SeriesFormValues,
  toSeriesFormValues,
} from '@/domain/series/seriesForm';
import type { RecordReader } from '@/services/database/recordReader';

import { getDraft } from './drafts';

export type SeriesEditTarget = { seriesId?: string; sourceSeriesId?: string };

/** `baseUpdatedAt` is the updated_at of the record that was edited, and null for a new series. */
export type SeriesDraft = { values: SeriesFormValues; baseUpdatedAt: string | null };

/** What the series editor starts from. */
export type SeriesEdit = Pick<SeriesDraft, 'baseUpdatedAt'> & {
  seriesId: string;
  draftKey: string;
  savedValues: SeriesFormValues;
  draftValues: SeriesFormValues | null;
};

/** Gives null if the series to edit or to copy does not exist. */
export async function startSeriesEdit(
  reader: RecordReader,
  { seriesId, sourceSeriesId }: SeriesEditTarget,
  t: TFunction,
  createId: () => string,
): Promise<SeriesEdit | null> {
  const storedId = seriesId ?? sourceSeriesId;
  const record = storedId ? await reader.getRecord('series', storedId) : null;
  if (storedId && !record) return null;

  const draftKey = `series:${seriesId ?? `new:${sourceSeriesId ?? 'blank'}`}`;
  const draft = await getDraft<SeriesDraft>(reader, draftKey);
  const edit = { draftKey, draftValues: draft?.values ?? null };
  if (seriesId && record) {
    const baseUpdatedAt = draft?.baseUpdatedAt ?? record.updated_at;
    return { ...edit, seriesId, baseUpdatedAt, savedValues: toSeriesFormValues(record.data) };
  }
  const content = record ? copySeries(t, record.data, createId) : BLANK_SERIES;
  return {
    ...edit,
    seriesId: createId(),
    baseUpdatedAt: null,
    savedValues: toSeriesFormValues(content),
  };
}
