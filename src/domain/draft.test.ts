import {buildCatalog, buildCatalogEntry, buildDraft} from '../../test/support/drafts';
import {buildCompany, buildPromotion} from '../../test/support/factories';
import {NO_DISCOUNT} from './discounts';
import {
  changeCurrency,
  copyIntoDraft,
  repriceDraft,
  resolveDefaultCurrency,
  setOrderDiscount,
} from './draft';
import {applyEdit} from './draftEdits';
import {addItems, setLineDiscountAndNote} from './draftLines';

const company = buildCompany();
const companyWithoutDiscounts = buildCompany({allowDiscountEdit: false});

function buildMugCatalog({amount = '10.00', minBatch = '12', promotions = [], pricedAt} = {}) {
  const prices = [
    {currency: 'USD', amount},
    {currency: 'EUR', amount: '9.20'},
  ];
  return buildCatalog([buildCatalogEntry({id: 'mug', prices}, {minBatch}, promotions)], pricedAt);
}

/** 12 mugs at USD 10.00. */
function buildMugDraft(discount = {}) {
  const {draft} = addItems(buildDraft(), [{skuId: 'mug'}], buildMugCatalog());
  return setLineDiscountAndNote(draft, 'mug', {...NO_DISCOUNT, note: '', ...discount});
}

test('a new draft takes the terms and validity of the company', () => {
  expect(buildDraft()).toMatchObject({terms: 'Payment within 30 days.', validUntil: '2027-04-14'});
});

test('the default currency is one that the company offers', () => {
  expect(resolveDefaultCurrency(company, 'EUR')).toBe('EUR');
  expect(resolveDefaultCurrency(company, 'GBP')).toBe('USD');
});

describe('changeCurrency', () => {
  test('reprices without a notice', () => {
    expect(changeCurrency(buildMugDraft(), 'EUR', buildMugCatalog())).toMatchObject({
      total: '110.40',
      notices: [],
    });
  });

  test('clears an agreed price, with a notice', () => {
    const draft = changeCurrency(buildMugDraft({agreedUnitPrice: '5'}), 'EUR', buildMugCatalog());

    expect(draft).toMatchObject({total: '110.40', notices: [{type: 'agreedPriceCleared'}]});
  });

  test('keeps an agreed price when the same currency is chosen', () => {
    const draft = changeCurrency(buildMugDraft({agreedUnitPrice: '5'}), 'USD', buildMugCatalog());

    expect(draft.total).toBe('60.00');
  });

  test('blocks a line without a price and leaves it out of the totals', () => {
    const draft = changeCurrency(buildMugDraft(), 'CNY', buildMugCatalog());

    expect(draft).toMatchObject({lines: [{blockedReason: 'noPrice'}], total: '0.00'});
  });
});

describe('repriceDraft', () => {
  test('reports two price changes as one', () => {
    const firstDraft = repriceDraft(buildMugDraft(), company, buildMugCatalog({amount: '11'}));

    const draft = repriceDraft(firstDraft, company, buildMugCatalog({amount: '12'}));

    expect(draft.notices).toMatchObject([{previousUnitPrice: '10', unitPrice: '12'}]);
  });

  test('withdraws the notice when the price changes back', () => {
    const draft = repriceDraft(buildMugDraft(), company, buildMugCatalog({amount: '11'}));

    expect(repriceDraft(draft, company, buildMugCatalog()).notices).toEqual([]);
  });

  test('rounds the quantity up to a new batch, with a notice', () => {
    const draft = repriceDraft(buildMugDraft(), company, buildMugCatalog({minBatch: '10'}));

    expect(draft).toMatchObject({total: '200.00', notices: [{type: 'qtyRounded', qty: '20'}]});
  });

  test('blocks the line of a removed SKU', () => {
    const draft = repriceDraft(buildMugDraft(), company, buildCatalog([]));

    expect(draft).toMatchObject({lines: [{blockedReason: 'skuRemoved'}], total: '0.00'});
  });

  test('unblocks the line when its SKU returns, with a notice', () => {
    const blockedDraft = repriceDraft(buildMugDraft(), company, buildCatalog([]));

    const draft = repriceDraft(blockedDraft, company, buildMugCatalog());

    expect(draft).toMatchObject({total: '120.00', notices: [{previousUnitPrice: null}]});
  });

  test.each([
    ['2027-04-17T15:30:00Z', '108.00'],
    ['2027-04-17T16:30:00Z', '120.00'],
  ])('prices a promotion through 17 April in UTC+8 at %s', (time, expectedTotal) => {
    const promotions = [buildPromotion({value: '10', endAt: '2027-04-17T16:00:00Z'})];
    const catalog = buildMugCatalog({promotions, pricedAt: new Date(time)});

    expect(repriceDraft(buildMugDraft(), company, catalog).total).toBe(expectedTotal);
  });

  test('extends a validity that has passed, with a notice', () => {
    const draft = repriceDraft(buildDraft({validUntil: '2027-03-14'}), company, buildCatalog([]));

    expect(draft).toMatchObject({validUntil: '2027-04-14', notices: [{type: 'validityExtended'}]});
  });
});

describe('when allowDiscountEdit is false', () => {
  test.each([
    ['a percentage', buildMugDraft({lineDiscountPct: '10'})],
    ['an agreed price', buildMugDraft({agreedUnitPrice: '9'})],
    ['an order discount', setOrderDiscount(buildMugDraft(), '5')],
  ])('repriceDraft resets %s, with a notice', (_name, discountedDraft) => {
    const draft = repriceDraft(discountedDraft, companyWithoutDiscounts, buildMugCatalog());

    expect(draft).toMatchObject({total: '120.00', notices: [{type: 'discountsReset'}]});
  });

  test.each([
    {type: 'setOrderDiscount', orderDiscountPct: '5'},
    {
      type: 'setLineDiscountAndNote',
      skuId: 'mug',
      note: '',
      discount: {...NO_DISCOUNT, agreedUnitPrice: '9'},
    },
  ])('applyEdit refuses $type', edit => {
    expect(() =>
      applyEdit(buildMugDraft(), edit, companyWithoutDiscounts, buildMugCatalog()),
    ).toThrow('allowDiscountEdit is false');
  });
});

test('copyIntoDraft copies the order at current prices, and not the signature', () => {
  const source = {
    ...setOrderDiscount(buildMugDraft(), '50'),
    status: 'shipped',
    signerName: 'Marta',
  };

  const draft = copyIntoDraft(buildDraft(), source, company, buildMugCatalog({amount: '11'}));

  expect(draft).toMatchObject({
    status: 'draft',
    signerName: null,
    total: '66.00',
    notices: [{type: 'priceChanged'}],
  });
});
