"""Builds a page of changes. Rows stay encoded JSON from the database to the response."""

from collections.abc import Iterator, Mapping
from datetime import UTC, datetime

from pydantic_core import to_json

from samplecase.accounts.models import User
from samplecase.accounts.schemas import Role, UserSchema
from samplecase.sync.cursor import INITIAL_KEY, ChangeKey, Cursor, format_cursor
from samplecase.sync.queries import ChangePage, count_changes, find_latest_keys, read_page
from samplecase.sync.schemas import TablePage
from samplecase.sync.tables import (
    MAX_RESPONSE_ROWS,
    TARGET_RESPONSE_BYTES,
    SyncTable,
    list_sync_tables,
)


def get_start_key(table: SyncTable, cursor: Cursor | None, role: Role) -> ChangeKey:
    if cursor is None or (table.depends_on_role and cursor.role != role):
        return INITIAL_KEY
    return cursor.key


def list_outdated_tables(
    keys: Mapping[SyncTable, ChangeKey], latest_keys: Mapping[str, ChangeKey]
) -> list[SyncTable]:
    return [table for table, key in keys.items() if key < latest_keys.get(table.name, key)]


def read_pages(
    user: User, start_keys: Mapping[SyncTable, ChangeKey], max_rows: int
) -> dict[SyncTable, ChangePage]:
    """Returns the pages of as many of start_keys' tables as fit in one response."""
    pages = {}
    row_limit, byte_limit = max_rows, TARGET_RESPONSE_BYTES
    for table, key in start_keys.items():
        pages[table] = read_page(table, user, key, row_limit=row_limit, byte_limit=byte_limit)
        row_limit -= pages[table].change_count
        byte_limit -= len(pages[table].rows_json)
        if row_limit == 0 or byte_limit <= 0:
            break
    return pages


def generate_response_parts(
    user: User, summaries: Mapping[SyncTable, TablePage], pages: Mapping[SyncTable, ChangePage]
) -> Iterator[bytes]:
    yield b'{"user":%b,"tables":{' % to_json(UserSchema.model_validate(user))
    for index, (table, summary) in enumerate(summaries.items()):
        separator = "," if index > 0 else ""
        summary_json = summary.model_dump_json().removesuffix("}")
        yield f'{separator}"{table.name}":{summary_json},"rows":'.encode()
        yield pages[table].rows_json if table in pages else b"[]"
        yield b"}"
    yield b"}}"


def pull_changes(
    user: User,
    cursors: Mapping[str, Cursor],
    *,
    include_counts: bool = True,
    max_rows: int = MAX_RESPONSE_ROWS,
) -> bytes:
    """Returns a SyncResponse as JSON, with at most max_rows changes over all its tables."""
    tables = list_sync_tables(user.role)
    keys = {table: get_start_key(table, cursors.get(table.name), user.role) for table in tables}
    latest_keys = find_latest_keys(user)
    start_keys = {table: keys[table] for table in list_outdated_tables(keys, latest_keys)}
    pages = read_pages(user, start_keys, max_rows)
    keys |= {table: page.last_key for table, page in pages.items()}
    if any(keys[table] > latest_keys[table.name] for table in pages):
        # A page has rows of a writer that committed meanwhile, and other tables may have more.
        latest_keys = find_latest_keys(user)

    outdated_tables = list_outdated_tables(keys, latest_keys)
    if not outdated_tables:
        user.last_sync_at = datetime.now(UTC)

    def count_remaining_changes(table: SyncTable) -> int:
        return count_changes(table, user, keys[table]) if table in outdated_tables else 0

    summaries = {
        table: TablePage(
            removed_ids=pages[table].removed_ids if table in pages else [],
            cursor=None if key == INITIAL_KEY else format_cursor(Cursor(key, user.role)),
            has_more=table in outdated_tables,
            remaining_count=count_remaining_changes(table) if include_counts else None,
        )
        for table, key in keys.items()
    }
    return b"".join(generate_response_parts(user, summaries, pages))
