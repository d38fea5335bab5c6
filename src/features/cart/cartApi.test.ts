import {TestServer} from '../../../test/server/TestServer';
import {buildQuotation, SAGE_MUG_ID} from '../../../test/support/factories';
import {createSyncedDevice} from '../../../test/support/TestDevice';
import {getQuotation, listDraftIds} from '../../database/quotations';
import {createNumberPrefix} from '../../domain/quotationNumber';
import {cartApi} from './cartApi';

function runEndpoint(device, name: string, argument) {
  return device.store.dispatch(cartApi.endpoints[name].initiate(argument));
}

function getCart(device) {
  return getQuotation(device.db, device.store.getState().cart.activeQuotationId);
}

test('50 concurrent additions start one draft and lose no batch', async () => {
  const server = new TestServer();
  const device = await createSyncedDevice(server);
  const skuIds = [SAGE_MUG_ID, server.seed.teapot.skus[0].id];

  await Promise.all(
    Array.from({length: 50}, (_, index) =>
      runEndpoint(device, 'addCartItems', [{skuId: skuIds[index % 2]}]),
    ),
  );

  expect(await listDraftIds(device.db)).toHaveLength(1);
  expect((await getCart(device)).lines).toMatchObject([{qty: '300'}, {qty: '100'}]);
});

test('an addition with one refused item adds nothing', async () => {
  const device = await createSyncedDevice(new TestServer());

  const {error} = await runEndpoint(device, 'addCartItems', [
    {skuId: SAGE_MUG_ID},
    {skuId: 'removed'},
  ]);

  expect(error.code).toBe('skuRemoved');
  expect(await listDraftIds(device.db)).toEqual([]);
});

test('a draft takes the sequence after a quotation from another device', async () => {
  const server = new TestServer();
  const prefix = createNumberPrefix('LW', new Date());
  server.saveRow('quotations', buildQuotation({number: `${prefix}999`}));
  const device = await createSyncedDevice(server);

  await runEndpoint(device, 'startDraft', null);

  expect((await getCart(device)).number).toBe(`${prefix}1000`);
});

test('starting a draft replaces a cart that is still blank', async () => {
  const device = await createSyncedDevice(new TestServer());

  await runEndpoint(device, 'startDraft', null);
  await runEndpoint(device, 'startDraft', null);

  expect(await listDraftIds(device.db)).toHaveLength(1);
});

test('a field that is hidden after the client was chosen leaves the draft', async () => {
  const server = new TestServer();
  const client = server.addClient({custom: {phone: '555 0134'}});
  const device = await createSyncedDevice(server);
  await runEndpoint(device, 'startDraft', client.id);
  expect((await getCart(device)).clientSnapshot.fields).toHaveLength(1);

  server.updateRow('clients', client.id, {hiddenKeys: ['phone']});
  await device.sync();

  expect((await getCart(device)).clientSnapshot.fields).toEqual([]);
});

test('a submitted quotation cannot be edited', async () => {
  const server = new TestServer();
  const quotationId = server.saveRow('quotations', buildQuotation()).id;
  const device = await createSyncedDevice(server);

  const {error} = await runEndpoint(device, 'editDraft', {
    quotationId,
    edit: {type: 'setOrderDiscount', orderDiscountPct: '5'},
  });

  expect(error.code).toBe('invalidStatus');
});
