"""Builds a page of changes. Rows stay JSON text from the database to the response."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, tuple_

from samplecase.accounts.models import Company, User
from samplecase.accounts.schemas import UserSchema
from samplecase.database import SyncedRecord, db
from samplecase.sync.cursor import Cursor, format_cursor
from samplecase.sync.schemas import TablePage
from samplecase.sync.tables import (
    MAX_RESPONSE_ROWS,
    SyncTable,
    build_json_expression,
    list_sync_tables,
)


class Change(NamedTuple):
    id: UUID
    updated_at: datetime
    is_removed: bool
    row_json: str


@dataclass(frozen=True)
class ChangePage:
    changes: list[Change]
    cursor: Cursor | None
    remaining_count: int


def build_change_filter(table: SyncTable, user: User, cursor: Cursor | None) -> ColumnElement[bool]:
    model = table.model
    company_column = model.company_id if issubclass(model, SyncedRecord) else Company.id
    conditions = [company_column == user.company_id, table.is_visible]
    if cursor:
        conditions.append(tuple_(model.updated_at, model.id) > (cursor.updated_at, cursor.id))
    return and_(*conditions)


def list_changes(table: SyncTable, user: User, cursor: Cursor | None, limit: int) -> list[Change]:
    model = table.model
    query = (
        select(model.id, model.updated_at, table.is_removed)
        .where(build_change_filter(table, user, cursor))
        .order_by(model.updated_at, model.id)
        .limit(limit)
    )
    if table.is_serialized_in_sql:
        json_query = query.add_columns(build_json_expression(table))
        return [Change(*row) for row in db.session.execute(json_query)]

    record_query = query.add_columns(model).options(*table.load_options)
    return [
        Change(
            row_id, updated_at, is_removed, table.schema.model_validate(record).model_dump_json()
        )
        for row_id, updated_at, is_removed, record in db.session.execute(record_query)
    ]


def read_page(table: SyncTable, user: User, cursor: Cursor | None, limit: int) -> ChangePage:
    if cursor and table.depends_on_role and cursor.role != user.role:
        cursor = None
    changes = list_changes(table, user, cursor, limit) if limit > 0 else []
    if changes:
        cursor = Cursor(changes[-1].updated_at, changes[-1].id, user.role)
    if len(changes) < limit:
        return ChangePage(changes, cursor, remaining_count=0)

    count_query = (
        select(func.count())
        .select_from(table.model)
        .where(build_change_filter(table, user, cursor))
    )
    return ChangePage(changes, cursor, remaining_count=db.session.scalars(count_query).one())


def join_json_object(members: Mapping[str, str]) -> str:
    """Returns a JSON object from member values that are already JSON text."""
    return "{" + ",".join(f'"{name}":{value}' for name, value in members.items()) + "}"


def serialize_page(page: ChangePage) -> str:
    summary = TablePage(
        removed_ids=[change.id for change in page.changes if change.is_removed],
        cursor=format_cursor(page.cursor) if page.cursor else None,
        has_more=page.remaining_count > 0,
        remaining_count=page.remaining_count,
    )
    members = {name: json.dumps(value) for name, value in summary.model_dump(mode="json").items()}
    rows = ",".join(change.row_json for change in page.changes if not change.is_removed)
    return join_json_object({**members, "rows": f"[{rows}]"})


def pull_changes(
    user: User, cursors: Mapping[str, Cursor], *, max_rows: int = MAX_RESPONSE_ROWS
) -> str:
    """Returns a SyncResponse as JSON text, with at most max_rows changes over all its tables."""
    pages: dict[str, ChangePage] = {}
    available_rows = max_rows
    for table in list_sync_tables(user):
        page = read_page(table, user, cursors.get(table.name), min(available_rows, table.max_rows))
        pages[table.name] = page
        available_rows -= len(page.changes)

    if all(page.remaining_count == 0 for page in pages.values()):
        user.last_sync_at = datetime.now(UTC)
    tables_json = join_json_object({name: serialize_page(page) for name, page in pages.items()})
    user_json = UserSchema.model_validate(user).model_dump_json()
    return join_json_object({"user": user_json, "tables": tables_json})
