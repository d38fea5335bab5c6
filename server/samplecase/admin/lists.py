"""Paging, filter links and row selection of list pages."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import ceil
from typing import Generic
from urllib.parse import urlencode
from uuid import UUID

from flask import request, url_for
from sqlalchemy import ColumnElement, Select, and_, true

from samplecase.database import CompanyRecord, RecordT, db, matches_any
from samplecase.queries import count_rows

PAGE_SIZE = 50


@dataclass(frozen=True)
class Page(Generic[RecordT]):
    rows: Sequence[RecordT]
    number: int
    page_count: int
    total_row_count: int

    @property
    def offset(self) -> int:
        return (self.number - 1) * PAGE_SIZE


def load_page(query: Select[RecordT], total_row_count: int | None = None) -> Page[RecordT]:
    """Returns the page that ?page= names, or the nearest one. query needs a total order."""
    if total_row_count is None:
        total_row_count = count_rows(query)
    page_count = max(ceil(total_row_count / PAGE_SIZE), 1)
    number = min(max(request.args.get("page", 1, type=int), 1), page_count)
    rows = db.session.scalars(query.limit(PAGE_SIZE).offset((number - 1) * PAGE_SIZE)).all()
    return Page(rows, number, page_count, total_row_count)


def build_list_url(endpoint: str | None = None, **changes: object) -> str:
    """Returns the URL of endpoint, by default this page, with the current filters and changes."""
    parameters = {**request.args.to_dict(), "page": None, **changes}
    query_string = urlencode({name: value for name, value in parameters.items() if value})
    path = url_for(endpoint) if endpoint else request.path
    return f"{path}?{query_string}".removesuffix("?")


def build_selection_condition(
    model: type[CompanyRecord], filter_conditions: Sequence[ColumnElement[bool]] = ()
) -> ColumnElement[bool]:
    """Matches the rows of an action: each ?id=, or with ?all= every row of the filtered list."""
    if "all" in request.args:
        return and_(true(), *filter_conditions)
    return matches_any(model.id, request.args.getlist("id", type=UUID))
