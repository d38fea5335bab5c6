"""A product's values as cells of the template. The export writes them; the review compares them."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from samplecase.catalog.drafts import ProductDraft, SkuDraft
from samplecase.imports.fields import (
    TEMPLATE_HEADERS,
    Field,
    format_attribute_header,
    format_price_header,
)

Cell = str | Decimal
# By template header.
Cells = dict[str, Cell]


@dataclass(frozen=True)
class ReferenceNames:
    category_paths: Mapping[UUID | None, tuple[str, ...]]
    tag_names: Mapping[UUID, str]
    product_codes: Mapping[UUID, str]

    def format_category(self, category_id: UUID | None) -> str:
        return " > ".join(self.category_paths.get(category_id, ()))


def join_names(ids: Iterable[UUID], names: Mapping[UUID, str]) -> str:
    """Leaves out deleted records."""
    return ", ".join(
        names[record_id].replace(",", "\\,") for record_id in ids if record_id in names
    )


def build_product_cells(product: ProductDraft, names: ReferenceNames) -> Cells:
    cells: dict[Field, Cell] = {
        Field.PRODUCT_CODE: product.code,
        Field.NAME: product.name,
        Field.SECONDARY_NAME: product.secondary_name,
        Field.CATEGORY: names.format_category(product.category_id),
        Field.DESCRIPTION: product.description,
        Field.TAGS: join_names(product.tag_ids, names.tag_names),
        Field.UNIT: product.unit,
        Field.MIN_BATCH: product.min_batch,
        Field.RELATED_CODES: join_names(product.related_ids, names.product_codes),
    }
    return {TEMPLATE_HEADERS[field]: cell for field, cell in cells.items()}


def build_sku_cells(sku: SkuDraft) -> Cells:
    cells: Cells = {
        TEMPLATE_HEADERS[Field.SKU_CODE]: sku.code,
        TEMPLATE_HEADERS[Field.SKU_NAME]: sku.name,
        TEMPLATE_HEADERS[Field.BARCODE]: sku.barcode or "",
    }
    for name, value in sku.combo.items():
        cells[format_attribute_header(name)] = value
    for price in sku.prices:
        cells[format_price_header(price.currency)] = price.amount
    for range_price in sku.range_prices:
        cells[format_price_header(range_price.currency, range_price.min_qty)] = range_price.amount
    return cells
