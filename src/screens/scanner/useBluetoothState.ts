import {useEffect, useState} from 'react';

import type {
  BluetoothStatus,
  PairedDevice,
  SerialScannerService,
} from '../../services/SerialScannerService';
import {useServices} from '../../services/ServicesContext';

/** Android's quick settings switch Bluetooth without an app state change, so the state is polled. */
const POLL_INTERVAL_MS = 1500;

type BluetoothState = {status: BluetoothStatus; pairedDevices: PairedDevice[]};

async function readBluetoothState(scanner: SerialScannerService): Promise<BluetoothState> {
  const status = await scanner.getStatus();
  return {status, pairedDevices: status === 'ready' ? await scanner.listPairedDevices() : []};
}

/** Requests the Bluetooth permission and follows the state. Returns null until the first reading. */
export function useBluetoothState(): BluetoothState | null {
  const {serialScanner} = useServices();
  const [state, setState] = useState<BluetoothState | null>(null);

  useEffect(() => {
    function refreshState() {
      // listPairedDevices rejects when Bluetooth is switched off during the reading.
      readBluetoothState(serialScanner).then(setState, () =>
        setState({status: 'off', pairedDevices: []}),
      );
    }
    serialScanner.requestPermission().then(refreshState, refreshState);
    const timer = setInterval(refreshState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [serialScanner]);

  return state;
}
