import {FakeSerialScanner} from '../../../dev/standIns/FakeSerialScanner';
import {maintainConnection, RECONNECT_DELAY_MS} from './maintainConnection';

jest.useFakeTimers();

function startConnection(scannerState = {}) {
  const scanner = Object.assign(new FakeSerialScanner(), scannerState);
  const statuses = [];
  const stopConnection = maintainConnection(scanner, scanner.pairedDevices[0].address, {
    onScan: jest.fn(),
    onStatusChange: status => statuses.push(status),
  });
  return {scanner, statuses, stopConnection};
}

test('reconnects after the link is lost', async () => {
  const {scanner, statuses} = startConnection();
  await jest.advanceTimersByTimeAsync(0);

  scanner.dropConnection();
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

  expect(statuses).toEqual(['connecting', 'connected', 'unreachable', 'connected']);
});

test('connects when the scanner comes into range', async () => {
  const {scanner} = startConnection({isInRange: false});
  await jest.advanceTimersByTimeAsync(5 * RECONNECT_DELAY_MS);

  scanner.isInRange = true;
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

  expect(scanner.isConnected).toBe(true);
});

test('connects when Bluetooth is switched on', async () => {
  const {scanner, statuses} = startConnection({status: 'off'});

  scanner.status = 'ready';
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

  expect(statuses).toEqual(['connecting', 'off', 'connected']);
});

test('closes a connection that opens after it was stopped', async () => {
  const {scanner, stopConnection} = startConnection();

  stopConnection();
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

  expect(scanner.isConnected).toBe(false);
});
