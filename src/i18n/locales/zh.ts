import {account} from './zh/account';
import {catalog} from './zh/catalog';
import {clients} from './zh/clients';
import {common} from './zh/common';
import {home} from './zh/home';
import {library} from './zh/library';
import {pdf} from './zh/pdf';
import {quotations} from './zh/quotations';
import {settings} from './zh/settings';
import {sync} from './zh/sync';

export const zh = {
  account,
  catalog,
  clients,
  common,
  home,
  library,
  pdf,
  quotations,
  settings,
  sync,
};
