import {TestServer} from '../../test/server/TestServer';
import {SALESPERSON} from '../../test/server/users';
import {queueQuotation} from '../../test/support/deviceRecords';
import {buildCompany} from '../../test/support/factories';
import {createSyncedDevice, type TestDevice} from '../../test/support/TestDevice';
import {cartApi} from '../features/cart/cartApi';
import {deleteClient, findClient, insertClient, updateClient} from './clients';
import {getQuotation} from './quotations';

let server: TestServer;
let device: TestDevice;
let clientId: string;

beforeEach(async () => {
  server = new TestServer();
  device = await createSyncedDevice(server);
  clientId = await insertClient(device.db, SALESPERSON, {
    name: 'Fern Shop',
    custom: {phone: '555 0134'},
  });
});

async function startDraft() {
  await device.store.dispatch(cartApi.endpoints.startDraft.initiate(clientId));
  return device.store.getState().cart.activeQuotationId!;
}

test('hiding a field removes it from the client’s drafts', async () => {
  const draftId = await startDraft();

  await updateClient(device.db, clientId, {hidden: {phone: true}}, buildCompany().clientFieldDefs);

  expect(await getQuotation(device.db, draftId)).toMatchObject({clientSnapshot: {fields: []}});
});

describe('deleteClient', () => {
  test('removes a client that was never sent and detaches its drafts', async () => {
    const draftId = await startDraft();

    await deleteClient(device.db, clientId);

    expect(await findClient(device.db, clientId)).toBeNull();
    expect(await getQuotation(device.db, draftId)).toMatchObject({
      clientId: null,
      clientSnapshot: null,
    });
  });

  test('deactivates a client that has a signed quotation', async () => {
    await queueQuotation(device, {clientId});

    await deleteClient(device.db, clientId);

    expect(await findClient(device.db, clientId)).toMatchObject({active: false});
  });

  test('deactivates a client whose upload was not acknowledged', async () => {
    server.faults.failNext('dropResponse', 'POST /clients/sync');
    await device.sync();

    await deleteClient(device.db, clientId);
    await device.sync();

    expect(server.listRows('clients')).toMatchObject([{id: clientId, active: false}]);
  });
});
