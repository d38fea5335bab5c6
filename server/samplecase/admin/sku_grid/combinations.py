"""Brings the grid's SKUs in line with its attributes. A SKU that still fits keeps its id."""

from collections.abc import Sequence
from copy import deepcopy
from dataclasses import replace
from itertools import product
from math import prod

from flask_babel import gettext as _

from samplecase.admin.formatting import format_number
from samplecase.admin.sku_grid.inputs import SkuGrid, SkuInput
from samplecase.limits import MAX_PRODUCT_SKUS

# Value keys by attribute key.
Dimensions = dict[str, list[str]]


def get_dimensions(grid: SkuGrid) -> Dimensions:
    """Leaves out a new value that is still empty. A value that is being retyped keeps its SKUs."""
    dimensions = {
        attribute.key: [
            key for key, text in attribute.values.items() if text or key in grid.combined_value_keys
        ]
        for attribute in grid.attributes
    }
    return {key: value_keys for key, value_keys in dimensions.items() if value_keys}


def get_combination(sku: SkuInput) -> frozenset[str]:
    return frozenset(sku.value_keys.values())


def count_combinations(dimensions: Dimensions) -> int:
    return prod(len(value_keys) for value_keys in dimensions.values())


def count_missing_combinations(grid: SkuGrid) -> int:
    dimensions = get_dimensions(grid)
    complete_skus = [sku for sku in grid.skus if len(sku.value_keys) == len(dimensions)]
    return max(count_combinations(dimensions) - len(set(map(get_combination, complete_skus))), 0)


def adapt_skus(grid: SkuGrid, dimensions: Dimensions) -> list[SkuInput]:
    """Returns the SKUs that remain.

    A SKU takes the first value of a new attribute, and is removed with its value. Of the SKUs
    that differed only in a removed attribute, the first remains.
    """
    new_attribute_values = {
        key: value_keys[0]
        for key, value_keys in dimensions.items()
        if grid.combined_value_keys.isdisjoint(value_keys)
    }
    skus: list[SkuInput] = []
    combinations: set[frozenset[str]] = set()
    for sku in grid.skus:
        kept_values = {key: value for key, value in sku.value_keys.items() if key in dimensions}
        if any(value not in dimensions[key] for key, value in kept_values.items()):
            continue
        adapted_sku = replace(sku, value_keys=new_attribute_values | kept_values)
        if kept_values == sku.value_keys or get_combination(adapted_sku) not in combinations:
            skus.append(adapted_sku)
            combinations.add(get_combination(adapted_sku))
    return skus


def copy_prices(source: SkuInput, target: SkuInput) -> None:
    target.amounts = dict(source.amounts)
    target.ranges = deepcopy(source.ranges)


def create_sku(value_keys: dict[str, str], existing_skus: Sequence[SkuInput]) -> SkuInput:
    """The new SKU starts with the prices of the existing SKU that shares most of its values."""
    sku = SkuInput(value_keys=value_keys)
    if existing_skus:
        closest_sku = max(
            existing_skus, key=lambda other: len(other.value_keys.items() & value_keys.items())
        )
        copy_prices(closest_sku, sku)
    return sku


def sort_skus(skus: list[SkuInput], dimensions: Dimensions) -> None:
    indexes = {key: index for keys in dimensions.values() for index, key in enumerate(keys)}
    skus.sort(key=lambda sku: [indexes.get(sku.value_keys.get(key, ""), -1) for key in dimensions])


def update_combinations(grid: SkuGrid, *, restore_missing: bool = False) -> None:
    """Adds a SKU for each combination with a new value, or with restore_missing for every one."""
    dimensions = get_dimensions(grid)
    skus = adapt_skus(grid, dimensions)
    combined_keys = set() if restore_missing or not skus else grid.combined_value_keys
    all_keys = {key for value_keys in dimensions.values() for key in value_keys}

    if not skus or all_keys - combined_keys:
        if count_combinations(dimensions) > MAX_PRODUCT_SKUS:
            limit = format_number(MAX_PRODUCT_SKUS)
            grid.error = _(
                "A product can have %(limit)s combinations. Remove some values.", limit=limit
            )
            return
        existing_combinations = set(map(get_combination, skus))
        skus += [
            create_sku(dict(zip(dimensions, value_keys, strict=True)), grid.skus)
            for value_keys in product(*dimensions.values())
            if frozenset(value_keys) not in existing_combinations
            and not (value_keys and combined_keys.issuperset(value_keys))
        ]
        sort_skus(skus, dimensions)

    grid.skus = skus
    grid.combined_value_keys = all_keys
