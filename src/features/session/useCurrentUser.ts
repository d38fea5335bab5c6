import type {User} from '../../api/types';
import {useAppSelector} from '../hooks';
import {selectUser} from './sessionSlice';

/** For signed-in screens. Elsewhere use `selectUser`, which can return null. */
export function useCurrentUser(): User {
  const user = useAppSelector(selectUser);
  if (user === null) {
    throw new Error('useCurrentUser requires a signed-in session');
  }
  return user;
}
