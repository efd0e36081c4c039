import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProjectRecords, type OpeningSeed } from '@/dev/demo/buildProjectRecords';
import type { SeedRecord } from '@/dev/demo/seedingApi';
import type { Role } from '@/types/records';

import { buildClient } from './factories';
import { pressButton } from './formActions';
import { getOfficialSeries } from './officialSeries';
import { renderApp } from './renderApp';

type Options = { role?: Role; records?: SeedRecord[] };

export const WINDOW_SEED: OpeningSeed = {
  series: 'Generic aluminium composite',
  width_mm: 1200,
  height_mm: 1400,
};

/** Renders the Openings tab of a project that has `seeds`. */
export async function renderOpenings(seeds: OpeningSeed[], { role, records = [] }: Options = {}) {
  const client = buildClient();
  const seeded = buildProjectRecords(
    client,
    { name: 'Ground floor', openings: seeds },
    getOfficialSeries,
  );
  const projectId = seeded.project.id;
  const app = await renderApp({
    role,
    records: [['client', client], ...records, ...seeded.records],
    route: ['Project', { projectId }],
  });
  const listOpenings = () => app.store.listChildren('opening', projectId);
  return { ...app, projectId, openings: seeded.openings, listOpenings };
}

/** Renders the editor on the first of `seeds`, or on a new opening if there is none. */
export async function renderEditor(seeds: OpeningSeed[] = [], options?: Options) {
  const app = await renderOpenings(seeds, options);
  await pressButton(seeds.length > 0 ? /^W1/ : 'Add opening');
  await screen.findByLabelText('Width');
  return app;
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

/** Saves, and waits for the editor to close. */
export async function saveEditor() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Width')).toBeNull());
}
