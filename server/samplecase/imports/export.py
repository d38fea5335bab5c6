"""Writes products in the template's format."""

import codecs
import csv
from collections.abc import Iterator, Sequence
from decimal import Decimal
from typing import IO

from sqlalchemy import ColumnElement

from samplecase.accounts.models import Company
from samplecase.catalog.drafts import ProductDraft
from samplecase.catalog.models import Product
from samplecase.catalog.services import load_product_drafts
from samplecase.database import db, select_records
from samplecase.garbage_collection import defer_garbage_collection
from samplecase.imports.fields import (
    TEMPLATE_HEADERS,
    Field,
    Target,
    build_price_target,
    format_header,
)
from samplecase.imports.planning.references import CategoryResolver, TagResolver
from samplecase.imports.template_cells import ReferenceNames, build_product_cells, build_sku_cells
from samplecase.schemas import format_decimal
from samplecase.spreadsheets import CellValue, Column, Sheet

SHEET_TITLE = "Products"
CODE_FIELDS = {Field.PRODUCT_CODE, Field.RELATED_CODES, Field.SKU_CODE, Field.BARCODE}
WIDE_FIELDS = {Field.NAME, Field.CATEGORY, Field.DESCRIPTION, Field.TAGS, Field.SKU_NAME}
FORMULA_PREFIXES = ("=", "+", "-", "@")


def build_column(target: Target) -> Column:
    header = format_header(target)
    # A spreadsheet turns a size such as 1/2 into a date unless its column is text.
    is_text = target.field in CODE_FIELDS or target.field == Field.ATTRIBUTE
    width = 32 if target.field in WIDE_FIELDS else max(len(header) + 3, 18 if is_text else 10)
    return Column(header, width, is_text)


def list_targets(company: Company, products: Sequence[ProductDraft]) -> list[Target]:
    skus = [sku for product in products for sku in product.skus]
    attribute_names = dict.fromkeys(
        item.name for product in products for item in product.attributes
    )
    price_currencies = {price.currency for sku in skus for price in sku.prices}
    ranges = {(price.currency, price.min_qty) for sku in skus for price in sku.range_prices}
    return [
        *map(Target, TEMPLATE_HEADERS),
        *(Target(Field.ATTRIBUTE, name) for name in attribute_names),
        *map(build_price_target, dict.fromkeys([*company.currencies, *sorted(price_currencies)])),
        *(build_price_target(currency, min_qty) for currency, min_qty in sorted(ranges)),
    ]


def load_reference_names(company: Company) -> ReferenceNames:
    code_query = select_records(Product, company.id).with_only_columns(Product.id, Product.code)
    return ReferenceNames(
        category_paths=CategoryResolver(company.id).paths_by_id,
        tag_names=TagResolver(company.id).names_by_id,
        product_codes=dict(db.session.execute(code_query).all()),
    )


def build_product_sheet(company: Company, *conditions: ColumnElement[bool]) -> Sheet:
    """Returns one row for each SKU of the products that match conditions. Images stays empty."""
    with defer_garbage_collection():
        products = load_product_drafts(company.id, *conditions)
    names = load_reference_names(company)
    targets = list_targets(company, products)
    headers = list(map(format_header, targets))

    def generate_rows() -> Iterator[list[CellValue]]:
        for product in products:
            product_cells = build_product_cells(product, names)
            for sku in product.skus:
                yield list(map((product_cells | build_sku_cells(sku)).get, headers))

    return Sheet(SHEET_TITLE, list(map(build_column, targets)), generate_rows())


def build_template_sheet(company: Company) -> Sheet:
    targets = [
        *map(Target, TEMPLATE_HEADERS),
        Target(Field.ATTRIBUTE, "Color"),
        Target(Field.ATTRIBUTE, "Size"),
        *map(build_price_target, company.currencies),
        build_price_target(company.base_currency, Decimal(100)),
    ]
    return Sheet(SHEET_TITLE, list(map(build_column, targets)), rows=[])


def format_csv_cell(value: CellValue) -> CellValue:
    if isinstance(value, Decimal):
        # 1.250 could be read as 1250; 1.2500 cannot.
        return format_decimal(value) + ("0" if value.as_tuple().exponent == -3 else "")
    if isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{value.lstrip()}"
    return value


def write_csv(sheet: Sheet, output: IO[bytes]) -> None:
    # Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
    writer = csv.writer(codecs.getwriter("utf-8-sig")(output))
    writer.writerow(column.title for column in sheet.columns)
    writer.writerows(map(format_csv_cell, row) for row in sheet.rows)
