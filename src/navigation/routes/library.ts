import {DocumentScreen} from '../../screens/library/DocumentScreen';
import {LibraryScreen} from '../../screens/library/LibraryScreen';
import {EDGE_SWIPE_ONLY} from '../screenOptions';
import type {RouteDefinition} from '../types';

export const libraryRoutes: RouteDefinition[] = [
  {name: 'Library', component: LibraryScreen, options: EDGE_SWIPE_ONLY},
  {name: 'Document', component: DocumentScreen, options: EDGE_SWIPE_ONLY},
];
