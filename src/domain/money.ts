import Big from 'big.js';

import type {Promotion} from '../api/types';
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

function getCurrencyPrefix(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency}\u00A0`;
}

/** Formats a non-negative amount without its currency, and without hiding a significant decimal. */
export function formatAmount(amount: string, currency: string): string {
  const omitsDecimals = ZERO_DECIMAL_CURRENCIES.has(currency) && new Big(amount).mod(1).eq(0);
  return formatDecimal(amount, omitsDecimals ? 0 : 2);
}

/** Formats amount with its currency: "$1,080.00", "$0.0295", "JP¥1,200". */
export function formatMoney(amount: string, currency: string): string {
  const value = new Big(amount);
  const sign = value.lt(0) ? '−' : '';
  return `${sign}${getCurrencyPrefix(currency)}${formatAmount(value.abs().toFixed(), currency)}`;
}

/** Formats what promotion takes off a price in currency: "15%" or "$1.25". */
export function formatReduction({type, value}: Promotion, currency: string): string {
  return type === 'percent' ? `${formatDecimal(value, 0)}%` : formatMoney(value, currency);
}
