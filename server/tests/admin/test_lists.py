import pytest

from samplecase.admin import lists
from tests import factories


def add_one_of_each(company):
    salesperson = factories.create_salesperson(company)
    product = factories.create_product(
        company,
        category_id=factories.create_category(company).id,
        tag_ids=[factories.create_tag(company).id],
    )
    factories.create_promotion(company, products=[product])
    factories.create_quotation(salesperson)


@pytest.mark.parametrize(
    "path",
    [
        "",
        "quotations",
        "products",
        "categories",
        "promotions",
        "clients",
        "team",
        "options/products",
        "quotations/export?all=1",
        "clients/export?all=1",
    ],
)
def test_query_count_does_not_grow_with_the_rows(browser, company, path):
    add_one_of_each(company)
    first_count = browser.count_queries(f"/admin/{path}")

    add_one_of_each(company)
    add_one_of_each(company)

    assert browser.count_queries(f"/admin/{path}") == first_count


@pytest.mark.parametrize("path", ["quotations", "products", "categories", "promotions", "clients"])
def test_empty_list_says_that_nothing_exists_yet(browser, path):
    assert browser.open(f"/admin/{path}").get_texts(".empty-state h2")[0] == f"No {path} yet"


def test_search_without_matches_offers_to_clear_the_filters(browser, company):
    factories.create_product(company)

    assert browser.open("/admin/products?q=%25").get_texts(".empty-state a") == ["Clear filters"]


def test_next_page_keeps_the_filters(browser, company, monkeypatch):
    monkeypatch.setattr(lists, "PAGE_SIZE", 2)
    for name in ("Mug A", "Mug B", "Mug C", "Vase"):
        factories.create_product(company, name=name)

    next_url = browser.open("/admin/products?q=mug").html.select_one("[rel=next]")["href"]

    assert browser.open(next_url).get_texts(".row-link") == ["Mug C"]


def test_page_past_the_end_shows_the_last_page(browser, company):
    factories.create_product(company, name="Mug")

    assert browser.open("/admin/products?page=99").get_texts(".row-link") == ["Mug"]


def test_markup_in_a_name_stays_text(browser, salesperson):
    client = factories.create_client(salesperson, name="<b>Bold</b> & Co")

    assert browser.open(f"/admin/clients/{client.id}/edit").get_texts("h1") == [
        "Edit <b>Bold</b> & Co"
    ]


@pytest.mark.parametrize("action", ["deactivate", "delete"])
def test_bulk_action_ignores_a_product_of_another_company(browser, action):
    product = factories.create_product(factories.create_company())

    browser.open(f"/admin/products/selection/{action}?id={product.id}").submit()

    assert (product.active, product.deleted_at) == (True, None)


@pytest.mark.parametrize("list_name", ["clients", "quotations"])
def test_export_of_all_rows_has_none_of_another_company(browser, list_name):
    factories.create_quotation(factories.create_salesperson(factories.create_company()))

    workbook = browser.download_workbook(f"/admin/{list_name}/export?all=1")

    assert {worksheet.max_row for worksheet in workbook} == {1}
