import {setImmediate} from 'node:timers/promises';

import {signIn} from '../../src/features/session/sessionThunks';
import {getRoute} from '../server/faults';
import {PASSWORD} from '../server/users';
import {TestDevice} from '../support/TestDevice';
import {Random} from './Random';
import type {RealCompany, TestUser} from './RealServer';
import {SimulatedNetwork, type Message} from './SimulatedNetwork';

const START_TIME = Date.parse('2027-03-15T12:00:00Z');
const CLOCK_ERROR_HOURS = [0, 0, 1, -1, 72, -9_000];

type Participant = {device: TestDevice; user: TestUser; clockErrorHours: number};

/** The state of one run: a company, three devices, and everything that people have entered. */
export class Simulation {
  readonly company: RealCompany;
  readonly random: Random;
  readonly network: SimulatedNetwork;
  /** The first two share an account, so that their edits and quotation numbers collide. */
  readonly participants: Participant[];
  readonly expected = {
    productIds: [] as string[],
    clientIds: [] as string[],
    /** Each edit appends a unique marker to the contact, so an overwritten edit leaves a gap. */
    edits: [] as {clientId: string; marker: string}[],
    notes: [] as {clientId: string; text: string}[],
    quotations: [] as {id: string; number: string; total: string; status: string}[],
  };
  /** The requests that the real server answered with a status of 500 or above. */
  readonly serverErrors: string[] = [];

  constructor(company: RealCompany, seed: number) {
    this.company = company;
    this.random = new Random(seed);
    this.network = new SimulatedNetwork(this.random, async request => {
      const response = await company.fetch(request);
      if (response.status >= 500) {
        this.serverErrors.push(getRoute(request));
      }
      return response;
    });
    const users = [company.salesperson, company.salesperson, company.otherSalesperson];
    this.participants = users.map((user, index) => ({
      user,
      device: new TestDevice(this.network.createFetch(index)),
      clockErrorHours: this.random.pickItem(CLOCK_ERROR_HOURS),
    }));
    this.expected.productIds.push(company.productId);
  }

  /** Sets the clock to that device's, because all devices share one `Date`. */
  selectParticipant(index = this.random.pickInteger(this.participants.length)) {
    const participant = this.participants[index];
    jest.setSystemTime(START_TIME + participant.clockErrorHours * 3_600_000);
    return participant;
  }

  async signIn({device, user}: Participant) {
    device.services.network.setState({isConnected: true});
    await device.store.dispatch(
      signIn({email: user.email, password: PASSWORD, region: 'domestic'}),
    );
  }

  recordEdit(clientId: string) {
    const marker = `[${this.expected.edits.length}]`;
    this.expected.edits.push({clientId, marker});
    return marker;
  }

  async deliverMessage(message: Message) {
    this.selectParticipant(message.deviceIndex);
    const description = await message.deliver();
    await this.waitForDevices();
    return `device ${message.deviceIndex}, ${description}`;
  }

  /** Lets each device run until it is idle or waits for a response. None of them does real I/O. */
  async waitForDevices() {
    for (let turn = 0; turn < 5; turn++) {
      await setImmediate();
    }
  }
}
