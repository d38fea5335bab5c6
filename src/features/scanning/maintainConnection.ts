import type {
  BluetoothStatus,
  ScannerConnection,
  SerialScannerService,
} from '../../services/SerialScannerService';
import type {Unsubscribe} from '../../services/Unsubscribe';

export const RECONNECT_DELAY_MS = 2000;

/** `unreachable`: Bluetooth is ready, but the last attempt failed or the link was lost. */
export type ConnectionStatus =
  'connecting' | 'connected' | 'unreachable' | Exclude<BluetoothStatus, 'ready'>;

type Listeners = {
  onScan: (code: string) => void;
  onStatusChange: (status: ConnectionStatus) => void;
};

/** Connects to the scanner at address, and reconnects after every failure until it is stopped. */
export function maintainConnection(
  scanner: SerialScannerService,
  address: string,
  {onScan, onStatusChange}: Listeners,
): Unsubscribe {
  let isStopped = false;
  let connection: ScannerConnection | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(status: ConnectionStatus) {
    connection = null;
    if (!isStopped) {
      onStatusChange(status);
      retryTimer = setTimeout(startAttempt, RECONNECT_DELAY_MS);
    }
  }

  async function openConnection() {
    const bluetoothStatus = await scanner.getStatus();
    if (bluetoothStatus !== 'ready') {
      scheduleRetry(bluetoothStatus);
      return;
    }
    connection = await scanner.connect(address, {
      onScan,
      onDisconnect: () => scheduleRetry('unreachable'),
    });
    if (isStopped) {
      closeConnection();
    } else {
      onStatusChange('connected');
    }
  }

  function closeConnection() {
    // A rejection means that the link is already closed.
    connection?.disconnect().catch(() => {});
  }

  function startAttempt() {
    openConnection().catch(() => scheduleRetry('unreachable'));
  }

  onStatusChange('connecting');
  startAttempt();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    closeConnection();
  };
}
