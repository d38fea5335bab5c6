import {useAppSelector} from '../hooks';
import {selectIsOnline} from './syncSlice';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
