import {
  buildCatalog,
  buildCatalogEntry,
  buildDraft,
  buildQuoteLines,
} from '../../test/support/drafts';
import {NO_DISCOUNT} from './discounts';
import {changeCurrency} from './draft';
import {
  addItems,
  adjustLineQty,
  removeLines,
  restoreLine,
  setLineDiscountAndNote,
  setLineQty,
  undoAddedItem,
} from './draftLines';
import {findUsefulPriceBreak} from './draftPricing';

const catalog = buildCatalog([
  buildCatalogEntry(
    {
      id: 'mug',
      combo: {Size: 'Large', Color: 'Sage'},
      prices: [
        {currency: 'USD', amount: '10.00'},
        {currency: 'CNY', amount: '72.00'},
      ],
      rangePrices: [{currency: 'USD', minQty: '100', amount: '8.00'}],
    },
    {
      minBatch: '10',
      attributes: [
        {name: 'Color', values: ['Sage']},
        {name: 'Size', values: ['Large']},
      ],
    },
  ),
  buildCatalogEntry({id: 'linen'}, {minBatch: '0.3'}),
]);

function buildMugDraft(qty: string, discount = {}) {
  const {draft} = addItems(buildDraft(), [{skuId: 'mug', qty}], catalog);
  return setLineDiscountAndNote(draft, 'mug', {...NO_DISCOUNT, note: '', ...discount});
}

describe('addItems', () => {
  test('adds one batch by default', () => {
    const {draft} = addItems(buildDraft(), [{skuId: 'mug'}], catalog);

    expect(draft).toMatchObject({lines: [{qty: '10', lineTotal: '100.00'}], total: '100.00'});
  });

  test('names the variant in the order of the attributes', () => {
    expect(buildMugDraft('10').lines[0].variantName).toBe('Sage / Large');
  });

  test('raises the line that has the SKU, and prices its whole quantity', () => {
    const {draft} = addItems(buildMugDraft('90'), [{skuId: 'mug'}], catalog);

    expect(draft.lines).toMatchObject([{qty: '100', unitPrice: '8'}]);
  });

  test('refuses a SKU that is not in the catalog', () => {
    expect(() => addItems(buildDraft(), [{skuId: 'vase'}], catalog)).toThrow('skuId=vase');
  });

  test('accepts line 2,000 and refuses the next', () => {
    const {draft} = addItems(buildDraft({lines: buildQuoteLines(1999)}), [{skuId: 'mug'}], catalog);

    expect(() => addItems(draft, [{skuId: 'linen'}], catalog)).toThrow('at most 2000');
  });

  test('refuses a sum at the quantity limit', () => {
    expect(() => addItems(buildMugDraft('9999990'), [{skuId: 'mug'}], catalog)).toThrow(
      'below 10000000',
    );
  });
});

describe('quantity changes', () => {
  test('applies a 10% discount to the range price', () => {
    const [line] = buildMugDraft('150', {lineDiscountPct: '10'}).lines;

    expect(line).toMatchObject({unitPrice: '8', lineTotal: '1080.00'});
  });

  test('leaves the range price when the quantity drops', () => {
    const draft = buildMugDraft('150');

    expect([draft.total, setLineQty(draft, 'mug', '50', catalog).total]).toEqual([
      '1200.00',
      '500.00',
    ]);
  });

  test('keeps a decimal multiple of the batch', () => {
    const {draft} = addItems(buildDraft(), [{skuId: 'linen'}], catalog);

    expect(setLineQty(draft, 'linen', '2.1', catalog)).toMatchObject({
      lines: [{qty: '2.1'}],
      notices: [],
    });
  });

  test('stops a decrease at one batch', () => {
    expect(adjustLineQty(buildMugDraft('10'), 'mug', '-20', catalog).lines[0].qty).toBe('10');
  });

  test('clears an agreed price that unitPrice falls below, with a notice', () => {
    const draft = setLineQty(buildMugDraft('10', {agreedUnitPrice: '9'}), 'mug', '100', catalog);

    expect(draft).toMatchObject({total: '800.00', notices: [{type: 'agreedPriceCleared'}]});
  });

  test.each(['8', '0'])('keeps agreedUnitPrice=%s at unitPrice=8', agreedUnitPrice => {
    const draft = setLineQty(buildMugDraft('10', {agreedUnitPrice}), 'mug', '100', catalog);

    expect(draft).toMatchObject({lines: [{agreedUnitPrice}], notices: []});
  });
});

test('setLineDiscountAndNote refuses a percentage together with an agreed price', () => {
  expect(() => buildMugDraft('10', {lineDiscountPct: '5', agreedUnitPrice: '9'})).toThrow(
    'invalid',
  );
});

describe('undoAddedItem', () => {
  test('removes the line that the addition created', () => {
    const {draft, addedItems} = addItems(buildDraft(), [{skuId: 'mug'}], catalog);

    expect(undoAddedItem(draft, addedItems[0], catalog)).toMatchObject({lines: [], total: '0.00'});
  });

  test('keeps a later change to the line', () => {
    const {draft, addedItems} = addItems(buildDraft(), [{skuId: 'mug'}], catalog);
    const laterDraft = adjustLineQty(draft, 'mug', '20', catalog);

    expect(undoAddedItem(laterDraft, addedItems[0], catalog).lines[0].qty).toBe('20');
  });

  test('restores the agreed price that the addition cleared', () => {
    const initialDraft = buildMugDraft('90', {agreedUnitPrice: '9'});
    const {draft, addedItems} = addItems(initialDraft, [{skuId: 'mug'}], catalog);

    expect(undoAddedItem(draft, addedItems[0], catalog)).toEqual(initialDraft);
  });
});

describe('restoreLine', () => {
  const mugDraft = buildMugDraft('20', {agreedUnitPrice: '9', note: 'Gift boxes'});
  const initialDraft = addItems(mugDraft, [{skuId: 'linen'}], catalog).draft;
  const removedLine = {line: initialDraft.lines[0], index: 0, currency: 'USD'};
  const draftWithoutMug = removeLines(initialDraft, ['mug']);

  test('restores the position, discount and note', () => {
    expect(restoreLine(draftWithoutMug, removedLine, catalog)).toEqual(initialDraft);
  });

  test('merges with a line of the same SKU that was added meanwhile', () => {
    const {draft} = addItems(draftWithoutMug, [{skuId: 'mug'}], catalog);

    expect(restoreLine(draft, removedLine, catalog).lines).toMatchObject([
      {qty: '30'},
      {skuId: 'linen'},
    ]);
  });

  test('drops an agreed price in another currency', () => {
    const draft = changeCurrency(draftWithoutMug, 'CNY', catalog);

    expect(restoreLine(draft, removedLine, catalog).lines[0].lineTotal).toBe('1440.00');
  });
});

describe('findUsefulPriceBreak', () => {
  test('applies the percentage of the line', () => {
    const [line] = buildMugDraft('90', {lineDiscountPct: '10'}).lines;

    expect(findUsefulPriceBreak(line)).toEqual({minQty: '100', unitPrice: '7.2'});
  });

  test('offers no price above the agreed price', () => {
    expect(findUsefulPriceBreak(buildMugDraft('90', {agreedUnitPrice: '7'}).lines[0])).toBeNull();
  });
});
