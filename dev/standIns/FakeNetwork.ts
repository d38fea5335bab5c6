import type {NetworkService, NetworkState} from '../../src/services/NetworkService';
import type {Unsubscribe} from '../../src/services/Unsubscribe';
import {Emitter} from './Emitter';

export type Fetch = (request: Request) => Promise<Response>;

/** A switchable link in front of `sendRequest`. Disconnecting also fails the requests in flight. */
export class FakeNetwork implements NetworkService {
  state: NetworkState = {isConnected: true, isCellular: false};

  private readonly stateEmitter = new Emitter<NetworkState>();
  private readonly sendRequest: Fetch;

  constructor(sendRequest: Fetch) {
    this.sendRequest = sendRequest;
  }

  async getState(): Promise<NetworkState> {
    return this.state;
  }

  onStateChange(listener: (state: NetworkState) => void): Unsubscribe {
    return this.stateEmitter.subscribe(listener);
  }

  // An arrow function, because the API client calls it without a receiver.
  fetch: Fetch = request =>
    new Promise((resolve, reject) => {
      const rejectAsOffline = () => reject(new TypeError('Network request failed'));
      const rejectAsAborted = () =>
        reject(Object.assign(new Error('Aborted'), {name: 'AbortError'}));
      if (request.signal.aborted) {
        return rejectAsAborted();
      }
      if (!this.state.isConnected) {
        return rejectAsOffline();
      }

      request.signal.addEventListener('abort', rejectAsAborted);
      const unsubscribe = this.onStateChange(({isConnected}) => {
        if (!isConnected) {
          rejectAsOffline();
        }
      });
      this.sendRequest(request)
        .then(resolve, reject)
        .finally(() => {
          request.signal.removeEventListener('abort', rejectAsAborted);
          unsubscribe();
        });
    });

  setState(change: Partial<NetworkState>): void {
    this.state = {...this.state, ...change};
    this.stateEmitter.emit(this.state);
  }

  simulateTermination(): void {
    this.stateEmitter.removeListeners();
  }
}
