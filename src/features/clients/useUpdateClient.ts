import type {LocalClient} from '../../database/clients';
import type {ClientEdit} from '../../domain/client';
import {useRunMutation} from '../useRunMutation';
import {clientsApi} from './clientsApi';

/** Returns a function that saves an edit. It shows a failure as a toast and resolves to false. */
export function useUpdateClient(): (
  id: string,
  edit: ClientEdit,
  base?: LocalClient,
) => Promise<boolean> {
  const runMutation = useRunMutation();
  return async (id, edit, base) =>
    (await runMutation(clientsApi.endpoints.updateClient, {id, edit, base})) !== null;
}
