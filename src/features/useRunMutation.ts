import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDecimal} from '../domain/decimal';
import {QUANTITY_LIMIT} from '../domain/quantity';
import {MAX_LINE_COUNT, QUOTATION_ERROR_CODES} from '../domain/quotation';
import type {AppThunk} from '../store';
import {useAppDispatch} from './hooks';
import type {LocalError} from './localApi';
import {useToast} from './toast/useToast';

type MutationEndpoint<Result, Argument> = {
  initiate: (
    argument: Argument,
    options: {track: boolean},
  ) => AppThunk<{unwrap: () => Promise<Result>}>;
};

type RunMutation = <Result, Argument>(
  endpoint: MutationEndpoint<Result, Argument>,
  argument: Argument,
) => Promise<{data: Result} | null>;

const LIMITS = {
  lineLimit: formatDecimal(MAX_LINE_COUNT, 0),
  quantityLimit: formatDecimal(QUANTITY_LIMIT, 0),
};

/**
 * Returns a function that runs a mutation. On a failure it shows a toast and resolves to null.
 * Unlike a generated mutation hook, it does not render its component again on each state change.
 */
export function useRunMutation(): RunMutation {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const dispatch = useAppDispatch();

  return useCallback(
    async (endpoint, argument) => {
      try {
        return {data: await dispatch(endpoint.initiate(argument, {track: false})).unwrap()};
      } catch (error) {
        const ruleCode = QUOTATION_ERROR_CODES.find(code => code === (error as LocalError).code);
        showToast(
          ruleCode
            ? {type: 'warning', title: t(`quotations.errors.${ruleCode}`, LIMITS)}
            : {type: 'error', title: t('common.saveFailed'), message: t('common.saveFailedHint')},
        );
        return null;
      }
    },
    [dispatch, showToast, t],
  );
}
