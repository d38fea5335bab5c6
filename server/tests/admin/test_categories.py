import pytest

from tests.factories import create_category, create_product


@pytest.fixture
def parent(company):
    return create_category(company, name="Drinkware")


@pytest.fixture
def child(company, parent):
    return create_category(company, name="Mugs", parent=parent)


def read_tree(browser):
    return browser.open("/admin/categories").get_texts("tr[id] .tree-node")


def test_new_category_goes_inside_the_chosen_parent(browser, parent):
    browser.open(f"/admin/categories/new?parent={parent.id}").submit({"name": "Cups"})

    assert read_tree(browser) == ["Drinkware", "Drinkware / Cups"]


def test_category_moves_to_the_top_level(browser, child):
    browser.open(f"/admin/categories/{child.id}").submit({"parent_id": None})

    assert read_tree(browser) == ["Drinkware", "Mugs"]


def test_move_into_a_descendant_is_refused(browser, parent, child):
    page = browser.open(f"/admin/categories/{parent.id}").submit({"parent_id": child.id})

    assert page.get_errors() == {"parent_id": "Choose a category that is not inside this one."}


def test_name_of_a_sibling_is_refused(browser, parent):
    page = browser.open("/admin/categories/new").submit({"name": "drinkware"})

    assert page.get_errors() == {"name": "This name is already in use."}


def test_rename_keeps_the_position(browser, company, parent):
    create_category(company, name="Lighting")

    browser.open(f"/admin/categories/{parent.id}").submit({"name": "Tableware"})

    assert read_tree(browser) == ["Tableware", "Lighting"]


def test_category_moves_down_with_its_children(browser, company, parent, child):
    create_category(company, name="Lighting")

    browser.post(f"/admin/categories/{parent.id}/move/down")

    assert read_tree(browser) == ["Lighting", "Drinkware", "Drinkware / Mugs"]


def test_product_count_includes_subcategories(browser, company, parent, child):
    create_product(company, category_id=parent.id)
    create_product(company, category_id=child.id)

    assert browser.open("/admin/categories").get_texts(".count-link") == ["2 products", "1 product"]


def test_delete_dialog_says_what_the_category_holds(browser, company, parent, child):
    create_product(company, category_id=parent.id)

    dialog = browser.open(f"/admin/categories/{parent.id}/delete")

    assert dialog.get_texts("li") == ["1 product", "The category Mugs"]


def test_content_of_a_deleted_category_moves_to_its_parent(browser, company, parent, child):
    product = create_product(company, category_id=child.id)
    create_category(company, name="Latte", parent=child)

    browser.open(f"/admin/categories/{child.id}/delete").submit()

    assert product.category_id == parent.id
    assert read_tree(browser) == ["Drinkware", "Drinkware / Latte"]


def test_large_tree_shows_only_the_open_branch(browser, company, parent, child, monkeypatch):
    monkeypatch.setattr("samplecase.admin.views.categories.MAX_EXPANDED_TREE_SIZE", 3)
    create_category(company, name="Lamps", parent=create_category(company, name="Lighting"))

    page = browser.open(f"/admin/categories?open={parent.id}")

    assert page.get_texts("td > .tree-node") == ["Drinkware", "Drinkware / Mugs", "Lighting"]
