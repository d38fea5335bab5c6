from enum import StrEnum
from uuid import UUID

from pydantic.dataclasses import dataclass

from samplecase.schemas import Color, Currency, Name, Quantity, Schema, Timestamp, UnitAmount


class PromotionType(StrEnum):
    PERCENT = "percent"
    FIXED_OFF = "fixedOff"


# A large import holds a million prices, and a slotted dataclass is a tenth of a model's size.
@dataclass(frozen=True, slots=True, config=Schema.model_config)
class Price:
    currency: Currency
    amount: UnitAmount


@dataclass(frozen=True, slots=True, config=Schema.model_config)
class RangePrice:
    min_qty: Quantity
    amount: UnitAmount
    currency: Currency


class ProductAttribute(Schema):
    name: Name
    values: list[Name]


class CategorySchema(Schema):
    id: UUID
    parent_id: UUID | None
    name: str
    sort: int
    updated_at: Timestamp


class TagSchema(Schema):
    id: UUID
    name: str
    color: Color
    updated_at: Timestamp


class ProductSchema(Schema):
    id: UUID
    category_id: UUID | None
    code: str
    name: str
    secondary_name: str
    description: str
    unit: str
    min_batch: Quantity
    image_urls: list[str]
    tag_ids: list[UUID]
    related_ids: list[UUID]
    attachment_ids: list[UUID]
    """Document ids."""
    attributes: list[ProductAttribute]
    active: bool
    search_text: str
    """Names, codes, tag names and pinyin: NFKD, without combining marks, lowercase."""
    sort_name: str
    """The name, normalized like searchText, with Chinese characters as pinyin."""
    list_prices: dict[str, UnitAmount]
    """The lowest SKU price at minBatch, by currency."""
    created_at: Timestamp
    updated_at: Timestamp


class SkuSchema(Schema):
    id: UUID
    product_id: UUID
    code: str
    name: str
    combo: dict[str, str]
    barcode: str | None
    prices: list[Price]
    range_prices: list[RangePrice]
    sort: int
    updated_at: Timestamp


class PromotionSchema(Schema):
    id: UUID
    name: str
    product_ids: list[UUID]
    type: PromotionType
    value: UnitAmount
    currency: Currency | None
    """Set when type is fixedOff."""
    start_at: Timestamp
    end_at: Timestamp
    """Exclusive."""
    updated_at: Timestamp
