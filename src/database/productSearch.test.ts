import {TestServer} from '../../test/server/TestServer';
import {buildCategory, buildPromotion} from '../../test/support/factories';
import {createSyncedDevice} from '../../test/support/TestDevice';
import {searchProductRowIds} from './productSearch';
import {listProductSummaries} from './productSummaries';

async function searchNames(search, server = new TestServer()) {
  const {db} = await createSyncedDevice(server);
  const rowIds = await searchProductRowIds(db, {sortOrder: 'name', currency: 'USD', ...search});
  const products = await listProductSummaries(db, 'rowid', rowIds);
  return products.map(product => product.name);
}

describe('query', () => {
  test.each([
    ['a substring', 'veryd'],
    ['words in any order and case', 'MUG everyday'],
    ['a product code', 'mg-101'],
    ['a SKU code', '101-fjord'],
    ['a tag', 'bestsell'],
    ['one Chinese character', '杯'],
    ['two Chinese characters', '马克'],
    ['pinyin', 'makebei'],
    ['pinyin initials', 'mkb'],
  ])('matches %s', async (_name, query) => {
    expect(await searchNames({query})).toEqual(['Everyday Mug']);
  });

  test('requires every word', async () => {
    expect(await searchNames({query: 'everyday teapot'})).toEqual([]);
  });

  test.each(['creme', 'CRÉME'])('ignores accents in "%s"', async query => {
    const server = new TestServer();
    server.addProduct({name: 'Crème Jug'});

    expect(await searchNames({query}, server)).toEqual(['Crème Jug']);
  });

  test.each(['%', '_', '*', '?', '[', ']', "'", '"', '\\'])(
    'treats %s as an ordinary character',
    async query => {
      const server = new TestServer();
      const {name} = server.addProduct({name: `Chef's 9" 100% [*?] a_b\\c`});

      expect(await searchNames({query}, server)).toEqual([name]);
    },
  );

  test('accepts a pasted word of 60,000 characters', async () => {
    expect(await searchNames({query: 'a'.repeat(60_000)})).toEqual([]);
  });

  test('accepts a pasted text of 2,000 words', async () => {
    const query = Array.from({length: 2000}, (_, index) => `word${index}`).join(' ');

    expect(await searchNames({query})).toEqual([]);
  });
});

describe('filters', () => {
  test('a category includes its descendants at any depth', async () => {
    const server = new TestServer();
    const root = server.saveRow('categories', buildCategory());
    let parentId = root.id;
    for (let depth = 1; depth < 12; depth += 1) {
      parentId = server.saveRow('categories', buildCategory({parentId})).id;
    }
    server.addProduct({name: 'Deep Bowl', categoryId: parentId});

    expect(await searchNames({categoryId: root.id}, server)).toEqual(['Deep Bowl']);
  });

  test('a product must have every selected tag', async () => {
    const server = new TestServer();
    const tagIds = [server.seed.tags.bestseller.id, server.seed.tags.handmade.id];
    server.addProduct({name: 'Thrown Bowl', tagIds});

    expect(await searchNames({tagIds}, server)).toEqual(['Thrown Bowl']);
  });
});

describe('sortOrder', () => {
  test.each([
    ['name', ['Everyday Mug', 'Hearth Teapot', 'Moon Vase', 'Washed Linen']],
    ['newest', ['Moon Vase', 'Hearth Teapot', 'Washed Linen', 'Everyday Mug']],
    ['code', ['Everyday Mug', 'Hearth Teapot', 'Washed Linen', 'Moon Vase']],
  ])('sorts by %s', async (sortOrder, expected) => {
    expect(await searchNames({sortOrder})).toEqual(expected);
  });

  test.each([
    ['lowestPrice', ['Everyday Mug', 'Hearth Teapot', 'Moon Vase', 'Washed Linen']],
    ['highestPrice', ['Moon Vase', 'Hearth Teapot', 'Everyday Mug', 'Washed Linen']],
  ])('%s compares numbers and puts unpriced products last', async (sortOrder, expected) => {
    expect(await searchNames({sortOrder, currency: 'CNY'})).toEqual(expected);
  });

  test.each([
    ['a percentage', [{value: '70'}], 'Hearth Teapot'],
    ['an amount', [{type: 'fixedOff', value: '16', currency: 'USD'}], 'Hearth Teapot'],
    [
      'an amount in another currency',
      [{type: 'fixedOff', value: '16', currency: 'EUR'}],
      'Everyday Mug',
    ],
    ['an ended promotion', [{value: '70', endAt: '2021-01-01T00:00:00Z'}], 'Everyday Mug'],
    ['a future promotion', [{value: '70', startAt: '2099-01-01T00:00:00Z'}], 'Everyday Mug'],
    [
      'two promotions, which do not stack',
      [{value: '50'}, {type: 'fixedOff', value: '12', currency: 'USD'}],
      'Everyday Mug',
    ],
  ])('lowestPrice follows the displayed price with %s', async (_name, promotions, expected) => {
    const server = new TestServer();
    for (const values of promotions) {
      server.saveRow(
        'promotions',
        buildPromotion({productIds: [server.seed.teapot.id], ...values}),
      );
    }

    const [firstName] = await searchNames({sortOrder: 'lowestPrice'}, server);

    expect(firstName).toBe(expected);
  });
});

describe('a repeated search', () => {
  const search = {sortOrder: 'lowestPrice', currency: 'USD'};

  afterEach(() => jest.useRealTimers());

  test('includes a product that a sync has added', async () => {
    const server = new TestServer();
    const device = await createSyncedDevice(server);
    const initialRowIds = await searchProductRowIds(device.db, search);

    server.addProduct({name: 'Salt Cellar'});
    await device.sync();

    expect(await searchProductRowIds(device.db, search)).toHaveLength(initialRowIds.length + 1);
  });

  test('matches the text that a sync has changed between two keystrokes', async () => {
    const server = new TestServer();
    const device = await createSyncedDevice(server);
    await searchProductRowIds(device.db, {...search, query: 'beak'});

    server.updateRow('products', server.seed.mug.id, {searchText: 'beaker'});
    await device.sync();

    expect(await searchProductRowIds(device.db, {...search, query: 'beake'})).toHaveLength(1);
  });

  test('includes the products of a category that a sync has moved', async () => {
    const server = new TestServer();
    const parent = server.saveRow('categories', buildCategory());
    const child = server.saveRow('categories', buildCategory());
    server.addProduct({categoryId: child.id});
    const device = await createSyncedDevice(server);
    await searchProductRowIds(device.db, {...search, categoryId: parent.id});

    server.updateRow('categories', child.id, {parentId: parent.id});
    await device.sync();

    expect(await searchProductRowIds(device.db, {...search, categoryId: parent.id})).toHaveLength(
      1,
    );
  });

  test('moves a product when its promotion starts', async () => {
    const server = new TestServer();
    const period = {startAt: '2098-01-01T00:00:00Z', endAt: '2099-01-01T00:00:00Z'};
    const productIds = [server.seed.teapot.id];
    server.saveRow('promotions', buildPromotion({productIds, value: '70', ...period}));
    const {db} = await createSyncedDevice(server);
    const [teapotRowId] = await searchProductRowIds(db, {...search, query: 'teapot'});

    jest.useFakeTimers({now: new Date(period.startAt), advanceTimers: true});

    expect((await searchProductRowIds(db, search))[0]).toBe(teapotRowId);
  });
});
