import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '../toast/useToast';
import {useRunMutation} from '../useRunMutation';
import {cartApi} from './cartApi';
import {useEditDraft} from './useEditDraft';

/** Returns a function that removes lines from a draft and shows a toast with Undo. */
export function useRemoveLines(quotationId: string): (skuIds: string[]) => Promise<void> {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const runMutation = useRunMutation();
  const editDraft = useEditDraft(quotationId);

  return useCallback(
    async skuIds => {
      const result = await runMutation(cartApi.endpoints.removeDraftLines, {quotationId, skuIds});
      const removedLines = result?.data ?? [];
      if (removedLines[0] === undefined) {
        return;
      }
      showToast({
        type: 'info',
        title:
          removedLines.length === 1
            ? t('quotations.cart.removed', {name: removedLines[0].line.name})
            : t('quotations.cart.removedMany', {itemCount: removedLines.length}),
        action: {
          label: t('common.undo'),
          onPress: () => editDraft({type: 'restoreLines', removedLines}),
        },
      });
    },
    [editDraft, quotationId, runMutation, showToast, t],
  );
}
