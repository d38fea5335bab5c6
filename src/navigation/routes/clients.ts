import {ClientFormScreen} from '../../screens/clients/ClientFormScreen';
import {ClientListScreen} from '../../screens/clients/ClientListScreen';
import {ClientScreen} from '../../screens/clients/ClientScreen';
import type {RouteDefinition} from '../types';

export const clientRoutes: RouteDefinition[] = [
  {name: 'Clients', component: ClientListScreen},
  {name: 'Client', component: ClientScreen},
  {name: 'ClientForm', component: ClientFormScreen},
];
