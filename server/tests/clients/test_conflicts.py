from functools import partial
from uuid import uuid4

import pytest

from samplecase.database import db
from tests import factories
from tests.api_requests import build_mutation, push_client, run_concurrently


@pytest.fixture
def client(salesperson):
    return factories.create_client(salesperson, name="Original")


def build_note(text):
    return {
        "id": str(uuid4()),
        "kind": "visit",
        "text": text,
        "fieldValues": None,
        "authorName": "Lin Wei",
        "createdAt": "2027-03-15T10:00:00Z",
    }


def test_newer_server_version_wins(api, client):
    mutation = build_mutation(client, name="From the device")
    factories.update_record(client, name="From the office")

    result = push_client(api, mutation)

    assert (result["status"], result["client"]["name"]) == ("conflict", "From the office")


def test_losing_edit_becomes_a_conflict_copy(api, client):
    mutation = build_mutation(client, name="From the device")
    factories.update_record(client, name="From the office")

    [note] = push_client(api, mutation)["client"]["notes"]

    assert (note["kind"], note["fieldValues"]["name"]) == ("conflictCopy", "From the device")


def test_replayed_conflict_adds_no_second_copy(api, client):
    mutation = build_mutation(client, name="From the device")
    factories.update_record(client, name="From the office")
    first_result = push_client(api, mutation)

    assert push_client(api, mutation) == first_result


def test_one_of_two_concurrent_edits_wins_and_the_other_is_kept(api, client):
    mutations = [build_mutation(client, name=name) for name in ("Phone", "Tablet")]

    run_concurrently([partial(push_client, api, mutation) for mutation in mutations])

    db.session.refresh(client)
    assert {client.name, client.notes[0].field_values.name} == {"Phone", "Tablet"}


def test_conflict_keeps_the_hidden_keys_of_both_versions(api, client):
    mutation = build_mutation(client, name="From the device", hiddenKeys=["phone"])
    factories.update_record(client, hidden_keys=["email"])

    assert push_client(api, mutation)["client"]["hiddenKeys"] == ["email", "phone"]


def test_edit_without_a_conflict_can_reveal_a_field(api, salesperson):
    client = factories.create_client(salesperson, hidden_keys=["phone"])

    assert push_client(api, build_mutation(client, hiddenKeys=[]))["client"]["hiddenKeys"] == []


def test_identical_edits_do_not_conflict(api, client):
    mutation = build_mutation(client, name="Corrected")
    factories.update_record(client, name="Corrected")

    result = push_client(api, mutation)

    assert (result["status"], result["client"]["notes"]) == ("applied", [])


def test_notes_from_two_devices_are_both_kept(api, client):
    mutations = [build_mutation(client, notes=[build_note(text)]) for text in ("First", "Second")]

    for mutation in mutations:
        push_client(api, mutation)

    assert [note.text for note in client.notes] == ["First", "Second"]


def test_note_alone_does_not_conflict_with_a_server_edit(api, client):
    mutation = build_mutation(client, notes=[build_note("Visited")], notesOnly=True)
    factories.update_record(client, name="From the office")

    push_client(api, mutation)

    assert (client.name, [note.text for note in client.notes]) == ("From the office", ["Visited"])


def test_edit_after_a_note_conflicts_with_a_server_edit_that_it_never_saw(api, client):
    note_mutation = build_mutation(client, notes=[build_note("Visited")], notesOnly=True)
    later_mutation = build_mutation(client, contact="New contact")
    factories.update_record(client, name="From the office")
    later_mutation["baseUpdatedAt"] = push_client(api, note_mutation)["appliedUpdatedAt"]

    result = push_client(api, later_mutation)

    assert (result["status"], client.name) == ("conflict", "From the office")


def test_stored_note_cannot_be_rewritten(api, client):
    note = build_note("Original note")
    push_client(api, build_mutation(client, notes=[note]))

    push_client(api, build_mutation(client, notes=[note | {"text": "Rewritten"}]))

    assert [note.text for note in client.notes] == ["Original note"]
