import type {ClientMutation, QuotationSubmission} from '../../src/api/types';
import {TestServer} from '../server/TestServer';
import {ADMIN, OTHER_SALESPERSON, SALESPERSON} from '../server/users';
import {
  buildClientMutation,
  buildClientNote,
  buildQuoteLine,
  buildSubmission,
} from '../support/factories';
import {createApiClient, signInToApi, type ApiUser} from './ApiUser';
import {RealServer, type RealCompany} from './RealServer';

// The app's other tests rely on the in-memory server. These keep it true to the real one.

type ContractCompany = Omit<RealCompany, 'appendToContact' | 'revokeTokens' | 'listIds'>;

const realServer = new RealServer();

beforeAll(() => realServer.start());
afterAll(() => realServer.stop());

async function createInMemoryCompany(): Promise<ContractCompany> {
  const server = new TestServer();
  server.pageSize = 10;
  return {
    salesperson: SALESPERSON,
    otherSalesperson: OTHER_SALESPERSON,
    admin: ADMIN,
    productId: server.seed.teapot.id,
    skuId: server.seed.teapot.skus[0].id,
    fetch: server.fetch,
    setDiscountPermission: async allowDiscountEdit => server.updateCompany({allowDiscountEdit}),
    importProducts: async length => Array.from({length}, () => server.addProduct({}).id),
    deleteProduct: async productId => server.removeProduct(productId),
    assignClient: async (clientId, ownerId) => server.assignClient(clientId, ownerId),
    acceptQuotation: async quotationId => server.changeQuotationStatus(quotationId, 'accepted'),
  };
}

describe.each([
  ['in-memory server', createInMemoryCompany],
  ['real server', () => realServer.createCompany()],
])('%s', (_title, createCompany) => {
  let company: ContractCompany;
  let api: ApiUser;
  /** The mutation that created the salesperson's one client. */
  let creation: ClientMutation;
  let baseUpdatedAt: string | null;

  beforeEach(async () => {
    company = await createCompany();
    api = await signInToApi(company.fetch, company.salesperson);
    creation = buildClientMutation();
    baseUpdatedAt = (await api.pushClient(creation)).appliedUpdatedAt;
  });

  function buildEdit(values: Partial<ClientMutation>) {
    return buildClientMutation({id: creation.id, baseUpdatedAt, ...values});
  }

  function buildValidSubmission(values: Partial<QuotationSubmission> = {}) {
    return buildSubmission({
      clientId: creation.id,
      lines: [buildQuoteLine({skuId: company.skuId})],
      ...values,
    });
  }

  function describeError({response, error}: {response: Response; error?: {code: string}}) {
    return `${response.status} ${error?.code}`;
  }

  describe('accounts', () => {
    test('refuses a wrong password', async () => {
      const body = {
        email: company.salesperson.email,
        password: 'wrong',
        region: 'domestic',
      } as const;

      const result = await createApiClient(company.fetch).POST('/auth/login', {body});

      expect(describeError(result)).toBe('401 invalid_credentials');
    });

    test('accepts a refresh token more than once', async () => {
      const client = createApiClient(company.fetch, api.login.refreshToken);
      await client.POST('/auth/refresh');

      const {data} = await client.POST('/auth/refresh');

      expect(data).toEqual({accessToken: expect.any(String), refreshToken: expect.any(String)});
    });

    test('revokes the access token at sign-out', async () => {
      await createApiClient(company.fetch, api.login.refreshToken).POST('/auth/logout');

      expect(describeError(await api.client.GET('/sync'))).toBe('401 unauthorized');
    });
  });

  describe('pull', () => {
    test('delivers each row once over several pages', async () => {
      const productIds = [company.productId, ...(await company.importProducts(12))];

      const {pages, listRows} = await api.pullChanges();

      const receivedIds = listRows('products').map(row => row.id);
      expect(pages.length).toBeGreaterThan(2);
      expect(receivedIds.filter(id => productIds.includes(id)).sort()).toEqual(productIds.sort());
    });

    test('counts the rows that remain after a page', async () => {
      await company.importProducts(12);

      const {pages, listRows} = await api.pullChanges();

      expect(pages[0].skus).toMatchObject({rows: [], remainingCount: listRows('skus').length});
    });

    test('carries the removal of a product and its SKUs', async () => {
      await api.pullChanges();
      await company.deleteProduct(company.productId);

      const {listRemovedIds} = await api.pullChanges();

      expect(listRemovedIds('products')).toEqual([company.productId]);
      expect(listRemovedIds('skus')).toEqual([company.skuId]);
    });

    test('moves a reassigned client from one salesperson to the other', async () => {
      const otherApi = await signInToApi(company.fetch, company.otherSalesperson);

      await company.assignClient(creation.id, company.otherSalesperson.id);

      expect((await api.pullChanges()).listRemovedIds('clients')).toEqual([creation.id]);
      expect((await otherApi.pullChanges()).listRows('clients')).toMatchObject([{id: creation.id}]);
    });

    test.each([
      ['admin', 1],
      ['otherSalesperson', 0],
    ] as const)("gives %s %i of a salesperson's quotations", async (userName, expectedCount) => {
      await api.submitQuotation(buildValidSubmission());
      const reader = await signInToApi(company.fetch, company[userName]);

      expect((await reader.pullChanges()).listRows('quotations')).toHaveLength(expectedCount);
    });

    test('declares the exact size of a thumbnail', async () => {
      const [{id, thumbnailSize}] = (await api.pullChanges()).listRows('media');

      const response = await api.downloadFile(`/media/${id}?size=thumbnail`);

      expect((await response.blob()).size).toBe(thumbnailSize);
    });
  });

  describe('clients', () => {
    test('keeps a stale edit as a conflict copy, with the hidden keys of both versions', async () => {
      await api.pushClient(buildEdit({contact: 'First', hiddenKeys: ['phone']}));

      const result = await api.pushClient(buildEdit({contact: 'Second', hiddenKeys: ['email']}));

      expect(result).toMatchObject({status: 'conflict', appliedUpdatedAt: null});
      expect(result.client).toMatchObject({
        contact: 'First',
        hiddenKeys: ['phone', 'email'],
        notes: [{kind: 'conflictCopy', fieldValues: {contact: 'Second'}}],
      });
    });

    test('answers a replayed mutation with its first outcome and the current row', async () => {
      await api.pushClient(buildEdit({contact: 'Later'}));

      expect(await api.pushClient(creation)).toMatchObject({
        status: 'applied',
        appliedUpdatedAt: baseUpdatedAt,
        client: {contact: 'Later', notes: []},
      });
    });

    test('appends a note from a stale version without a conflict or a new base', async () => {
      await api.pushClient(buildEdit({contact: 'Later'}));
      const note = buildClientNote();

      const result = await api.pushClient(buildEdit({notes: [note], notesOnly: true}));

      expect(result).toMatchObject({
        status: 'applied',
        appliedUpdatedAt: baseUpdatedAt,
        client: {contact: 'Later', notes: [note]},
      });
    });

    test('answers an edit of a reassigned client with a removal', async () => {
      await company.assignClient(creation.id, company.otherSalesperson.id);

      expect(await api.pushClient(buildEdit({contact: 'Late'}))).toMatchObject({
        status: 'conflict',
        client: null,
      });
    });

    test('rejects a client without a name', async () => {
      expect(await api.pushClient(buildClientMutation({name: ' '}))).toMatchObject({
        status: 'rejected',
        error: {code: 'validation_failed'},
      });
    });
  });

  describe('quotations', () => {
    test('stores two concurrent submissions of one quotation once', async () => {
      const submission = buildValidSubmission();

      const [first, second] = await Promise.all([submission, submission].map(api.submitQuotation));

      expect(second.data).toEqual(first.data);
      expect((await api.pullChanges()).listRows('quotations')).toEqual([first.data]);
    });

    test.each([
      ['409 number_taken', {number: 'LW-20270315-001'}],
      ['422 discount_not_allowed', {orderDiscountPct: '5'}],
      ['422 totals_mismatch', {total: '1.00'}],
      ['422 client_not_found', {clientId: buildClientMutation().id}],
      ['422 sku_not_found', {lines: [buildQuoteLine({skuId: buildClientMutation().id})]}],
    ])('refuses a submission with %s', async (expectedError, values) => {
      await api.submitQuotation(buildValidSubmission({number: 'LW-20270315-001'}));
      await company.setDiscountPermission(false);

      expect(describeError(await api.submitQuotation(buildValidSubmission(values)))).toBe(
        expectedError,
      );
    });

    test('accepts a quotation for a reassigned client and a deleted SKU', async () => {
      await company.assignClient(creation.id, company.otherSalesperson.id);
      await company.deleteProduct(company.productId);

      const {data} = await api.submitQuotation(buildValidSubmission());

      expect(data).toMatchObject({status: 'submitted', total: '240.00', pdfUrl: null});
    });

    test('keeps the first PDF that is uploaded', async () => {
      const submission = buildValidSubmission();
      await api.submitQuotation(submission);
      await api.uploadPdf(submission.id, '%PDF-1.7 first');

      const {pdfUrl} = await (await api.uploadPdf(submission.id, '%PDF-1.7 second')).json();

      expect(await (await api.downloadFile(pdfUrl)).text()).toBe('%PDF-1.7 first');
    });

    test('delivers a status change with its history', async () => {
      const submission = buildValidSubmission();
      await api.submitQuotation(submission);
      await api.pullChanges();

      await company.acceptQuotation(submission.id);

      expect((await api.pullChanges()).listRows('quotations')).toMatchObject([
        {status: 'accepted', statusHistory: [{status: 'submitted'}, {status: 'accepted'}]},
      ]);
    });
  });
});
