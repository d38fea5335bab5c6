"""Client changes that the app's push and the back office share."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from samplecase.accounts.models import User
from samplecase.clients.models import Client, ClientAssignment
from samplecase.clients.schemas import ClientFieldValues, ClientNote
from samplecase.database import (
    db,
    find_missing_ids,
    generate_id,
    get_record,
    matches_any,
)
from samplecase.errors import (
    ErrorCode,
    InvalidValueError,
    LimitExceededError,
    NotFoundError,
    ServiceError,
)
from samplecase.limits import MAX_CLIENT_TEXT_LENGTH
from samplecase.search_text import build_search_text
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup


class ClientNotFoundError(ServiceError):
    code = ErrorCode.CLIENT_NOT_FOUND

    def __init__(self, client_id: UUID) -> None:
        super().__init__(
            f"client_id={client_id} is not a client that the sender owns or once owned",
            clientId=str(client_id),
        )


def get_ever_owned_client(client_id: UUID, user: User) -> Client:
    if db.session.get(ClientAssignment, {"user_id": user.id, "client_id": client_id}) is None:
        raise ClientNotFoundError(client_id)
    return get_record(Client, client_id, company_id=user.company_id)


def validate_field_values(values: ClientFieldValues) -> None:
    if not values.name.strip():
        raise InvalidValueError("name must not be empty", field="name")
    if any(
        len(text) > MAX_CLIENT_TEXT_LENGTH
        for text in [values.name, values.contact, *values.custom.values()]
    ):
        raise LimitExceededError("field_length", limit=MAX_CLIENT_TEXT_LENGTH)


def set_client_fields(
    client: Client, values: ClientFieldValues, hidden_keys: Iterable[str]
) -> None:
    """Sets the editable fields and derives search_text. The caller holds the clients lock."""
    validate_field_values(values)
    client.name = values.name
    client.contact = values.contact
    client.important = values.important
    client.active = values.active
    client.custom = values.custom
    client.hidden_keys = list(dict.fromkeys(hidden_keys))
    visible_values = [
        value for key, value in values.custom.items() if key not in client.hidden_keys
    ]
    client.search_text = build_search_text([values.name, values.contact, *visible_values])


def append_notes(client: Client, notes: Iterable[ClientNote]) -> None:
    """Adds the notes whose id is new. A stored note never changes."""
    notes_by_id = {note.id: note for note in client.notes}
    for note in notes:
        notes_by_id.setdefault(note.id, note)
    client.notes = list(notes_by_id.values())


def record_assignments(client_ids: Iterable[UUID]) -> None:
    db.session.flush()
    owners = select(Client.owner_id, Client.id).where(matches_any(Client.id, client_ids))
    statement = insert(ClientAssignment).from_select(["user_id", "client_id"], owners)
    db.session.execute(statement.on_conflict_do_nothing())


def create_client(
    owner: User,
    values: ClientFieldValues,
    *,
    hidden_keys: Sequence[str] = (),
    client_id: UUID | None = None,
) -> Client:
    lock_sync_groups(owner.company_id, SyncGroup.CLIENTS)
    client = Client(
        id=client_id or generate_id(), company_id=owner.company_id, owner_id=owner.id, notes=[]
    )
    set_client_fields(client, values, hidden_keys)
    db.session.add(client)
    record_assignments([client.id])
    return client


def assign_clients(client_ids: Iterable[UUID], *, owner_id: UUID, company_id: UUID) -> None:
    """Moves clients to owner_id. Each previous owner pulls a removal."""
    lock_sync_groups(company_id, SyncGroup.CLIENTS)
    owner = get_record(User, owner_id, company_id=company_id)
    if not owner.active:
        raise InvalidValueError(f"owner_id={owner_id} is deactivated", field="owner_id")
    ids = set(client_ids)
    if missing_ids := find_missing_ids(Client, ids, company_id=company_id):
        raise NotFoundError(f"Client id={min(missing_ids)} not found")

    statement = update(Client).where(matches_any(Client.id, ids), Client.owner_id != owner.id)
    db.session.execute(statement.values(owner_id=owner.id))
    record_assignments(ids)
