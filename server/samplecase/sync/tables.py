"""For each synced table: the rows that a user may pull."""

from dataclasses import dataclass
from functools import cache

from sqlalchemy import ColumnElement, Uuid, bindparam, exists, false, func, literal_column, true

from samplecase.accounts.models import Company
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
from samplecase.media.models import Media, MediaKind
from samplecase.media.schemas import MediaSchema
from samplecase.quotations.models import Quotation
from samplecase.quotations.schemas import QuotationSchema
from samplecase.schemas import Schema

MAX_RESPONSE_ROWS = 2_000
# About the size of 2,000 products. A response exceeds it by its last row, and by the columns that
# SyncTable.variable_size leaves out.
TARGET_RESPONSE_BYTES = 2_000_000
# About this many quotations of ten lines fill a page, so sizing more of them is wasted work.
MAX_QUOTATION_ROWS = 500
UUID_JSON_BYTES = 39

COMPANY_ID = bindparam("company_id", type_=Uuid)
USER_ID = bindparam("user_id", type_=Uuid)


@dataclass(frozen=True, eq=False)
class SyncTable:
    name: str
    model: type[SyncedRecord] | type[Company]
    schema: type[Schema]
    # Selects, among the company's rows, those that the user receives as a row or a removal.
    is_visible: ColumnElement[bool] = true()  # noqa: RUF009
    is_removed: ColumnElement[bool] = false()  # noqa: RUF009
    # False for a small table whose schema reads properties of the model; see row_json.py.
    is_serialized_in_sql: bool = True
    max_rows: int = MAX_RESPONSE_ROWS
    # Estimates the bytes of a row's columns that can be long.
    variable_size: ColumnElement[int] | None = None
    # A cursor that was issued for another role is discarded, so the table is sent again.
    depends_on_role: bool = False


@cache
def list_sync_tables(role: Role) -> list[SyncTable]:
    """Returns the tables in the order in which they fill a response."""
    return [
        SyncTable("company", Company, CompanySchema, is_serialized_in_sql=False),
        SyncTable(
            "categories", Category, CategorySchema, is_removed=Category.deleted_at.is_not(None)
        ),
        SyncTable("tags", Tag, TagSchema, is_removed=Tag.deleted_at.is_not(None)),
        SyncTable(
            "promotions",
            Promotion,
            PromotionSchema,
            is_removed=Promotion.deleted_at.is_not(None),
            variable_size=func.cardinality(Promotion.product_ids) * UUID_JSON_BYTES,
        ),
        SyncTable(
            "products",
            Product,
            ProductSchema,
            is_removed=Product.deleted_at.is_not(None) | ~Product.active,
            variable_size=(
                func.octet_length(Product.description) + func.octet_length(Product.search_text)
            ),
        ),
        SyncTable("skus", Sku, SkuSchema, is_removed=Sku.deleted_at.is_not(None) | ~Sku.active),
        SyncTable(
            "media",
            Media,
            MediaSchema,
            # With a parameter here, PostgreSQL would plan the statements again for each request.
            is_visible=Media.kind != literal_column(f"'{MediaKind.DOCUMENT}'"),
        ),
        SyncTable(
            "documents",
            Document,
            DocumentSchema,
            is_removed=Document.deleted_at.is_not(None),
            is_serialized_in_sql=False,
        ),
        SyncTable(
            "clients",
            Client,
            ClientSchema,
            is_visible=exists().where(
                ClientAssignment.client_id == Client.id, ClientAssignment.user_id == USER_ID
            ),
            is_removed=Client.owner_id != USER_ID,
            variable_size=func.pg_column_size(Client.notes) + func.pg_column_size(Client.custom),
        ),
        SyncTable(
            "quotations",
            Quotation,
            QuotationSchema,
            is_visible=true() if role == Role.ADMIN else Quotation.owner_id == USER_ID,
            max_rows=MAX_QUOTATION_ROWS,
            variable_size=(
                func.pg_column_size(Quotation.lines_json)
                + func.octet_length(Quotation.notes)
                + func.octet_length(Quotation.terms)
            ),
            depends_on_role=True,
        ),
    ]
