import {TestServer} from '../../test/server/TestServer';
import {buildPromotion} from '../../test/support/factories';
import {createSyncedDevice} from '../../test/support/TestDevice';
import {createPromotionLookup} from './promotions';

test("follows a change of a promotion's products", async () => {
  const server = new TestServer();
  const {id} = server.saveRow('promotions', buildPromotion({productIds: ['removed', 'kept']}));
  const device = await createSyncedDevice(server);

  server.updateRow('promotions', id, {productIds: ['kept', 'added', 'added']});
  await device.sync();

  const productIds = ['removed', 'kept', 'added'];
  const listPromotions = await createPromotionLookup(device.db, productIds);
  expect(productIds.map(productId => listPromotions(productId).length)).toEqual([0, 1, 1]);
});
