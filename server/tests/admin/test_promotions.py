from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from samplecase.catalog.models import Promotion
from samplecase.catalog.services import save_products
from samplecase.database import db
from tests import factories
from tests.factories import create_product


@pytest.fixture
def product(company):
    return create_product(company)


@pytest.fixture
def submit_promotion(browser, product):
    defaults = {
        "name": "Spring offer",
        "value": "15",
        "first_day": "2027-03-15",
        "last_day": "2027-03-17",
        "product_ids": product.id,
    }
    return lambda **changes: browser.open("/admin/promotions/new").submit(defaults | changes)


def load_promotion():
    return db.session.scalars(select(Promotion)).one()


def test_promotion_covers_whole_days_in_the_company_time_zone(submit_promotion, company):
    factories.update_record(company, time_zone="Asia/Shanghai")

    submit_promotion(first_day="2027-03-15", last_day="2027-03-17")

    assert load_promotion().start_at == datetime(2027, 3, 14, 16, tzinfo=UTC)
    assert load_promotion().end_at == datetime(2027, 3, 17, 16, tzinfo=UTC)


def test_saved_promotion_shows_the_last_day_that_was_entered(submit_promotion):
    assert submit_promotion(last_day="2027-03-17").get_form_values()["last_day"] == "2027-03-17"


@pytest.mark.parametrize(
    ("promotion_type", "expected_currency"), [("percent", None), ("fixedOff", "USD")]
)
def test_only_a_fixed_amount_has_a_currency(submit_promotion, promotion_type, expected_currency):
    submit_promotion(type=promotion_type)

    assert load_promotion().currency == expected_currency


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("value", "101", "Enter a percentage up to 100, with at most 2 decimals."),
        ("value", "0", "Enter a number above 0."),
        ("value", "some", "Enter a number, such as 12 or 9.50."),
        ("last_day", "2027-03-14", "Choose the first day or a later one."),
        ("last_day", "9999-12-31", "Check the year."),
        ("product_ids", None, "Choose at least one product."),
    ],
)
def test_invalid_value_is_refused(submit_promotion, field_name, value, expected_message):
    assert submit_promotion(**{field_name: value}).get_errors() == {field_name: expected_message}


def test_category_adds_the_products_of_its_subcategories(submit_promotion, company):
    parent = factories.create_category(company)
    mug = create_product(company, category_id=factories.create_category(company, parent=parent).id)

    submit_promotion(product_ids=None, category_ids=parent.id)

    assert load_promotion().product_ids == [mug.id]


def test_tag_adds_its_products_except_those_left_out(submit_promotion, company):
    tag = factories.create_tag(company)
    mug = create_product(company, tag_ids=[tag.id])
    vase = create_product(company, tag_ids=[tag.id])

    submit_promotion(product_ids=None, tag_ids=tag.id, excluded_ids=vase.id)

    assert load_promotion().product_ids == [mug.id]


def test_chosen_tag_is_replaced_by_its_products_before_saving(browser, company):
    tag = factories.create_tag(company)
    create_product(company, name="Mug", code="MG-1", tag_ids=[tag.id])

    card = browser.post("/admin/promotions/products", {"tag_ids": tag.id})

    assert card.get_texts(".option-label") == ["Mug MG-1"]


def test_deleted_promotion_leaves_the_list(browser, company):
    promotion = factories.create_promotion(company)

    browser.open(f"/admin/promotions/{promotion.id}/delete").submit()

    assert browser.open("/admin/promotions").get_texts(".row-link") == []


def test_save_keeps_the_products_that_the_page_does_not_list(browser, company):
    drafts = [factories.build_product_draft() for _index in range(205)]
    save_products(company.id, drafts)
    promotion = factories.create_promotion(company, products=drafts)

    page = browser.open(f"/admin/promotions/{promotion.id}").submit({"name": "Renamed"})

    assert page.get_texts(".option-label")[-1] == "5 more"
    assert (promotion.name, len(promotion.product_ids)) == ("Renamed", 205)
