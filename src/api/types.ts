import type {components} from './schema';

type Schemas = components['schemas'];

export type ApiError = Schemas['ApiError'];
export type Category = Schemas['Category'];
export type Client = Schemas['Client'];
export type ClientFieldDef = Schemas['ClientFieldDef'];
export type ClientMutation = Schemas['ClientMutation'];
export type ClientNote = Schemas['ClientNote'];
export type ClientPushResult = Schemas['ClientPushResult'];
export type ClientSnapshot = Schemas['ClientSnapshot'];
export type Company = Schemas['Company'];
export type Document = Schemas['Document'];
export type LoginRequest = Schemas['LoginRequest'];
export type LoginResponse = Schemas['LoginResponse'];
export type Media = Schemas['Media'];
export type Price = Schemas['Price'];
export type Product = Schemas['Product'];
export type Promotion = Schemas['Promotion'];
export type Quotation = Schemas['Quotation'];
export type QuotationSubmission = Schemas['QuotationSubmission'];
export type QuoteLine = Schemas['QuoteLine'];
export type RangePrice = Schemas['RangePrice'];
export type Sku = Schemas['Sku'];
export type SyncResponse = Schemas['SyncResponse'];
export type Tag = Schemas['Tag'];
export type TokenPair = Schemas['TokenPair'];
export type User = Schemas['User'];

export type MediaSize = Schemas['MediaSize'];
export type Region = User['region'];
export type SyncTableName = keyof SyncResponse['tables'];
