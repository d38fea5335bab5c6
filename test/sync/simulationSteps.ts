import {deleteClient, findClient} from '../../src/database/clients';
import {clearCache, requestSync} from '../../src/features/sync/syncThunks';
import {addClientNote, createClient, editClient, queueQuotation} from '../support/deviceRecords';
import {buildQuoteLine} from '../support/factories';
import type {TestDevice} from '../support/TestDevice';
import type {Message} from './SimulatedNetwork';
import type {Simulation} from './Simulation';

/** May return a description for the trace. Does nothing if it has nothing to act on. */
type Step = (simulation: Simulation) => Promise<string | void>;

function withMessage(
  run: (simulation: Simulation, message: Message, device: TestDevice) => Promise<string>,
): Step {
  return async simulation => {
    const message = simulation.network.takeMessage();
    return message && run(simulation, message, simulation.participants[message.deviceIndex].device);
  };
}

/** Acts on a client that is on one of the devices, and then requests a sync as the screens do. */
function withLocalClient(
  run: (simulation: Simulation, device: TestDevice, clientId: string) => Promise<void>,
): Step {
  return async simulation => {
    const {device} = simulation.selectParticipant();
    const rows = await device.db.selectFrom('clients').select('id').execute();
    const clientIds = simulation.expected.clientIds.filter(id => rows.some(row => row.id === id));
    if (clientIds.length > 0) {
      await run(simulation, device, simulation.random.pickItem(clientIds));
      device.store.dispatch(requestSync());
    }
  };
}

function withStoredClient(
  run: (simulation: Simulation, clientId: string) => Promise<unknown>,
): Step {
  return async simulation => {
    const storedIds = await simulation.company.listIds('clients');
    const clientIds = simulation.expected.clientIds.filter(id => storedIds.includes(id));
    if (clientIds.length > 0) {
      await run(simulation, simulation.random.pickItem(clientIds));
    }
  };
}

async function appendEditMarker(simulation: Simulation, device: TestDevice, clientId: string) {
  const {contact} = (await findClient(device.db, clientId))!;
  await editClient(device, clientId, {contact: contact + simulation.recordEdit(clientId)});
}

const NETWORK_STEPS = {
  deliverMessage: withMessage((simulation, message) => simulation.deliverMessage(message)),

  terminateAtRandomStatement: withMessage(async (simulation, message, device) => {
    let remainingCount = simulation.random.pickInteger(16);
    device.suspendAtStatement(() => remainingCount-- <= 0);
    const description = await simulation.deliverMessage(message);
    await device.restart();
    return description;
  }),

  failDatabaseWrites: withMessage(async (simulation, message, {services}) => {
    services.sqlite.failStatements(
      simulation.random.pickItem([/^COMMIT/, /INSERT/, /^update/, /^replace/]),
    );
    const description = await simulation.deliverMessage(message);
    services.sqlite.failStatements(null);
    return description;
  }),

  /** Every request in transit times out, and retries that are due start. */
  async advanceTime() {
    await jest.advanceTimersByTimeAsync(31_000);
  },

  async changeConnection(simulation) {
    const isConnected = simulation.random.pickInteger(3) > 0;
    simulation.selectParticipant().device.services.network.setState({isConnected});
  },
} satisfies Record<string, Step>;

const SALESPERSON_STEPS = {
  async createClient(simulation) {
    const {device} = simulation.selectParticipant();
    simulation.expected.clientIds.push(await createClient(device));
    device.store.dispatch(requestSync());
  },

  editClient: withLocalClient(appendEditMarker),

  deleteClient: withLocalClient(async (simulation, device, clientId) => {
    const {expected} = simulation;
    await appendEditMarker(simulation, device, clientId);
    if ((await deleteClient(device.db, clientId)) === 'removed') {
      expected.clientIds = expected.clientIds.filter(id => id !== clientId);
    }
  }),

  addNote: withLocalClient(async ({expected}, device, clientId) => {
    const text = `Note ${expected.notes.length}`;
    expected.notes.push({clientId, text});
    await addClientNote(device, clientId, text);
  }),

  submitQuotation: withLocalClient(async ({company, expected, random}, device, clientId) => {
    const {id, number, total} = await queueQuotation(device, {
      clientId,
      lines: [buildQuoteLine({skuId: company.skuId, qty: String(1 + random.pickInteger(500))})],
      orderDiscountPct: random.pickItem(['0', '7.5']),
    });
    expected.quotations.push({id, number, total, status: 'submitted'});
  }),

  async pressSyncNow(simulation) {
    const participant = simulation.selectParticipant();
    if (participant.device.store.getState().session.isExpired) {
      await simulation.signIn(participant);
    }
    participant.device.store.dispatch(requestSync());
  },

  async clearCache(simulation) {
    await simulation.selectParticipant().device.store.dispatch(clearCache());
  },

  async signOutAndIn(simulation) {
    const participant = simulation.selectParticipant();
    await participant.device.signOut();
    await simulation.signIn(participant);
  },
} satisfies Record<string, Step>;

const ADMIN_STEPS = {
  editStoredClient: withStoredClient((simulation, clientId) =>
    simulation.company.appendToContact(clientId, simulation.recordEdit(clientId)),
  ),

  reassignClient: withStoredClient(({company, random}, clientId) =>
    company.assignClient(
      clientId,
      random.pickItem([company.salesperson, company.otherSalesperson]).id,
    ),
  ),

  async importProducts({company, expected, random}) {
    expected.productIds.push(...(await company.importProducts(1 + random.pickInteger(4))));
  },

  async deleteProduct({company, expected: {productIds}, random}) {
    if (productIds.length > 0) {
      await company.deleteProduct(productIds.splice(random.pickInteger(productIds.length), 1)[0]);
    }
  },

  async acceptQuotation({company, expected}) {
    const storedIds = await company.listIds('quotations');
    const quotation = expected.quotations.find(
      ({id, status}) => storedIds.includes(id) && status === 'submitted',
    );
    if (quotation) {
      quotation.status = 'accepted';
      await company.acceptQuotation(quotation.id);
    }
  },

  async changeDiscountPermission({company, random}) {
    await company.setDiscountPermission(random.pickItem([true, false]));
  },

  async revokeTokens(simulation) {
    await simulation.company.revokeTokens(simulation.selectParticipant().user.id);
  },
} satisfies Record<string, Step>;

export const STEPS = {...NETWORK_STEPS, ...SALESPERSON_STEPS, ...ADMIN_STEPS};

export const STEP_WEIGHTS: Record<keyof typeof STEPS, number> = {
  deliverMessage: 200,
  terminateAtRandomStatement: 8,
  failDatabaseWrites: 6,
  advanceTime: 5,
  changeConnection: 6,
  createClient: 4,
  editClient: 24,
  deleteClient: 2,
  addNote: 8,
  submitQuotation: 14,
  pressSyncNow: 14,
  clearCache: 1,
  signOutAndIn: 2,
  editStoredClient: 4,
  reassignClient: 4,
  importProducts: 3,
  deleteProduct: 1,
  acceptQuotation: 2,
  changeDiscountPermission: 4,
  revokeTokens: 1,
};
