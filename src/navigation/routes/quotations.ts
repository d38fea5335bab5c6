import {CartScreen} from '../../screens/cart/CartScreen';
import {QuotationDetailScreen} from '../../screens/quotations/QuotationDetailScreen';
import {QuotationPreviewScreen} from '../../screens/quotations/QuotationPreviewScreen';
import {QuotationsScreen} from '../../screens/quotations/QuotationsScreen';
import {SignatureScreen} from '../../screens/signature/SignatureScreen';
import type {RouteDefinition} from '../types';

export const quotationRoutes: RouteDefinition[] = [
  {name: 'Cart', component: CartScreen},
  // On iOS, a stroke from left to right would otherwise start the back gesture.
  {name: 'Signature', component: SignatureScreen, options: {gestureEnabled: false}},
  {name: 'QuotationPreview', component: QuotationPreviewScreen},
  {name: 'Quotations', component: QuotationsScreen},
  {name: 'QuotationDetail', component: QuotationDetailScreen},
];
