"""What a column can be imported as, and its header in the template."""

import re
from collections.abc import Collection
from decimal import Decimal
from enum import StrEnum, auto
from functools import lru_cache
from typing import NamedTuple

from samplecase.imports.parsing.currencies import is_currency_code


class Field(StrEnum):
    PRODUCT_CODE = auto()
    NAME = auto()
    SECONDARY_NAME = auto()
    CATEGORY = auto()
    DESCRIPTION = auto()
    TAGS = auto()
    UNIT = auto()
    MIN_BATCH = auto()
    RELATED_CODES = auto()
    IMAGES = auto()
    SKU_CODE = auto()
    SKU_NAME = auto()
    BARCODE = auto()
    ATTRIBUTE = auto()
    PRICE = auto()
    RANGE_PRICE = auto()
    # The template has none of the following. They describe other systems' layouts.
    SUBCATEGORY = auto()
    CATEGORY_LIST = auto()
    CURRENCY = auto()
    OPTION_NAME = auto()
    OPTION_VALUE = auto()
    PARENT = auto()
    ROW_ID = auto()
    GROUP_MEMBERS = auto()


class Target(NamedTuple):
    field: Field
    # The name of an ATTRIBUTE, or the number that pairs an OPTION_NAME with its OPTION_VALUE.
    name: str = ""
    currency: str = ""
    min_qty: Decimal | None = None


TEMPLATE_HEADERS = {
    Field.PRODUCT_CODE: "Product code",
    Field.NAME: "Name",
    Field.SECONDARY_NAME: "Secondary name",
    Field.CATEGORY: "Category",
    Field.DESCRIPTION: "Description",
    Field.TAGS: "Tags",
    Field.UNIT: "Unit",
    Field.MIN_BATCH: "Minimum batch",
    Field.RELATED_CODES: "Related codes",
    Field.IMAGES: "Images",
    Field.SKU_CODE: "SKU code",
    Field.SKU_NAME: "SKU name",
    Field.BARCODE: "Barcode",
}
FIXED_HEADERS = TEMPLATE_HEADERS | {
    Field.SUBCATEGORY: "Subcategory",
    Field.CATEGORY_LIST: "Categories",
    Field.CURRENCY: "Currency",
    Field.PARENT: "Parent",
    Field.ROW_ID: "Row ID",
    Field.GROUP_MEMBERS: "Grouped products",
}
FIELDS_BY_HEADER = {header.lower(): field for field, header in FIXED_HEADERS.items()}

# The headers under which a sheet's name and its heading rows appear as columns.
SHEET_HEADER = "Sheet name"
HEADING_HEADER = "Heading rows"

# Best first.
KEY_FIELDS = (Field.SKU_CODE, Field.PRODUCT_CODE, Field.BARCODE, Field.NAME)
CATEGORY_FIELDS = {Field.CATEGORY, Field.CATEGORY_LIST, Field.SUBCATEGORY}
PRICE_FIELDS = {Field.PRICE, Field.RANGE_PRICE}
NUMBER_FIELDS = {*PRICE_FIELDS, Field.MIN_BATCH}
# Several columns can have one of these targets; their values are joined in column order.
REPEATABLE_FIELDS = {Field.IMAGES, Field.TAGS, Field.RELATED_CODES, Field.SUBCATEGORY}

ATTRIBUTE_HEADER = re.compile(r"(?:attribute|属性)\s*[:：]\s*(.{1,500})", re.IGNORECASE)
OPTION_HEADER = re.compile(r"(?:option|attribute) ?(\d+) (name|value)(?:\(s\))?", re.IGNORECASE)
PRICE_HEADER = re.compile(r"price ([a-z]{3})(?: from (\d{1,7}(?:\.\d{1,3})?))?", re.IGNORECASE)


@lru_cache
def format_attribute_header(name: str) -> str:
    return f"Attribute: {name}"


@lru_cache
def format_price_header(currency: str, min_qty: Decimal | None = None) -> str:
    return f"Price {currency} from {min_qty.normalize():f}" if min_qty else f"Price {currency}"


def format_header(target: Target) -> str:
    match target:
        case Target(Field.ATTRIBUTE):
            return format_attribute_header(target.name)
        case Target(Field.PRICE | Field.RANGE_PRICE):
            return format_price_header(target.currency, target.min_qty)
        case Target(Field.OPTION_NAME):
            return f"Option {target.name} name"
        case Target(Field.OPTION_VALUE):
            return f"Option {target.name} value"
        case _:
            return FIXED_HEADERS[target.field]


def parse_header(header: str) -> Target | None:
    """The inverse of format_header, in any letter case."""
    if field := FIELDS_BY_HEADER.get(header.lower()):
        return Target(field)
    if match := ATTRIBUTE_HEADER.fullmatch(header):
        return Target(Field.ATTRIBUTE, match[1])
    if match := OPTION_HEADER.fullmatch(header):
        is_name = match[2].lower() == "name"
        return Target(Field.OPTION_NAME if is_name else Field.OPTION_VALUE, match[1])
    if (match := PRICE_HEADER.fullmatch(header)) and is_currency_code(match[1].upper()):
        return build_price_target(match[1].upper(), Decimal(match[2] or 0))
    return None


def is_template(headers: Collection[str]) -> bool:
    return set(headers).issuperset(TEMPLATE_HEADERS.values()) and all(map(parse_header, headers))


def build_price_target(currency: str, min_qty: Decimal | None = None) -> Target:
    if min_qty:
        return Target(Field.RANGE_PRICE, currency=currency, min_qty=min_qty)
    return Target(Field.PRICE, currency=currency)
