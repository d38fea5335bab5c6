import type {BackOfficePage} from './BackOfficePage';

export type View = {
  path: string;
  /** The name of the list row to open. */
  row?: string;
  /** A part of the URL of the dialog to open. */
  dialog?: string;
};

/** The demo company's pages and dialogs by name. No selector depends on the language. */
export const BACK_OFFICE_VIEWS: Record<string, View> = {
  'sign-in': {path: 'sign-in'},
  dashboard: {path: ''},
  search: {path: 'search?q=ho'},
  quotations: {path: 'quotations'},
  quotation: {path: 'quotations', row: 'Harbour House Hotel'},
  rejection: {path: 'quotations', row: 'Harbour House Hotel', dialog: 'rejected'},
  products: {path: 'products'},
  product: {path: 'products', row: 'Everyday Mug'},
  categories: {path: 'categories'},
  category: {path: 'categories', dialog: 'categories/new'},
  promotions: {path: 'promotions'},
  promotion: {path: 'promotions', row: 'New season'},
  import: {path: 'imports'},
  clients: {path: 'clients'},
  client: {path: 'clients', row: 'Harbour House Hotel'},
  'new-client': {path: 'clients/new'},
  'client-fields': {path: 'clients/fields'},
  library: {path: 'library'},
  folder: {path: 'library', row: 'Sales kit'},
  document: {path: 'library?q=care', row: 'Care guide'},
  team: {path: 'team'},
  invitation: {path: 'team', dialog: 'invite'},
  member: {path: 'team', row: 'Lin Wei'},
  branding: {path: 'branding'},
  settings: {path: 'settings'},
};

export async function openView(backOffice: BackOfficePage, {path, row, dialog}: View) {
  const {page} = backOffice;
  await backOffice.open(path);
  if (row) {
    await page.goto((await page.getByRole('link', {name: row}).first().getAttribute('href'))!);
  }
  if (dialog) {
    await page.locator(`[data-dialog-url*="${dialog}"]`).first().click();
    await backOffice.dialog.waitFor();
  }
}
