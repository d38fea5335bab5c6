/** `unsupported` on iOS, which has no serial Bluetooth profile, and on devices without Bluetooth. */
export type BluetoothStatus = 'ready' | 'off' | 'permissionDenied' | 'unsupported';

export type PairedDevice = {address: string; name: string};

export type ScannerListeners = {
  /** Receives one complete, non-empty code without its CR or LF terminator. */
  onScan: (code: string) => void;
  /** Called once when the link is lost, but not after `disconnect`. */
  onDisconnect: () => void;
};

export type ScannerConnection = {disconnect(): Promise<void>};

/** Bluetooth barcode scanners in serial mode. Pairing happens in the system settings. */
export interface SerialScannerService {
  /** Never prompts. */
  getStatus(): Promise<BluetoothStatus>;
  /** Asks for the Bluetooth permission if necessary and returns the resulting status. */
  requestPermission(): Promise<BluetoothStatus>;
  /** Requires the status `ready`. */
  listPairedDevices(): Promise<PairedDevice[]>;
  /** Requires the status `ready`. Makes one attempt; the caller decides when to reconnect. */
  connect(address: string, listeners: ScannerListeners): Promise<ScannerConnection>;
  openBluetoothSettings(): Promise<void>;
}
