"""The editable content of a product, as the back office and the import pass it to save_products."""

from decimal import Decimal
from uuid import UUID

from pydantic import Field
from pydantic.dataclasses import dataclass

from samplecase.catalog.schemas import Price, ProductAttribute, RangePrice
from samplecase.database import generate_id
from samplecase.schemas import Code, Name, Quantity, Schema, Text


# A large import holds 250,000 of these, and a model takes twice the memory.
@dataclass(slots=True, kw_only=True, config=Schema.model_config)
class SkuDraft:
    id: UUID = Field(default_factory=generate_id)
    code: Code
    name: Name
    combo: dict[Text, Text] = Field(default_factory=dict)
    barcode: Code | None = None
    prices: list[Price] = Field(default_factory=list)
    range_prices: list[RangePrice] = Field(default_factory=list)

    def collect_currencies(self) -> set[str]:
        currencies = {price.currency for price in self.prices}
        return currencies | {price.currency for price in self.range_prices}


class ProductDraft(Schema):
    id: UUID = Field(default_factory=generate_id)
    category_id: UUID | None = None
    code: Code
    name: Name
    secondary_name: Text = ""
    description: Text = ""
    unit: Text = ""
    min_batch: Quantity = Decimal(1)
    image_ids: list[UUID] = Field(default_factory=list)
    tag_ids: list[UUID] = Field(default_factory=list)
    related_ids: list[UUID] = Field(default_factory=list)
    attachment_ids: list[UUID] = Field(default_factory=list)
    attributes: list[ProductAttribute] = Field(default_factory=list)
    active: bool = True
    skus: list[SkuDraft]
    """In display order. A stored SKU whose id is absent is deleted."""
