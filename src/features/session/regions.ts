import type {Region} from '../../api/types';

export const REGIONS: readonly Region[] = ['domestic', 'overseas'];
