import type {Fetch} from '../../dev/standIns/FakeNetwork';
import {FAULTS, getRoute, type FaultName} from './faults';

type Rule = {
  routePrefix: string;
  remainingCount: number;
  handleRequest: (request: Request, send: Fetch) => Promise<Response>;
};

/** Delays or fails requests. A `routePrefix` is like `GET /media`; an empty one matches all. */
export class FaultInjector {
  delayMs = 0;

  private rules: Rule[] = [];

  failNext(faultName: FaultName, routePrefix = '') {
    this.rules.push({routePrefix, remainingCount: 1, handleRequest: FAULTS[faultName]});
  }

  failAll(faultName: FaultName, routePrefix = '') {
    this.rules.push({routePrefix, remainingCount: Infinity, handleRequest: FAULTS[faultName]});
  }

  /** The server handles the next matching request at once, and its response waits for `release`. */
  holdNextResponse(routePrefix: string) {
    let release = () => {};
    const released = new Promise<void>(resolve => (release = resolve));
    const handled = new Promise<void>(resolve => {
      const handleRequest = async (request: Request, send: Fetch) => {
        const response = await send(request);
        resolve();
        await released;
        return response;
      };
      this.rules.push({routePrefix, remainingCount: 1, handleRequest});
    });
    return {handled, release};
  }

  clear() {
    this.delayMs = 0;
    this.rules = [];
  }

  async handleRequest(request: Request, send: Fetch) {
    if (this.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.delayMs));
    }
    const route = getRoute(request);
    const rule = this.rules.find(
      ({routePrefix, remainingCount}) => remainingCount > 0 && route.startsWith(routePrefix),
    );
    if (rule === undefined) {
      return send(request);
    }
    rule.remainingCount -= 1;
    return rule.handleRequest(request, send);
  }
}
