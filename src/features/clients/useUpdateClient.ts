import type {ClientEdit} from '../../domain/client';
import {useRunMutation} from '../useRunMutation';
import {clientsApi} from './clientsApi';

/** Returns a function that saves an edit. It shows a failure as a toast and resolves to false. */
export function useUpdateClient(): (id: string, edit: ClientEdit) => Promise<boolean> {
  const runMutation = useRunMutation();
  return async (id, edit) =>
    (await runMutation(clientsApi.endpoints.updateClient, {id, edit})) !== null;
}
