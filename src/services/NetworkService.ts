import type {Unsubscribe} from './Unsubscribe';

/** `isConnected` describes the device's link; only a request shows that the server is reachable. */
export type NetworkState = {isConnected: boolean; isCellular: boolean};

export interface NetworkService {
  getState(): Promise<NetworkState>;
  /** The listener can also be called with an unchanged state. */
  onStateChange(listener: (state: NetworkState) => void): Unsubscribe;
  /** Sends an API request. It has no timeout, so give `request` an abort signal. */
  fetch(request: Request): Promise<Response>;
}
