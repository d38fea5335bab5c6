import pytest

from samplecase.accounts.schemas import ClientFieldDef
from tests import factories
from tests.api_requests import build_mutation, pull_tables, push_client
from tests.factories import create_client


def define_field(company, field_type, options=()):
    field_def = ClientFieldDef(
        key="extra", label="Extra", type=field_type, options=options, hideable=False
    )
    factories.update_record(company, client_field_defs=[field_def])


def test_new_client_reaches_its_salesperson(browser, salesperson, api):
    values = {"name": "Casa Oliva", "owner_id": salesperson.id, "custom_phone": "555 0134"}

    browser.open("/admin/clients/new").submit(values)

    [row] = pull_tables(api)["clients"]["rows"]
    assert (row["name"], row["active"], row["custom"]) == (
        "Casa Oliva",
        True,
        {"phone": "555 0134"},
    )


def test_new_client_needs_a_salesperson(browser):
    page = browser.open("/admin/clients/new").submit({"name": "Casa Oliva"})

    assert page.get_errors() == {"owner_id": "Choose a salesperson."}


def test_edit_keeps_a_field_hidden(browser, salesperson):
    client = create_client(salesperson, custom={"phone": "555 0134"}, hidden_keys=["phone"])

    browser.open(f"/admin/clients/{client.id}/edit").submit({"name": "Renamed"})

    assert (client.name, client.hidden_keys) == ("Renamed", ["phone"])


def test_value_with_line_breaks_is_edited_in_a_text_area(browser, salesperson):
    client = create_client(salesperson, custom={"address": "4 Quay Street\nFalmouth"})

    page = browser.open(f"/admin/clients/{client.id}/edit")

    assert page.html.select_one("#custom_address").name == "textarea"


@pytest.mark.parametrize("field_type", ["number", "date", "choice"])
def test_value_that_does_not_fit_the_field_type_is_refused(
    browser, company, salesperson, field_type
):
    define_field(company, field_type)
    client = create_client(salesperson)

    page = browser.open(f"/admin/clients/{client.id}/edit").submit({"custom_extra": "soon"})

    assert list(page.get_errors()) == ["custom_extra"]


def test_edit_keeps_a_choice_that_is_no_longer_offered(browser, company, salesperson):
    define_field(company, "choice", options=["Hotel"])
    client = create_client(salesperson, custom={"extra": "Retail"})

    browser.open(f"/admin/clients/{client.id}/edit").submit({"name": "Renamed"})

    assert (client.name, client.custom) == ("Renamed", {"extra": "Retail"})


def test_search_finds_a_field_value(browser, salesperson):
    create_client(salesperson, name="Found", custom={"address": "Hamburg"})
    create_client(salesperson, name="Other")

    assert browser.open("/admin/clients?q=hamburg").get_texts(".row-link") == ["Found"]


def test_detail_lists_only_the_quotations_of_the_client(browser, salesperson):
    quotation = factories.create_quotation(salesperson)
    factories.create_quotation(salesperson)

    page = browser.open(f"/admin/clients/{quotation.client_id}")

    assert page.get_texts(".row-link") == [quotation.number]


def test_detail_shows_the_edit_that_lost_a_conflict(browser, salesperson, api):
    client = create_client(salesperson)
    mutation = build_mutation(client, contact="From the app")
    browser.open(f"/admin/clients/{client.id}/edit").submit({"contact": "From the office"})
    push_client(api, mutation)

    [note] = browser.open(f"/admin/clients/{client.id}").get_texts(".timeline li")

    assert note.startswith("Conflict copy")
    assert "From the app" in note


def test_bulk_assignment_removes_the_clients_from_the_previous_owner(
    browser, company, salesperson, api
):
    client_ids = {str(create_client(salesperson).id) for _index in range(2)}
    colleague = factories.create_salesperson(company)
    first_tables = pull_tables(api)

    dialog = browser.open(f"/admin/clients/assign?owner={salesperson.id}&all=1")
    dialog.submit({"owner_id": colleague.id})

    assert set(pull_tables(api, first_tables)["clients"]["removedIds"]) == client_ids


def test_assignment_to_a_user_of_another_company_is_refused(browser, salesperson):
    client = create_client(salesperson)
    other_user = factories.create_salesperson(factories.create_company())

    page = browser.open(f"/admin/clients/assign?id={client.id}").submit({"owner_id": other_user.id})

    assert "owner_id" in page.get_errors()
