from uuid import uuid4

import pytest

from tests import factories
from tests.api_requests import build_mutation, pull_tables, push_client, run_concurrently


def test_new_client_belongs_to_the_sender_whatever_the_body_says(api, company, salesperson):
    other_user = factories.create_salesperson(factories.create_company())
    mutation = build_mutation(ownerId=str(other_user.id), companyId=str(other_user.company_id))

    row = push_client(api, mutation)["client"]

    assert (row["ownerId"], row["companyId"]) == (str(salesperson.id), str(company.id))


def test_edit_of_the_current_version_is_applied(api, salesperson):
    client = factories.create_client(salesperson)

    result = push_client(api, build_mutation(client, custom={"phone": "555 0134"}))

    assert (result["status"], client.custom) == ("applied", {"phone": "555 0134"})
    assert result["appliedUpdatedAt"] == result["client"]["updatedAt"]


def test_push_result_equals_the_pulled_row(api):
    result = push_client(api, build_mutation())

    assert pull_tables(api)["clients"]["rows"] == [result["client"]]


def test_replayed_mutation_gets_the_same_result(api, salesperson):
    mutation = build_mutation(factories.create_client(salesperson), name="Renamed")
    first_result = push_client(api, mutation)

    assert push_client(api, mutation) == first_result


def test_concurrent_pushes_of_a_new_client_create_it_once(api):
    mutation = build_mutation()

    results = run_concurrently([lambda: push_client(api, mutation)] * 4)

    assert {result["status"] for result in results} == {"applied"}
    assert len(pull_tables(api)["clients"]["rows"]) == 1


def test_replay_does_not_undo_a_later_server_edit(api, salesperson):
    client = factories.create_client(salesperson)
    mutation = build_mutation(client, name="From the device")
    push_client(api, mutation)
    factories.update_record(client, name="From the office")

    result = push_client(api, mutation)

    assert (result["status"], result["client"]["name"]) == ("applied", "From the office")


def test_edit_after_a_replay_conflicts_with_a_server_edit_between_them(api, salesperson):
    client = factories.create_client(salesperson)
    mutation = build_mutation(client, name="First edit")
    push_client(api, mutation)
    factories.update_record(client, name="From the office")
    base_updated_at = push_client(api, mutation)["appliedUpdatedAt"]

    result = push_client(
        api, build_mutation(client, name="Second edit", baseUpdatedAt=base_updated_at)
    )

    assert result["status"] == "conflict"


def test_rejected_client_does_not_stop_the_others(api):
    mutations = [build_mutation(), build_mutation(name=" "), build_mutation()]

    results = api.post("/clients/sync", json={"clients": mutations}).json["results"]

    assert [result["status"] for result in results] == ["applied", "rejected", "applied"]
    assert len(pull_tables(api)["clients"]["rows"]) == 2


def test_overlong_value_is_rejected_with_the_limit(api):
    result = push_client(api, build_mutation(custom={"address": "x" * 10_001}))

    assert result["error"]["details"] == {"name": "field_length", "limit": 10_000}


def test_client_of_a_colleague_is_neither_changed_nor_returned(api, company):
    client = factories.create_client(factories.create_salesperson(company), name="Original")

    result = push_client(api, build_mutation(client, name="Changed"))

    assert (result["status"], result["client"]) == ("rejected", None)
    assert (client.name, client.notes) == ("Original", [])


def test_client_of_another_company_is_neither_changed_nor_returned(api):
    client = factories.create_client(
        factories.create_salesperson(factories.create_company()), name="Original"
    )

    result = push_client(api, build_mutation(client, name="Changed"))

    assert (result["status"], result["client"]) == ("rejected", None)
    assert (client.name, client.notes) == ("Original", [])


def test_characters_that_postgresql_cannot_store_are_dropped(api):
    result = push_client(
        api, build_mutation(name="Lin\x00 Trading\ud83d", custom={"a\x00": "b\x00"})
    )

    assert (result["client"]["name"], result["client"]["custom"]) == ("Lin Trading", {"a": "b"})


def test_search_text_has_pinyin_and_no_hidden_value(api):
    mutation = build_mutation(
        name="云栖酒店",
        custom={"phone": "5550126", "creditLimit": "40000"},
        hiddenKeys=["creditLimit"],
    )

    assert (
        push_client(api, mutation)["client"]["searchText"] == "云栖酒店 5550126 yunqijiudian yqjd"
    )


def test_new_client_needs_only_its_ids_and_a_name(api):
    mutation = {"id": str(uuid4()), "mutationId": str(uuid4()), "name": "Lin Trading"}

    assert push_client(api, mutation)["status"] == "applied"


@pytest.mark.parametrize("name", ["contact", "important", "active", "custom", "hiddenKeys"])
def test_field_that_an_edit_leaves_out_keeps_its_value(api, salesperson, name):
    client = factories.create_client(
        salesperson, important=True, active=False, custom={"phone": "555"}, hidden_keys=["phone"]
    )
    mutation = build_mutation(client, name="Renamed")
    expected = mutation.pop(name)

    assert push_client(api, mutation)["client"][name] == expected


def test_number_in_a_custom_field_is_stored_as_text(api):
    result = push_client(api, build_mutation(custom={"stores": 12}))

    assert result["client"]["custom"] == {"stores": "12"}


def test_creation_repeated_under_a_new_mutation_id_is_no_conflict(api):
    mutation = build_mutation()
    push_client(api, mutation)

    assert push_client(api, mutation | {"mutationId": str(uuid4())})["status"] == "applied"


def test_null_custom_value_is_left_out(api):
    assert push_client(api, build_mutation(custom={"phone": None}))["client"]["custom"] == {}
