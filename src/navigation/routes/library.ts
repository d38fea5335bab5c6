import type {RouteDefinition} from '../types';

export const libraryRoutes: RouteDefinition[] = [];
