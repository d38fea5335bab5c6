import {CartScreen} from '../screens/cart/CartScreen';
import {CatalogScreen} from '../screens/catalog/CatalogScreen';
import {ClientFormScreen} from '../screens/clients/ClientFormScreen';
import {ClientListScreen} from '../screens/clients/ClientListScreen';
import {ClientScreen} from '../screens/clients/ClientScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {DocumentScreen} from '../screens/library/DocumentScreen';
import {LibraryScreen} from '../screens/library/LibraryScreen';
import {ProductPhotosScreen} from '../screens/product/ProductPhotosScreen';
import {ProductScreen} from '../screens/product/ProductScreen';
import {QuotationDetailScreen} from '../screens/quotations/QuotationDetailScreen';
import {QuotationPreviewScreen} from '../screens/quotations/QuotationPreviewScreen';
import {QuotationsScreen} from '../screens/quotations/QuotationsScreen';
import {CameraScannerScreen} from '../screens/scanner/CameraScannerScreen';
import {ScannerSettingsScreen} from '../screens/scanner/ScannerSettingsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {SignatureScreen} from '../screens/signature/SignatureScreen';
import {ForgotPasswordScreen} from '../screens/signIn/ForgotPasswordScreen';
import {RenewSessionScreen} from '../screens/signIn/RenewSessionScreen';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {SlideshowScreen} from '../screens/slideshow/SlideshowScreen';
import {FirstSyncScreen} from '../screens/sync/FirstSyncScreen';
import {SyncScreen} from '../screens/sync/SyncScreen';
import type {RouteDefinition} from './types';

/** From iOS 26, a swipe anywhere goes back by default, which competes with a horizontal drag. */
const EDGE_SWIPE_ONLY = {fullScreenGestureEnabled: false};

const forgotPasswordRoute: RouteDefinition = {
  name: 'ForgotPassword',
  component: ForgotPasswordScreen,
};

export const signInRoutes: RouteDefinition[] = [
  {name: 'SignIn', component: SignInScreen},
  forgotPasswordRoute,
];

export const firstSyncRoutes: RouteDefinition[] = [{name: 'FirstSync', component: FirstSyncScreen}];

/** The only routes in presentation mode. */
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
];

export const signedInRoutes: RouteDefinition[] = [
  {name: 'Home', component: HomeScreen, options: {animation: 'fade'}},
  {name: 'Sync', component: SyncScreen},
  {name: 'Settings', component: SettingsScreen},
  ...catalogRoutes,
  {name: 'CameraScanner', component: CameraScannerScreen, options: {animation: 'fade'}},
  {name: 'ScannerSettings', component: ScannerSettingsScreen},
  {name: 'Cart', component: CartScreen},
  // On iOS, a stroke from left to right would otherwise start the back gesture.
  {name: 'Signature', component: SignatureScreen, options: {gestureEnabled: false}},
  {name: 'QuotationPreview', component: QuotationPreviewScreen},
  {name: 'Quotations', component: QuotationsScreen},
  {name: 'QuotationDetail', component: QuotationDetailScreen},
  {name: 'Clients', component: ClientListScreen},
  {name: 'Client', component: ClientScreen},
  {name: 'ClientForm', component: ClientFormScreen},
  {name: 'Library', component: LibraryScreen, options: EDGE_SWIPE_ONLY},
  {name: 'Document', component: DocumentScreen, options: EDGE_SWIPE_ONLY},
  {name: 'RenewSession', component: RenewSessionScreen, options: {animation: 'slide_from_bottom'}},
  forgotPasswordRoute,
];
