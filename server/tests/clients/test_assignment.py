import pytest

from samplecase.accounts.services import deactivate_user
from samplecase.clients.services import assign_clients
from samplecase.errors import InvalidValueError, NotFoundError
from tests import factories
from tests.api_requests import build_mutation, get_row_ids, pull_tables, push_client


@pytest.fixture
def client(salesperson):
    return factories.create_client(salesperson, name="Original")


@pytest.fixture
def colleague(company):
    return factories.create_salesperson(company)


def test_previous_owner_pulls_a_removal(api, client, colleague):
    first_tables = pull_tables(api)

    factories.assign_client(client, colleague)
    page = pull_tables(api, first_tables)["clients"]

    assert (page["rows"], page["removedIds"]) == ([], [str(client.id)])


def test_new_owner_pulls_a_client_that_is_older_than_the_cursor(client, colleague):
    colleague_api = factories.create_api_client(colleague)
    factories.create_client(colleague)
    first_tables = pull_tables(colleague_api)

    factories.assign_client(client, colleague)

    assert get_row_ids(pull_tables(colleague_api, first_tables)["clients"]) == [str(client.id)]


def test_client_that_is_assigned_back_returns(api, client, salesperson, colleague):
    factories.assign_client(client, colleague)
    first_tables = pull_tables(api)

    factories.assign_client(client, salesperson)

    assert get_row_ids(pull_tables(api, first_tables)["clients"]) == [str(client.id)]


def test_pending_edit_of_a_reassigned_client_is_kept_as_a_conflict_copy(api, client, colleague):
    mutation = build_mutation(client, name="Pending edit")
    factories.assign_client(client, colleague)

    result = push_client(api, mutation)

    assert (result["status"], result["client"]) == ("conflict", None)
    assert (client.name, client.notes[0].field_values.name) == ("Original", "Pending edit")


def test_replay_after_reassignment_carries_the_removal(api, client, colleague):
    mutation = build_mutation(client, name="Applied edit")
    push_client(api, mutation)
    factories.assign_client(client, colleague)

    result = push_client(api, mutation)

    assert (result["status"], result["client"], client.notes) == ("applied", None, [])


def test_owner_from_another_company_is_refused(client):
    other_user = factories.create_salesperson(factories.create_company())

    with pytest.raises(NotFoundError, match=f"User id={other_user.id}"):
        factories.assign_client(client, other_user)


def test_client_of_another_company_is_refused(client):
    other_user = factories.create_salesperson(factories.create_company())

    with pytest.raises(NotFoundError, match=f"Client id={client.id}"):
        assign_clients([client.id], owner_id=other_user.id, company_id=other_user.company_id)


def test_deactivated_owner_is_refused(client, colleague):
    deactivate_user(colleague)

    with pytest.raises(InvalidValueError, match="deactivated"):
        factories.assign_client(client, colleague)
