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


def build_conflict_copy(mutation: ClientMutation, author: User) -> ClientNote:
    return ClientNote(
        id=mutation.mutation_id,
        kind=ClientNoteKind.CONFLICT_COPY,
        text="",
        field_values=get_field_values(mutation),
        author_name=author.name,
        created_at=datetime.now(UTC),
    )


def merge_mutation(client: Client, mutation: ClientMutation, sender: User) -> ClientPushStatus:
    if mutation.notes_only:
        return ClientPushStatus.APPLIED

    is_based_on_current_row = (
        mutation.base_updated_at is not None and client.updated_at <= mutation.base_updated_at
    )
    if is_based_on_current_row and client.owner_id == sender.id:
        set_client_fields(client, mutation, mutation.hidden_keys)
        return ClientPushStatus.APPLIED

    server_values = get_field_values(client)
    set_client_fields(client, server_values, [*client.hidden_keys, *mutation.hidden_keys])
    if get_field_values(mutation) != server_values:
        append_notes(client, [build_conflict_copy(mutation, sender)])
        return ClientPushStatus.CONFLICT
    # Equal values need no conflict copy, but a later edit must not reveal a key that it never saw.
    has_equal_hidden_keys = set(client.hidden_keys) == set(mutation.hidden_keys)
    return ClientPushStatus.APPLIED if has_equal_hidden_keys else ClientPushStatus.CONFLICT


def process_mutation(mutation: ClientMutation, sender: User) -> ProcessedMutation:
    """Raises a ServiceError only before it has changed anything."""
    if db.session.get(Client, mutation.id) is None:
        client = create_client(
            sender, mutation, hidden_keys=mutation.hidden_keys, client_id=mutation.id
        )
        status = ClientPushStatus.APPLIED
    else:
        client = get_ever_owned_client(mutation.id, sender)
        if earlier_outcome := db.session.get(ProcessedMutation, (client.id, mutation.mutation_id)):
            return earlier_outcome
        status = merge_mutation(client, mutation, sender)

    append_notes(client, mutation.notes)
    db.session.flush()
    outcome = ProcessedMutation(
        client_id=client.id,
        mutation_id=mutation.mutation_id,
        applied_updated_at=client.updated_at if status == ClientPushStatus.APPLIED else None,
    )
    db.session.add(outcome)
    return outcome


def push_client(mutation: ClientMutation, sender: User) -> ClientPushResult:
    applied_updated_at = None
    api_error = None
    try:
        applied_updated_at = process_mutation(mutation, sender).applied_updated_at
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
