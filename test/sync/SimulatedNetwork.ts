import type {Fetch} from '../../dev/standIns/FakeNetwork';
import {FAULTS, getRoute} from '../server/faults';
import type {Random} from './Random';

const BEHAVIORS = {
  ...FAULTS,
  succeed: (request: Request, send: Fetch) => send(request),
  expireAccessToken(request: Request, send: Fetch) {
    if (!getRoute(request).startsWith('POST /auth')) {
      request.headers.set('Authorization', 'Bearer expired');
    }
    return send(request);
  },
};

const BEHAVIOR_WEIGHTS: Partial<Record<keyof typeof BEHAVIORS, number>> = {
  succeed: 60,
  dropResponse: 6,
  repeatRequest: 4,
  dropRequest: 2,
  internalError: 2,
  expireAccessToken: 2,
  neverRespond: 1,
  truncateResponse: 1,
  captivePortal: 1,
  proxyLogin: 1,
  badGateway: 1,
};

/** A request on its way to the server, or a response on its way back. */
export type Message = {deviceIndex: number; deliver: () => Promise<string>};

/**
 * Holds every request and response until the simulation delivers it, in any order. A request can
 * therefore reach the server after its sender has timed out, retried or been terminated.
 */
export class SimulatedNetwork {
  /** While true, requests pass at once and without a fault. */
  isReliable = false;
  readonly messages: Message[] = [];

  private readonly random: Random;
  private readonly send: Fetch;

  constructor(random: Random, send: Fetch) {
    this.random = random;
    this.send = send;
  }

  createFetch(deviceIndex: number): Fetch {
    return request => {
      if (this.isReliable || getRoute(request) === 'POST /auth/login') {
        return this.send(request);
      }
      return new Promise(resolve => {
        this.messages.push({
          deviceIndex,
          deliver: () => this.deliverRequest(deviceIndex, request, resolve),
        });
      });
    };
  }

  takeMessage(): Message | undefined {
    return this.messages.splice(this.random.pickInteger(this.messages.length), 1)[0];
  }

  private async deliverRequest(
    deviceIndex: number,
    request: Request,
    respond: (outcome: Promise<Response>) => void,
  ) {
    const behavior = this.isReliable ? 'succeed' : this.random.pickWeightedKey(BEHAVIOR_WEIGHTS);
    const route = getRoute(request).replace(/[0-9a-f-]{36}/, '<id>');
    if (behavior !== 'neverRespond') {
      const outcome = BEHAVIORS[behavior](request, this.send);
      await Promise.allSettled([outcome]);
      this.messages.push({
        deviceIndex,
        async deliver() {
          respond(outcome);
          return `response to ${route}`;
        },
      });
    }
    return `${route}: ${behavior}`;
  }
}
