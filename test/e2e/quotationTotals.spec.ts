import Big from 'big.js';
import fc from 'fast-check';
import {v7 as createUuid} from 'uuid';

import {NO_DISCOUNT} from '../../src/domain/discounts';
import {setOrderDiscount} from '../../src/domain/draft';
import {addItems, setLineDiscountAndNote} from '../../src/domain/draftLines';
import type {LocalQuotation} from '../../src/domain/quotation';
import {buildCatalog, buildCatalogEntry, buildDraft} from '../support/drafts';
import {buildClientMutation, buildPromotion, buildSubmission} from '../support/factories';
import {signInToApi} from './support/api';
import {expect, test} from './support/fixtures';

const MAX_LINE_COUNT = 20;

/** Generates decimals from 0 to max. Half have two digits, which often gives a rounding tie. */
function generateDecimal(max: string, decimalPlaces: number) {
  const scale = 10 ** decimalPlaces;
  return fc.oneof(
    fc
      .integer({min: 0, max: new Big(max).times(scale).toNumber()})
      .map(units => new Big(units).div(scale).toFixed()),
    fc
      .tuple(fc.nat(99), fc.nat(decimalPlaces))
      .map(([digits, exponent]) => new Big(`${digits}e-${exponent}`).toFixed()),
  );
}

const percentage = generateDecimal('100', 2);

const lineInput = fc.record({
  amount: generateDecimal('99999999.9999', 4),
  qty: generateDecimal('9999000', 3),
  minBatch: fc.constantFrom('0.001', '0.3', '0.5', '1', '12'),
  promotionPct: fc.oneof(fc.constant('0'), percentage),
  discountPct: percentage,
  isAgreedPrice: fc.boolean(),
});

type LineInput = typeof lineInput extends fc.Arbitrary<infer Input> ? Input : never;

function addLine(initialDraft: LocalQuotation, skuId: string, input: LineInput) {
  const entry = buildCatalogEntry(
    {id: skuId, prices: [{currency: 'USD', amount: input.amount}]},
    {minBatch: input.minBatch},
    [buildPromotion({value: input.promotionPct})],
  );
  const {draft} = addItems(initialDraft, [{skuId, qty: input.qty}], buildCatalog([entry]));
  const agreedPrice = new Big(100)
    .minus(input.discountPct)
    .times(draft.lines.at(-1)!.unitPrice)
    .div(100);
  const discount = input.isAgreedPrice
    ? {agreedUnitPrice: agreedPrice.toFixed(4, Big.roundDown)}
    : {lineDiscountPct: input.discountPct};
  return setLineDiscountAndNote(draft, skuId, {...NO_DISCOUNT, ...discount, note: ''});
}

test('the server accepts every total that the app computes', async ({
  request,
  serverUrl,
  salesperson,
  database,
}) => {
  const postJson = await signInToApi(request, serverUrl, salesperson);
  const client = buildClientMutation();
  await postJson('/clients/sync', {clients: [client]});
  const skus = database.queryRows(`SELECT id FROM skus LIMIT ${MAX_LINE_COUNT}`);
  const halfCentLine: LineInput = {
    amount: '2.01',
    qty: '0.5',
    minBatch: '0.5',
    promotionPct: '0',
    discountPct: '0',
    isAgreedPrice: false,
  };

  async function submitDraft(inputs: LineInput[], orderDiscountPct: string) {
    const draft = inputs.reduce(
      (result, input, index) => addLine(result, String(skus[index].id), input),
      buildDraft(),
    );
    const {lines, subtotal, total} = setOrderDiscount(draft, orderDiscountPct);
    const data = buildSubmission({
      number: createUuid(),
      clientId: client.id,
      lines,
      orderDiscountPct,
      subtotal,
      total,
    });

    const storedQuotation = await postJson('/quotations', data);

    expect(storedQuotation).toMatchObject({status: 'submitted', subtotal, total});
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(lineInput, {minLength: 1, maxLength: MAX_LINE_COUNT, size: 'max'}),
      percentage,
      submitDraft,
    ),
    {seed: 20270315, numRuns: 100, examples: [[[halfCentLine, halfCentLine, halfCentLine], '0']]},
  );
});
