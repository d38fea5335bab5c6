import {createScanSplitter} from '../../src/domain/scanSplitter';
import type {
  BluetoothStatus,
  PairedDevice,
  ScannerConnection,
  ScannerListeners,
  SerialScannerService,
} from '../../src/services/SerialScannerService';

export class FakeSerialScanner implements SerialScannerService {
  status: BluetoothStatus = 'ready';
  pairedDevices: PairedDevice[] = [{address: '00:11:22:33:44:55', name: 'Pocket Scanner'}];
  isInRange = true;
  openSettingsCount = 0;

  private link: {onData: (chunk: string) => void; onDisconnect: () => void} | null = null;

  get isConnected(): boolean {
    return this.link !== null;
  }

  async getStatus(): Promise<BluetoothStatus> {
    return this.status;
  }

  async requestPermission(): Promise<BluetoothStatus> {
    return this.status;
  }

  async listPairedDevices(): Promise<PairedDevice[]> {
    return this.pairedDevices;
  }

  async connect(address: string, listeners: ScannerListeners): Promise<ScannerConnection> {
    const isPaired = this.pairedDevices.some(device => device.address === address);
    if (this.status !== 'ready' || !isPaired || !this.isInRange) {
      throw new Error(`Cannot connect to address=${address}`);
    }
    const link = {
      onData: createScanSplitter(listeners.onScan),
      onDisconnect: listeners.onDisconnect,
    };
    this.link = link;
    return {
      disconnect: async () => {
        if (this.link === link) {
          this.link = null;
        }
      },
    };
  }

  async openBluetoothSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  scan(code: string): void {
    this.sendChunk(`${code}\r\n`);
  }

  /** Sends raw serial data, which can hold part of a code or several codes. */
  sendChunk(chunk: string): void {
    if (this.link === null) {
      throw new Error('The app has not connected to the scanner');
    }
    this.link.onData(chunk);
  }

  dropConnection(): void {
    const {link} = this;
    this.link = null;
    link?.onDisconnect();
  }

  simulateTermination(): void {
    this.link = null;
  }
}
