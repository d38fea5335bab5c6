"""Keeps SKU codes unique in the company."""

from collections.abc import Mapping, Sequence
from itertools import count

from samplecase.imports.fields import Field
from samplecase.imports.planning.catalog_index import CatalogIndex
from samplecase.imports.planning.grouping import ProductGroup
from samplecase.imports.problems import ProblemCode
from samplecase.imports.rows import Row, SkippedRowError
from samplecase.limits import MAX_CODE_LENGTH

MAX_SUFFIX_LENGTH = 8


def build_default_code(product_code: str, combo: Mapping[str, str]) -> str:
    if not combo:
        return product_code
    values = ("".join(value.split()) for value in combo.values())
    return "-".join([product_code, *values])[:MAX_CODE_LENGTH]


class SkuCodeRegistry:
    def __init__(self, groups: Sequence[ProductGroup], index: CatalogIndex) -> None:
        self.index = index
        # The product code of each SKU code that the file lists under its own product.
        self.owners_by_code: dict[str, str] = {}
        for group in groups:
            for row in group.rows:
                stored_sku = index.skus.find_value(row.sku_code)
                if row.sku_code and (stored_sku is None or stored_sku.product.code == group.code):
                    self.owners_by_code.setdefault(row.sku_code, group.code)

    def resolve_code(self, row: Row, group: ProductGroup) -> str:
        """Returns the row's SKU code in its stored spelling, or "" if the row cannot use one.

        A code that the file repeats under a second product is not usable there.
        """
        if not row.sku_code:
            is_other_code = row.product_code not in ("", group.code)
            stored_sku = self.index.skus.find_value(row.product_code) if is_other_code else None
            return stored_sku.code if stored_sku and stored_sku.product.id == group.id else ""

        stored_sku = self.index.skus.find_value(row.sku_code)
        if stored_sku and row.sku_code not in self.owners_by_code:
            raise SkippedRowError(
                Field.SKU_CODE, ProblemCode.SKU_CODE_IN_USE, code=stored_sku.product.code
            )
        if self.owners_by_code[row.sku_code] != group.code:
            return ""
        if stored_sku:
            return stored_sku.code
        # A price list's "SKU" column can hold the codes of stored products.
        is_product_code = not row.product_code and row.sku_code == group.code and not group.is_new
        return "" if is_product_code else row.sku_code

    def generate_code(self, group: ProductGroup, combo: Mapping[str, str]) -> str:
        code = default_code = build_default_code(group.code, combo)
        suffixes = count(2)
        while code in self.owners_by_code or self.index.skus.find_value(code):
            code = f"{default_code[: MAX_CODE_LENGTH - MAX_SUFFIX_LENGTH]}-{next(suffixes)}"
        self.owners_by_code[code] = group.code
        return code
