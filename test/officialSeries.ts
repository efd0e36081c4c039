import { v5 as createUuidV5 } from 'uuid';

import genericSeries from '@/server/mitreline/catalog/data/generic_series.json';
import manufacturerSeries from '@/server/mitreline/catalog/data/official_series.json';
import type { Series } from '@/types/records';

/** The series that the server ships. Ids are stable between calls, but are not the server's. */
export function listOfficialSeries(): Series[] {
  return [...manufacturerSeries, ...genericSeries].map((series) => {
    const id = createUuidV5(series.name, createUuidV5.URL);
    const profiles = series.profiles.map((profile, index) => ({
      ...profile,
      id: createUuidV5(String(index), id),
    }));
    return { ...series, id, source: 'official', version: 1, profiles } as Series;
  });
}

export function getOfficialSeries(name: string): Series {
  const series = listOfficialSeries().find((candidate) => candidate.name === name);
  if (!series) throw new Error(`No official series is named "${name}"`);
  return series;
}
