import {v7 as createUuid} from 'uuid';

import {findClient} from '../../database/clients';
import {
  deleteDraft,
  findEditableDraft,
  getEditableDraft,
  getQuotation,
  listDraftIds,
  saveQuotation,
  takeNextNumber,
} from '../../database/quotations';
import type {Database} from '../../database/schema';
import {listSkuDetails} from '../../database/skus';
import {createClientSnapshot} from '../../domain/clientFields';
import {copyIntoDraft, createDraft, repriceDraft, resolveDefaultCurrency} from '../../domain/draft';
import {applyEdit, type DraftEdit, listRepricedSkuIds} from '../../domain/draftEdits';
import {
  type AddedItem,
  addItems,
  type CartItem,
  type RemovedLine,
  removeLines,
} from '../../domain/draftLines';
import type {CatalogSnapshot} from '../../domain/draftPricing';
import type {LocalLine, LocalQuotation} from '../../domain/quotation';
import {createNumberPrefix} from '../../domain/quotationNumber';
import {i18n} from '../../i18n/i18n';
import {resolveLanguage} from '../../i18n/languages';
import type {AccountContext} from '../localApi';
import {
  activateDraft,
  selectActiveQuotationId,
  selectPreferredCurrency,
  selectSigningQuotationId,
} from './cartSlice';

export type CartAddition = {
  quotationId: string;
  clientName: string | null;
  addedItems: AddedItem[];
  /** The lines of addedItems, after the addition. */
  lines: LocalLine[];
};

async function loadCatalog(db: Database, skuIds: string[]): Promise<CatalogSnapshot> {
  const entries = await listSkuDetails(db, skuIds);
  return {
    entriesBySkuId: new Map(entries.map(entry => [entry.sku.id, entry])),
    pricedAt: new Date(),
  };
}

function listSkuIds(items: readonly {skuId: string}[]): string[] {
  return items.map(item => item.skuId);
}

async function findActiveDraft({db, getState}: AccountContext): Promise<LocalQuotation | null> {
  const quotationId = selectActiveQuotationId(getState());
  return quotationId === null ? null : findEditableDraft(db, quotationId);
}

async function createEmptyDraft(context: AccountContext): Promise<LocalQuotation> {
  const {db, company, user, getState} = context;
  const now = new Date();
  return createDraft({
    id: createUuid(),
    number: await takeNextNumber(db, createNumberPrefix(user.ownerCode, now)),
    currency: resolveDefaultCurrency(company, selectPreferredCurrency(getState())),
    pdfLanguage: resolveLanguage(i18n.language),
    company,
    user,
    now,
  });
}

/** Dispatches before the commit, so that the next queued transaction finds this draft active. */
async function saveAsActiveDraft(context: AccountContext, draft: LocalQuotation): Promise<void> {
  await saveQuotation(context.db, draft);
  context.dispatch(activateDraft(draft.id));
}

/** Returns draft with a current snapshot of the client, if this device has that client. */
export async function attachClient(
  {db, company}: AccountContext,
  draft: LocalQuotation,
  clientId: string | null,
): Promise<LocalQuotation> {
  const client = clientId && (await findClient(db, clientId));
  return client
    ? {...draft, clientId, clientSnapshot: createClientSnapshot(client, company.clientFieldDefs)}
    : draft;
}

/** Starts a new cart. It replaces a current one that has no line, note or other client. */
export async function startDraft(context: AccountContext, clientId: string | null): Promise<void> {
  const activeDraft = await findActiveDraft(context);
  const isBlank = activeDraft?.lines.length === 0 && activeDraft.notes === '';
  if (isBlank && [null, clientId].includes(activeDraft.clientId)) {
    await deleteDraft(context.db, activeDraft.id);
  }
  const draft = await createEmptyDraft(context);
  await saveAsActiveDraft(context, await attachClient(context, draft, clientId));
}

export async function addCartItems(
  context: AccountContext,
  items: CartItem[],
): Promise<CartAddition> {
  const skuIds = listSkuIds(items);
  const cart = (await findActiveDraft(context)) ?? (await createEmptyDraft(context));
  const {draft, addedItems} = addItems(cart, items, await loadCatalog(context.db, skuIds));
  await saveAsActiveDraft(context, draft);
  return {
    quotationId: draft.id,
    clientName: draft.clientSnapshot?.name ?? null,
    addedItems,
    lines: draft.lines.filter(line => skuIds.includes(line.skuId)),
  };
}

export async function setCartClient(context: AccountContext, clientId: string): Promise<void> {
  const cart = (await findActiveDraft(context)) ?? (await createEmptyDraft(context));
  await saveAsActiveDraft(context, await attachClient(context, cart, clientId));
}

export async function editDraft(
  {db, company}: AccountContext,
  {quotationId, edit}: {quotationId: string; edit: DraftEdit},
): Promise<void> {
  const draft = await getEditableDraft(db, quotationId);
  const catalog = await loadCatalog(db, listRepricedSkuIds(draft, edit));
  await saveQuotation(db, applyEdit(draft, edit, company, catalog));
}

/** Returns what the edit `restoreLines` needs to undo the removal. */
export async function removeDraftLines(
  {db}: AccountContext,
  {quotationId, skuIds}: {quotationId: string; skuIds: string[]},
): Promise<RemovedLine[]> {
  const draft = await getEditableDraft(db, quotationId);
  await saveQuotation(db, removeLines(draft, skuIds));
  return draft.lines
    .map((line, index) => ({line, index, currency: draft.currency}))
    .filter(({line}) => skuIds.includes(line.skuId));
}

/** Makes a copy of the quotation the cart, and reports whether today's catalog changed it. */
export async function duplicateQuotation(
  context: AccountContext,
  quotationId: string,
): Promise<{hasChanges: boolean}> {
  const source = await getQuotation(context.db, quotationId);
  const catalog = await loadCatalog(context.db, listSkuIds(source.lines));
  const draft = copyIntoDraft(await createEmptyDraft(context), source, context.company, catalog);
  await saveAsActiveDraft(context, await attachClient(context, draft, source.clientId));
  return {hasChanges: draft.notices.length > 0 || draft.lines.some(line => line.blockedReason)};
}

/**
 * Applies the current catalog, company settings and client record. hasChanges is true when that
 * changed the total or added a notice.
 */
export async function refreshDraft(
  context: AccountContext,
  quotationId: string,
): Promise<{hasChanges: boolean}> {
  const {db, company, getState} = context;
  const storedDraft = await findEditableDraft(db, quotationId);
  if (storedDraft === null || quotationId === selectSigningQuotationId(getState())) {
    return {hasChanges: false};
  }
  const catalog = await loadCatalog(db, listSkuIds(storedDraft.lines));
  const repricedDraft = repriceDraft(storedDraft, company, catalog);
  const draft = await attachClient(context, repricedDraft, storedDraft.clientId);
  if (JSON.stringify(draft) !== JSON.stringify(storedDraft)) {
    await saveQuotation(db, draft);
  }
  const hasNewNotice = draft.notices.length > storedDraft.notices.length;
  return {hasChanges: hasNewNotice || draft.total !== storedDraft.total};
}

export async function refreshAllDrafts(context: AccountContext): Promise<void> {
  for (const quotationId of await listDraftIds(context.db)) {
    await refreshDraft(context, quotationId);
  }
}
