"""Paging, filter links and row selection of list pages."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import ceil
from typing import Generic, TypeVar
from urllib.parse import urlencode
from uuid import UUID

from flask import request
from sqlalchemy import ColumnElement, Select, func

from samplecase.admin.forms.base import FilterForm
from samplecase.database import CompanyRecord, RecordT, db, matches_any

PAGE_SIZE = 50
OFFSETS_BY_DIRECTION = {"up": -1, "down": 1}

RowT = TypeVar("RowT")


@dataclass(frozen=True)
class Page(Generic[RowT]):
    rows: Sequence[RowT]
    number: int
    page_count: int
    total_row_count: int
    subset_counts: dict[str, int]

    @property
    def has_no_records(self) -> bool:
        """True when nothing was created yet, as opposed to nothing matching the filters."""
        return not request.args and not any(self.subset_counts.values())

    @property
    def offset(self) -> int:
        return (self.number - 1) * PAGE_SIZE


def count_subsets(query: Select[RecordT], filters: FilterForm) -> dict[str, int]:
    subsets = filters.build_subsets()
    counts = [func.count().filter(condition) for condition in subsets.values()]
    count_query = query.with_only_columns(*counts, maintain_column_froms=True).order_by(None)
    row = db.session.execute(count_query.where(*filters.build_conditions())).one()
    return dict(zip(subsets, row, strict=True))


def locate_page(total_row_count: int) -> tuple[int, int]:
    """Returns the number of the page that ?page= names, or the nearest one, and the page count."""
    page_count = max(ceil(total_row_count / PAGE_SIZE), 1)
    return min(max(request.args.get("page", 1, type=int), 1), page_count), page_count


def slice_page(rows: Sequence[RowT]) -> Page[RowT]:
    number, page_count = locate_page(len(rows))
    page_rows = rows[(number - 1) * PAGE_SIZE : number * PAGE_SIZE]
    return Page(page_rows, number, page_count, len(rows), subset_counts={})


def load_page(query: Select[RecordT], filters: FilterForm | None = None) -> Page[RecordT]:
    """query needs a total order."""
    filters = filters or FilterForm()
    subset_counts = count_subsets(query, filters)
    total_row_count = subset_counts[filters.subset_key]
    number, page_count = locate_page(total_row_count)
    if total_row_count == 0:
        return Page([], number, page_count, total_row_count, subset_counts)
    # Sorting only the ids keeps a late page from sorting all the wide rows before it.
    id_column = query.selected_columns.id
    id_query = query.with_only_columns(id_column).where(filters.build_list_condition())
    ids = db.session.scalars(id_query.limit(PAGE_SIZE).offset((number - 1) * PAGE_SIZE)).all()
    rows = db.session.scalars(query.where(id_column.in_(ids)))
    return Page(rows.all(), number, page_count, total_row_count, subset_counts)


def build_list_url(path: str | None = None, **changes: object) -> str:
    """Returns path, by default this page's, with the current filters and changes."""
    parameters = {**request.args.to_dict(), "page": None, **changes}
    query_string = urlencode({name: value for name, value in parameters.items() if value})
    return f"{path or request.path}?{query_string}".removesuffix("?")


def build_selection_condition(
    model: type[CompanyRecord], filters: FilterForm
) -> ColumnElement[bool]:
    """Matches the rows of an action: each ?id=, or with ?all= every row of the filtered list."""
    if "all" in request.args:
        return filters.build_list_condition()
    return matches_any(model.id, request.args.getlist("id", type=UUID))
