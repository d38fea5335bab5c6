"""Checks of product drafts against the company's data. The query count is constant."""

from collections import Counter
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from samplecase.catalog.drafts import ProductDraft
from samplecase.catalog.models import Category, Product, Sku, Tag
from samplecase.database import CompanyRecord, db, matches_any
from samplecase.documents.models import Document
from samplecase.errors import DuplicateValueError, InvalidValueError, LimitExceededError
from samplecase.limits import MAX_PRODUCT_SKUS
from samplecase.media.models import Media, MediaKind


def validate_unique(values: Iterable[object], field: str) -> None:
    for value, count in Counter(values).items():
        if count > 1:
            raise DuplicateValueError(field=field, value=str(value))


def validate_ids(company_id: UUID, drafts: Sequence[ProductDraft]) -> None:
    """Refuses another company's product id and another product's SKU id."""
    validate_unique((draft.id for draft in drafts), "id")
    validate_unique((sku.id for draft in drafts for sku in draft.skus), "sku_id")

    foreign_product_query = select(Product.id).where(
        Product.company_id != company_id, matches_any(Product.id, (draft.id for draft in drafts))
    )
    if foreign_id := db.session.scalar(foreign_product_query):
        raise InvalidValueError(f"id={foreign_id} is not available", field="id")

    product_ids_by_sku = {sku.id: draft.id for draft in drafts for sku in draft.skus}
    sku_query = select(Sku.id, Sku.product_id).where(matches_any(Sku.id, product_ids_by_sku))
    for sku_id, product_id in db.session.execute(sku_query):
        if product_ids_by_sku[sku_id] != product_id:
            raise InvalidValueError(f"sku_id={sku_id} belongs to another product", field="sku_id")


def validate_codes(company_id: UUID, drafts: Sequence[ProductDraft]) -> None:
    """Refuses a product code or SKU code that would be in use twice after the save."""
    product_ids = {draft.id for draft in drafts}
    product_codes = [draft.code for draft in drafts]
    sku_codes = [sku.code for draft in drafts for sku in draft.skus]

    product_query = select(Product.id, Product.code).where(
        Product.company_id == company_id,
        Product.deleted_at.is_(None),
        matches_any(Product.code, product_codes),
    )
    sku_query = select(Sku.product_id, Sku.code).where(
        Sku.company_id == company_id, Sku.deleted_at.is_(None), matches_any(Sku.code, sku_codes)
    )
    for field, codes, query in (
        ("code", product_codes, product_query),
        ("sku_code", sku_codes, sku_query),
    ):
        rows = db.session.execute(query)
        other_codes = [code for product_id, code in rows if product_id not in product_ids]
        validate_unique(codes + other_codes, field)


def validate_references(company_id: UUID, drafts: Sequence[ProductDraft]) -> None:
    """Accepts a deleted tag, related product or attachment, which devices ignore."""

    def require_records(
        field: str, model: type[CompanyRecord], ids: set[UUID], *conditions: ColumnElement[bool]
    ) -> None:
        query = select(model.id).where(
            model.company_id == company_id, matches_any(model.id, ids), *conditions
        )
        if missing_ids := ids - set(db.session.scalars(query)):
            raise InvalidValueError(f"{field} has the unknown id {min(missing_ids)}", field=field)

    category_ids = {draft.category_id for draft in drafts if draft.category_id}
    image_ids = {image_id for draft in drafts for image_id in draft.image_ids}
    tag_ids = {tag_id for draft in drafts for tag_id in draft.tag_ids}
    document_ids = {document_id for draft in drafts for document_id in draft.attachment_ids}
    related_ids = {related_id for draft in drafts for related_id in draft.related_ids}

    require_records("category_id", Category, category_ids, Category.deleted_at.is_(None))
    require_records("image_ids", Media, image_ids, Media.kind == MediaKind.IMAGE)
    require_records("tag_ids", Tag, tag_ids)
    require_records("attachment_ids", Document, document_ids)
    require_records("related_ids", Product, related_ids - {draft.id for draft in drafts})


def validate_drafts(company_id: UUID, drafts: Sequence[ProductDraft]) -> None:
    if any(len(draft.skus) > MAX_PRODUCT_SKUS for draft in drafts):
        raise LimitExceededError("sku_count", limit=MAX_PRODUCT_SKUS)
    validate_ids(company_id, drafts)
    validate_codes(company_id, drafts)
    validate_references(company_id, drafts)
