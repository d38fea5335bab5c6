from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from pydantic import TypeAdapter

from samplecase.accounts.schemas import Role
from samplecase.errors import InvalidValueError

TIMESTAMP_FORMAT = "%Y%m%dT%H%M%S.%f"

since_adapter = TypeAdapter(dict[str, str | None])


@dataclass(frozen=True)
class Cursor:
    """The last row that a device received, and the user's role at that time."""

    updated_at: datetime
    id: UUID
    role: Role


def format_cursor(cursor: Cursor) -> str:
    return f"{cursor.updated_at.strftime(TIMESTAMP_FORMAT)}_{cursor.id.hex}_{cursor.role}"


def parse_cursor(text: str) -> Cursor:
    timestamp, row_id, role = text.split("_")
    updated_at = datetime.strptime(timestamp, TIMESTAMP_FORMAT).replace(tzinfo=UTC)
    return Cursor(updated_at, UUID(row_id), Role(role))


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
