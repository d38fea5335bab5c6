"""Decides which product, stored or new, each row belongs to."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import groupby
from operator import attrgetter
from uuid import UUID

from samplecase.database import generate_id
from samplecase.imports.fields import Field
from samplecase.imports.planning.catalog_index import (
    CatalogIndex,
    StoredProduct,
    build_barcode_key,
)
from samplecase.imports.problems import ProblemCode
from samplecase.imports.reading.table import fold_text
from samplecase.imports.rows import ProblemLog, Row
from samplecase.limits import MAX_CODE_LENGTH


@dataclass(slots=True)
class ProductGroup:
    id: UUID
    code: str
    is_new: bool
    rows: list[Row] = field(default_factory=list)


class RowGrouper:
    def __init__(self, rows: Sequence[Row], index: CatalogIndex, log: ProblemLog) -> None:
        self.index = index
        self.log = log
        self.groups_by_code: dict[str, ProductGroup] = {}
        self.listed_codes = {row.product_code or row.sku_code for row in rows}
        self.barcode_counts = Counter(build_barcode_key(row.barcode) for row in rows)

    def get_stored_group(self, product: StoredProduct) -> ProductGroup:
        if product.code not in self.groups_by_code:
            self.groups_by_code[product.code] = ProductGroup(product.id, product.code, is_new=False)
        return self.groups_by_code[product.code]

    def is_same_code(self, code: str, stored_code: str) -> bool:
        """A file that lists both "ab" and the stored "AB" means two products."""
        return code == stored_code or stored_code not in self.listed_codes

    def get_group_by_code(self, code: str) -> ProductGroup:
        if group := self.groups_by_code.get(code):
            return group
        product = self.index.products.find_value(code)
        if product and self.is_same_code(code, product.code):
            return self.get_stored_group(product)
        # A price list's "Item No." column can hold SKU codes.
        sku = self.index.skus.find_value(code)
        if sku and self.is_same_code(code, sku.code):
            return self.get_stored_group(sku.product)
        self.groups_by_code[code] = ProductGroup(generate_id(), code, is_new=True)
        return self.groups_by_code[code]

    def list_barcode_products(self, row: Row) -> list[StoredProduct]:
        """Where a barcode is repeated, in the catalog or in the file, the name must match too."""
        products = list({sku.product for sku in self.index.list_barcode_skus(row.barcode)})
        is_repeated = len(products) > 1 or self.barcode_counts[build_barcode_key(row.barcode)] > 1
        if is_repeated and row.name:
            return [item for item in products if fold_text(item.name) == fold_text(row.name)]
        return products

    def list_stored_products(self, row: Row) -> list[StoredProduct]:
        """Looks up a row without a product code by the best identifier that it has."""
        if row.sku_code:
            sku = self.index.skus.find_value(row.sku_code)
            return [sku.product] if sku else []
        if row.barcode:
            return self.list_barcode_products(row)
        products = self.index.products_by_name.get(fold_text(row.name), [])
        return [product for product in products if product.code == row.name] or products

    def choose_code(self, row: Row) -> str:
        """Returns the product code for a row that has none."""
        if row.sku_code:
            return row.sku_code
        is_barcode_taken = row.barcode in self.groups_by_code or self.index.products.find_value(
            row.barcode
        )
        code = f"{row.barcode} {row.name}".strip() if is_barcode_taken else row.barcode or row.name
        return code[:MAX_CODE_LENGTH]

    def find_group(self, row: Row, previous_group: ProductGroup | None) -> ProductGroup | None:
        if row.product_code:
            return self.get_group_by_code(row.product_code)
        if Field.PRODUCT_CODE in row.invalid_fields:
            return None

        match self.list_stored_products(row):
            case [product]:
                return self.get_stored_group(product)
            case [_, *_]:
                source = Field.BARCODE if row.barcode else Field.NAME
                self.log.skip_row(row, source, ProblemCode.AMBIGUOUS_PRODUCT)
                return None

        if previous_group and continues_product(row, previous_group.rows[0]):
            return previous_group
        if code := self.choose_code(row):
            return self.get_group_by_code(code)
        if not row.invalid_fields:
            self.log.skip_row(row, None, ProblemCode.MISSING_KEY)
        return None


def continues_product(row: Row, first_row: Row) -> bool:
    """Returns whether a row without a product code is a further SKU of first_row's product."""
    if not row.name:
        return bool(first_row.product_code or (first_row.name and (row.combo or row.sku_name)))
    is_variant = bool(row.combo and first_row.combo) and row.combo != first_row.combo
    has_codes = bool(first_row.product_code or (row.sku_code and is_variant))
    return row.name == first_row.name and has_codes


def group_rows(rows: Sequence[Row], index: CatalogIndex, log: ProblemLog) -> list[ProductGroup]:
    grouper = RowGrouper(rows, index, log)
    for _, table_rows in groupby(rows, attrgetter("table")):
        group = None
        for row in table_rows:
            if group := grouper.find_group(row, previous_group=group):
                group.rows.append(row)
    return list(grouper.groups_by_code.values())
