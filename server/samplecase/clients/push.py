"""Applies the edits that a device pushes, once each, and keeps the ones that lose a conflict."""

from collections.abc import Iterable
from datetime import UTC, datetime

from samplecase.accounts.models import User
from samplecase.clients.models import Client, ProcessedMutation
from samplecase.clients.schemas import (
    ClientFieldValues,
    ClientMutation,
    ClientNote,
    ClientNoteKind,
    ClientPushResult,
    ClientPushStatus,
    ClientSchema,
)
from samplecase.clients.services import (
    append_notes,
    create_client,
    get_ever_owned_client,
    set_client_fields,
)
from samplecase.database import db
from samplecase.errors import ServiceError
from samplecase.schemas import ApiError
from samplecase.sync.clock import lock_sync_groups
from samplecase.sync.models import SyncGroup


def get_field_values(source: Client | ClientMutation) -> ClientFieldValues:
    return ClientFieldValues(
        name=source.name,
        contact=source.contact,
        important=source.important,
        active=source.active,
        custom=source.custom,
    )


def fill_absent_fields(mutation: ClientMutation, client: Client) -> ClientMutation:
    absent_names = {*ClientFieldValues.model_fields, "hidden_keys"} - mutation.model_fields_set
    return mutation.model_copy(update={name: getattr(client, name) for name in absent_names})


def build_conflict_copy(mutation: ClientMutation, author: User) -> ClientNote:
    return ClientNote(
        id=mutation.mutation_id,
        kind=ClientNoteKind.CONFLICT_COPY,
        field_values=get_field_values(mutation),
        author_name=author.name,
        created_at=datetime.now(UTC),
    )


def is_based_on_current_row(mutation: ClientMutation, client: Client) -> bool:
    return mutation.base_updated_at is not None and client.updated_at <= mutation.base_updated_at


def apply_mutation(client: Client, mutation: ClientMutation) -> datetime:
    """Returns the row's resulting updated_at."""
    if not mutation.notes_only:
        set_client_fields(client, mutation, mutation.hidden_keys)
    append_notes(client, mutation.notes)
    db.session.flush()
    return client.updated_at


def merge_outdated_mutation(client: Client, mutation: ClientMutation, sender: User) -> bool:
    """Adds the notes and hidden keys but keeps the server's values. Returns whether they differ."""
    append_notes(client, mutation.notes)
    if mutation.notes_only:
        return False
    server_values = get_field_values(client)
    set_client_fields(client, server_values, [*client.hidden_keys, *mutation.hidden_keys])
    has_conflict = get_field_values(mutation) != server_values
    if has_conflict:
        append_notes(client, [build_conflict_copy(mutation, sender)])
    return has_conflict


def process_mutation(mutation: ClientMutation, sender: User) -> datetime | None:
    """Returns the base for the device's next edit, or None after a conflict.

    Raises a ServiceError only before it has changed anything.
    """
    is_new = db.session.get(Client, mutation.id) is None
    if is_new:
        client = create_client(
            sender, mutation, hidden_keys=mutation.hidden_keys, client_id=mutation.id
        )
    else:
        client = get_ever_owned_client(mutation.id, sender)
        mutation = fill_absent_fields(mutation, client)
    if earlier_outcome := db.session.get(ProcessedMutation, (client.id, mutation.mutation_id)):
        return earlier_outcome.applied_updated_at

    outcome = ProcessedMutation(client_id=client.id, mutation_id=mutation.mutation_id)
    if is_new or (client.owner_id == sender.id and is_based_on_current_row(mutation, client)):
        outcome.applied_updated_at = apply_mutation(client, mutation)
    else:
        has_conflict = merge_outdated_mutation(client, mutation, sender)
        # The base does not advance, because the device has not seen the server's newer values.
        base_updated_at = mutation.base_updated_at or client.created_at
        outcome.applied_updated_at = None if has_conflict else base_updated_at
    db.session.add(outcome)
    db.session.flush()
    return outcome.applied_updated_at


def push_client(mutation: ClientMutation, sender: User) -> ClientPushResult:
    applied_updated_at = None
    api_error = None
    try:
        applied_updated_at = process_mutation(mutation, sender)
        status = ClientPushStatus.APPLIED if applied_updated_at else ClientPushStatus.CONFLICT
    except ServiceError as error:
        status = ClientPushStatus.REJECTED
        api_error = ApiError.from_service_error(error)

    client = db.session.get(Client, mutation.id)
    is_owner = client is not None and client.owner_id == sender.id
    return ClientPushResult(
        id=mutation.id,
        mutation_id=mutation.mutation_id,
        status=status,
        client=ClientSchema.model_validate(client) if is_owner else None,
        applied_updated_at=applied_updated_at,
        error=api_error,
    )


def push_clients(mutations: Iterable[ClientMutation], sender: User) -> list[ClientPushResult]:
    """Returns one result per mutation. A rejected mutation does not affect the others."""
    lock_sync_groups(sender.company_id, SyncGroup.CLIENTS)
    return [push_client(mutation, sender) for mutation in mutations]
