from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter

from samplecase.accounts.schemas import Role
from samplecase.errors import InvalidValueError

TIMESTAMP_FORMAT = "%Y%m%dT%H%M%S.%f"

since_adapter = TypeAdapter(dict[str, str | None])


class ChangeKey(NamedTuple):
    """Orders a table's changes. Python and PostgreSQL compare it alike."""

    updated_at: datetime
    id: UUID


INITIAL_KEY = ChangeKey(datetime.fromtimestamp(0, UTC), UUID(int=0))


class Cursor(NamedTuple):
    """The last row that a device received, and the user's role at that time."""

    key: ChangeKey
    role: Role


def format_cursor(cursor: Cursor) -> str:
    return f"{cursor.key.updated_at.strftime(TIMESTAMP_FORMAT)}_{cursor.key.id.hex}_{cursor.role}"


def parse_cursor(text: str) -> Cursor:
    timestamp, row_id, role = text.split("_")
    updated_at = datetime.fromisoformat(timestamp).replace(tzinfo=UTC)
    return Cursor(ChangeKey(updated_at, UUID(row_id)), Role(role))


def parse_since(since: str) -> dict[str, Cursor]:
    """Returns the cursors of the since parameter by table name."""
    try:
        cursor_texts = since_adapter.validate_json(since or "{}")
        return {name: parse_cursor(text) for name, text in cursor_texts.items() if text}
    except ValueError as error:
        raise InvalidValueError(
            "since must be a JSON object of table name to a cursor that the server issued",
            field="since",
        ) from error
