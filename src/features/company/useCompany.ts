import type {Company} from '../../api/types';
import {useAppSelector} from '../hooks';
import {selectCompany} from '../session/sessionSlice';

/** For signed-in screens. Elsewhere use `selectCompany`, which can return null. */
export function useCompany(): Company {
  const company = useAppSelector(selectCompany);
  if (company === null) {
    throw new Error('useCompany requires a signed-in session');
  }
  return company;
}
