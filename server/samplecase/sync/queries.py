"""Reads the changes after a device's cursors.

Building these statements costs more than running them, so each is built once, with parameters.
"""

from collections.abc import Mapping
from datetime import UTC, datetime
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    bindparam,
    func,
    literal_column,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from samplecase.accounts.models import Company, User
from samplecase.accounts.schemas import Role
from samplecase.database import SyncedRecord, db
from samplecase.json_column import RawJson
from samplecase.sync.cursor import Cursor
from samplecase.sync.row_json import select_fields
from samplecase.sync.tables import SyncTable, list_sync_tables


class ChangePage(NamedTuple):
    rows_json: bytes
    removed_ids: list[UUID]
    change_count: int
    last_updated_at: datetime
    last_id: UUID


def build_parameters(user: User, cursors: Mapping[str, Cursor]) -> dict[str, object]:
    parameters: dict[str, object] = {"company_id": user.company_id, "user_id": user.id}
    initial_cursor = Cursor(datetime.fromtimestamp(0, UTC), UUID(int=0), user.role)
    for table in list_sync_tables(user.role):
        cursor = cursors.get(table.name, initial_cursor)
        parameters[f"{table.name}_after_time"] = cursor.updated_at
        parameters[f"{table.name}_after_id"] = cursor.id
    return parameters


def select_changes(table: SyncTable, *columns: Any) -> Select[*tuple[Any, ...]]:
    model = table.model
    company_column = model.company_id if issubclass(model, SyncedRecord) else Company.id
    cursor = tuple_(bindparam(f"{table.name}_after_time"), bindparam(f"{table.name}_after_id"))
    return (
        select(*columns)
        .where(company_column == bindparam("company_id"), table.is_visible)
        .where(tuple_(model.updated_at, model.id) > cursor)
        .order_by(model.updated_at, model.id)
    )


@cache
def build_count_query(role: Role, limit: int | None) -> Select[*tuple[Any, ...]]:
    # With a bound limit, PostgreSQL would plan the ten subqueries again for each request.
    limit_clause = None if limit is None else literal_column(str(limit), Integer)
    return select(
        *(
            select(func.count())
            .select_from(select_changes(table, table.model.id).limit(limit_clause).subquery())
            .label(table.name)
            for table in list_sync_tables(role)
        )
    )


def build_page_limit(table: SyncTable) -> ColumnElement[int]:
    """Returns the number of changes, up to row_limit, that start within byte_limit."""
    row_limit = bindparam("row_limit", type_=Integer)
    if table.variable_size is None:
        return row_limit
    preceding_size = func.sum(table.variable_size).over(
        order_by=(table.model.updated_at, table.model.id), rows=(None, -1)
    )
    offsets = select_changes(table, func.coalesce(preceding_size, 0)).limit(row_limit)
    [byte_offset] = offsets.subquery().c
    return select(func.count()).where(byte_offset < bindparam("byte_limit")).scalar_subquery()


@cache
def build_page_query(table: SyncTable) -> Select[*tuple[Any, ...]]:
    """Returns one row with the fields of ChangePage, or no row when nothing has changed."""
    model = table.model
    fields = select_fields(model, table.schema).lateral()
    changes = (
        select_changes(
            table,
            model.id,
            model.updated_at,
            table.is_removed.label("is_removed"),
            fields.table_valued().label("fields"),
        )
        .join_from(model, fields, true())
        .limit(build_page_limit(table))
    )
    row_id, updated_at, is_removed, row = changes.subquery().c
    return select(
        func.coalesce(
            func.json_agg(row).filter(~is_removed), func.json_build_array(), type_=RawJson
        ),
        func.coalesce(func.array_agg(row_id).filter(is_removed), []),
        func.count(),
        func.max(updated_at),
        func.array_agg(aggregate_order_by(row_id, updated_at, row_id))[func.count()],
    ).having(func.count() > 0)


def count_changes(user: User, cursors: Mapping[str, Cursor], limit: int | None) -> dict[str, int]:
    """Returns the number of changes by table name. Each count stops at limit."""
    parameters = build_parameters(user, cursors)
    return db.session.execute(build_count_query(user.role, limit), parameters).one()._asdict()


def read_page(
    table: SyncTable, user: User, cursors: Mapping[str, Cursor], *, row_limit: int, byte_limit: int
) -> ChangePage | None:
    """Returns None when the table has no change."""
    parameters = {
        **build_parameters(user, cursors),
        "row_limit": row_limit,
        "byte_limit": byte_limit,
    }
    if table.is_serialized_in_sql:
        row = db.session.execute(build_page_query(table), parameters).one_or_none()
        return ChangePage(*row) if row else None

    query = select_changes(table, table.model, table.is_removed).limit(build_page_limit(table))
    changes = db.session.execute(query, parameters).all()
    if not changes:
        return None
    rows = [table.schema.model_validate(record) for record, is_removed in changes if not is_removed]
    last_record, _ = changes[-1]
    return ChangePage(
        rows_json=to_json(rows),
        removed_ids=[record.id for record, is_removed in changes if is_removed],
        change_count=len(changes),
        last_updated_at=last_record.updated_at,
        last_id=last_record.id,
    )
