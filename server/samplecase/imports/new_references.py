"""The categories, tags and currencies that an import adds for its products."""

from dataclasses import asdict, dataclass
from uuid import UUID

from samplecase.accounts.models import Company
from samplecase.catalog.models import Category, Tag
from samplecase.catalog.tags import DEFAULT_TAG_COLOR
from samplecase.database import db


@dataclass(frozen=True)
class NewCategory:
    id: UUID
    parent_id: UUID | None
    name: str
    sort: int


@dataclass(frozen=True)
class NewReferences:
    # A parent precedes its children.
    categories: list[NewCategory]
    tag_names: dict[UUID, str]
    currencies: list[str]


def save_references(company: Company, references: NewReferences) -> None:
    db.session.add_all(
        Category(company_id=company.id, **asdict(category)) for category in references.categories
    )
    db.session.add_all(
        Tag(id=tag_id, company_id=company.id, name=name, color=DEFAULT_TAG_COLOR)
        for tag_id, name in references.tag_names.items()
    )
    if references.currencies:
        company.currencies = [*company.currencies, *references.currencies]
    db.session.flush()
