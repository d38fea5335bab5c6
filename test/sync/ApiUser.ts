import createClient from 'openapi-fetch';

import type {Fetch} from '../../dev/standIns/FakeNetwork';
import {createBearerHeaders} from '../../src/api/http';
import type {paths} from '../../src/api/schema';
import type {
  ClientMutation,
  QuotationSubmission,
  SyncResponse,
  SyncTableName,
} from '../../src/api/types';
import {SYNC_TABLE_NAMES} from '../../src/sync/tables';
import type {ServerRow} from '../server/ServerData';
import {PASSWORD} from '../server/users';

const BASE_URL = 'https://api.test';

export type ApiUser = Awaited<ReturnType<typeof signInToApi>>;

export function createApiClient(fetch: Fetch, token?: string) {
  const headers = token === undefined ? {} : createBearerHeaders(token);
  return createClient<paths>({baseUrl: BASE_URL, fetch, headers});
}

/** Calls the API as one user, without any of the app's sync code. */
export async function signInToApi(fetch: Fetch, {email}: {email: string}) {
  const {data: login} = await createApiClient(fetch).POST('/auth/login', {
    body: {email, password: PASSWORD, region: 'domestic'},
  });
  const {accessToken} = login!;
  const client = createApiClient(fetch, accessToken);
  const headers = createBearerHeaders(accessToken);
  const cursors: Partial<Record<SyncTableName, string | null>> = {};

  return {
    login: login!,
    client,
    submitQuotation: (body: QuotationSubmission) => client.POST('/quotations', {body}),
    downloadFile: (url: string) => fetch(new Request(BASE_URL + url, {headers})),
    uploadPdf: (quotationId: string, body: string) =>
      fetch(
        new Request(`${BASE_URL}/quotations/${quotationId}/pdf`, {
          method: 'PUT',
          headers: {...headers, 'Content-Type': 'application/pdf'},
          body,
        }),
      ),

    async pushClient(mutation: ClientMutation) {
      const {data} = await client.POST('/clients/sync', {body: {clients: [mutation]}});
      return data!.results[0];
    },

    /** Returns every change since the previous call. */
    async pullChanges() {
      const pages: SyncResponse['tables'][] = [];
      do {
        const query = {since: JSON.stringify(cursors)};
        const {tables} = (await client.GET('/sync', {params: {query}})).data!;
        SYNC_TABLE_NAMES.forEach(name => (cursors[name] = tables[name].cursor));
        pages.push(tables);
      } while (Object.values(pages.at(-1)!).some(table => table.hasMore));

      return {
        pages,
        listRows: <Name extends SyncTableName>(name: Name) =>
          pages.flatMap(page => page[name].rows as ServerRow<Name>[]),
        listRemovedIds: (name: SyncTableName) => pages.flatMap(page => page[name].removedIds),
      };
    },
  };
}
