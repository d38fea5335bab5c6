import {getRefusal, RequestError} from '../api/RequestError';
import type {ApiError, ClientMutation, ClientPushResult} from '../api/types';
import {
  acknowledgeClientMutation,
  hasLaterClientEdits,
  prepareClientMutations,
  rejectClientMutation,
} from './clientMutations';
import {getFailureReason, isConnectionFailure} from './failures';
import type {PushReport} from './PushReport';
import type {SyncContext} from './SyncContext';

const BATCH_SIZE = 100;

function createRejection({id, mutationId}: ClientMutation, error: ApiError): ClientPushResult {
  return {id, mutationId, status: 'rejected', client: null, appliedUpdatedAt: null, error};
}

/** Returns the results in the order of `mutations`. */
async function sendMutations(
  {api, signal}: SyncContext,
  mutations: ClientMutation[],
): Promise<ClientPushResult[]> {
  try {
    const {results} = await api.sendRequest(
      client => client.POST('/clients/sync', {body: {clients: mutations}}),
      signal,
    );
    if (mutations.some(({mutationId}, index) => results?.[index]?.mutationId !== mutationId)) {
      throw new RequestError('invalid_response');
    }
    return results;
  } catch (error) {
    const refusal = getRefusal(error);
    if (refusal !== null && mutations.length === 1) {
      return [createRejection(mutations[0], refusal)];
    }
    throw error;
  }
}

async function saveResults(
  {db, listener}: SyncContext,
  report: PushReport,
  mutations: ClientMutation[],
  results: ClientPushResult[],
): Promise<void> {
  await db.transaction().execute(async transaction => {
    for (const [index, mutation] of mutations.entries()) {
      const {error} = results[index];
      if (error === null) {
        await acknowledgeClientMutation(transaction, mutation, results[index]);
      } else {
        await rejectClientMutation(transaction, mutation, error);
        const {id, name} = mutation;
        report.addFailure({kind: 'client', id, name, reason: error.code, isRefused: true});
      }
    }
  });
  report.addSent('clients', results.filter(result => result.error === null).length);
  await listener.onTablesChange(['clients']);
}

async function pushBatch(
  context: SyncContext,
  report: PushReport,
  mutations: ClientMutation[],
): Promise<void> {
  try {
    await saveResults(context, report, mutations, await sendMutations(context, mutations));
  } catch (error) {
    if (mutations.length === 1 || isConnectionFailure(getFailureReason(error))) {
      const [{id, name}] = mutations;
      report.handleError({kind: 'client', id, name}, error);
      return;
    }
    // One client can fail a whole request. Sending them singly lets the others through.
    for (const mutation of mutations) {
      await pushBatch(context, report, [mutation]);
    }
  }
}

/** Sends every unsent client, and then the edits that waited behind an earlier mutation. */
export async function pushClients(context: SyncContext, report: PushReport): Promise<void> {
  let mutations: ClientMutation[];
  do {
    const unsentMutations = await prepareClientMutations(context.db);
    mutations = unsentMutations.filter(mutation => !report.findClientFailure(mutation.id));
    for (let start = 0; start < mutations.length; start += BATCH_SIZE) {
      await pushBatch(context, report, mutations.slice(start, start + BATCH_SIZE));
    }
  } while (mutations.length > 0 && (await hasLaterClientEdits(context.db)));
}
