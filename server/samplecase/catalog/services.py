"""Catalog writes. Every product change goes through save_products, which derives its fields."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from samplecase.catalog.draft_rows import read_drafts, write_drafts
from samplecase.catalog.drafts import ProductDraft
from samplecase.catalog.models import Category, Product, Sku, Tag
from samplecase.catalog.validation import validate_drafts
from samplecase.database import db, get_record, matches_any, select_records
from samplecase.errors import InvalidValueError
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup

DEFAULT_TAG_COLOR = "#64748B"


class CategoryCycleError(InvalidValueError):
    pass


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


def save_products(company_id: UUID, drafts: Sequence[ProductDraft]) -> None:
    """Creates or replaces products and their SKUs by id."""
    lock_sync_groups(company_id, SyncGroup.CATALOG)
    validate_drafts(company_id, drafts)
    tag_names = {tag.id: tag.name for tag in db.session.scalars(select_records(Tag, company_id))}

    delete_absent_skus(company_id, drafts)
    write_drafts(company_id, drafts, tag_names)
    # The upserts bypass the session, whose loaded products and SKUs are now stale.
    db.session.expire_all()


def load_product_drafts(company_id: UUID, *conditions: ColumnElement[bool]) -> list[ProductDraft]:
    """Returns the products that match conditions. Lock the catalog first to save them again."""
    return read_drafts(select_records(Product, company_id).where(*conditions))


def delete_products(product_ids: Iterable[UUID], *, company_id: UUID) -> None:
    lock_sync_groups(company_id, SyncGroup.CATALOG)
    ids = list(product_ids)
    mark_deleted(Product, company_id, matches_any(Product.id, ids))
    mark_deleted(Sku, company_id, matches_any(Sku.product_id, ids))


def create_category(company_id: UUID, *, name: str, parent_id: UUID | None = None) -> Category:
    """Adds a category after its siblings."""
    lock_sync_groups(company_id, SyncGroup.CATALOG)
    category = Category(company_id=company_id, name=name)
    set_category_parent(category, parent_id)
    db.session.add(category)
    db.session.flush()
    return category


def set_category_parent(category: Category, parent_id: UUID | None) -> None:
    """Moves category to the end of parent_id's children. The caller holds the catalog lock."""
    ancestor_id = parent_id
    while ancestor_id is not None:
        if ancestor_id == category.id:
            raise CategoryCycleError(
                f"parent_id={parent_id} is category_id={category.id} or its descendant",
                field="parent_id",
            )
        ancestor_id = get_record(Category, ancestor_id, company_id=category.company_id).parent_id

    next_sort_query = select(func.coalesce(func.max(Category.sort) + 1, 0)).where(
        Category.company_id == category.company_id, Category.parent_id == parent_id
    )
    category.sort = db.session.scalars(next_sort_query).one()
    category.parent_id = parent_id


def create_tag(company_id: UUID, *, name: str, color: str = DEFAULT_TAG_COLOR) -> Tag:
    lock_sync_groups(company_id, SyncGroup.CATALOG)
    tag = Tag(company_id=company_id, name=name, color=color)
    db.session.add(tag)
    db.session.flush()
    return tag


def refresh_tagged_products(tag: Tag) -> None:
    """Updates the products of a tag that was renamed or deleted in this transaction."""
    drafts = load_product_drafts(tag.company_id, Product.tag_ids.contains([tag.id]))
    if tag.deleted_at:
        for draft in drafts:
            draft.tag_ids = [tag_id for tag_id in draft.tag_ids if tag_id != tag.id]
    save_products(tag.company_id, drafts)
