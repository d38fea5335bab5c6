import Big from 'big.js';

import type {QuoteLine} from '../api/types';
import {parseNumberInput} from './numberInput';
import {PRICE_DECIMAL_PLACES} from './pricing';

const PERCENT_DECIMAL_PLACES = 2;

export type LineDiscount = Pick<QuoteLine, 'lineDiscountPct' | 'agreedUnitPrice'>;

export type DiscountKind = keyof LineDiscount;

export const NO_DISCOUNT: LineDiscount = {lineDiscountPct: '0', agreedUnitPrice: null};

function isWithinRange(value: Big.BigSource, max: Big.BigSource, decimalPlaces: number): boolean {
  const decimal = new Big(value);
  return decimal.gte(0) && decimal.lte(max) && decimal.round(decimalPlaces).eq(decimal);
}

export function isZero(value: string): boolean {
  return new Big(value).eq(0);
}

export function isValidDiscountPct(discountPct: string): boolean {
  return isWithinRange(discountPct, 100, PERCENT_DECIMAL_PLACES);
}

/** A line has either a percentage or an agreed price of at most unitPrice, never both. */
export function isValidLineDiscount(discount: LineDiscount, unitPrice: string): boolean {
  return discount.agreedUnitPrice === null
    ? isValidDiscountPct(discount.lineDiscountPct)
    : isZero(discount.lineDiscountPct) &&
        isWithinRange(discount.agreedUnitPrice, unitPrice, PRICE_DECIMAL_PLACES);
}

export function hasLineDiscount(line: LineDiscount): boolean {
  return line.agreedUnitPrice !== null || !isZero(line.lineDiscountPct);
}

/**
 * Returns the unit price after the line's discount, for display. Returns null for a line without a
 * discount, and when the exact price has more than 4 decimals: a rounded one would not multiply out.
 */
export function findDiscountedUnitPrice(
  line: LineDiscount & Pick<QuoteLine, 'unitPrice'>,
): string | null {
  if (isZero(line.lineDiscountPct)) {
    return line.agreedUnitPrice;
  }
  const price = new Big(100).minus(line.lineDiscountPct).times(line.unitPrice).div(100);
  return price.round(PRICE_DECIMAL_PLACES).eq(price) ? price.toFixed() : null;
}

/** Parses a typed percentage. Blank text is 0, and invalid text is null. */
export function parseDiscountPct(text: string): string | null {
  const discountPct = text.trim() === '' ? '0' : parseNumberInput(text);
  return discountPct !== null && isValidDiscountPct(discountPct) ? discountPct : null;
}

/** Parses a typed line discount. Blank text is no discount, and invalid text is null. */
export function parseLineDiscount(
  kind: DiscountKind,
  text: string,
  unitPrice: string,
): LineDiscount | null {
  if (text.trim() === '') {
    return NO_DISCOUNT;
  }
  const value = parseNumberInput(text);
  const discount = {...NO_DISCOUNT, [kind]: value};
  return value !== null && isValidLineDiscount(discount, unitPrice) ? discount : null;
}
