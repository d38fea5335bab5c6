import type {Product, Sku} from '../api/types';

type Attributes = Product['attributes'];
type Variant = Pick<Sku, 'combo'>;

type AttributeOption<T> = {
  value: string;
  /** The SKU that choosing value selects, or null when the combination has none. */
  sku: T | null;
};

function hasSameValues(first: Variant, second: Variant, attributes: Attributes): boolean {
  return attributes.every(({name}) => first.combo[name] === second.combo[name]);
}

/**
 * Lists the options of each attribute, given selectedSku.
 * Only the preceding attributes constrain an option. If all did, a product with just Red/S and
 * Blue/L would have every other option disabled, and one SKU would be unreachable.
 */
export function listAttributeOptions<T extends Variant>(
  attributes: Attributes,
  skus: readonly T[],
  selectedSku: T,
): {name: string; options: AttributeOption<T>[]}[] {
  return attributes.map(({name, values}, index) => {
    const precedingAttributes = attributes.slice(0, index);
    const followingAttributes = attributes.slice(index + 1);
    const reachableSkus = skus.filter(sku => hasSameValues(sku, selectedSku, precedingAttributes));
    const options = values.map(value => {
      const candidates = reachableSkus.filter(sku => sku.combo[name] === value);
      const exactMatch = candidates.find(sku =>
        hasSameValues(sku, selectedSku, followingAttributes),
      );
      return {value, sku: exactMatch ?? candidates[0] ?? null};
    });
    return {name, options};
  });
}

/** Returns the SKU's attribute values, such as "Oat / 650 ml". Empty without attributes. */
export function getVariantName(sku: Variant, attributes: Attributes): string {
  return attributes.flatMap(({name}) => sku.combo[name] ?? []).join(' / ');
}
