import {buildDraft, buildQuoteLines} from '../../test/support/drafts';
import {buildCompany, buildQuoteLine} from '../../test/support/factories';
import {renderQuotationHtml} from './quotationHtml';

const MARKUP = '"></style><script>alert(1)</script>';

function renderHtml(quotation = {}, document = {}) {
  return renderQuotationHtml({
    quotation: buildDraft({lines: [buildQuoteLine()], ...quotation}),
    company: buildCompany(),
    logoDataUri: null,
    signatureDataUri: null,
    photoDataUris: new Map(),
    ...document,
  });
}

function fillWithMarkup(...fieldNames: string[]) {
  return Object.fromEntries(fieldNames.map(name => [name, MARKUP]));
}

test('escapes every text that a user enters', () => {
  const html = renderHtml(
    {
      ...fillWithMarkup('number', 'notes', 'terms', 'signerName', 'ownerName'),
      signedAt: '2027-03-15T12:00:00Z',
      clientSnapshot: {
        ...fillWithMarkup('name', 'contact'),
        fields: [fillWithMarkup('label', 'value')],
      },
      lines: [
        buildQuoteLine(
          fillWithMarkup('code', 'productName', 'variantName', 'secondaryName', 'unit', 'note'),
        ),
      ],
    },
    {company: buildCompany(fillWithMarkup('name', 'address', 'contact'))},
  );

  expect(html).not.toContain('<script');
  expect(html.match(/<\/style/g)).toHaveLength(1);
});

test('names the salesperson', () => {
  expect(renderHtml({ownerName: 'Robin Tan'})).toMatch(/Salesperson.*Robin Tan/s);
});

test('numbers the lines from 1', () => {
  const html = renderHtml({lines: buildQuoteLines(3)});

  expect(html.match(/(?<=line-number muted">)\d+/g)).toEqual(['1', '2', '3']);
});

test('marks a draft', () => {
  expect(renderHtml()).toContain('Draft');
});

test('does not mark a signed quotation as a draft', () => {
  expect(renderHtml({status: 'signed'})).not.toContain('Draft');
});

test('uses pdfLanguage while the interface is English', () => {
  expect(renderHtml({pdfLanguage: 'zh'})).toMatch(/lang="zh-Hans".*报价单.*2027年4月14日/s);
});

test('prints a date field of the client in pdfLanguage', () => {
  const fields = [{key: 'since', label: 'Client since', value: '2023-03-14'}];
  const clientSnapshot = {name: 'Harbor Hotel', contact: '', fields};

  expect(renderHtml({clientSnapshot, pdfLanguage: 'zh'})).toContain('2023年3月14日');
});

test('prints the reason and no price for a blocked line', () => {
  const line = {
    ...buildQuoteLine({unitPrice: '77.77', lineTotal: '0.00'}),
    blockedReason: 'noPrice',
  };

  const html = renderHtml({currency: 'CNY', lines: [line]});

  expect(html).toContain('No price in CNY');
  expect(html).not.toContain('77.77');
});

test('embeds a photo once when several lines share it', () => {
  const lines = buildQuoteLines(3, {imageUrl: '/media/mug'});
  const photoDataUris = new Map([['/media/mug', 'data:image/jpeg;base64,AAAA']]);

  expect(renderHtml({lines}, {photoDataUris}).match(/base64,AAAA/g)).toHaveLength(1);
});
