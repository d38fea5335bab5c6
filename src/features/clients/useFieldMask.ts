import type {ClientField} from '../../domain/clientFields';
import {useAppDispatch, useAppSelector} from '../hooks';
import {toggleRevealedField} from './revealedFieldsSlice';

type FieldMask = {isMasked: boolean; toggleMask: () => void};

/** A hidden field is masked until the user shows it, and again after a restart. */
export function useFieldMask(
  clientId: string,
  {key, isHidden}: Pick<ClientField, 'key' | 'isHidden'>,
): FieldMask {
  const dispatch = useAppDispatch();
  const isRevealed = useAppSelector(state => state.revealedFields[clientId]?.includes(key));

  return {
    isMasked: isHidden && !isRevealed,
    toggleMask: () => dispatch(toggleRevealedField({clientId, key})),
  };
}
