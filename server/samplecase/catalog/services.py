"""Catalog writes. Every product change goes through save_products, which derives its fields."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from samplecase.catalog.derived_fields import derive_product_fields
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


def upsert_changed_rows(model: type[Product] | type[Sku], rows: list[dict[str, Any]]) -> None:
    """Leaves an identical row untouched, so that devices do not pull it again."""
    if not rows:
        return
    statement = insert(model)
    new_values = {name: statement.excluded[name] for name in rows[0] if name != "id"}
    stored_values = [getattr(model, name) for name in new_values]
    is_changed = tuple_(*stored_values).is_distinct_from(tuple_(*new_values.values()))
    db.session.connection().execute(
        statement.on_conflict_do_update(index_elements=["id"], set_=new_values, where=is_changed),
        rows,
    )


def build_product_row(
    company_id: UUID, draft: ProductDraft, tag_names: Mapping[UUID, str]
) -> dict[str, Any]:
    columns = {name: value for name, value in draft if name != "skus"}
    return {
        **columns,
        **derive_product_fields(draft, tag_names),
        "company_id": company_id,
        "deleted_at": None,
    }


def build_sku_rows(company_id: UUID, draft: ProductDraft) -> list[dict[str, Any]]:
    shared_columns = {
        "company_id": company_id,
        "product_id": draft.id,
        "active": draft.active,
        "deleted_at": None,
    }
    return [{**dict(sku), **shared_columns, "sort": index} for index, sku in enumerate(draft.skus)]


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
    """Creates or replaces products and their SKUs by id, with a constant number of statements."""
    lock_sync_groups(company_id, SyncGroup.CATALOG)
    validate_drafts(company_id, drafts)
    tag_names = {tag.id: tag.name for tag in db.session.scalars(select_records(Tag, company_id))}

    delete_absent_skus(company_id, drafts)
    upsert_changed_rows(
        Product, [build_product_row(company_id, draft, tag_names) for draft in drafts]
    )
    upsert_changed_rows(Sku, [row for draft in drafts for row in build_sku_rows(company_id, draft)])
    # The upserts bypass the session, whose loaded products and SKUs are now stale.
    db.session.expire_all()


def load_product_drafts(company_id: UUID, *conditions: ColumnElement[bool]) -> list[ProductDraft]:
    """Returns the products that match conditions. Lock the catalog first to save them again."""
    query = (
        select_records(Product, company_id).where(*conditions).options(selectinload(Product.skus))
    )
    return [ProductDraft.model_validate(product) for product in db.session.scalars(query)]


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
