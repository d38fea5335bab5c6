"""The grid's content as typed text, read from a product or from the submitted form.

Attributes and their values have keys that last while the page is open. A SKU refers to those keys,
so renaming an attribute or a value keeps the SKU.
"""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from urllib.parse import parse_qsl
from uuid import UUID

from werkzeug.datastructures import MultiDict

from samplecase.admin.forms.fields import clean_text
from samplecase.admin.forms.numbers import format_number_input
from samplecase.catalog.drafts import ProductDraft, SkuDraft
from samplecase.database import generate_id
from samplecase.search_text import build_sort_name


@dataclass
class AttributeInput:
    key: str
    name: str
    # Text by value key, in display order.
    values: dict[str, str]
    error: str | None = None


@dataclass
class RangeInput:
    min_qty: str
    # Text by currency.
    amounts: dict[str, str]
    # Messages by "min_qty" or currency.
    errors: dict[str, str] = field(default_factory=dict)


@dataclass
class SkuInput:
    id: UUID = field(default_factory=generate_id)
    # Value key by attribute key.
    value_keys: dict[str, str] = field(default_factory=dict)
    # An empty name or code stands for the generated one.
    name: str = ""
    code: str = ""
    barcode: str = ""
    amounts: dict[str, str] = field(default_factory=dict)
    ranges: list[RangeInput] = field(default_factory=list)
    # Messages by "name", "code", "barcode" or currency.
    errors: dict[str, str] = field(default_factory=dict)


@dataclass
class SkuGrid:
    currencies: Sequence[str]
    attributes: list[AttributeInput] = field(default_factory=list)
    skus: list[SkuInput] = field(default_factory=lambda: [SkuInput()])
    # The values whose combinations were generated already. One that has no SKU stays without.
    combined_value_keys: set[str] = field(default_factory=set)
    error: str | None = None

    @property
    def has_errors(self) -> bool:
        return bool(
            self.error
            or any(attribute.error for attribute in self.attributes)
            or any(sku.errors for sku in self.skus)
            or any(row.errors for sku in self.skus for row in sku.ranges)
        )

    def get_combo(self, sku: SkuInput) -> list[tuple[str, str]]:
        """Returns the SKU's attribute names and values, in the attributes' order."""
        return [
            (attribute.name, attribute.values.get(sku.value_keys[attribute.key], ""))
            for attribute in self.attributes
            if attribute.key in sku.value_keys
        ]

    def generate_name(self, sku: SkuInput, product_name: str) -> str:
        return " ".join([product_name, *(value for _name, value in self.get_combo(sku))]).strip()

    def generate_code(self, sku: SkuInput, product_code: str) -> str:
        """Returns a code such as MG-101-SAGE. A Chinese value becomes pinyin."""
        parts = [
            re.sub(r"[^\w.+]", "", build_sort_name(value)).upper()
            for _name, value in self.get_combo(sku)
        ]
        return "-".join(part for part in (product_code, *parts) if part)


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
    stored_currencies = {price.currency for sku in skus for price in sku.prices}
    stored_currencies |= {price.currency for sku in skus for price in sku.range_prices}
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


class GridReader:
    """Reads the inputs that products/sku_grid.html renders."""

    def __init__(self, form_values: MultiDict[str, str], currencies: Sequence[str]) -> None:
        self.form_values = form_values
        self.currencies = currencies

    def read_text(self, name: str, index: int = 0) -> str:
        values = self.form_values.getlist(name)
        return clean_text(values[index]) if index < len(values) else ""

    def read_amounts(self, prefix: str, index: int = 0) -> dict[str, str]:
        return {code: self.read_text(f"{prefix}-{code}", index) for code in self.currencies}

    def read_attribute(self, key: str) -> AttributeInput:
        value_keys = self.form_values.getlist(f"{key}-value_key")
        values = map(clean_text, self.form_values.getlist(f"{key}-value"))
        name = self.read_text(f"{key}-name")
        return AttributeInput(key, name, dict(zip(value_keys, values, strict=False)))

    def read_sku(self, sku_id: UUID) -> SkuInput:
        ranges = [
            RangeInput(clean_text(min_qty), self.read_amounts(f"{sku_id}-range", index))
            for index, min_qty in enumerate(self.form_values.getlist(f"{sku_id}-range-min_qty"))
        ]
        return SkuInput(
            id=sku_id,
            value_keys=dict(parse_qsl(self.read_text(f"{sku_id}-value_keys"))),
            name=self.read_text(f"{sku_id}-name"),
            code=self.read_text(f"{sku_id}-code"),
            barcode=self.read_text(f"{sku_id}-barcode"),
            amounts=self.read_amounts(str(sku_id)),
            ranges=[row for row in ranges if row.min_qty or any(row.amounts.values())],
        )

    def read_grid(self) -> SkuGrid:
        return SkuGrid(
            self.currencies,
            [self.read_attribute(key) for key in self.form_values.getlist("attribute_key")],
            [self.read_sku(sku_id) for sku_id in self.form_values.getlist("sku_id", type=UUID)],
            set(self.read_text("combined_value_keys").split()),
        )
