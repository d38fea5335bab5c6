import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

export type RootStackParamList = {
  SignIn: undefined;
  ForgotPassword: {email: string};
  RenewSession: undefined;
  FirstSync: undefined;
  Home: undefined;
  Sync: undefined;
  Settings: undefined;
  ScannerSettings: undefined;
  Catalog: undefined;
  Product: {productId: string};
  ProductPhotos: {productId: string; imageIndex: number};
  Slideshow: {categoryId?: string; tagIds?: string[]};
  CameraScanner: undefined;
  Cart: undefined;
  Signature: {quotationId: string};
  QuotationPreview: {quotationId: string};
  Quotations: undefined;
  QuotationDetail: {quotationId: string};
  Clients: {selectedClientId?: string} | undefined;
  Client: {clientId: string};
  ClientForm: {clientId?: string; initialName?: string};
  Library: {folder?: string; selectedDocumentId?: string};
  Document: {documentId: string};
};

type RouteName = keyof RootStackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

export type RouteDefinition = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
}[RouteName];
