import {isDeepStrictEqual} from 'node:util';

import type {
  ApiError,
  Client,
  ClientMutation,
  ClientNote,
  ClientPushResult,
  User,
} from '../../src/api/types';
import {buildSearchText} from '../../src/domain/searchText';
import {buildClient, buildClientNote} from '../support/factories';
import type {ServerData} from './ServerData';

/** The `appliedUpdatedAt` of each processed `mutationId`; null after a conflict. */
export type MutationOutcomes = Map<string, string | null>;

function getFieldValues({name, contact, important, active, custom}: Client | ClientMutation) {
  return {name, contact, important, active, custom: {...custom}};
}

function saveClient(data: ServerData, client: Client, notes: ClientNote[]) {
  const newNotes = notes.filter(note => !client.notes.some(stored => stored.id === note.id));
  const visibleValues = Object.entries(client.custom)
    .filter(([key]) => !client.hiddenKeys.includes(key))
    .map(([, value]) => value);
  return data.saveRow('clients', {
    ...client,
    notes: [...client.notes, ...newNotes],
    searchText: buildSearchText([client.name, client.contact, ...visibleValues]),
  });
}

/** Returns the base for the device's next edit, or null after a conflict. */
function applyMutation(data: ServerData, mutation: ClientMutation, user: User) {
  const {id, notes, notesOnly} = mutation;
  const fieldValues = getFieldValues(mutation);
  const changes = notesOnly ? {} : {...fieldValues, hiddenKeys: mutation.hiddenKeys};
  const client = data.findRow('clients', id);
  if (!client || (client.updatedAt === mutation.baseUpdatedAt && client.ownerId === user.id)) {
    return saveClient(data, buildClient({id, ownerId: user.id, ...client, ...changes}), notes)
      .updatedAt;
  }

  const hasConflict = !notesOnly && !isDeepStrictEqual(fieldValues, getFieldValues(client));
  const conflictCopy = buildClientNote({
    id: mutation.mutationId,
    kind: 'conflictCopy',
    text: '',
    fieldValues,
    authorName: user.name,
  });
  const hiddenKeys = [
    ...new Set([...client.hiddenKeys, ...(notesOnly ? [] : mutation.hiddenKeys)]),
  ];
  saveClient(data, {...client, hiddenKeys}, hasConflict ? [...notes, conflictCopy] : notes);
  return hasConflict ? null : mutation.baseUpdatedAt;
}

function validateMutation(data: ServerData, mutation: ClientMutation, user: User): ApiError | null {
  if (data.findRow('clients', mutation.id) && !data.hasOwnedClient(user.id, mutation.id)) {
    return {code: 'client_not_found', message: `Unknown id=${mutation.id}`, details: {}};
  }
  if (mutation.name.trim() === '') {
    return {code: 'validation_failed', message: 'name must not be empty', details: {}};
  }
  return null;
}

export function pushClient(
  data: ServerData,
  outcomes: MutationOutcomes,
  mutation: ClientMutation,
  user: User,
): ClientPushResult {
  const {id, mutationId} = mutation;
  const error = validateMutation(data, mutation, user);
  if (error === null && !outcomes.has(mutationId)) {
    outcomes.set(mutationId, applyMutation(data, mutation, user));
  }
  const appliedUpdatedAt = outcomes.get(mutationId) ?? null;
  const status = appliedUpdatedAt === null ? 'conflict' : 'applied';
  const client = data.findRow('clients', id);
  return {
    id,
    mutationId,
    status: error === null ? status : 'rejected',
    client: client?.ownerId === user.id ? client : null,
    appliedUpdatedAt,
    error,
  };
}
