"""Finds the stored SKU that a row describes, within one product."""

from collections import defaultdict
from collections.abc import Sequence
from functools import cached_property

from samplecase.catalog.drafts import SkuDraft
from samplecase.imports.fields import Field
from samplecase.imports.planning.attributes import ComboKey, build_combo_key
from samplecase.imports.planning.catalog_index import build_barcode_key
from samplecase.imports.planning.grouping import ProductGroup
from samplecase.imports.planning.sku_codes import build_default_code
from samplecase.imports.problems import ProblemCode
from samplecase.imports.rows import Row, SkippedRowError


def get_identifier(row: Row) -> str:
    return row.sku_code or build_barcode_key(row.barcode) or ("" if row.combo else row.sku_name)


class SkuMatcher:
    """Matches each stored SKU to at most one row."""

    def __init__(self, group: ProductGroup, stored_skus: Sequence[SkuDraft]) -> None:
        self.group = group
        self.stored_skus = stored_skus
        self.unmatched_skus = {sku.code: sku for sku in stored_skus}
        self.rows_by_identity: dict[object, Row] = {}

    @cached_property
    def listed_identifiers(self) -> set[str]:
        return {get_identifier(row) for row in self.group.rows} - {""}

    @cached_property
    def skus_by_combo(self) -> dict[ComboKey, list[SkuDraft]]:
        skus = defaultdict(list)
        for sku in self.stored_skus:
            skus[build_combo_key(sku.combo)].append(sku)
        return skus

    def is_available(self, sku: SkuDraft, row: Row) -> bool:
        """A SKU that another row identifies is reserved for that row."""
        identifiers = {sku.code, build_barcode_key(sku.barcode), sku.name}
        identifiers -= {row.barcode, build_barcode_key(row.barcode), row.sku_name}
        return sku.code in self.unmatched_skus and identifiers.isdisjoint(self.listed_identifiers)

    def find_by_code(self, row: Row, code: str) -> SkuDraft | None:
        if sku := self.unmatched_skus.get(code):
            return sku
        # An earlier file without SKU codes gave this SKU a default one.
        sku = self.unmatched_skus.get(build_default_code(self.group.code, row.combo))
        return sku if sku and row.combo and self.is_available(sku, row) else None

    def find_by_barcode(self, row: Row) -> SkuDraft | None:
        """Of several SKUs with the barcode, prefers the one with the row's attributes."""
        barcode_key, combo_key = build_barcode_key(row.barcode), build_combo_key(row.combo)
        skus = [
            sku
            for sku in self.unmatched_skus.values()
            if barcode_key
            and build_barcode_key(sku.barcode) == barcode_key
            and self.is_available(sku, row)
        ]
        return max(skus, key=lambda sku: build_combo_key(sku.combo) == combo_key, default=None)

    def list_skus_with_combo(self, row: Row) -> list[SkuDraft]:
        """Returns the SKUs with the row's attributes, or else those with more or fewer of them."""
        combo_key = build_combo_key(row.combo)
        if combo_key not in self.skus_by_combo:
            return [
                sku
                for stored_key, skus in self.skus_by_combo.items()
                if stored_key < combo_key or stored_key > combo_key
                for sku in skus
            ]
        skus = self.skus_by_combo[combo_key]
        # Where attributes do not tell SKUs apart, an unknown name or barcode means a new SKU.
        if len(skus) > 1 and (row.sku_name or row.barcode):
            skus = [sku for sku in skus if sku.name == row.sku_name]
        return [sku for sku in skus if self.is_available(sku, row)]

    def find_by_combo(self, row: Row) -> SkuDraft | None:
        skus = self.list_skus_with_combo(row)
        if len(skus) > 1:
            raise SkippedRowError(Field.PRODUCT_CODE, ProblemCode.AMBIGUOUS_SKU)
        return skus[0] if skus and self.is_available(skus[0], row) else None

    def match_row(self, row: Row, code: str) -> SkuDraft | None:
        """Returns None for a new SKU. code is the result of SkuCodeRegistry.resolve_code."""
        identity = code or (
            build_combo_key(row.combo),
            build_barcode_key(row.barcode),
            row.sku_name,
        )
        first_row = self.rows_by_identity.setdefault(identity, row)
        if first_row is not row:
            source = Field.SKU_CODE if code else None
            raise SkippedRowError(source, ProblemCode.REPEATED_SKU, row=first_row.label)
        if not self.unmatched_skus:
            return None

        sku = (
            self.find_by_code(row, code)
            if code
            else self.find_by_barcode(row) or self.find_by_combo(row)
        )
        if sku:
            del self.unmatched_skus[sku.code]
            self.rows_by_identity[sku.code] = row
        return sku
