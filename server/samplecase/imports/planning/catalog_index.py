"""Finds stored products by code, barcode or name, without loading their drafts."""

from collections import defaultdict
from functools import cached_property
from typing import Generic, NamedTuple, TypeVar
from uuid import UUID

from samplecase.catalog.models import Product, Sku
from samplecase.database import db, select_records
from samplecase.imports.reading.table import fold_text

ValueT = TypeVar("ValueT")


class StoredProduct(NamedTuple):
    id: UUID
    code: str
    name: str


class StoredSku(NamedTuple):
    code: str
    barcode: str | None
    product: StoredProduct


class CodeIndex(Generic[ValueT]):
    """Prefers the exact code, then one that differs only in letter case or spacing."""

    def __init__(self, values_by_code: dict[str, ValueT]) -> None:
        self.values_by_code = values_by_code

    @cached_property
    def values_by_folded_code(self) -> dict[str, ValueT]:
        return {fold_text(code): value for code, value in self.values_by_code.items()}

    def find_value(self, code: str) -> ValueT | None:
        if not code or not self.values_by_code:
            return None
        return self.values_by_code.get(code) or self.values_by_folded_code.get(fold_text(code))


def build_barcode_key(barcode: str | None) -> str:
    """A GTIN is the same with or without leading zeros."""
    return (barcode or "").lstrip("0")


class CatalogIndex:
    def __init__(self, company_id: UUID) -> None:
        product_query = select_records(Product, company_id).with_only_columns(
            Product.id, Product.code, Product.name
        )
        products = {row.code: StoredProduct(*row) for row in db.session.execute(product_query)}
        sku_query = (
            select_records(Sku, company_id)
            .join(Sku.product)
            .with_only_columns(Sku.code, Sku.barcode, Product.code)
        )
        skus = {}
        self.skus_by_barcode: defaultdict[str, list[StoredSku]] = defaultdict(list)
        for code, barcode, product_code in db.session.execute(sku_query):
            skus[code] = StoredSku(code, barcode, products[product_code])
            if barcode_key := build_barcode_key(barcode):
                self.skus_by_barcode[barcode_key].append(skus[code])
        self.products = CodeIndex(products)
        self.skus = CodeIndex(skus)

    @cached_property
    def products_by_name(self) -> dict[str, list[StoredProduct]]:
        """The keys are those of fold_text."""
        products = defaultdict(list)
        for product in self.products.values_by_code.values():
            products[fold_text(product.name)].append(product)
        return products

    def list_barcode_skus(self, barcode: str) -> list[StoredSku]:
        return self.skus_by_barcode.get(build_barcode_key(barcode), [])
