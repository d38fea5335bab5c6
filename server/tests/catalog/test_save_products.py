import pytest

from samplecase.catalog.services import (
    delete_products,
    load_product_draft,
    load_product_drafts,
    save_products,
)
from samplecase.errors import DuplicateValueError, InvalidValueError, LimitExceededError
from tests import factories
from tests.api_requests import pull_tables
from tests.factories import build_sku_draft, create_product, update_product


def test_saving_unchanged_products_syncs_nothing(api, company):
    create_product(company, attributes=[{"name": "Color", "values": ["Sage"]}])
    first_tables = pull_tables(api)

    save_products(company.id, load_product_drafts(company.id))

    tables = pull_tables(api, first_tables)
    assert (tables["products"]["rows"], tables["skus"]["rows"]) == ([], [])


def test_added_sku_leaves_the_existing_id_and_follows_the_given_order(company):
    sku = factories.create_sku(company)
    new_sku = build_sku_draft()

    product = update_product(sku.product, skus=[new_sku, *load_product_draft(sku.product).skus])

    assert [item.id for item in product.skus] == [new_sku.id, sku.id]


def test_absent_sku_is_removed_from_devices(api, company):
    sku = factories.create_sku(company)

    update_product(sku.product, skus=[build_sku_draft(code=sku.code)])

    assert pull_tables(api)["skus"]["removedIds"] == [str(sku.id)]


def test_product_code_in_use_is_refused(company):
    create_product(company, code="MG-101")

    with pytest.raises(DuplicateValueError, match="code='MG-101'"):
        create_product(company, code="MG-101")


def test_sku_code_in_use_is_refused(company):
    factories.create_sku(company, code="MG-101-SAGE")

    with pytest.raises(DuplicateValueError, match="sku_code='MG-101-SAGE'"):
        factories.create_sku(company, code="MG-101-SAGE")


def test_code_of_a_deleted_product_can_be_used_again(company):
    delete_products([create_product(company, code="MG-101").id], company_id=company.id)

    assert create_product(company, code="MG-101").code == "MG-101"


def test_more_than_2000_skus_are_refused(company):
    with pytest.raises(LimitExceededError, match="at most 2000"):
        create_product(company, skus=[build_sku_draft() for _ in range(2001)])


@pytest.mark.parametrize(
    ("field", "create_record"),
    [
        ("image_ids", factories.create_image),
        ("tag_ids", factories.create_tag),
        ("related_ids", factories.create_product),
        ("attachment_ids", factories.create_document),
    ],
)
def test_reference_to_another_company_is_refused(company, field, create_record):
    record = create_record(factories.create_company())

    with pytest.raises(InvalidValueError, match=field):
        create_product(company, **{field: [record.id]})


def test_category_of_another_company_is_refused(company):
    category = factories.create_category(factories.create_company())

    with pytest.raises(InvalidValueError, match="category_id"):
        create_product(company, category_id=category.id)


def test_product_of_another_company_cannot_be_overwritten(company):
    product = create_product(factories.create_company())

    with pytest.raises(InvalidValueError, match="not available"):
        create_product(company, id=product.id)


def test_sku_of_another_company_cannot_be_overwritten(company):
    sku = factories.create_sku(factories.create_company())

    with pytest.raises(InvalidValueError, match="another product"):
        factories.create_sku(company, id=sku.id)


def test_product_of_another_company_cannot_be_deleted(company):
    sku = factories.create_sku(factories.create_company())

    delete_products([sku.product_id], company_id=company.id)

    assert (sku.deleted_at, sku.product.deleted_at) == (None, None)


@pytest.mark.parametrize(("min_batch", "expected"), [("1000", ["USD"]), ("500", [])])
def test_range_price_counts_as_a_price_if_the_minimum_batch_reaches_it(
    company, min_batch, expected
):
    range_price = {"min_qty": "1000", "amount": "0.58", "currency": "USD"}
    sku = build_sku_draft(prices=[], range_prices=[range_price])

    product = factories.create_product(company, min_batch=min_batch, skus=[sku])

    assert product.priced_currencies == expected
