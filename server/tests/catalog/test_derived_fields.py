from samplecase.catalog.tags import delete_tag, update_tag
from tests import factories
from tests.factories import build_sku_draft, create_product


def test_search_text_has_names_codes_tags_and_pinyin(company):
    product = create_product(
        company,
        name="Café Mug",
        secondary_name="马克杯",
        code="ＭＧ-101",
        tag_ids=[factories.create_tag(company, name="Gift").id],
        skus=[build_sku_draft(code="MG-101-S", name="Café Mug Sage")],
    )

    assert product.search_text == "cafe mug 马克杯 mg-101 gift mg-101-s sage makebei mkb"


def test_chinese_name_sorts_by_pinyin(company):
    assert create_product(company, name="长裤 XL").sort_name == "chang ku xl"


def test_list_price_is_the_lowest_in_each_currency(company):
    prices = [{"currency": "USD", "amount": "9.50"}, {"currency": "CNY", "amount": "72.00"}]

    product = create_product(
        company, skus=[build_sku_draft(price="10.00"), build_sku_draft(prices=prices)]
    )

    assert product.list_prices == {"USD": "9.50", "CNY": "72.00"}


def test_list_price_uses_a_range_that_the_minimum_batch_reaches(company):
    range_prices = [
        {"minQty": "10", "amount": "9.00", "currency": "USD"},
        {"minQty": "100", "amount": "8.00", "currency": "USD"},
    ]

    product = create_product(
        company, min_batch="12", skus=[build_sku_draft(range_prices=range_prices)]
    )

    assert product.list_prices == {"USD": "9.00"}


def test_renamed_tag_changes_the_search_text(company):
    tag = factories.create_tag(company, name="Gift")
    product = create_product(company, tag_ids=[tag.id])

    update_tag(tag, name="Present", color=tag.color)

    assert {"gift", "present"} & set(product.search_text.split()) == {"present"}


def test_deleted_tag_leaves_its_products(company):
    tag = factories.create_tag(company)
    product = create_product(company, tag_ids=[tag.id])

    delete_tag(tag)

    assert product.tag_ids == []
