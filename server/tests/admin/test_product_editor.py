from decimal import Decimal

import pytest
from sqlalchemy import select

from samplecase.catalog.models import Product
from samplecase.catalog.schemas import Price, RangePrice
from samplecase.database import db
from tests import factories
from tests.factories import build_sku_draft, create_product


@pytest.fixture
def product(company):
    return create_product(company, skus=[build_sku_draft(price="10.00")])


@pytest.fixture
def sku(product):
    return product.skus[0]


@pytest.fixture
def editor(browser, product):
    return browser.open(f"/admin/products/{product.id}")


def test_new_product_gets_one_sku_named_after_it(browser):
    page = browser.open("/admin/products/new")
    price_name = f"{page.get_form_values()['sku_id']}-USD"

    page.submit({"name": "Linen Runner", "code": "TX-601", price_name: "13.80"})

    [sku] = db.session.scalars(select(Product)).one().skus
    assert (sku.name, sku.code) == ("Linen Runner", "TX-601")
    assert sku.prices == [Price(currency="USD", amount="13.80")]


def test_duplicate_has_the_prices_but_its_own_codes(browser, company):
    sku_draft = build_sku_draft(combo={"Color": "Sage"}, barcode="0012345", price="10.00")
    attributes = [{"name": "Color", "values": ["Sage"]}]
    source = create_product(company, attributes=attributes, skus=[sku_draft])

    browser.open(f"/admin/products/new?copy={source.id}").submit({"code": "MG-2"})

    [sku] = db.session.scalars(select(Product).where(Product.code == "MG-2")).one().skus
    assert (sku.code, sku.barcode, sku.prices) == ("MG-2-SAGE", None, sku_draft.prices)
    assert [source_sku.id for source_sku in source.skus] == [sku_draft.id]


def test_saving_without_changes_syncs_nothing(browser, company):
    sku_draft = build_sku_draft(
        combo={"Size": "1,5 l"},
        barcode="0012345",
        range_prices=[{"min_qty": "100", "amount": "8.00", "currency": "USD"}],
    )
    product = create_product(
        company,
        description="Two\nlines",
        min_batch="0.5",
        category_id=factories.create_category(company).id,
        tag_ids=[factories.create_tag(company).id],
        image_ids=[factories.create_image(company).id],
        related_ids=[create_product(company).id],
        attachment_ids=[factories.create_document(company).id],
        attributes=[{"name": "Size", "values": ["1,5 l", "2 l"]}],
        skus=[sku_draft],
    )
    updated_at = product.updated_at

    page = browser.open(f"/admin/products/{product.id}").submit()

    assert page.get_texts(".notice") == ["Product saved"]
    assert [record.updated_at for record in (product, *product.skus)] == [updated_at] * 2


def test_refused_form_keeps_what_was_typed(editor, company, sku):
    changes = {
        "name": "Renamed",
        "tag_ids": str(factories.create_tag(company).id),
        "image_ids": str(factories.create_image(company).id),
        f"{sku.id}-USD": "ask",
    }

    values = editor.submit(changes).get_form_values()

    assert {name: values[name] for name in changes} == changes


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("ask", "Enter a number, such as 12 or 9.50."),
        ("-1", "Enter a number, such as 12 or 9.50."),
        ("1e3", "Enter a number, such as 12 or 9.50."),
        ("0.00001", "Use at most 4 decimals."),
        ("100000000", "Enter a number below 100,000,000."),
    ],
)
def test_invalid_price_is_refused_at_its_input(editor, sku, text, expected_message):
    page = editor.submit({f"{sku.id}-USD": text})

    [invalid_input] = page.html.select("[aria-invalid]")
    assert invalid_input["name"] == f"{sku.id}-USD"
    assert page.get_texts("td.field-error") == [expected_message]


@pytest.mark.parametrize(
    ("text", "expected_amount"),
    [("9,5", "9.5"), ("１２。５", "12.5"), ("1,200", "1200"), ("0,125", "0.125"), ("0", "0")],
)
def test_price_is_read_as_people_type_it(editor, sku, text, expected_amount):
    editor.submit({f"{sku.id}-USD": text})

    assert sku.prices[0].amount == Decimal(expected_amount)


def test_refreshed_sku_table_keeps_the_errors_of_a_refused_save(editor, sku):
    refused_editor = editor.submit({f"{sku.id}-USD": "ask"})

    table = refused_editor.submit({"name": "Renamed"}, url=f"{editor.url}/skus")

    assert table.get_texts("td.field-error") == ["Enter a number, such as 12 or 9.50."]


def test_minimum_batch_of_zero_is_refused(editor):
    assert editor.submit({"min_batch": "0"}).get_errors() == {
        "min_batch": "Enter a number above 0."
    }


def test_range_price_is_saved(editor, sku):
    editor.submit({f"{sku.id}-range-min_qty": "100", f"{sku.id}-range-USD": "8.00"})

    assert sku.range_prices == [RangePrice(min_qty="100", amount="8.00", currency="USD")]


def test_empty_range_row_is_ignored(editor, sku):
    editor.submit({f"{sku.id}-range-min_qty": ["100", ""], f"{sku.id}-range-USD": ["8.00", ""]})

    assert sku.range_prices == [RangePrice(min_qty="100", amount="8.00", currency="USD")]


def test_description_that_an_export_would_cut_is_refused(editor):
    assert list(editor.submit({"description": "x" * 32_768}).get_errors()) == ["description"]


def test_repeated_range_quantity_is_refused(editor, sku):
    page = editor.submit(
        {f"{sku.id}-range-min_qty": ["100", "100.0"], f"{sku.id}-range-USD": ["8", "7"]}
    )

    assert page.get_texts("td.field-error") == ["This quantity already has a price."]


def test_code_of_another_product_is_refused(editor, company):
    create_product(company, code="TP-121")

    assert editor.submit({"code": "TP-121"}).get_errors() == {
        "code": "Another product has this code."
    }


def test_code_of_another_sku_is_refused(editor, company, sku):
    factories.create_sku(company, code="TP-121-OAT")

    page = editor.submit({f"{sku.id}-code": "TP-121-OAT"})

    assert page.get_texts("td.field-error") == ["Another SKU has this code."]


def test_price_in_a_removed_currency_survives_a_save(browser, company, product, sku):
    factories.update_record(company, base_currency="EUR", currencies=["EUR"])

    browser.open(f"/admin/products/{product.id}").submit({f"{sku.id}-EUR": "9"})

    assert {price.currency for price in sku.prices} == {"EUR", "USD"}


def test_images_are_saved_in_the_submitted_order(editor, company, product):
    image_ids = [factories.create_image(company, color=color).id for color in ("red", "blue")]

    editor.submit({"image_ids": image_ids[::-1]})

    assert product.image_ids == image_ids[::-1]


def test_last_tag_can_be_removed(browser, company):
    product = create_product(company, tag_ids=[factories.create_tag(company).id])

    browser.open(f"/admin/products/{product.id}").submit({"tag_ids": None})

    assert product.tag_ids == []


def test_image_of_another_company_is_refused(editor):
    image = factories.create_image(factories.create_company())

    assert "image_ids" in editor.submit({"image_ids": image.id}).get_errors()


def test_product_with_hundreds_of_skus_can_be_saved(browser, company):
    product = create_product(company, skus=[build_sku_draft() for _index in range(200)])

    browser.open(f"/admin/products/{product.id}").submit({"name": "Renamed"})

    assert (product.name, len(product.skus)) == ("Renamed", 200)
