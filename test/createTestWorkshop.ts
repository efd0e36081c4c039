import { randomUUID } from 'node:crypto';

import type { SeedRecord } from '@/dev/demo/seedingApi';
import { buildOpeningsRequest, type PlanRequest } from '@/domain/bar-plan/planRequests';
import { getSavedSettings, type PlanSettings } from '@/domain/bar-plan/planSettings';
import { getProjectPlans, planProject } from '@/services/database/repositories/barPlans';
import { getCheckedUnitKeys, setPiecesChecked } from '@/services/database/repositories/production';

import { buildWorkshopProject, type PieceSeed } from './barPlanFactories';
import { createTestStore } from './createTestStore';

export const DEFAULT_PLAN_SETTINGS = getSavedSettings([], 4);

/** A store that holds a buildWorkshopProject, with the actions of the Bar plan tab. */
export async function createTestWorkshop(...piecesByOpening: PieceSeed[][]) {
  const store = await createTestStore();
  const { project, variant, openings, records } = buildWorkshopProject(...piecesByOpening);
  const saveRecords = (...newRecords: SeedRecord[]) =>
    store.transaction((tx) => newRecords.forEach(([type, entity]) => tx.save(type, entity)));
  await saveRecords(...records);

  async function getState() {
    const projectPlans = await getProjectPlans(store, project.id);
    const checkedKeys = await getCheckedUnitKeys(
      store,
      openings.map(({ id }) => id),
    );
    return { projectPlans, checkedKeys, minimumOffcutMm: 500, views: projectPlans.views };
  }

  async function runRequest(request: PlanRequest, signal?: AbortSignal) {
    await planProject(store, project.id, request, { createId: randomUUID, signal });
    return (await getState()).views;
  }

  async function planOpenings(chosenOpenings = openings, settings: Partial<PlanSettings> = {}) {
    const { projectPlans, checkedKeys } = await getState();
    const openingIds = new Set(chosenOpenings.map(({ id }) => id));
    return runRequest(
      buildOpeningsRequest(projectPlans, checkedKeys, openingIds, {
        ...DEFAULT_PLAN_SETTINGS,
        ...settings,
      }),
    );
  }

  const checkPieces = (...units) => setPiecesChecked(store, units, true);
  return {
    store,
    project,
    variant,
    openings,
    saveRecords,
    getState,
    runRequest,
    planOpenings,
    checkPieces,
  };
}
