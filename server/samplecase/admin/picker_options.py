"""The records that a search picker offers. Each source finds options by search text or by id."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from babel.core import get_global
from babel.numbers import get_currency_name, get_territory_currencies
from flask_babel import get_locale
from sqlalchemy import ColumnElement

from samplecase.accounts.models import Company
from samplecase.catalog.categories import load_category_tree
from samplecase.catalog.models import Product, Tag
from samplecase.database import db, find_missing_ids, matches_any, select_records
from samplecase.documents.models import Document
from samplecase.queries import contains_terms
from samplecase.search_text import matches_terms

MAJOR_CURRENCIES = ("USD", "EUR", "CNY", "GBP", "JPY", "HKD")


@dataclass(frozen=True)
class PickerOption:
    # A record's id, or a currency code.
    id: UUID | str
    label: str
    detail: str = ""
    # None for a kind of record that never has an image.
    image_ids: Sequence[UUID] | None = None
    color: str | None = None


class OptionSource(Protocol):
    def search_options(
        self, company_id: UUID, search: str, limit: int | None
    ) -> list[PickerOption]: ...

    def load_options(self, company_id: UUID, ids: Iterable[UUID]) -> list[PickerOption]: ...

    def find_missing_ids(self, company_id: UUID, ids: Iterable[UUID]) -> set[UUID]: ...


class ProductSource:
    def search_options(
        self, company_id: UUID, search: str, limit: int | None
    ) -> list[PickerOption]:
        return self.query_options(company_id, contains_terms(Product.search_text, search), limit)

    def load_options(self, company_id: UUID, ids: Iterable[UUID]) -> list[PickerOption]:
        return self.query_options(company_id, matches_any(Product.id, ids), limit=None)

    def find_missing_ids(self, company_id: UUID, ids: Iterable[UUID]) -> set[UUID]:
        return find_missing_ids(Product, ids, company_id=company_id)

    def query_options(
        self, company_id: UUID, condition: ColumnElement[bool], limit: int | None
    ) -> list[PickerOption]:
        query = (
            select_records(Product, company_id)
            .with_only_columns(Product.id, Product.name, Product.code, Product.image_ids)
            .where(condition)
            .order_by(Product.sort_name)
            .limit(limit)
        )
        return [PickerOption(*row) for row in db.session.execute(query)]


@dataclass(frozen=True)
class InMemorySource:
    """A source that is small enough to load whole."""

    list_options: Callable[[UUID], list[PickerOption]]

    def search_options(
        self, company_id: UUID, search: str, limit: int | None
    ) -> list[PickerOption]:
        return [
            option
            for option in self.list_options(company_id)
            if matches_terms([option.label, option.detail], search)
        ][:limit]

    def load_options(self, company_id: UUID, ids: Iterable[UUID]) -> list[PickerOption]:
        selected_ids = set(ids)
        return [option for option in self.list_options(company_id) if option.id in selected_ids]

    def find_missing_ids(self, company_id: UUID, ids: Iterable[UUID]) -> set[UUID]:
        return set(ids).difference(option.id for option in self.list_options(company_id))


def list_category_options(company_id: UUID) -> list[PickerOption]:
    return [
        PickerOption(node.category.id, node.category.name, " / ".join(node.ancestor_names))
        for node in load_category_tree(company_id)
    ]


def list_tag_options(company_id: UUID) -> list[PickerOption]:
    tags = db.session.scalars(select_records(Tag, company_id).order_by(Tag.name))
    return [PickerOption(tag.id, tag.name, color=tag.color) for tag in tags]


def list_document_options(company_id: UUID) -> list[PickerOption]:
    documents = db.session.scalars(select_records(Document, company_id).order_by(Document.title))
    return [PickerOption(document.id, document.title, document.folder) for document in documents]


def list_currency_options(company_id: UUID) -> list[PickerOption]:
    """Returns the company's currencies, the most traded ones, then all other legal tender."""
    territories = get_global("territory_currencies")
    current_codes = sorted(code for name in territories for code in get_territory_currencies(name))
    codes = [*db.session.get_one(Company, company_id).currencies, *MAJOR_CURRENCIES, *current_codes]
    return [
        PickerOption(code, code, get_currency_name(code, locale=get_locale()))
        for code in dict.fromkeys(codes)
    ]


OPTION_SOURCES: dict[str, OptionSource] = {
    "categories": InMemorySource(list_category_options),
    "currencies": InMemorySource(list_currency_options),
    "documents": InMemorySource(list_document_options),
    "products": ProductSource(),
    "tags": InMemorySource(list_tag_options),
}
