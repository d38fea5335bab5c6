import type {PushRegistration} from '../../../src/services/PushService';
import {connectPushSocket} from '../../../src/services/pushSocket';
import type {Unsubscribe} from '../../../src/services/Unsubscribe';
import type {FakeNetwork} from '../../standIns/FakeNetwork';
import {FakePush} from '../../standIns/FakePush';

/** Also emits the real server's messages while the simulated device is online. */
export class BrowserPush extends FakePush {
  private readonly network: FakeNetwork;

  constructor(network: FakeNetwork) {
    super();
    this.network = network;
  }

  override register(registration: PushRegistration): Unsubscribe {
    return connectPushSocket(registration, message => {
      if (this.network.state.isConnected) {
        this.emit(message);
      }
    });
  }
}
