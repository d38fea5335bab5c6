"""Builds the grid of a stored product."""

from collections.abc import Iterable, Sequence
from decimal import Decimal

from samplecase.admin.forms.numbers import format_number_input
from samplecase.admin.sku_grid.inputs import AttributeInput, RangeInput, SkuGrid, SkuInput
from samplecase.catalog.drafts import ProductDraft, SkuDraft


def build_attribute_inputs(product: ProductDraft) -> list[AttributeInput]:
    """Includes a name or value that only a SKU's combo has, so that saving keeps that SKU."""
    values_by_name = {
        attribute.name: dict.fromkeys(attribute.values) for attribute in product.attributes
    }
    for sku in product.skus:
        for name, value in sku.combo.items():
            values_by_name.setdefault(name, {}).setdefault(value)
    return [
        AttributeInput(
            key=f"a{index}",
            name=name,
            values={f"a{index}v{value_index}": value for value_index, value in enumerate(values)},
        )
        for index, (name, values) in enumerate(values_by_name.items())
    ]


def build_range_inputs(sku: SkuDraft) -> list[RangeInput]:
    ranges: dict[Decimal, RangeInput] = {}
    for price in sorted(sku.range_prices, key=lambda price: price.min_qty):
        row = ranges.setdefault(price.min_qty, RangeInput(format_number_input(price.min_qty), {}))
        row.amounts[price.currency] = format_number_input(price.amount)
    return list(ranges.values())


def list_grid_currencies(company_currencies: Iterable[str], skus: Sequence[SkuDraft]) -> list[str]:
    """Includes a currency that the company has removed, so that saving keeps its prices."""
    stored_currencies = {currency for sku in skus for currency in sku.collect_currencies()}
    return list(dict.fromkeys([*company_currencies, *sorted(stored_currencies)]))


def build_grid(product: ProductDraft, currencies: Sequence[str]) -> SkuGrid:
    attributes = build_attribute_inputs(product)
    keys_by_text = {
        (attribute.name, value): (attribute.key, value_key)
        for attribute in attributes
        for value_key, value in attribute.values.items()
    }
    grid = SkuGrid(currencies, attributes, [], {keys[1] for keys in keys_by_text.values()})
    for sku in product.skus:
        row = SkuInput(
            id=sku.id,
            value_keys=dict(keys_by_text[pair] for pair in sku.combo.items()),
            code="" if not sku.combo and sku.code == product.code else sku.code,
            barcode=sku.barcode or "",
            amounts={price.currency: format_number_input(price.amount) for price in sku.prices},
            ranges=build_range_inputs(sku),
        )
        # A generated name stays empty, so that it follows a renamed product or value.
        if sku.name != grid.generate_name(row, product.name):
            row.name = sku.name
        grid.skus.append(row)
    return grid
