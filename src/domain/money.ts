import Big from 'big.js';

import {formatDecimal} from './decimal';

/** Each symbol identifies one currency. Any other currency is prefixed with its ISO 4217 code. */
const CURRENCY_SYMBOLS: Partial<Record<string, string>> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CNY: '¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  INR: '₹',
  JPY: 'JP¥',
  KRW: '₩',
  MXN: 'MX$',
  NZD: 'NZ$',
  SGD: 'S$',
  THB: '฿',
  TWD: 'NT$',
  USD: '$',
  VND: '₫',
};

const ZERO_DECIMAL_CURRENCIES = new Set(['CLP', 'ISK', 'JPY', 'KRW', 'VND']);

export function getCurrencyPrefix(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency}\u00A0`;
}

/** Formats amount without hiding a significant decimal: "$1,080.00", "$0.0295", "JP¥1,200". */
export function formatMoney(amount: string, currency: string): string {
  const value = new Big(amount);
  const omitsDecimals = ZERO_DECIMAL_CURRENCIES.has(currency) && value.mod(1).eq(0);
  const digits = formatDecimal(value.abs(), omitsDecimals ? 0 : 2);
  return `${value.lt(0) ? '−' : ''}${getCurrencyPrefix(currency)}${digits}`;
}
