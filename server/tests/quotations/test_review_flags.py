import pytest

from samplecase.catalog.services import delete_products
from tests import factories
from tests.api_requests import post_quotation
from tests.factories import build_quote_line, build_submission


@pytest.fixture
def sku(company):
    range_prices = [{"minQty": "100", "amount": "8.00", "currency": "USD"}]
    return factories.create_sku(company, price="10.00", range_prices=range_prices)


@pytest.fixture
def submit_line(api, salesperson, sku):
    """Submits one line of sku and returns the stored quotation."""

    def post_line(currency="USD", **line_options):
        lines = [build_quote_line(sku, **line_options)]
        return post_quotation(
            api, build_submission(salesperson, lines=lines, currency=currency)
        ).json

    return post_line


def get_flag_types(quotation):
    return [flag["type"] for flag in quotation["reviewFlags"]]


def test_discounted_range_price_is_not_flagged(submit_line):
    assert get_flag_types(submit_line(qty="150", unit_price="8", line_discount_pct="10")) == []


def test_promoted_price_is_not_flagged(submit_line, company, sku):
    factories.create_promotion(company, products=[sku.product])

    assert get_flag_types(submit_line(unit_price="9.00")) == []


def test_promotion_of_another_product_does_not_apply(submit_line, company):
    factories.create_promotion(company, products=[factories.create_product(company)])

    assert get_flag_types(submit_line(unit_price="10.00")) == []


def test_outdated_price_is_kept_and_flagged(submit_line, sku):
    quotation = submit_line(unit_price="9.50")

    assert quotation["total"] == "9.50"
    assert quotation["reviewFlags"] == [
        {"type": "priceChanged", "skuId": str(sku.id), "currentUnitPrice": "10.00"}
    ]


def test_currency_without_a_current_price_is_flagged(submit_line):
    assert get_flag_types(submit_line(currency="CNY", unit_price="72.00")) == ["priceChanged"]


def test_deleted_sku_is_accepted_and_flagged(submit_line, sku):
    delete_products([sku.product_id], company_id=sku.company_id)

    assert get_flag_types(submit_line()) == ["skuRemoved"]


def test_sku_of_a_deactivated_product_is_accepted_and_flagged(submit_line, sku):
    factories.update_product(sku.product, active=False)

    assert get_flag_types(submit_line()) == ["skuRemoved"]


def test_reassigned_client_is_accepted_and_flagged(api, company, salesperson):
    client = factories.create_client(salesperson)
    submission = build_submission(salesperson, client=client)
    factories.assign_client(client, factories.create_salesperson(company))

    assert get_flag_types(post_quotation(api, submission).json) == ["ownerChanged"]
