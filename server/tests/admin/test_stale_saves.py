import pytest

from samplecase.clients.schemas import ClientNote
from samplecase.database import generate_id
from tests import factories


@pytest.fixture
def form_urls(company, salesperson):
    product = factories.create_product(company)
    return {
        "product": f"products/{product.id}",
        "category": f"categories/{factories.create_category(company).id}",
        "tag": f"categories/tags/{factories.create_tag(company).id}",
        "promotion": f"promotions/{factories.create_promotion(company, products=[product]).id}",
        "client": f"clients/{factories.create_client(salesperson).id}/edit",
        "client field": "clients/fields/phone/edit",
        "member": f"team/{salesperson.id}",
        "branding": "branding",
        "settings": "settings",
    }


@pytest.mark.parametrize(
    ("form_name", "field_name"),
    [
        ("product", "name"),
        ("category", "name"),
        ("tag", "name"),
        ("promotion", "name"),
        ("client", "name"),
        ("client field", "label"),
        ("member", "name"),
        ("branding", "primary_color"),
        ("settings", "name"),
    ],
)
def test_save_over_a_newer_edit_loses_neither_version(browser, form_urls, form_name, field_name):
    url = f"/admin/{form_urls[form_name]}"
    stale_page = browser.open(url)
    browser.open(url).submit({field_name: "#111111"})

    refused_page = stale_page.submit({field_name: "#222222"})

    assert "Someone else changed this" in refused_page.text
    assert refused_page.get_form_values()[field_name] == "#222222"
    assert browser.open(url).get_form_values()[field_name] == "#111111"


@pytest.fixture
def refused_page(browser, company):
    stale_page = browser.open("/admin/settings")
    factories.update_record(company, address="Theirs")
    return stale_page.submit({"address": "Mine"})


def test_saving_again_is_refused_again(refused_page, company):
    refused_page.submit()

    assert company.address == "Theirs"


def test_newer_edit_is_replaced_on_request(refused_page, company):
    checkbox = refused_page.html.select_one("[name=overwritten_version]")

    refused_page.submit({"overwritten_version": checkbox["value"]})

    assert company.address == "Mine"


def test_change_to_only_a_sku_makes_the_editor_stale(browser, company):
    sku = factories.create_sku(company)
    stale_page = browser.open(f"/admin/products/{sku.product_id}")
    factories.update_record(sku, barcode="2000001010013")

    assert "Someone else changed this" in stale_page.submit().text


def test_new_visit_note_is_no_conflict(browser, salesperson):
    client = factories.create_client(salesperson)
    page = browser.open(f"/admin/clients/{client.id}/edit")
    note = ClientNote(
        id=generate_id(),
        kind="visit",
        text="Called",
        field_values=None,
        author_name="Lin",
        created_at=client.created_at,
    )
    factories.update_record(client, notes=[note])

    page.submit({"name": "Renamed"})

    assert (client.name, client.notes) == ("Renamed", [note])
