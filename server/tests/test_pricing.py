"""Runs the pricing cases that the app's tests also run."""

import json
from datetime import datetime
from decimal import Decimal

import pytest

from dev.app import REPOSITORY_DIRECTORY
from samplecase.catalog.models import Promotion, Sku
from samplecase.catalog.schemas import Price, RangePrice
from samplecase.pricing import calculate_unit_price
from tests import factories
from tests.api_requests import post_quotation

CASES = json.loads((REPOSITORY_DIRECTORY / "test/cases/pricing.json").read_text("utf-8"))


def parametrize_cases(group):
    return pytest.mark.parametrize("case", CASES[group], ids=lambda case: case["name"])


def build_promotion(entry):
    return Promotion(
        type=entry["type"],
        value=Decimal(entry["value"]),
        currency=entry.get("currency"),
        start_at=datetime.fromisoformat(entry["startAt"]),
        end_at=datetime.fromisoformat(entry["endAt"]),
    )


def post_amounts(api, owner, line_fields, **fields):
    submission = factories.build_submission(owner)
    default_line = submission.lines[0].model_dump(mode="json")
    return post_quotation(
        api, submission, lines=[default_line | line for line in line_fields], **fields
    )


@parametrize_cases("unitPrice")
def test_unit_price(case):
    sku = Sku(
        prices=[Price(**price) for price in case["prices"]],
        range_prices=[RangePrice(**price) for price in case["rangePrices"]],
    )

    unit_price = calculate_unit_price(
        sku,
        map(build_promotion, case["promotions"]),
        qty=Decimal(case["qty"]),
        currency=case["currency"],
        priced_at=datetime.fromisoformat(CASES["pricedAt"]),
    )

    assert unit_price == (case["expectedUnitPrice"] and Decimal(case["expectedUnitPrice"]))


@parametrize_cases("totals")
def test_submission_with_the_expected_totals_is_stored(api, salesperson, case):
    lines = [
        line | {"lineTotal": line_total}
        for line, line_total in zip(case["lines"], case["expectedLineTotals"], strict=True)
    ]

    response = post_amounts(
        api,
        salesperson,
        lines,
        orderDiscountPct=case["orderDiscountPct"],
        subtotal=case["expectedSubtotal"],
        total=case["expectedTotal"],
    )

    assert response.json.get("total") == case["expectedTotal"], response.json


@parametrize_cases("agreedPrice")
def test_submission_with_an_agreed_price_is_stored(api, salesperson, case):
    total = case["expectedLineTotal"]
    line = {name: case[name] for name in ("qty", "unitPrice", "agreedUnitPrice")}

    response = post_amounts(
        api, salesperson, [line | {"lineTotal": total}], subtotal=total, total=total
    )

    assert response.json.get("total") == total, response.json


def test_quotation_at_every_limit_is_stored_exactly(api, salesperson):
    line = {"qty": "9999999.999", "unitPrice": "99999999.9999", "lineTotal": "999999999899000.00"}
    total = "1999999999798000000.00"

    response = post_amounts(api, salesperson, [line] * 2000, subtotal=total, total=total)

    assert response.json.get("total") == total, response.json
