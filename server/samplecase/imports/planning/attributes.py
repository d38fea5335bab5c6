"""Keeps a product's attributes in line with its SKUs' combinations."""

from collections.abc import Mapping, Sequence
from dataclasses import replace

from samplecase.catalog.drafts import SkuDraft
from samplecase.catalog.schemas import ProductAttribute
from samplecase.imports.fields import Field
from samplecase.imports.planning.equivalence import is_changed
from samplecase.imports.reading.table import fold_text

# The app chooses a SKU by its attributes, so SKUs that have the same ones get this one too.
DISTINGUISHING_ATTRIBUTE = "SKU"

ComboKey = frozenset[tuple[str, str]]


def build_combo_key(combo: Mapping[str, str]) -> ComboKey:
    return frozenset(
        (name.casefold(), value.casefold())
        for name, value in combo.items()
        if name != DISTINGUISHING_ATTRIBUTE
    )


def merge_combo(
    stored_combo: dict[str, str],
    given_combo: dict[str, str],
    attributes: Sequence[ProductAttribute],
) -> dict[str, str]:
    """Keeps the stored spelling of an attribute's name."""
    if not attributes:
        return stored_combo | given_combo
    if given_combo.items() <= stored_combo.items():
        return stored_combo
    stored_names = {fold_text(attribute.name): attribute.name for attribute in attributes}
    combo = dict(stored_combo)
    for given_name, value in given_combo.items():
        name = stored_names.get(fold_text(given_name), given_name)
        if is_changed(Field.ATTRIBUTE, value, combo.get(name, "")):
            combo[name] = value
    return combo


def distinguish_skus(skus: list[SkuDraft]) -> list[SkuDraft]:
    if len({build_combo_key(sku.combo) for sku in skus}) == len(skus):
        return skus
    has_distinct_names = len({sku.name for sku in skus}) == len(skus)

    def add_attribute(sku: SkuDraft) -> SkuDraft:
        combo = dict(sku.combo)
        combo.setdefault(DISTINGUISHING_ATTRIBUTE, sku.name if has_distinct_names else sku.code)
        return replace(sku, combo=combo)

    return list(map(add_attribute, skus))


def build_attributes(
    stored_attributes: Sequence[ProductAttribute], skus: Sequence[SkuDraft]
) -> list[ProductAttribute]:
    """Returns the values that skus use: stored ones in their order, then new ones."""
    used_pairs = dict.fromkeys(pair for sku in skus for pair in sku.combo.items())
    stored_pairs = [(item.name, value) for item in stored_attributes for value in item.values]
    values_by_name: dict[str, list[str]] = {item.name: [] for item in stored_attributes}
    for name, value in dict.fromkeys(stored_pairs) | used_pairs:
        if (name, value) in used_pairs:
            values_by_name.setdefault(name, []).append(value)
    return [
        ProductAttribute(name=name, values=values)
        for name, values in values_by_name.items()
        if values
    ]
