import {useAppDispatch} from '../../features/hooks';
import {localApi} from '../../features/localApi';

/** Returns a function that repeats all of Home's queries, because one fault often fails several. */
export function useRefetchHome(): () => void {
  const dispatch = useAppDispatch();
  return () =>
    dispatch(localApi.util.invalidateTags(['products', 'quotations', 'clients', 'documents']));
}
