import {TestServer} from '../../test/server/TestServer';
import {createSyncedDevice} from '../../test/support/TestDevice';
import {findSkusByCode, listSkuDetails} from './skus';

describe('findSkusByCode', () => {
  /** Looks up scannedCode among the skus of product "P", and returns the matching SKU codes. */
  async function findSkuCodes(skus, scannedCode) {
    const server = new TestServer();
    server.addProduct({code: 'P'}, skus);
    const {db} = await createSyncedDevice(server);
    return (await findSkusByCode(db, scannedCode)).map(({sku}) => sku.code);
  }

  test.each([
    ['036000291452', '0036000291452'],
    ['0036000291452', '036000291452'],
  ])('matches the barcode %s when %s is scanned', async (barcode, scannedCode) => {
    expect(await findSkuCodes([{code: 'A', barcode}], scannedCode)).toEqual(['A']);
  });

  test('prefers the exact barcode to an equivalent GTIN', async () => {
    const skus = [
      {code: 'A', barcode: '0036000291452'},
      {code: 'B', barcode: '036000291452'},
    ];

    expect(await findSkuCodes(skus, '036000291452')).toEqual(['B']);
  });

  test('does not match a longer barcode with the same prefix', async () => {
    const skus = [
      {code: 'A', barcode: 'MUG-010'},
      {code: 'B', barcode: 'MUG-01'},
    ];

    expect(await findSkuCodes(skus, 'MUG-01')).toEqual(['B']);
  });

  test('prefers a barcode to a SKU code', async () => {
    expect(await findSkuCodes([{code: 'A'}, {code: 'B', barcode: 'A'}], 'A')).toEqual(['B']);
  });

  test('prefers a SKU code to a product code', async () => {
    expect(await findSkuCodes([{code: 'A'}, {code: 'P'}], 'P')).toEqual(['P']);
  });

  test('returns every SKU for a product code in any case', async () => {
    expect(await findSkuCodes([{code: 'A'}, {code: 'B'}], 'p')).toEqual(['A', 'B']);
  });
});

describe('listSkuDetails', () => {
  test('gives each SKU the promotions of its own product', async () => {
    const server = new TestServer();
    const {db} = await createSyncedDevice(server);
    const {vase, teapot} = server.seed;

    const details = await listSkuDetails(db, [vase.skus[0].id, teapot.skus[0].id]);

    const promotionCounts = details.map(({product, promotions}) => [
      product.name,
      promotions.length,
    ]);
    expect(Object.fromEntries(promotionCounts)).toEqual({'Moon Vase': 1, 'Hearth Teapot': 0});
  });

  test('omits an unknown id', async () => {
    const {db} = await createSyncedDevice(new TestServer());

    expect(await listSkuDetails(db, ['unknown'])).toEqual([]);
  });
});
