"""The grid's content as typed text.

Attributes and their values have keys that last while the page is open. A SKU refers to those keys,
so renaming an attribute or a value keeps the SKU.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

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
