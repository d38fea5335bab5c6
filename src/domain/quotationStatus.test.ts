import {buildDraft} from '../../test/support/drafts';
import {buildQuoteLine} from '../../test/support/factories';
import {clearSignature, queueQuotation, signDraft} from './quotationStatus';

const signature = {
  signerName: 'Marta',
  signaturePath: 'signature.png',
  signedAt: '2027-03-15T12:00:00Z',
};
const submission = {copyRecipientEmail: null, pdfPath: 'signed.pdf'};
const signedQuotation = signDraft(buildDraft({lines: [buildQuoteLine()]}), signature);

test.each([
  ['noLines', {}],
  ['noClient', {lines: [buildQuoteLine()], clientId: null}],
  ['blockedLines', {lines: [{...buildQuoteLine(), blockedReason: 'noPrice'}]}],
])('signDraft refuses a draft with blocker=%s', (blocker, overrides) => {
  expect(() => signDraft(buildDraft(overrides), signature)).toThrow(`blocker=${blocker}`);
});

test('signDraft keeps only the API fields of a line', () => {
  const draft = buildDraft({lines: [{...buildQuoteLine(), catalogState: {minBatch: '12'}}]});

  expect(signDraft(draft, signature).lines).toEqual([buildQuoteLine()]);
});

test('queueQuotation needs a signature', () => {
  expect(() => queueQuotation(buildDraft(), submission)).toThrow('must be signed, got draft');
});

test('clearSignature refuses a queued quotation', () => {
  const queuedQuotation = queueQuotation(signedQuotation, submission);

  expect(() => clearSignature(queuedQuotation)).toThrow('must be signed, got queued');
});
