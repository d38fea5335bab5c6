from functools import partial

import pytest
from sqlalchemy import func, select

from samplecase.database import db
from samplecase.quotations.models import Quotation
from tests import factories
from tests.api_requests import post_quotation, run_concurrently
from tests.factories import build_quote_line, build_submission


def count_quotations():
    return db.session.scalar(select(func.count()).select_from(Quotation))


def get_error(response):
    return response.status_code, response.json.get("code")


def post_with_line_fields(api, submission, **fields):
    return post_quotation(
        api, submission, lines=[submission.lines[0].model_dump(mode="json") | fields]
    )


def test_response_has_every_submitted_value(api, salesperson):
    submission = build_submission(salesperson, order_discount_pct="5")
    optional_fields = {
        "clientSnapshot": {"name": "As printed", "contact": "", "fields": []},
        "createdAt": "2027-03-14T08:00:00Z",
        "signedAt": "2027-03-15T09:41:07Z",
        "validUntil": "2027-05-01",
    }
    expected = submission.model_dump(mode="json", exclude={"signature_png"}) | optional_fields

    body = post_quotation(api, submission, **optional_fields).json

    assert {name: body[name] for name in expected} == expected


def test_owner_and_status_do_not_come_from_the_body(api, salesperson, admin):
    submission = build_submission(salesperson)

    body = post_quotation(api, submission, ownerId=str(admin.id), status="shipped").json

    assert (body["ownerId"], body["status"]) == (str(salesperson.id), "submitted")


def test_repeated_submission_returns_the_stored_quotation(api, salesperson):
    submission = build_submission(salesperson)
    first_response = post_quotation(api, submission)

    response = post_quotation(api, submission, number="LW-20270315-099", notes="Changed")

    assert (response.json, count_quotations()) == (first_response.json, 1)


def test_concurrent_submissions_store_one_quotation(api, salesperson):
    submission = build_submission(salesperson)

    responses = run_concurrently([partial(post_quotation, api, submission)] * 5)

    assert {response.status_code for response in responses} == {200}
    assert count_quotations() == 1


def test_one_of_concurrent_submissions_gets_their_number(api, salesperson):
    submissions = [build_submission(salesperson, number="LW-1") for _ in range(3)]

    responses = run_concurrently([partial(post_quotation, api, body) for body in submissions])

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_repeated_submission_succeeds_after_discounts_are_turned_off(api, company, salesperson):
    submission = build_submission(salesperson, order_discount_pct="5")
    post_quotation(api, submission)
    factories.update_record(company, allow_discount_edit=False)

    assert post_quotation(api, submission).status_code == 200


def test_number_of_another_quotation_gets_409(api, salesperson):
    factories.create_quotation(salesperson, number="LW-20270315-001")

    response = post_quotation(api, build_submission(salesperson, number="LW-20270315-001"))

    assert get_error(response) == (409, "number_taken")


def test_one_of_two_concurrent_quotations_gets_the_number(api, salesperson):
    submissions = [build_submission(salesperson, number="LW-20270315-001") for _ in range(2)]

    responses = run_concurrently([partial(post_quotation, api, item) for item in submissions])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_another_company_can_have_the_same_number(api, salesperson):
    other_user = factories.create_salesperson(factories.create_company())
    factories.create_quotation(other_user, number="LW-20270315-001")

    response = post_quotation(api, build_submission(salesperson, number="LW-20270315-001"))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("line_options", "order_discount_pct"),
    [({"line_discount_pct": "0.01"}, "0"), ({"agreed_unit_price": "9.99"}, "0"), ({}, "5")],
)
def test_discount_is_refused_when_the_company_disallows_it(
    api, company, salesperson, line_options, order_discount_pct
):
    factories.update_record(company, allow_discount_edit=False)
    line = build_quote_line(factories.create_sku(company), **line_options)
    submission = build_submission(salesperson, lines=[line], order_discount_pct=order_discount_pct)

    response = post_quotation(api, submission)

    assert (get_error(response), count_quotations()) == ((422, "discount_not_allowed"), 0)


def test_zero_discount_is_accepted_when_the_company_disallows_discounts(api, company, salesperson):
    factories.update_record(company, allow_discount_edit=False)

    assert (
        post_quotation(api, build_submission(salesperson, order_discount_pct="0.00")).status_code
        == 200
    )


@pytest.mark.parametrize("field", ["subtotal", "total"])
def test_wrong_sum_is_refused(api, salesperson, field):
    response = post_quotation(api, build_submission(salesperson), **{field: "119.99"})

    assert get_error(response) == (422, "totals_mismatch")
    assert response.json["details"] == {"field": field, "expected": "120.00"}


def test_wrong_line_total_is_refused(api, salesperson):
    response = post_with_line_fields(api, build_submission(salesperson), qty="24")

    assert response.json["details"] == {"field": "lines.0.lineTotal", "expected": "240.00"}


@pytest.mark.parametrize(
    "fields",
    [
        {"qty": "0"},
        {"qty": "-12"},
        {"qty": "1.2e1"},
        {"qty": "12.0001"},
        {"qty": 12.0},
        {"unitPrice": "NaN"},
        {"unitPrice": "10.00001"},
        {"lineDiscountPct": "100.01"},
        {"lineDiscountPct": "0.001"},
        {"agreedUnitPrice": "10.01"},
        {"agreedUnitPrice": "9.00", "lineDiscountPct": "5"},
        {"imageUrl": "https://example.com/mug.jpg"},
    ],
    ids=str,
)
def test_invalid_line_is_refused(api, salesperson, fields):
    response = post_with_line_fields(api, build_submission(salesperson), **fields)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    "fields",
    [
        {"lines": []},
        {"number": ""},
        {"signaturePng": ""},
        {"signaturePng": "PHN2Zz48L3N2Zz4="},
        {"signedAt": "2027-03-15T10:00:00"},
        {"copyRecipientEmail": "a@example.com\nBcc: b@example.com"},
    ],
    ids=str,
)
def test_invalid_quotation_is_refused(api, salesperson, fields):
    response = post_quotation(api, build_submission(salesperson), **fields)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(("field", "limit"), [("qty", "10000000"), ("unitPrice", "100000000")])
def test_refusal_of_a_large_number_names_the_limit(api, salesperson, field, limit):
    response = post_with_line_fields(api, build_submission(salesperson), **{field: limit})

    assert f"less than {limit}" in response.json["message"]


def test_refusal_of_2001_lines_names_the_limit(api, salesperson):
    submission = build_submission(salesperson)

    response = post_quotation(
        api, submission, lines=[submission.lines[0].model_dump(mode="json")] * 2001
    )

    assert "at most 2000 items" in response.json["message"]


def test_refusal_of_a_large_request_names_the_limit(api, salesperson):
    response = post_quotation(api, build_submission(salesperson), notes="x" * 10 * 1024 * 1024)

    assert get_error(response) == (413, "limit_exceeded")
    assert response.json["details"]["limit"] == 10 * 1024 * 1024


def test_client_of_a_colleague_is_refused(api, company, salesperson):
    client = factories.create_client(factories.create_salesperson(company))

    response = post_quotation(api, build_submission(salesperson, client=client))

    assert get_error(response) == (422, "client_not_found")


def test_client_of_another_company_is_refused(api, salesperson):
    client = factories.create_client(factories.create_salesperson(factories.create_company()))

    response = post_quotation(api, build_submission(salesperson, client=client))

    assert get_error(response) == (422, "client_not_found")


def test_sku_of_another_company_is_refused(api, salesperson):
    line = build_quote_line(factories.create_sku(factories.create_company()))

    response = post_quotation(api, build_submission(salesperson, lines=[line]))

    assert get_error(response) == (422, "sku_not_found")


def test_id_of_a_quotation_of_a_colleague_is_refused(api, company, salesperson):
    quotation = factories.create_quotation(factories.create_salesperson(company))

    response = post_quotation(api, build_submission(salesperson), id=str(quotation.id))

    assert get_error(response) == (422, "validation_failed")


def test_hidden_field_is_removed_from_the_snapshot(api, salesperson):
    client = factories.create_client(
        salesperson, custom={"phone": "555 0134", "address": "Hamburg"}
    )
    submission = build_submission(salesperson, client=client)
    factories.update_record(client, hidden_keys=["phone"])

    snapshot = post_quotation(api, submission).json["clientSnapshot"]

    assert [field["key"] for field in snapshot["fields"]] == ["address"]
