import pytest

from tests.factories import create_product, create_tag


@pytest.fixture
def tag(company):
    return create_tag(company, name="Bestseller")


@pytest.fixture
def product(company, tag):
    return create_product(company, tag_ids=[tag.id])


def test_invalid_color_is_refused(browser):
    page = browser.open("/admin/categories/tags/new").submit({"name": "New", "color": "red"})

    assert page.get_errors() == {"color": "Enter a color such as #0F766E."}


def test_products_are_found_by_a_renamed_tag(browser, tag, product):
    browser.open(f"/admin/categories/tags/{tag.id}").submit({"name": "Favorite"})

    assert browser.open("/admin/products?q=favorite").get_texts(".row-link") == [product.name]


def test_delete_dialog_counts_the_tagged_products(browser, tag, product):
    dialog = browser.open(f"/admin/categories/tags/{tag.id}/delete")

    assert dialog.get_texts("p") == ["1 product loses this tag."]


def test_deleted_tag_leaves_its_products(browser, tag, product):
    browser.open(f"/admin/categories/tags/{tag.id}/delete").submit()

    assert product.tag_ids == []
