import type {RouteDefinition} from '../types';

export const quotationRoutes: RouteDefinition[] = [];
