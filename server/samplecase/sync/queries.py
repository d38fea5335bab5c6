"""Reads the changes after a device's cursors.

Building these statements costs more than running them, so each is built once, with parameters.
"""

from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Integer,
    Select,
    bindparam,
    func,
    literal_column,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from samplecase.accounts.models import Company, User
from samplecase.accounts.schemas import Role
from samplecase.database import SyncedRecord, db
from samplecase.json_column import RawJson
from samplecase.sync.cursor import ChangeKey
from samplecase.sync.row_json import select_fields
from samplecase.sync.tables import COMPANY_ID, SyncTable, list_sync_tables

AnySelect = Select[*tuple[Any, ...]]


class ChangePage(NamedTuple):
    rows_json: bytes
    removed_ids: list[UUID]
    change_count: int
    last_key: ChangeKey


def select_visible_rows(table: SyncTable, *columns: Any) -> AnySelect:
    model = table.model
    company_column = model.company_id if issubclass(model, SyncedRecord) else Company.id
    return select(*columns).where(company_column == COMPANY_ID, table.is_visible)


def select_changes(table: SyncTable, *columns: Any) -> AnySelect:
    key_columns = (table.model.updated_at, table.model.id)
    is_newer = tuple_(*key_columns) > tuple_(bindparam("after_time"), bindparam("after_id"))
    return select_visible_rows(table, *columns).where(is_newer).order_by(*key_columns)


def build_parameters(user: User, after_key: ChangeKey) -> dict[str, object]:
    return {
        "company_id": user.company_id,
        "user_id": user.id,
        "after_time": after_key.updated_at,
        "after_id": after_key.id,
    }


@cache
def build_latest_key_query(role: Role) -> CompoundSelect[*tuple[Any, ...]]:
    # Constants instead of parameters let PostgreSQL plan this statement once.
    return union_all(
        *(
            select_visible_rows(table, literal_column(f"'{table.name}'"))
            .add_columns(table.model.updated_at, table.model.id)
            .order_by(table.model.updated_at.desc(), table.model.id.desc())
            .limit(literal_column("1"))
            for table in list_sync_tables(role)
        )
    )


def find_latest_keys(user: User) -> dict[str, ChangeKey]:
    """Returns the key of the latest change by table name, for the tables that have a row."""
    parameters = {"company_id": user.company_id, "user_id": user.id}
    rows = db.session.connection().execute(build_latest_key_query(user.role), parameters)
    return {name: ChangeKey(updated_at, row_id) for name, updated_at, row_id in rows.all()}


def count_changes(table: SyncTable, user: User, after_key: ChangeKey) -> int:
    query = select_changes(table).with_only_columns(func.count()).order_by(None)
    return db.session.scalars(query, build_parameters(user, after_key)).one()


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
def build_page_query(table: SyncTable) -> AnySelect:
    """Returns one row with the values of ChangePage."""
    model = table.model
    fields = select_fields(model, table.schema).correlate(model).lateral()
    changes = (
        select_changes(table, model.id, model.updated_at)
        .add_columns(table.is_removed.label("is_removed"), fields.table_valued().label("fields"))
        .join_from(model, fields, true())
        .limit(build_page_limit(table))
    )
    row_id, updated_at, is_removed, row = changes.subquery().c
    rows_json = func.json_agg(row).filter(~is_removed)
    return select(
        func.coalesce(rows_json, func.json_build_array(), type_=RawJson),
        func.coalesce(func.array_agg(row_id).filter(is_removed), []),
        func.count(),
        func.max(updated_at),
        func.array_agg(aggregate_order_by(row_id, updated_at, row_id))[func.count()],
    )


def read_page(
    table: SyncTable, user: User, after_key: ChangeKey, *, row_limit: int, byte_limit: int
) -> ChangePage:
    """table must have a change after after_key."""
    limits = {"row_limit": min(row_limit, table.max_rows), "byte_limit": byte_limit}
    parameters = {**build_parameters(user, after_key), **limits}
    if table.is_serialized_in_sql:
        row = db.session.connection().execute(build_page_query(table), parameters).one()
        rows_json, removed_ids, change_count, *last_key = row
        return ChangePage(rows_json, removed_ids, change_count, ChangeKey(*last_key))

    query = select_changes(table, table.model, table.is_removed).limit(build_page_limit(table))
    changes = db.session.execute(query, parameters).all()
    rows = [table.schema.model_validate(record) for record, is_removed in changes if not is_removed]
    last_record, _ = changes[-1]
    return ChangePage(
        rows_json=to_json(rows),
        removed_ids=[record.id for record, is_removed in changes if is_removed],
        change_count=len(changes),
        last_key=ChangeKey(last_record.updated_at, last_record.id),
    )
