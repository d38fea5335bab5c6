"""For each synced table: the rows that a user may pull, and their JSON."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Numeric, Text, cast, exists, false, func, select, true
from sqlalchemy.orm import selectinload
from sqlalchemy.sql.base import ExecutableOption

from samplecase.accounts.models import Company, User
from samplecase.accounts.schemas import CompanySchema, Role
from samplecase.catalog.models import Category, Product, Promotion, Sku, Tag
from samplecase.catalog.schemas import (
    CategorySchema,
    ProductSchema,
    PromotionSchema,
    SkuSchema,
    TagSchema,
)
from samplecase.clients.models import Client, ClientAssignment
from samplecase.clients.schemas import ClientSchema
from samplecase.database import SyncedRecord
from samplecase.documents.models import Document
from samplecase.documents.schemas import DocumentSchema
from samplecase.media.models import MEDIA_URL_PREFIX, Media, MediaKind
from samplecase.media.schemas import MediaSchema
from samplecase.quotations.models import Quotation
from samplecase.quotations.schemas import QuotationSchema
from samplecase.schemas import Schema

MAX_RESPONSE_ROWS = 2_000
# One quotation has up to 2,000 lines.
MAX_QUOTATION_ROWS = 100


@dataclass(frozen=True)
class SyncTable:
    name: str
    model: type[SyncedRecord] | type[Company]
    schema: type[Schema]
    # Selects, among the company's rows, those that the user receives as a row or a removal.
    is_visible: ColumnElement[bool] = true()  # noqa: RUF009
    is_removed: ColumnElement[bool] = false()  # noqa: RUF009
    # For large tables: PostgreSQL builds the JSON in about a seventh of pydantic's CPU time.
    is_serialized_in_sql: bool = False
    load_options: Sequence[ExecutableOption] = ()
    max_rows: int = MAX_RESPONSE_ROWS
    # A cursor that was issued for another role is discarded, so the table is sent again.
    depends_on_role: bool = False


def list_sync_tables(user: User) -> list[SyncTable]:
    """Returns the tables in the order in which they fill a response."""
    return [
        SyncTable("company", Company, CompanySchema),
        SyncTable(
            "categories", Category, CategorySchema, is_removed=Category.deleted_at.is_not(None)
        ),
        SyncTable("tags", Tag, TagSchema, is_removed=Tag.deleted_at.is_not(None)),
        SyncTable(
            "promotions", Promotion, PromotionSchema, is_removed=Promotion.deleted_at.is_not(None)
        ),
        SyncTable(
            "products",
            Product,
            ProductSchema,
            is_removed=Product.deleted_at.is_not(None) | ~Product.active,
            is_serialized_in_sql=True,
        ),
        SyncTable(
            "skus",
            Sku,
            SkuSchema,
            is_removed=Sku.deleted_at.is_not(None) | ~Sku.active,
            is_serialized_in_sql=True,
        ),
        SyncTable(
            "media",
            Media,
            MediaSchema,
            is_visible=Media.kind != MediaKind.DOCUMENT,
            is_serialized_in_sql=True,
        ),
        SyncTable(
            "documents", Document, DocumentSchema, is_removed=Document.deleted_at.is_not(None)
        ),
        SyncTable(
            "clients",
            Client,
            ClientSchema,
            is_visible=exists().where(
                ClientAssignment.client_id == Client.id, ClientAssignment.user_id == user.id
            ),
            is_removed=Client.owner_id != user.id,
        ),
        SyncTable(
            "quotations",
            Quotation,
            QuotationSchema,
            is_visible=true() if user.role == Role.ADMIN else Quotation.owner_id == user.id,
            load_options=[selectinload(Quotation.lines), selectinload(Quotation.owner)],
            max_rows=MAX_QUOTATION_ROWS,
            depends_on_role=True,
        ),
    ]


def build_field_expression(table: SyncTable, field_name: str) -> ColumnElement[Any]:
    if field_name == "image_urls":
        image_id = func.unnest(Product.image_ids)
        urls = select(func.concat(MEDIA_URL_PREFIX, image_id)).correlate(Product)
        return func.array(urls.scalar_subquery())
    column: ColumnElement[Any] = getattr(table.model, field_name)
    return cast(column, Text) if isinstance(column.type, Numeric) else column


def build_json_expression(table: SyncTable) -> ColumnElement[str]:
    """Returns the SQL expression for one row's JSON text, with the fields of table.schema."""
    fields = [
        build_field_expression(table, name).label(to_camel(name))
        for name in table.schema.model_fields
    ]
    row = select(*fields).correlate(table.model).subquery()
    return (
        select(cast(func.row_to_json(row.table_valued()), Text)).select_from(row).scalar_subquery()
    )
