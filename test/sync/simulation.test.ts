import {createClient} from '../support/deviceRecords';
import {RealServer} from './RealServer';
import {Simulation} from './Simulation';
import {checkSimulation} from './simulationChecks';
import {STEP_WEIGHTS, STEPS} from './simulationSteps';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 6);
const STEP_COUNT = 150;

const server = new RealServer();

beforeAll(() => server.start());
afterAll(() => server.stop());

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
});

afterEach(() => {
  jest.useRealTimers();
  // The mock of AppState would otherwise retain every terminated store.
  jest.clearAllMocks();
});

async function startDevices(simulation: Simulation) {
  for (const participant of simulation.participants) {
    await participant.device.start();
    await simulation.signIn(participant);
    await simulation.waitForDevices();
    simulation.expected.clientIds.push(await createClient(participant.device));
  }
}

async function runSteps(simulation: Simulation) {
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const stepName = simulation.random.pickWeightedKey(STEP_WEIGHTS);
    const description = await STEPS[stepName](simulation);
    await simulation.waitForDevices();
    if (process.env.TRACE) {
      process.stdout.write(`${stepIndex} ${stepName} ${description ?? ''}\n`);
    }
  }
}

/** Ends the faults. Each user then signs in if necessary, retries refused quotations and syncs. */
async function recoverDevices(simulation: Simulation) {
  const {company, network, participants} = simulation;
  await company.setDiscountPermission(true);
  for (const {device} of participants) {
    await device.goOffline();
  }
  network.isReliable = true;
  for (let message = network.takeMessage(); message; message = network.takeMessage()) {
    await message.deliver();
  }

  for (const participant of participants) {
    const {device} = participant;
    await device.goOnline();
    if (device.store.getState().session.isExpired) {
      await device.signIn(participant.user);
    }
    await device.db
      .updateTable('quotations')
      .set({status: 'queued', submitError: null})
      .where('status', '=', 'signed')
      .execute();
    await device.sync();
  }
  for (const {device} of participants) {
    await device.sync();
  }
}

test.each(Array.from({length: SEED_COUNT}, (_, index) => FIRST_SEED + index))(
  'three devices and an administrator lose and duplicate nothing under faults, seed %i',
  async seed => {
    const simulation = new Simulation(await server.createCompany(), seed);
    await startDevices(simulation);
    await runSteps(simulation);
    await recoverDevices(simulation);

    await checkSimulation(simulation);
  },
);
