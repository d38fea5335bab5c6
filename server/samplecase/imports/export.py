"""Writes products in the template's format."""

import codecs
import csv
from decimal import Decimal
from typing import IO

from sqlalchemy import ColumnElement

from samplecase.accounts.models import Company
from samplecase.catalog.draft_rows import read_drafts
from samplecase.catalog.drafts import ProductDraft
from samplecase.catalog.models import Product
from samplecase.database import db, select_records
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


class TargetCollector:
    """Finds the columns that products need, so that their drafts need not stay in memory."""

    def __init__(self) -> None:
        self.attribute_names: dict[str, None] = {}
        self.currencies: set[str] = set()
        self.ranges: set[tuple[str, Decimal]] = set()

    def add_product(self, product: ProductDraft) -> None:
        skus = product.skus
        self.attribute_names |= dict.fromkeys(item.name for item in product.attributes)
        self.currencies |= {price.currency for sku in skus for price in sku.prices}
        self.ranges |= {
            (price.currency, price.min_qty) for sku in skus for price in sku.range_prices
        }

    def list_targets(self, company: Company) -> list[Target]:
        currencies = dict.fromkeys([*company.currencies, *sorted(self.currencies)])
        return [
            *map(Target, TEMPLATE_HEADERS),
            *(Target(Field.ATTRIBUTE, name) for name in self.attribute_names),
            *map(build_price_target, currencies),
            *(build_price_target(currency, min_qty) for currency, min_qty in sorted(self.ranges)),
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
    names = load_reference_names(company)
    collector = TargetCollector()
    cell_pairs = []
    for product in read_drafts(select_records(Product, company.id).where(*conditions)):
        collector.add_product(product)
        product_cells = build_product_cells(product, names)
        cell_pairs += [(product_cells, build_sku_cells(sku)) for sku in product.skus]

    columns = list(map(build_column, collector.list_targets(company)))
    headers = [column.title for column in columns]
    rows = (
        list(map((product_cells | sku_cells).get, headers))
        for product_cells, sku_cells in cell_pairs
    )
    return Sheet(SHEET_TITLE, columns, rows)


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
