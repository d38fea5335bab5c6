import type {RouteDefinition} from '../types';

export const catalogRoutes: RouteDefinition[] = [];
