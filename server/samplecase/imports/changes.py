"""The records that an import creates or changes, apart from its photos."""

from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import text

from samplecase.accounts.models import Company
from samplecase.catalog.drafts import ProductDraft
from samplecase.catalog.models import Category, Tag
from samplecase.catalog.services import save_products
from samplecase.catalog.tags import DEFAULT_TAG_COLOR
from samplecase.database import db

MIN_ANALYZED_PRODUCT_COUNT = 1000
# Analyzing every column takes eight times as long, and is left to autovacuum.
PAGED_COLUMNS = "(company_id, updated_at, id, deleted_at, active)"


@dataclass(frozen=True)
class NewCategory:
    id: UUID
    parent_id: UUID | None
    name: str
    sort: int


@dataclass(frozen=True)
class CatalogChanges:
    # New and changed products only.
    drafts: list[ProductDraft]
    # A parent precedes its children.
    new_categories: list[NewCategory]
    new_tag_names: dict[UUID, str]
    new_currencies: list[str]


def write_changes(company: Company, changes: CatalogChanges) -> None:
    """The caller holds the catalog's lock, and has compared changes with the current catalog."""
    db.session.add_all(
        Category(company_id=company.id, **asdict(category)) for category in changes.new_categories
    )
    db.session.add_all(
        Tag(id=tag_id, company_id=company.id, name=name, color=DEFAULT_TAG_COLOR)
        for tag_id, name in changes.new_tag_names.items()
    )
    if changes.new_currencies:
        company.currencies = [*company.currencies, *changes.new_currencies]
    db.session.flush()
    save_products(company.id, changes.drafts)
    # With stale statistics, paging the new rows to devices is several times slower.
    if len(changes.drafts) >= MIN_ANALYZED_PRODUCT_COUNT:
        db.session.execute(
            text(f"ANALYZE (SKIP_LOCKED) products {PAGED_COLUMNS}, skus {PAGED_COLUMNS}")
        )
