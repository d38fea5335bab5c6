import {CatalogScreen} from '../../screens/catalog/CatalogScreen';
import {ProductPhotosScreen} from '../../screens/product/ProductPhotosScreen';
import {ProductScreen} from '../../screens/product/ProductScreen';
import {CameraScannerScreen} from '../../screens/scanner/CameraScannerScreen';
import {ScannerSettingsScreen} from '../../screens/scanner/ScannerSettingsScreen';
import {SlideshowScreen} from '../../screens/slideshow/SlideshowScreen';
import {EDGE_SWIPE_ONLY} from '../screenOptions';
import type {RouteDefinition} from '../types';

export const catalogRoutes: RouteDefinition[] = [
  {name: 'Catalog', component: CatalogScreen},
  {name: 'Product', component: ProductScreen, options: EDGE_SWIPE_ONLY},
  {
    name: 'ProductPhotos',
    component: ProductPhotosScreen,
    options: {...EDGE_SWIPE_ONLY, animation: 'fade'},
  },
  {
    name: 'Slideshow',
    component: SlideshowScreen,
    options: {animation: 'fade', autoHideHomeIndicator: true},
  },
  {name: 'CameraScanner', component: CameraScannerScreen, options: {animation: 'fade'}},
  {name: 'ScannerSettings', component: ScannerSettingsScreen},
];
