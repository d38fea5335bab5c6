import {account} from './en/account';
import {catalog} from './en/catalog';
import {clients} from './en/clients';
import {common} from './en/common';
import {home} from './en/home';
import {library} from './en/library';
import {pdf} from './en/pdf';
import {quotations} from './en/quotations';
import {settings} from './en/settings';
import {sync} from './en/sync';

export const en = {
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
