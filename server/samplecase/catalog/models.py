"""Tables of the catalog sync group."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from samplecase.catalog.schemas import Price, ProductAttribute, PromotionType, RangePrice
from samplecase.database import DeletableRecord, create_sync_index
from samplecase.json_column import TypedJson
from samplecase.media.models import get_media_url

IS_NOT_DELETED = text("deleted_at IS NULL")


class Category(DeletableRecord):
    __tablename__ = "categories"
    __table_args__ = (create_sync_index("categories"),)

    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id"), index=True)
    name: Mapped[str]
    sort: Mapped[int] = mapped_column(default=0)


class Tag(DeletableRecord):
    __tablename__ = "tags"
    __table_args__ = (create_sync_index("tags"),)

    name: Mapped[str]
    color: Mapped[str]


class Product(DeletableRecord):
    __tablename__ = "products"
    __table_args__ = (
        create_sync_index("products"),
        Index(
            "uq_products_code", "company_id", "code", unique=True, postgresql_where=IS_NOT_DELETED
        ),
        Index(None, "company_id", "sort_name", "id", postgresql_where=IS_NOT_DELETED),
        Index(None, "category_id", "company_id", postgresql_where=IS_NOT_DELETED),
    )

    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id"))
    code: Mapped[str]
    name: Mapped[str]
    secondary_name: Mapped[str]
    description: Mapped[str]
    unit: Mapped[str]
    min_batch: Mapped[Decimal] = mapped_column(Numeric)
    image_ids: Mapped[list[UUID]]
    tag_ids: Mapped[list[UUID]]
    related_ids: Mapped[list[UUID]]
    attachment_ids: Mapped[list[UUID]]
    attributes: Mapped[list[ProductAttribute]] = mapped_column(TypedJson(list[ProductAttribute]))
    active: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    # Computed by derive_product_fields.
    search_text: Mapped[str]
    sort_name: Mapped[str]
    list_prices: Mapped[dict[str, str]] = mapped_column(JSONB)
    priced_currencies: Mapped[list[str]]

    category: Mapped[Category | None] = relationship()
    skus: Mapped[list["Sku"]] = relationship(
        primaryjoin="and_(Sku.product_id == Product.id, Sku.deleted_at.is_(None))",
        order_by="Sku.sort",
        viewonly=True,
    )

    @property
    def image_urls(self) -> list[str]:
        return [get_media_url(image_id) for image_id in self.image_ids]


class Sku(DeletableRecord):
    __tablename__ = "skus"
    __table_args__ = (
        create_sync_index("skus"),
        Index(None, "company_id", "code"),
        Index(None, "company_id", "barcode"),
    )

    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), index=True)
    code: Mapped[str]
    name: Mapped[str]
    combo: Mapped[dict[str, str]] = mapped_column(JSONB)
    barcode: Mapped[str | None]
    prices: Mapped[list[Price]] = mapped_column(TypedJson(list[Price]))
    range_prices: Mapped[list[RangePrice]] = mapped_column(TypedJson(list[RangePrice]))
    sort: Mapped[int]
    # A copy of Product.active, so that deactivating a product also syncs its SKUs' removal.
    active: Mapped[bool]

    product: Mapped[Product] = relationship()


class Promotion(DeletableRecord):
    __tablename__ = "promotions"
    __table_args__ = (create_sync_index("promotions"),)

    name: Mapped[str]
    product_ids: Mapped[list[UUID]]
    type: Mapped[PromotionType]
    value: Mapped[Decimal] = mapped_column(Numeric)
    currency: Mapped[str | None]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
