"""A product's values as cells of the template. The export writes them; the review compares them."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from samplecase.catalog.drafts import ProductDraft, SkuDraft
from samplecase.imports.fields import Field, Target, build_price_target

Cell = str | Decimal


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


def build_product_cells(product: ProductDraft, names: ReferenceNames) -> dict[Target, Cell]:
    return {
        Target(Field.PRODUCT_CODE): product.code,
        Target(Field.NAME): product.name,
        Target(Field.SECONDARY_NAME): product.secondary_name,
        Target(Field.CATEGORY): names.format_category(product.category_id),
        Target(Field.DESCRIPTION): product.description,
        Target(Field.TAGS): join_names(product.tag_ids, names.tag_names),
        Target(Field.UNIT): product.unit,
        Target(Field.MIN_BATCH): product.min_batch,
        Target(Field.RELATED_CODES): join_names(product.related_ids, names.product_codes),
    }


def build_sku_cells(sku: SkuDraft) -> dict[Target, Cell]:
    return {
        Target(Field.SKU_CODE): sku.code,
        Target(Field.SKU_NAME): sku.name,
        Target(Field.BARCODE): sku.barcode or "",
        **{Target(Field.ATTRIBUTE, name): value for name, value in sku.combo.items()},
        **{build_price_target(price.currency): price.amount for price in sku.prices},
        **{
            build_price_target(price.currency, price.min_qty): price.amount
            for price in sku.range_prices
        },
    }
