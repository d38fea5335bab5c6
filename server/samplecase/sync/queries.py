"""Reads the changes after a device's cursors.

Building these statements costs more than running them, so each is built once, with parameters.
"""

from collections.abc import Mapping
from datetime import UTC, datetime
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Integer, Select, bindparam, func, literal_column, select, tuple_
from sqlalchemy.dialects.postgresql import aggregate_order_by

from samplecase.accounts.models import Company, User
from samplecase.accounts.schemas import Role
from samplecase.database import SyncedRecord, db
from samplecase.sync.cursor import Cursor
from samplecase.sync.row_json import build_row_json
from samplecase.sync.tables import SyncTable, list_sync_tables


class ChangePage(NamedTuple):
    # The rows' JSON objects, separated by commas.
    rows_json: str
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


@cache
def build_page_query(table: SyncTable) -> Select[*tuple[Any, ...]]:
    """Returns one row with the fields of ChangePage, or no row when nothing has changed."""
    changes = select_changes(
        table,
        table.model.id,
        table.model.updated_at,
        table.is_removed.label("is_removed"),
        build_row_json(table.model, table.schema).label("row_json"),
    ).limit(bindparam("row_limit", type_=Integer))
    row_id, updated_at, is_removed, row_json = changes.subquery().c
    return select(
        func.coalesce(func.string_agg(row_json, ",").filter(~is_removed), ""),
        func.coalesce(func.array_agg(row_id).filter(is_removed), []),
        func.count(),
        func.max(updated_at),
        func.array_agg(aggregate_order_by(row_id, updated_at.desc(), row_id.desc()))[1],
    ).having(func.count() > 0)


def count_changes(user: User, cursors: Mapping[str, Cursor], limit: int | None) -> dict[str, int]:
    """Returns the number of changes by table name. Each count stops at limit."""
    parameters = build_parameters(user, cursors)
    return db.session.execute(build_count_query(user.role, limit), parameters).one()._asdict()


def read_page(
    table: SyncTable, user: User, cursors: Mapping[str, Cursor], limit: int
) -> ChangePage | None:
    """Returns None when the table has no change."""
    parameters = {**build_parameters(user, cursors), "row_limit": limit}
    if table.is_serialized_in_sql:
        row = db.session.execute(build_page_query(table), parameters).one_or_none()
        return ChangePage(*row) if row else None

    query = select_changes(table, table.model, table.is_removed).limit(limit)
    changes = db.session.execute(query, parameters).all()
    if not changes:
        return None
    rows = (table.schema.model_validate(record) for record, is_removed in changes if not is_removed)
    last_record, _ = changes[-1]
    return ChangePage(
        rows_json=",".join(row.model_dump_json() for row in rows),
        removed_ids=[record.id for record, is_removed in changes if is_removed],
        change_count=len(changes),
        last_updated_at=last_record.updated_at,
        last_id=last_record.id,
    )
