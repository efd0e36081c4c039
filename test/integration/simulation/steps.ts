import fc from 'fast-check';

import { getPieceCheckId, listPieceUnits } from '@/domain/production/pieceChecks';
import { toEntity } from '@/services/database/recordRows';
import type { RecordStore } from '@/services/database/recordStore';
import { listDeletedRecords } from '@/services/database/repositories/deletedRecords';
import { buildOpening } from '@/test/factories';
import type { Opening } from '@/types/records';

import type { Fault } from './deviceEnvironment';
import type { SimulatedDevice } from './simulatedDevice';

const HOUR_MS = 3_600_000;
const FAULTS: Fault[] = ['none', 'lost_request', 'lost_response', 'lost_response', 'timeout'];

/** `random` is the step's source of choices. `opening` may be deleted on this device. */
type StepInput = SimulatedDevice & { random: number; opening: Opening };

function pickItem<Item>(items: readonly Item[], random: number): Item {
  return items[random % items.length];
}

function saveOpening({ editRecord }: StepInput, opening: Opening) {
  return editRecord('opening', opening.id, (tx) => tx.save('opening', opening));
}

function buildMeasuredOpening({ opening, random }: StepInput, overrides: Partial<Opening>) {
  const { project_id, variant_id, series_id } = opening;
  const width_mm = 200 + (random % 5800);
  return buildOpening({ project_id, variant_id, series_id, width_mm, ...overrides });
}

const EDITOR_ACTIONS = {
  addOpening: (input: StepInput) => saveOpening(input, buildMeasuredOpening(input, {})),
  remeasure: (input: StepInput) =>
    saveOpening(input, buildMeasuredOpening(input, { id: input.opening.id })),
  editNotes: (input: StepInput) =>
    saveOpening(input, { ...input.opening, notes: `${input.random}` }),
  deleteOpening: ({ editRecord, opening }: StepInput) =>
    editRecord('opening', opening.id, (tx) => tx.remove('opening', opening.id)),
  toggleProjectDeletion: ({ editRecord, opening: { project_id }, random }: StepInput) =>
    editRecord('project', project_id, (tx) =>
      random % 2 ? tx.remove('project', project_id) : tx.restore('project', project_id),
    ),
  async renameProject({ device, editRecord, opening, random }: StepInput) {
    const { id, data } = await device.store.getRecord('project', opening.project_id);
    await editRecord('project', id, (tx) => tx.save('project', { ...data, id, name: `${random}` }));
  },
};

const MEMBER_ACTIONS = {
  checkPiece({ editRecord, opening, random }: StepInput) {
    const unit = pickItem(listPieceUnits(opening), random >> 8);
    const check = { ...unit, id: getPieceCheckId(unit), checked: (random >> 12) % 4 > 0 };
    return editRecord('piece_check', check.id, (tx) => tx.save('piece_check', check));
  },
  setStage({ editRecord, opening, random }: StepInput) {
    const stage = pickItem(['cut', 'assembling', 'done'] as const, random >> 8);
    const record = { id: opening.calculation_id, opening_id: opening.id, stage };
    return editRecord('opening_stage', record.id, (tx) => tx.save('opening_stage', record));
  },
  goOffline: ({ device }: StepInput) => device.goOffline(),
  goOnline: ({ device }: StepInput) => device.goOnline(),
  waitForSync: ({ device }: StepInput) => device.sync(),
  restart: ({ device }: StepInput) => device.restart(),
  setClock: ({ environment, random }: StepInput) =>
    void (environment.clockOffsetMs = pickItem([-HOUR_MS, 0, HOUR_MS], random)),
  addFaults: ({ environment, random }: StepInput) =>
    void environment.faults.push(pickItem(FAULTS, random), pickItem(FAULTS, random >> 8)),
};

const ACTIONS = { ...EDITOR_ACTIONS, ...MEMBER_ACTIONS };

type ActionName = keyof typeof ACTIONS;

const FREQUENT_ACTIONS: ActionName[] = [
  'remeasure',
  'checkPiece',
  'checkPiece',
  'addFaults',
  'goOnline',
];

export function generateSteps(seed: number, stepCount: number) {
  const step = fc.record({
    deviceIndex: fc.nat(2),
    action: fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[]), ...FREQUENT_ACTIONS),
    random: fc.nat(),
  });
  return fc.sample(fc.noBias(step), { seed, numRuns: stepCount });
}

async function listAllOpenings(store: RecordStore): Promise<Opening[]> {
  const deletedOpenings = (await listDeletedRecords(store, 'opening')).map(toEntity);
  const openings = [...(await store.list('opening')), ...deletedOpenings];
  return openings.sort((first, second) => first.width_mm - second.width_mm);
}

/** An edit does not wait for the sync that it starts, so later steps overlap requests. */
export async function runStep(simulated: SimulatedDevice, action: ActionName, random: number) {
  const { session, store } = simulated.device;
  if (action in EDITOR_ACTIONS && session.member.role === 'workshop') return;
  const openings = await listAllOpenings(store);
  const opening = pickItem(openings, random >> 16);
  await simulated.run(() => ACTIONS[action]({ ...simulated, random, opening }));
}
