import pytest

from tests import factories
from tests.factories import build_sku_draft, create_product


def list_names(browser, query_string):
    return browser.open(f"/admin/products?{query_string}").get_texts(".row-link")


@pytest.mark.parametrize("search", ["hearth TEA", "tp-121", "2000001210017", "chahu"])
def test_search_finds_the_name_code_barcode_and_pinyin(browser, company, search):
    skus = [build_sku_draft(barcode="2000001210017")]
    create_product(company, name="Hearth Teapot", secondary_name="茶壶", code="TP-121", skus=skus)
    create_product(company, name="Mug")

    assert list_names(browser, f"q={search}") == ["Hearth Teapot"]


def test_no_photo_filter_lists_products_without_an_image(browser, company):
    create_product(company, name="Pictured", image_ids=[factories.create_image(company).id])
    create_product(company, name="Plain")

    assert list_names(browser, "show=no-photo") == ["Plain"]


def test_missing_price_filter_finds_one_unpriced_sku_among_priced_ones(browser, company):
    create_product(company, name="Partial", skus=[build_sku_draft(), build_sku_draft(prices=[])])
    create_product(company, name="Complete")

    assert list_names(browser, "show=no-price") == ["Partial"]


def test_new_currency_marks_products_as_missing_its_price(browser, company):
    create_product(company)

    factories.update_record(company, currencies=["USD", "CNY"])

    assert browser.open("/admin/products").get_texts("td .badge") == ["No CNY price"]


def test_category_filter_includes_subcategories(browser, company):
    parent = factories.create_category(company, name="Drinkware")
    child = factories.create_category(company, parent=parent)
    create_product(company, name="Mug", category_id=child.id)
    create_product(company, name="Vase")

    assert list_names(browser, f"category={parent.id}") == ["Mug"]


def test_select_all_changes_only_the_filtered_products(browser, company):
    mug = create_product(company, name="Mug")
    vase = create_product(company, name="Vase")

    browser.open("/admin/products/selection/deactivate?q=mug&all=1").submit()

    assert (mug.active, vase.active) == (False, True)


def test_bulk_move_sets_the_category(browser, company):
    product = create_product(company)
    category = factories.create_category(company)

    dialog = browser.open(f"/admin/products/selection/move?id={product.id}")
    dialog.submit({"category_id": category.id})

    assert product.category_id == category.id


def test_bulk_tagging_keeps_the_existing_tags(browser, company):
    old_tag = factories.create_tag(company, name="Gift")
    new_tag = factories.create_tag(company, name="New")
    product = create_product(company, tag_ids=[old_tag.id])

    browser.open(f"/admin/products/selection/tag?id={product.id}").submit({"tag_ids": new_tag.id})

    assert product.tag_ids == [old_tag.id, new_tag.id]


def test_bulk_untagging_removes_the_tag(browser, company):
    tag = factories.create_tag(company)
    product = create_product(company, tag_ids=[tag.id])

    browser.open(f"/admin/products/selection/untag?id={product.id}").submit({"tag_ids": tag.id})

    assert product.tag_ids == []


def test_delete_dialog_says_what_uses_the_product(browser, company, salesperson):
    product = create_product(company)
    create_product(company, related_ids=[product.id])
    factories.create_promotion(company, name="Spring offer", products=[product])
    factories.create_quotation(salesperson, lines=[factories.build_quote_line(product.skus[0])])

    dialog = browser.open(f"/admin/products/selection/delete?id={product.id}")

    assert dialog.get_texts("li") == [
        "1 quotation, which stays as signed",
        "The promotion Spring offer",
        "1 product, as a related product",
    ]


def test_deleted_product_leaves_its_promotions(browser, company):
    product = create_product(company)
    promotion = factories.create_promotion(company, products=[product])

    browser.open(f"/admin/products/selection/delete?id={product.id}").submit()

    assert product.deleted_at is not None
    assert promotion.product_ids == []


def test_deleting_all_spares_a_product_added_after_the_dialog_opened(browser, company):
    create_product(company)
    dialog = browser.open("/admin/products/selection/delete?all=1")
    later_product = create_product(company)

    dialog.submit()

    assert later_product.deleted_at is None


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [("code", ["Mug", "Bowl", "Vase"]), ("newest", ["Vase", "Mug", "Bowl"])],
)
def test_list_is_sorted(browser, company, sort, expected_names):
    for name, code in [("Bowl", "B"), ("Mug", "A"), ("Vase", "C")]:
        create_product(company, name=name, code=code)

    assert browser.open(f"/admin/products?sort={sort}").get_texts(".row-link") == expected_names
