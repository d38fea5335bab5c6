from sqlalchemy import select

from samplecase.catalog.models import Tag
from samplecase.catalog.services import save_products
from samplecase.database import db
from tests import factories


def test_picker_lists_at_most_20_options(browser, company):
    save_products(company.id, [factories.build_product_draft() for _index in range(25)])

    page = browser.open("/admin/options/products")

    assert len(page.html.select("[data-id]")) == 20
    assert page.get_texts("[aria-disabled]") == ["Type to find more"]


def test_category_is_found_by_pinyin(browser, company):
    category = factories.create_category(company, name="茶具")
    factories.create_category(company, name="灯具")

    [option] = browser.open("/admin/options/categories?q=chaju").html.select("[data-id]")

    assert option["data-id"] == str(category.id)


def test_picker_offers_to_create_only_a_new_name(browser, company):
    factories.create_tag(company, name="Gift")

    assert "Create “Gif”" in browser.open("/admin/options/tags?creatable=1&q=Gif").text
    assert "Create" not in browser.open("/admin/options/tags?creatable=1&q=gift").text


def test_creating_an_option_twice_stores_one_record(browser):
    browser.post("/admin/options/tags?q=Gift")
    browser.post("/admin/options/tags?q=Gift")

    assert db.session.scalars(select(Tag.name)).all() == ["Gift"]
