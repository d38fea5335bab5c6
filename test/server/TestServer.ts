import Big from 'big.js';
import {v7 as createUuid} from 'uuid';

import type {Fetch} from '../../dev/standIns/FakeNetwork';
import type {Client, Company, Document, Product, Quotation, Sku} from '../../src/api/types';
import {buildSearchText} from '../../src/domain/searchText';
import {
  buildClient,
  buildDocument,
  buildProduct,
  buildSku,
  COMPANY_ID,
  PNG_BASE64,
} from '../support/factories';
import {FaultInjector} from './FaultInjector';
import {getRoute} from './faults';
import type {MutationOutcomes} from './pushClient';
import {handleRequest} from './routes';
import {seedServer, type Seed} from './seed';
import {ServerData} from './ServerData';
import {Sessions} from './Sessions';
import {ADMIN, OTHER_SALESPERSON, SALESPERSON} from './users';

function findListPrices(skus: Sku[]) {
  const prices = skus.flatMap(sku => sku.prices);
  prices.sort((first, second) => new Big(second.amount).cmp(first.amount));
  return Object.fromEntries(prices.map(price => [price.currency, price.amount]));
}

/** The API in memory, with seed data. Its other methods are what an administrator would do. */
export class TestServer extends ServerData {
  readonly users = [SALESPERSON, OTHER_SALESPERSON, ADMIN].map(user => ({...user}));
  readonly sessions = new Sessions();
  readonly faults = new FaultInjector();
  readonly mutationOutcomes: MutationOutcomes = new Map();
  readonly passwordResetEmails: string[] = [];
  readonly seed: Seed = seedServer(this);
  /** Every request that a device sent, including those that a fault dropped. */
  requests: Request[] = [];
  /** The most rows and removals in one response of `GET /sync`. */
  pageSize = 2_000;

  fetch: Fetch = request => {
    this.requests.push(request.clone());
    return this.faults.handleRequest(request, delivered => handleRequest(this, delivered));
  };

  /** `routePrefix` is like `POST /quotations`. */
  listRequests(routePrefix: string) {
    return this.requests.filter(request => getRoute(request).startsWith(routePrefix));
  }

  updateCompany(changes: Partial<Company>) {
    return this.updateRow('company', COMPANY_ID, changes);
  }

  /** Stores an image or an audio file and returns its URL. */
  addMedia(contentType = 'image/png'): string {
    const id = createUuid();
    const bytes = Buffer.from(PNG_BASE64, 'base64');
    const imageSize = contentType.startsWith('image/') ? bytes.length : null;
    this.files.set(`/media/${id}`, {contentType, bytes});
    this.saveRow('media', {
      id,
      contentType,
      originalSize: bytes.length,
      largeSize: imageSize,
      thumbnailSize: imageSize,
      updatedAt: '',
    });
    return `/media/${id}`;
  }

  /** Adds a product with its SKUs. By default it has one SKU at USD 10.00. */
  addProduct(values: Partial<Product>, skuValues: Partial<Sku>[] = [{}]): Product & {skus: Sku[]} {
    const product = buildProduct(values);
    const skus = skuValues.map((overrides, sort) => {
      const name = [product.name, ...Object.values(overrides.combo ?? {})].join(', ');
      const code = skuValues.length === 1 ? product.code : `${product.code}-${sort + 1}`;
      return this.saveRow(
        'skus',
        buildSku({productId: product.id, name, code, sort, ...overrides}),
      );
    });
    const searchedValues = [
      product.name,
      product.secondaryName,
      product.code,
      values.searchText ?? '',
      ...product.tagIds.map(tagId => this.getRow('tags', tagId).name),
      ...skus.flatMap(sku => [sku.code, sku.name]),
    ];
    const searchText = buildSearchText(searchedValues);
    return {
      ...this.saveRow('products', {...product, searchText, listPrices: findListPrices(skus)}),
      skus,
    };
  }

  removeProduct(productId: string) {
    this.removeRow('products', productId);
    for (const sku of this.listRows('skus').filter(row => row.productId === productId)) {
      this.removeRow('skus', sku.id);
    }
  }

  /** Adds a document and a file of its `size`. */
  addDocument(values: Partial<Document> = {}) {
    const document = buildDocument(values);
    const bytes = Buffer.alloc(document.size, `version ${document.version} `);
    this.files.set(document.url, {contentType: document.contentType, bytes});
    return this.saveRow('documents', document);
  }

  uploadDocumentVersion(documentId: string) {
    const document = this.getRow('documents', documentId);
    return this.addDocument({
      ...document,
      version: document.version + 1,
      url: `/media/${createUuid()}`,
    });
  }

  addClient(values: Partial<Client> = {}) {
    return this.saveRow('clients', buildClient(values));
  }

  assignClient(clientId: string, ownerId: string) {
    return this.updateRow('clients', clientId, {ownerId});
  }

  /** `note` is the rejection reason or the tracking number. */
  changeQuotationStatus(
    quotationId: string,
    status: Quotation['status'],
    note: string | null = null,
  ) {
    const change = {status, note, userName: ADMIN.name, changedAt: new Date().toISOString()};
    return this.updateRow('quotations', quotationId, {
      status,
      statusHistory: [...this.getRow('quotations', quotationId).statusHistory, change],
      rejectionReason: status === 'rejected' ? note : null,
      trackingNumber: status === 'shipped' ? note : null,
    });
  }
}
