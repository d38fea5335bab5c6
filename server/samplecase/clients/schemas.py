from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from samplecase.limits import MAX_CLIENTS_PER_PUSH
from samplecase.schemas import (
    STORABLE,
    ApiError,
    InputSchema,
    Schema,
    Text,
    Timestamp,
    remove_null_values,
)

CustomValue = Annotated[str, Field(coerce_numbers_to_str=True), STORABLE]
CustomValues = Annotated[dict[Text, CustomValue], BeforeValidator(remove_null_values)]


class ClientNoteKind(StrEnum):
    VISIT = "visit"
    CONFLICT_COPY = "conflictCopy"


class ClientPushStatus(StrEnum):
    APPLIED = "applied"
    CONFLICT = "conflict"
    REJECTED = "rejected"


class ClientFieldValues(InputSchema):
    """The fields on which two edits of a client can conflict."""

    name: Text
    contact: Text = ""
    important: bool = False
    active: bool = True
    custom: CustomValues = Field(default={})
    """Values by ClientFieldDef key. Numbers are decimal strings and dates are YYYY-MM-DD."""


class ClientNote(InputSchema):
    id: UUID
    kind: ClientNoteKind = ClientNoteKind.VISIT
    text: Text = ""
    field_values: ClientFieldValues | None = None
    """The losing edit, when kind is conflictCopy."""
    author_name: Text = ""
    created_at: Timestamp


class ClientContent(ClientFieldValues):
    id: UUID
    hidden_keys: list[Text] = Field(default=[])
    notes: list[ClientNote] = Field(default=[])


class ClientSchema(ClientContent):
    company_id: UUID
    owner_id: UUID
    search_text: str
    """The name, contact, visible field values and pinyin, normalized like a product's."""
    updated_at: Timestamp


class ClientMutation(ClientContent):
    """In an edit of a stored client, a field that is left out keeps its value."""

    mutation_id: UUID
    """The idempotency key of this edit."""
    base_updated_at: Timestamp | None = None
    """The server's updatedAt that the edit started from, verbatim; null for a new client."""
    notes_only: bool = Field(default_factory=bool)
    """True when the edit only added notes. Its other fields are then ignored."""


class ClientPushRequest(Schema):
    clients: list[ClientMutation] = Field(max_length=MAX_CLIENTS_PER_PUSH)


class ClientPushResult(Schema):
    id: UUID
    mutation_id: UUID
    status: ClientPushStatus
    """On conflict, the server keeps differing values as a conflictCopy note with id mutationId."""
    client: ClientSchema | None
    """The current row. Null when the sender does not own it: a removal, unless rejected."""
    applied_updated_at: Timestamp | None
    """When applied, the baseUpdatedAt for an edit that was made on top of this mutation."""
    error: ApiError | None
    """Set when status is rejected."""


class ClientPushResponse(Schema):
    results: list[ClientPushResult]
