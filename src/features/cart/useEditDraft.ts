import {useCallback} from 'react';

import type {DraftEdit} from '../../domain/draftEdits';
import {useRunMutation} from '../useRunMutation';
import {cartApi} from './cartApi';

/** Resolves to false after a failure, which a toast has explained. */
export type EditDraft = (edit: DraftEdit) => Promise<boolean>;

export function useEditDraft(quotationId: string): EditDraft {
  const runMutation = useRunMutation();

  return useCallback(
    async edit => (await runMutation(cartApi.endpoints.editDraft, {quotationId, edit})) !== null,
    [quotationId, runMutation],
  );
}
