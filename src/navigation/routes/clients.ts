import type {RouteDefinition} from '../types';

export const clientRoutes: RouteDefinition[] = [];
