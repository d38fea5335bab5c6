import {
  appendVisitNote,
  type ClientSummary,
  countActiveClients,
  deleteClient,
  findClient,
  insertClient,
  listClients,
  type LocalClient,
  restoreBaseOnConflict,
  updateClient,
} from '../../database/clients';
import type {ClientEdit} from '../../domain/client';
import {type AccountContext, localApi, runInTransaction, withAccount} from '../localApi';
import {requestSync} from '../sync/syncThunks';

/** `base` is the client as a form showed it when it opened. */
type ClientUpdate = {id: string; edit: ClientEdit; base?: LocalClient};

export const clientsApi = localApi.injectEndpoints({
  endpoints: build => {
    /** Defines a mutation that runs `write` in a transaction and then starts a sync. */
    function defineWrite<Result, Argument>(
      write: (context: AccountContext, argument: Argument) => Promise<Result>,
    ) {
      return build.mutation<Result, Argument>({
        queryFn: withAccount(async (context, argument) => {
          const result = await runInTransaction(context, transaction =>
            write(transaction, argument),
          );
          context.dispatch(requestSync());
          return result;
        }),
        invalidatesTags: ['clients', 'quotations'],
      });
    }

    return {
      listClients: build.query<ClientSummary[], string>({
        queryFn: withAccount(({db}, language) => listClients(db, language)),
        providesTags: ['clients'],
      }),
      countActiveClients: build.query<number, void>({
        queryFn: withAccount(({db}) => countActiveClients(db)),
        providesTags: ['clients'],
      }),
      findClient: build.query<LocalClient | null, string>({
        queryFn: withAccount(({db}, clientId) => findClient(db, clientId)),
        providesTags: ['clients', 'quotations'],
      }),
      createClient: defineWrite(({db, user}, edit: ClientEdit) => insertClient(db, user, edit)),
      updateClient: defineWrite(async ({db, company}, {id, edit, base}: ClientUpdate) => {
        if (base !== undefined) {
          await restoreBaseOnConflict(db, base, edit);
        }
        await updateClient(db, id, edit, company.clientFieldDefs);
      }),
      addVisitNote: defineWrite(({db, user}, {id, text}: {id: string; text: string}) =>
        appendVisitNote(db, id, {text, authorName: user.name}),
      ),
      deleteClient: defineWrite(({db}, id: string) => deleteClient(db, id)),
    };
  },
});

export const {useListClientsQuery, useCountActiveClientsQuery, useFindClientQuery} = clientsApi;
