from datetime import UTC, datetime
from uuid import UUID

from samplecase.catalog.models import Product, Tag
from samplecase.catalog.services import load_product_drafts, save_products
from samplecase.database import db
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup

DEFAULT_TAG_COLOR = "#64748B"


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


def update_tag(tag: Tag, *, name: str, color: str) -> None:
    lock_sync_groups(tag.company_id, SyncGroup.CATALOG)
    tag.color = color
    if tag.name != name:
        tag.name = name
        refresh_tagged_products(tag)


def delete_tag(tag: Tag) -> None:
    lock_sync_groups(tag.company_id, SyncGroup.CATALOG)
    tag.deleted_at = datetime.now(UTC)
    refresh_tagged_products(tag)
