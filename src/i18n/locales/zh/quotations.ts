import type {quotations as english} from '../en/quotations';

export const quotations: typeof english = {};
