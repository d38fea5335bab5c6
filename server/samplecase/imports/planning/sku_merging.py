"""Applies a product's rows to its SKUs."""

from collections.abc import Sequence
from dataclasses import replace
from typing import Any, TypeVar

from samplecase.catalog.drafts import ProductDraft, SkuDraft
from samplecase.catalog.schemas import Price, RangePrice
from samplecase.imports.fields import Field
from samplecase.imports.planning.attributes import distinguish_skus, merge_combo
from samplecase.imports.planning.catalog_index import CatalogIndex, build_barcode_key
from samplecase.imports.planning.equivalence import is_changed
from samplecase.imports.planning.grouping import ProductGroup
from samplecase.imports.planning.sku_codes import SkuCodeRegistry
from samplecase.imports.planning.sku_matching import SkuMatcher
from samplecase.imports.problems import ProblemCode
from samplecase.imports.rows import ProblemLog, Row, SkippedRowError
from samplecase.limits import MAX_NAME_LENGTH, MAX_PRODUCT_SKUS

PriceT = TypeVar("PriceT", Price, RangePrice)


def get_price_key(price: Price | RangePrice) -> object:
    return price.currency if isinstance(price, Price) else (price.currency, price.min_qty)


def merge_prices(stored_prices: list[PriceT], given_prices: Sequence[PriceT]) -> list[PriceT]:
    if list(given_prices) == stored_prices:
        return stored_prices
    changed_prices = [price for price in given_prices if price not in stored_prices]
    return list({get_price_key(price): price for price in stored_prices + changed_prices}.values())


def merge_barcode(stored_barcode: str | None, given_barcode: str) -> str | None:
    """Keeps the stored barcode when a spreadsheet has only dropped its leading zeros."""
    stored_text = stored_barcode or ""
    is_same = given_barcode.zfill(len(stored_text)) == stored_text
    if is_same or not is_changed(Field.BARCODE, given_barcode, stored_text):
        return stored_barcode
    return given_barcode


def update_sku(sku: SkuDraft, row: Row, code: str, product: ProductDraft) -> SkuDraft:
    """Returns sku itself when the row changes nothing."""
    values: dict[str, Any] = {
        "code": code or sku.code,
        "name": row.sku_name if is_changed(Field.SKU_NAME, row.sku_name, sku.name) else sku.name,
        "combo": merge_combo(sku.combo, row.combo, product.attributes),
        "barcode": merge_barcode(sku.barcode, row.barcode),
        "prices": merge_prices(sku.prices, row.prices),
        "range_prices": merge_prices(sku.range_prices, row.range_prices),
    }
    changes = {name: value for name, value in values.items() if value != getattr(sku, name)}
    return replace(sku, **changes) if changes else sku


def build_sku_name(row: Row, product_name: str) -> str:
    """A Name cell that differs from the product's names the SKU."""
    own_name = row.sku_name or (row.name if row.name != product_name else "")
    return own_name or " ".join([product_name, *row.combo.values()])[:MAX_NAME_LENGTH]


class SkuMerger:
    def __init__(
        self, groups: Sequence[ProductGroup], index: CatalogIndex, log: ProblemLog
    ) -> None:
        self.index = index
        self.log = log
        self.codes = SkuCodeRegistry(groups, index)
        self.sku_codes_by_barcode: dict[str, str] = {}

    def create_sku(
        self, row: Row, code: str, group: ProductGroup, product: ProductDraft
    ) -> SkuDraft:
        sku = SkuDraft(
            code=code or self.codes.generate_code(group, row.combo),
            name=build_sku_name(row, group.rows[0].name or product.name),
            combo=merge_combo({}, row.combo, product.attributes),
            barcode=row.barcode or None,
            prices=list(row.prices),
            range_prices=list(row.range_prices),
        )
        if row.sku_code and not code:
            self.log.add_warning(row, Field.SKU_CODE, ProblemCode.REPLACED_SKU_CODE, code=sku.code)
        if not (row.prices or row.range_prices or row.has_price_on_request):
            self.log.add_warning(row, Field.PRICE, ProblemCode.MISSING_PRICE)
        return sku

    def warn_of_repeated_barcode(self, row: Row, sku: SkuDraft, stored_code: str | None) -> None:
        barcode_key = build_barcode_key(row.barcode)
        if not barcode_key:
            return
        codes = [self.sku_codes_by_barcode.setdefault(barcode_key, sku.code)]
        codes += [stored_sku.code for stored_sku in self.index.list_barcode_skus(row.barcode)[:2]]
        if other_codes := [code for code in codes if code not in (sku.code, stored_code)]:
            self.log.add_warning(
                row, Field.BARCODE, ProblemCode.REPEATED_BARCODE, code=other_codes[0]
            )

    def warn_of_missing_attributes(
        self, skus: Sequence[SkuDraft], new_rows: dict[str, Row]
    ) -> None:
        names = {name for sku in skus for name in sku.combo}
        for sku in skus:
            if len(sku.combo) < len(names) and (row := new_rows.get(sku.code)):
                name = min(names - sku.combo.keys())
                self.log.add_warning(row, Field.SKU_CODE, ProblemCode.MISSING_ATTRIBUTE, name=name)

    def merge_skus(self, group: ProductGroup, product: ProductDraft) -> list[SkuDraft]:
        """Returns product's SKUs after the import: stored ones in their order, then new ones."""
        rows = [row for row in group.rows if row.describes_sku]
        if group.is_new and not rows:
            rows = group.rows[:1]

        matcher = SkuMatcher(group, product.skus)
        # A stored SKU stays under its stored code, even if the row gives it another.
        skus_by_code = {sku.code: sku for sku in product.skus}
        new_rows_by_code = {}
        for row in self.log.exclude_skipped(rows):
            try:
                code = self.codes.resolve_code(row, group)
                stored_sku = matcher.match_row(row, code)
            except SkippedRowError as error:
                self.log.skip_row(row, error.source, error.code, **error.parameters)
                continue

            if stored_sku:
                sku = skus_by_code[stored_sku.code] = update_sku(stored_sku, row, code, product)
                self.warn_of_repeated_barcode(row, sku, stored_sku.code)
            elif len(skus_by_code) < MAX_PRODUCT_SKUS:
                sku = self.create_sku(row, code, group, product)
                skus_by_code[sku.code] = sku
                new_rows_by_code[sku.code] = row
                self.warn_of_repeated_barcode(row, sku, stored_code=None)
            else:
                self.log.skip_row(
                    row, Field.PRODUCT_CODE, ProblemCode.TOO_MANY_SKUS, limit=MAX_PRODUCT_SKUS
                )

        skus = list(skus_by_code.values())
        if new_rows_by_code:
            skus = distinguish_skus(skus)
            self.warn_of_missing_attributes(skus, new_rows_by_code)
        return skus
