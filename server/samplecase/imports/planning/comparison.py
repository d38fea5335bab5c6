"""Records in a report how a product differs from its stored version."""

from decimal import Decimal

from samplecase.catalog.derived_fields import collect_base_prices, find_list_prices
from samplecase.catalog.drafts import ProductDraft
from samplecase.imports.fields import TEMPLATE_HEADERS, Field
from samplecase.imports.rows import shorten_value
from samplecase.imports.schemas import MAX_LISTED_ITEMS, Change, ProductSummary, Report
from samplecase.imports.template_cells import (
    Cell,
    Cells,
    ReferenceNames,
    build_product_cells,
    build_sku_cells,
)
from samplecase.schemas import format_decimal


def format_changed_value(cell: Cell) -> str:
    return format_decimal(cell) if isinstance(cell, Decimal) else shorten_value(cell)


class Comparison:
    def __init__(self, names: ReferenceNames) -> None:
        self.names = names
        self.report = Report()

    def add_change(
        self, code: str, product: ProductDraft, header: str, before: Cell, after: Cell
    ) -> None:
        self.report.change_count += 1
        if len(self.report.changes) < MAX_LISTED_ITEMS:
            change = Change(
                code,
                product.name,
                header,
                format_changed_value(before),
                format_changed_value(after),
            )
            self.report.changes.append(change)

    def compare_cells(
        self, code: str, product: ProductDraft, stored_cells: Cells, cells: Cells
    ) -> None:
        for header, cell in cells.items():
            if cell != stored_cells.get(header):
                self.add_change(code, product, header, stored_cells.get(header, ""), cell)

    def compare_skus(self, stored_product: ProductDraft, product: ProductDraft) -> None:
        """The import keeps stored SKUs at their indexes and appends new ones."""
        for stored_sku, sku in zip(stored_product.skus, product.skus, strict=False):
            if sku is not stored_sku and sku != stored_sku:
                self.report.skus.changed += 1
                self.compare_cells(
                    sku.code, product, build_sku_cells(stored_sku), build_sku_cells(sku)
                )
        for sku in product.skus[len(stored_product.skus) :]:
            self.report.skus.new += 1
            self.add_change(sku.code, product, header="", before="", after=sku.name)

    def list_product(self, summaries: list[ProductSummary], product: ProductDraft) -> None:
        if len(summaries) < MAX_LISTED_ITEMS:
            summary = ProductSummary(
                id=product.id,
                code=product.code,
                name=product.name,
                category=self.names.format_category(product.category_id),
                sku_count=len(product.skus),
                list_prices=find_list_prices(collect_base_prices(product)),
            )
            summaries.append(summary)

    def add_product(self, stored_product: ProductDraft | None, product: ProductDraft) -> None:
        report = self.report
        if not product.image_ids:
            report.product_without_photo_count += 1
            self.list_product(report.products_without_photo, product)

        if stored_product is None:
            report.products.new += 1
            report.skus.new += len(product.skus)
            self.list_product(report.new_products, product)
        elif product == stored_product:
            report.products.unchanged += 1
        else:
            report.products.changed += 1
            stored_cells = build_product_cells(stored_product, self.names)
            self.compare_cells(
                product.code, product, stored_cells, build_product_cells(product, self.names)
            )
            if product.image_ids != stored_product.image_ids:
                before, after = (
                    Decimal(len(stored_product.image_ids)),
                    Decimal(len(product.image_ids)),
                )
                self.add_change(
                    product.code, product, TEMPLATE_HEADERS[Field.IMAGES], before, after
                )
            self.compare_skus(stored_product, product)
