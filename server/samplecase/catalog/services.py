"""Product writes. A product's derived fields are computed whenever its draft is encoded."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from samplecase.catalog.draft_rows import encode_drafts, read_drafts, upsert_changed_rows
from samplecase.catalog.drafts import ProductDraft
from samplecase.catalog.models import Product, Sku, Tag
from samplecase.catalog.validation import validate_drafts
from samplecase.database import db, matches_any, select_records
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup


def mark_deleted(
    model: type[Product] | type[Sku], company_id: UUID, condition: ColumnElement[bool]
) -> None:
    statement = update(model).where(
        model.company_id == company_id, model.deleted_at.is_(None), condition
    )
    db.session.execute(statement.values(deleted_at=func.now()))


def delete_absent_skus(company_id: UUID, drafts: Sequence[ProductDraft]) -> None:
    query = select(Sku.id).where(matches_any(Sku.product_id, (draft.id for draft in drafts)))
    absent_ids = set(db.session.scalars(query)) - {sku.id for draft in drafts for sku in draft.skus}
    mark_deleted(Sku, company_id, matches_any(Sku.id, absent_ids))


def load_tag_names(company_id: UUID) -> dict[UUID, str]:
    return {tag.id: tag.name for tag in db.session.scalars(select_records(Tag, company_id))}


def save_products(company_id: UUID, drafts: Sequence[ProductDraft]) -> None:
    """Creates or replaces products and their SKUs by id."""
    lock_sync_groups(company_id, SyncGroup.CATALOG)
    validate_drafts(company_id, drafts)
    delete_absent_skus(company_id, drafts)
    for rows in encode_drafts(company_id, drafts, load_tag_names(company_id)):
        upsert_changed_rows(rows)
    # The upserts bypass the session, whose loaded products and SKUs are now stale.
    db.session.expire_all()


def load_product_drafts(company_id: UUID, *conditions: ColumnElement[bool]) -> list[ProductDraft]:
    """Returns the products that match conditions. Lock the catalog first to save them again."""
    return list(read_drafts(select_records(Product, company_id).where(*conditions)))


def load_product_draft(product: Product) -> ProductDraft:
    [draft] = load_product_drafts(product.company_id, Product.id == product.id)
    return draft


def delete_products(product_ids: Iterable[UUID], *, company_id: UUID) -> None:
    lock_sync_groups(company_id, SyncGroup.CATALOG)
    ids = list(product_ids)
    mark_deleted(Product, company_id, matches_any(Product.id, ids))
    mark_deleted(Sku, company_id, matches_any(Sku.product_id, ids))
