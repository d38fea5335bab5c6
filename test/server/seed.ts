import type {Category, Product, Sku, Tag} from '../../src/api/types';
import {
  buildCategory,
  buildCompany,
  buildPromotion,
  buildTag,
  SAGE_MUG_ID,
} from '../support/factories';
import type {TestServer} from './TestServer';

export type Seed = {
  categories: Record<'tableware' | 'drinkware' | 'mugs' | 'homeDecor', Category>;
  tags: Record<'bestseller' | 'handmade', Tag>;
} & Record<'mug' | 'teapot' | 'vase' | 'linen', Product & {skus: Sku[]}>;

function listPrices(amountsByCurrency: Record<string, string>) {
  return Object.entries(amountsByCurrency).map(([currency, amount]) => ({currency, amount}));
}

/** Adds the company and four products. There are no clients, quotations or documents. */
export function seedServer(server: TestServer): Seed {
  server.saveRow(
    'company',
    buildCompany({logoUrl: server.addMedia(), musicUrl: server.addMedia('audio/mp4')}),
  );

  const addCategory = (values: Partial<Category>) =>
    server.saveRow('categories', buildCategory(values));
  const tableware = addCategory({name: 'Tableware'});
  const drinkware = addCategory({name: 'Drinkware', parentId: tableware.id});
  const mugs = addCategory({name: 'Mugs', parentId: drinkware.id});
  const homeDecor = addCategory({name: 'Home decor', sort: 1});
  const bestseller = server.saveRow('tags', buildTag({name: 'Bestseller'}));
  const handmade = server.saveRow('tags', buildTag({name: 'Handmade'}));

  const teapot = server.addProduct(
    {
      code: 'PT-122',
      name: 'Hearth Teapot',
      secondaryName: '炉边茶壶',
      searchText: 'lubianchahu lbch',
      categoryId: drinkware.id,
      minBatch: '4',
      imageUrls: [server.addMedia()],
      createdAt: '2026-02-01T08:00:00Z',
    },
    [{barcode: '2000001220016', prices: listPrices({USD: '25.00', EUR: '23.00', CNY: '180.00'})}],
  );

  const mugPrices = {
    prices: listPrices({USD: '10.00', EUR: '9.20', CNY: '72.00'}),
    rangePrices: [{minQty: '100', amount: '8.00', currency: 'USD'}],
  };
  const mug = server.addProduct(
    {
      code: 'MG-101',
      name: 'Everyday Mug',
      secondaryName: '日常马克杯',
      searchText: 'richangmakebei rcmkb',
      description: 'A speckled stoneware mug that holds 350 ml.',
      categoryId: mugs.id,
      minBatch: '12',
      imageUrls: [server.addMedia(), server.addMedia()],
      tagIds: [bestseller.id],
      relatedIds: [teapot.id],
      attributes: [{name: 'Color', values: ['Sage', 'Oat', 'Fjord blue']}],
      createdAt: '2026-01-01T08:00:00Z',
    },
    [
      {
        ...mugPrices,
        id: SAGE_MUG_ID,
        code: 'MG-101-SAGE',
        combo: {Color: 'Sage'},
        barcode: '2000001010013',
      },
      {...mugPrices, code: 'MG-101-OAT', combo: {Color: 'Oat'}, barcode: '2000001010020'},
      {...mugPrices, code: 'MG-101-FJORD', combo: {Color: 'Fjord blue'}, barcode: '2000001010037'},
    ],
  );

  const vase = server.addProduct(
    {
      code: 'VS-401',
      name: 'Moon Vase',
      categoryId: homeDecor.id,
      imageUrls: [server.addMedia(), server.addMedia()],
      tagIds: [handmade.id],
      createdAt: '2026-03-01T08:00:00Z',
    },
    [{barcode: '2000004010010', prices: listPrices({USD: '40.00', EUR: '37.00', CNY: '288.00'})}],
  );
  server.saveRow('promotions', buildPromotion({productIds: [vase.id], value: '10'}));

  const linen = server.addProduct(
    {
      code: 'TX-601',
      name: 'Washed Linen',
      categoryId: homeDecor.id,
      unit: 'm',
      minBatch: '0.5',
      createdAt: '2026-01-15T08:00:00Z',
    },
    [{prices: listPrices({USD: '18.50'})}],
  );

  return {
    categories: {tableware, drinkware, mugs, homeDecor},
    tags: {bestseller, handmade},
    mug,
    teapot,
    vase,
    linen,
  };
}
