import {HomeScreen} from '../../screens/home/HomeScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {FirstSyncScreen} from '../../screens/sync/FirstSyncScreen';
import {SyncScreen} from '../../screens/sync/SyncScreen';
import type {RouteDefinition} from '../types';

export const firstSyncRoutes: RouteDefinition[] = [{name: 'FirstSync', component: FirstSyncScreen}];

export const homeRoutes: RouteDefinition[] = [
  {name: 'Home', component: HomeScreen, options: {animation: 'fade'}},
  {name: 'Sync', component: SyncScreen},
  {name: 'Settings', component: SettingsScreen},
];
