"""The editor gives the first attribute the key a0, and its values the keys a0v0, a0v1 and so on."""

import pytest

from tests.factories import build_sku_draft, create_product


@pytest.fixture
def product(company):
    return create_product(
        company,
        name="Mug",
        code="MG",
        attributes=[{"name": "Color", "values": ["Sage", "Oat"]}],
        skus=[
            build_sku_draft(name="Mug Sage", code="MG-1", combo={"Color": "Sage"}, price="10"),
            build_sku_draft(name="Mug Oat", code="MG-2", combo={"Color": "Oat"}, price="12"),
        ],
    )


@pytest.fixture
def sku_ids(product):
    return [sku.id for sku in product.skus]


@pytest.fixture
def editor(browser, product):
    return browser.open(f"/admin/products/{product.id}")


def set_colors(**texts_by_key):
    return {"a0-value_key": list(texts_by_key), "a0-value": list(texts_by_key.values())}


def add_sizes(*sizes, name="Size"):
    return {
        "attribute_key": ["a0", "size"],
        "size-name": name,
        "size-value_key": [f"size{index}" for index in range(len(sizes))],
        "size-value": list(sizes),
    }


def test_new_value_keeps_the_existing_skus_and_their_ids(editor, product, sku_ids):
    editor.submit(set_colors(a0v0="Sage", a0v1="Oat", new="Fjord blue"))

    assert [sku.id for sku in product.skus[:2]] == sku_ids
    assert [sku.code for sku in product.skus] == ["MG-1", "MG-2", "MG-FJORDBLUE"]


def test_new_attribute_gives_its_first_value_to_the_existing_skus(editor, product, sku_ids):
    editor.submit(add_sizes("S", "L"))

    assert [(sku.name, sku.id in sku_ids) for sku in product.skus] == [
        ("Mug Sage S", True),
        ("Mug Sage L", False),
        ("Mug Oat S", True),
        ("Mug Oat L", False),
    ]


def test_new_sku_starts_with_the_price_of_the_closest_one(editor, product):
    editor.submit(add_sizes("S", "L"))

    assert [sku.prices[0].amount for sku in product.skus] == [10, 10, 12, 12]


def test_renamed_attribute_and_value_keep_the_sku(editor, product, sku_ids):
    editor.submit({"a0-name": "Glaze", **set_colors(a0v0="Moss", a0v1="Oat")})

    sku = product.skus[0]
    assert (sku.id, sku.code, sku.name, sku.combo) == (
        sku_ids[0],
        "MG-1",
        "Mug Moss",
        {"Glaze": "Moss"},
    )


def test_removed_value_deletes_only_its_sku(editor, product, sku_ids):
    editor.submit(set_colors(a0v1="Oat"))

    assert [sku.id for sku in product.skus] == sku_ids[1:]


def test_removed_attribute_leaves_the_first_sku(editor, product, sku_ids):
    editor.submit({"attribute_key": None})

    assert [(sku.id, sku.combo) for sku in product.skus] == [(sku_ids[0], {})]


def test_removed_sku_is_not_generated_again(editor, product, sku_ids):
    saved_page = editor.submit({"sku_id": sku_ids[0]})

    saved_page.submit(set_colors(a0v0="Sage", a0v1="Oat", new="Rust"))

    assert [sku.name for sku in product.skus] == ["Mug Sage", "Mug Rust"]


def test_missing_combination_can_be_restored(editor, sku_ids):
    grid = editor.submit({"sku_id": sku_ids[1]}, url=f"{editor.url}/skus?action=restore")

    assert grid.get_texts("tbody th") == ["Sage", "Oat"]


def test_first_prices_can_be_copied_to_all_skus(editor):
    grid = editor.submit(url=f"{editor.url}/skus?action=copy-prices")

    assert [cell["value"] for cell in grid.html.select("tbody [name$=USD]")] == ["10", "10"]


def test_value_that_is_being_retyped_keeps_its_sku(editor, sku_ids):
    grid = editor.submit(set_colors(a0v0="", a0v1="Oat"), url=f"{editor.url}/skus")

    assert grid.html.select_one("[name=sku_id]")["value"] == str(sku_ids[0])


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        (add_sizes("S", name=""), "Give this attribute a name, such as Color or Size."),
        (add_sizes("S", name="Color"), "This name is already in use."),
        (add_sizes(""), "Fill in each value, or remove it."),
        (add_sizes("S", "S"), "Each value can appear only once."),
    ],
)
def test_invalid_attribute_is_refused(editor, changes, expected_message):
    assert editor.submit(changes).get_errors()["size"] == expected_message


def test_more_combinations_than_the_limit_are_refused(editor, product):
    page = editor.submit(add_sizes(*map(str, range(1001))))

    assert "A product can have 2,000 combinations." in page.text
    assert len(product.skus) == 2
