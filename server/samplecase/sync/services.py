"""Builds a page of changes. Rows stay encoded JSON from the database to the response."""

from collections.abc import Iterator, Mapping
from datetime import UTC, datetime

from samplecase.accounts.models import User
from samplecase.accounts.schemas import UserSchema
from samplecase.sync.cursor import Cursor, format_cursor
from samplecase.sync.queries import ChangePage, count_changes, read_page
from samplecase.sync.schemas import TablePage
from samplecase.sync.tables import MAX_RESPONSE_ROWS, TARGET_RESPONSE_BYTES, list_sync_tables


def select_valid_cursors(user: User, cursors: Mapping[str, Cursor]) -> dict[str, Cursor]:
    return {
        table.name: cursor
        for table in list_sync_tables(user.role)
        if (cursor := cursors.get(table.name))
        and (cursor.role == user.role or not table.depends_on_role)
    }


def read_pages(user: User, cursors: Mapping[str, Cursor], max_rows: int) -> dict[str, ChangePage]:
    """Returns the pages of the first tables that have changes, by table name."""
    pages = {}
    row_limit, byte_limit = max_rows, TARGET_RESPONSE_BYTES
    change_counts = count_changes(user, cursors, limit=1)
    for table in list_sync_tables(user.role):
        if row_limit == 0 or byte_limit <= 0 or change_counts[table.name] == 0:
            continue
        if page := read_page(table, user, cursors, row_limit=row_limit, byte_limit=byte_limit):
            pages[table.name] = page
            row_limit -= page.change_count
            byte_limit -= len(page.rows_json)
    return pages


def generate_response_parts(
    user: User, summaries: Mapping[str, TablePage], pages: Mapping[str, ChangePage]
) -> Iterator[bytes]:
    yield f'{{"user":{UserSchema.model_validate(user).model_dump_json()},"tables":{{'.encode()
    for index, (name, summary) in enumerate(summaries.items()):
        separator = "," if index > 0 else ""
        yield f'{separator}"{name}":{summary.model_dump_json().removesuffix("}")},"rows":'.encode()
        yield pages[name].rows_json if name in pages else b"[]"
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
    cursors = select_valid_cursors(user, cursors)
    pages = read_pages(user, cursors, max_rows)
    for name, page in pages.items():
        cursors[name] = Cursor(page.last_updated_at, page.last_id, user.role)

    remaining_counts = count_changes(user, cursors, limit=None if include_counts else 1)
    if not any(remaining_counts.values()):
        user.last_sync_at = datetime.now(UTC)
    summaries = {
        name: TablePage(
            removed_ids=pages[name].removed_ids if name in pages else [],
            cursor=format_cursor(cursors[name]) if name in cursors else None,
            has_more=remaining_count > 0,
            remaining_count=remaining_count if include_counts else None,
        )
        for name, remaining_count in remaining_counts.items()
    }
    return b"".join(generate_response_parts(user, summaries, pages))
