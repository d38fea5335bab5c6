import {TestServer} from '../../test/server/TestServer';
import {OTHER_SALESPERSON, SALESPERSON} from '../../test/server/users';
import {addClientNote, createClient, editClient} from '../../test/support/deviceRecords';
import {createSyncedDevice, type TestDevice} from '../../test/support/TestDevice';
import {findClient} from '../database/clients';

const PUSH_ROUTE = 'POST /clients/sync';

let server: TestServer;
let device: TestDevice;
let clientId: string;

beforeEach(async () => {
  server = new TestServer();
  clientId = server.addClient({name: 'Harbor Hotel', contact: 'Maria'}).id;
  device = await createSyncedDevice(server);
});

function listConflictContacts() {
  return server.getRow('clients', clientId).notes.flatMap(note => note.fieldValues?.contact ?? []);
}

async function syncWithLostResponse() {
  server.faults.failNext('dropResponse', PUSH_ROUTE);
  await device.sync();
}

test('uploads a new client with its custom fields under its owner', async () => {
  const id = await createClient(device, {name: 'Lin Trading', custom: {phone: '555 0100'}});

  await device.sync();

  expect(server.getRow('clients', id)).toMatchObject({
    ownerId: SALESPERSON.id,
    custom: {phone: '555 0100'},
  });
  expect(await findClient(device.db, id)).toMatchObject({syncState: 'synced'});
});

test('sends an unacknowledged mutation again unchanged after a later edit and a restart', async () => {
  await editClient(device, clientId, {contact: 'First'});
  await syncWithLostResponse();
  await editClient(device, clientId, {contact: 'Second'});

  await device.restart();
  await device.waitForSync();

  const [firstRequest, secondRequest] = server.listRequests(PUSH_ROUTE);
  expect(await secondRequest.text()).toBe(await firstRequest.text());
});

test('applies an edit that follows a lost response without a conflict', async () => {
  await editClient(device, clientId, {contact: 'First'});
  await syncWithLostResponse();
  await editClient(device, clientId, {contact: 'Second'});

  await device.sync();

  expect(server.getRow('clients', clientId)).toMatchObject({contact: 'Second', notes: []});
});

test('uploads an edit that was made while the previous one was in flight', async () => {
  await editClient(device, clientId, {contact: 'First'});
  const response = server.faults.holdNextResponse(PUSH_ROUTE);
  const sync = device.sync();
  await response.handled;

  await editClient(device, clientId, {contact: 'Second'});
  response.release();
  await sync;

  expect(server.getRow('clients', clientId).contact).toBe('Second');
});

test("takes the server's newer version and keeps the local edit as a conflict copy", async () => {
  server.updateRow('clients', clientId, {contact: 'From the office'});
  await editClient(device, clientId, {contact: 'From the fair'});

  await device.sync();

  expect(await findClient(device.db, clientId)).toMatchObject({
    contact: 'From the office',
    syncState: 'synced',
    notes: [{kind: 'conflictCopy', fieldValues: {contact: 'From the fair'}}],
  });
});

test.each([
  ['an edit', () => editClient(device, clientId, {contact: 'First'})],
  ['a note', () => addClientNote(device, clientId, 'Visited')],
])(
  'does not overwrite an unseen server version with an edit that follows %s',
  async (_title, makeFirstChange) => {
    server.updateRow('clients', clientId, {contact: 'From the office'});
    await makeFirstChange();
    await syncWithLostResponse();
    await editClient(device, clientId, {contact: 'Second'});

    await device.sync();

    expect(server.getRow('clients', clientId).contact).toBe('From the office');
    expect(listConflictContacts()).toContain('Second');
  },
);

test('appends a note to a newer server version without a conflict', async () => {
  server.updateRow('clients', clientId, {contact: 'From the office'});
  await addClientNote(device, clientId, 'Visited');

  await device.sync();

  expect(await findClient(device.db, clientId)).toMatchObject({
    contact: 'From the office',
    notes: [{text: 'Visited'}],
  });
});

test("does not treat the device's own note as a conflict with its next edit", async () => {
  await addClientNote(device, clientId, 'Visited');
  await syncWithLostResponse();
  await editClient(device, clientId, {contact: 'Second'});

  await device.sync();

  expect(server.getRow('clients', clientId).contact).toBe('Second');
});

test('leaves a pending edit on the server before it removes a reassigned client', async () => {
  server.assignClient(clientId, OTHER_SALESPERSON.id);
  await editClient(device, clientId, {contact: 'From the fair'});

  await device.sync();

  expect(listConflictContacts()).toEqual(['From the fair']);
  expect(await findClient(device.db, clientId)).toBeNull();
});

test('keeps a refused edit and lists the client by name', async () => {
  await editClient(device, clientId, {contact: 'From the fair'});
  server.faults.failAll('validationError', PUSH_ROUTE);

  await device.sync();

  expect(await findClient(device.db, clientId)).toMatchObject({
    contact: 'From the fair',
    syncState: 'error',
  });
  expect(device.syncStatus.pushFailures).toMatchObject([
    {name: 'Harbor Hotel', reason: 'validation_failed'},
  ]);
});

test('sends the corrected values of a refused client', async () => {
  await editClient(device, clientId, {contact: 'Refused'});
  server.faults.failNext('validationError', PUSH_ROUTE);
  await device.sync();

  await editClient(device, clientId, {contact: 'Corrected'});
  await device.sync();

  expect(server.getRow('clients', clientId)).toMatchObject({contact: 'Corrected', notes: []});
});

test('uploads the other clients when one of them fails the whole request', async () => {
  await createClient(device, {name: 'Lin Trading'});
  await createClient(device, {name: 'North Cafe'});
  server.faults.failNext('internalError', PUSH_ROUTE);
  server.faults.failNext('internalError', PUSH_ROUTE);

  await device.sync();

  expect(device.syncStatus).toMatchObject({
    sent: {clients: 1},
    pushFailures: [{reason: 'internal_error'}],
  });
});

test('sends 250 clients in three requests', async () => {
  for (let index = 0; index < 250; index++) {
    await createClient(device, {name: `Buyer ${index}`});
  }

  await device.sync();

  expect(device.syncStatus.sent.clients).toBe(250);
  expect(server.listRequests(PUSH_ROUTE)).toHaveLength(3);
});
