from uuid import UUID

from samplecase.accounts.schemas import CompanySchema, UserSchema
from samplecase.catalog.schemas import (
    CategorySchema,
    ProductSchema,
    PromotionSchema,
    SkuSchema,
    TagSchema,
)
from samplecase.clients.schemas import ClientSchema
from samplecase.documents.schemas import DocumentSchema
from samplecase.media.schemas import MediaSchema
from samplecase.quotations.schemas import QuotationSchema
from samplecase.schemas import Schema


class SyncQuery(Schema):
    since: str = "{}"
    """A JSON object of table name to cursor. An absent or null cursor starts from the beginning."""
    include_counts: bool = True
    """Counting reads every remaining row, so request it for the first page of a pull only."""


class TablePage(Schema):
    removed_ids: list[UUID]
    cursor: str | None
    """Opaque. The table's value in the next request's since; null until it has had a row."""
    has_more: bool
    remaining_count: int | None
    """The number of rows and removals after this page; null without includeCounts."""


class CompanyPage(TablePage):
    rows: list[CompanySchema]


class CategoryPage(TablePage):
    rows: list[CategorySchema]


class TagPage(TablePage):
    rows: list[TagSchema]


class ProductPage(TablePage):
    rows: list[ProductSchema]


class SkuPage(TablePage):
    rows: list[SkuSchema]


class PromotionPage(TablePage):
    rows: list[PromotionSchema]


class DocumentPage(TablePage):
    rows: list[DocumentSchema]


class MediaPage(TablePage):
    rows: list[MediaSchema]


class ClientPage(TablePage):
    rows: list[ClientSchema]


class QuotationPage(TablePage):
    rows: list[QuotationSchema]


class SyncTables(Schema):
    company: CompanyPage
    categories: CategoryPage
    tags: TagPage
    promotions: PromotionPage
    products: ProductPage
    skus: SkuPage
    media: MediaPage
    documents: DocumentPage
    clients: ClientPage
    quotations: QuotationPage


class SyncResponse(Schema):
    user: UserSchema
    tables: SyncTables
