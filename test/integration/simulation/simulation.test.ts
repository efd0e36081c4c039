import { buildOpening } from '@/test/factories';
import { saveOpeningParents, signUpCompany } from '@/test/integration/realCompany';
import { startTemporaryServer, type TemporaryServer } from '@/test/temporaryServer';
import { startDevice } from '@/test/testDevice';

import { installDeviceEnvironments } from './deviceEnvironment';
import {
  indexRecords,
  listLostEdits,
  listMixedOpenings,
  readDeviceRecords,
  readSummaries,
} from './invariants';
import { startSimulatedDevice, type SimulatedDevice } from './simulatedDevice';
import { generateSteps, runStep } from './steps';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 4);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);
const STEP_COUNT = 90;
const HOUR_MS = 3_600_000;

let server: TemporaryServer;
beforeAll(async () => {
  installDeviceEnvironments();
  server = await startTemporaryServer();
});
afterAll(() => server.stop());

/** The third device is a workshop member's for an even seed, and the admin's second otherwise. */
async function startDevices(company, seed: number): Promise<SimulatedDevice[]> {
  const first = await startSimulatedDevice(server.apiUrl, company.admin, 0);
  const parents = await saveOpeningParents(first.device);
  for (const opening of [800, 1600].map((width_mm) => buildOpening({ ...parents, width_mm }))) {
    await first.editRecord('opening', opening.id, (tx) => tx.save('opening', opening));
  }
  await first.run(first.device.sync);

  const surveyor = await company.addMember('surveyor');
  const thirdMember = await (seed % 2 === 0 ? company.addMember('workshop') : company.logInAdmin());
  return [
    first,
    await startSimulatedDevice(server.apiUrl, surveyor, HOUR_MS),
    await startSimulatedDevice(server.apiUrl, thirdMember, -HOUR_MS),
  ];
}

/** One round pushes every queue, and a second pulls what the later devices pushed. */
async function settleDevices(devices: SimulatedDevice[]): Promise<void> {
  for (const { environment } of devices) environment.faults.length = 0;
  for (const { device, run } of [...devices, ...devices]) await run(device.goOnline);
}

test.each(SEEDS)('seed %i: three devices converge and no edit is lost silently', async (seed) => {
  const company = await signUpCompany(server.apiUrl);
  const devices = await startDevices(company, seed);

  for (const { deviceIndex, action, random } of generateSteps(seed, STEP_COUNT)) {
    await runStep(devices[deviceIndex], action, random);
  }
  await settleDevices(devices);

  const serverRecords = await company.listServerRecords();
  const freshDevice = await startDevice(server.apiUrl, company.admin);
  expect(listMixedOpenings(serverRecords, devices)).toEqual([]);
  for (const simulated of devices) {
    const { device } = simulated;
    expect(await device.getBacklog()).toMatchObject({ pendingCount: 0, failedCount: 0 });
    expect(await readDeviceRecords(device)).toEqual(indexRecords(serverRecords));
    expect(await readSummaries(device)).toEqual(await readSummaries(freshDevice));
    expect(await listLostEdits(serverRecords, simulated)).toEqual([]);
  }
});
