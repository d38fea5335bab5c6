from base64 import b64encode
from uuid import uuid4

import pytest

from tests import factories


@pytest.fixture
def minimal_body(company, salesperson):
    client = factories.create_client(
        salesperson,
        custom={"phone": "555 0134", "email": "marta@example.com"},
        hidden_keys=["phone"],
    )
    line = {
        "skuId": str(factories.create_sku(company, code="MG-101").id),
        "name": "Everyday Mug",
        "qty": "12",
        "unitPrice": "10.00",
        "lineTotal": "120.00",
    }
    return {
        "id": str(uuid4()),
        "number": "LW-20270315-001",
        "clientId": str(client.id),
        "currency": "USD",
        "lines": [line],
        "subtotal": "120.00",
        "total": "120.00",
        "signaturePng": b64encode(factories.build_image_bytes()).decode(),
    }


def test_line_defaults_to_the_sku_code_and_its_own_name(api, minimal_body):
    [line] = api.post("/quotations", json=minimal_body).json["lines"]

    assert (line["code"], line["productName"]) == ("MG-101", "Everyday Mug")


def test_snapshot_defaults_to_the_visible_client_fields(api, minimal_body):
    snapshot = api.post("/quotations", json=minimal_body).json["clientSnapshot"]

    assert snapshot == {
        "name": "Nordlicht Living",
        "contact": "Marta Keller",
        "fields": [{"key": "email", "label": "Email", "value": "marta@example.com"}],
    }


def test_validity_counts_from_the_signing_day_in_the_company_time_zone(api, company, minimal_body):
    factories.update_record(company, time_zone="Asia/Shanghai", quotation_valid_days=10)

    response = api.post("/quotations", json=minimal_body | {"signedAt": "2027-03-15T20:00:00Z"})

    assert response.json["validUntil"] == "2027-03-26"


def test_validity_can_be_a_timestamp(api, minimal_body):
    response = api.post("/quotations", json=minimal_body | {"validUntil": "2027-04-14T09:41:07Z"})

    assert response.json["validUntil"] == "2027-04-14"


@pytest.mark.parametrize("name", ["signerName", "notes", "orderDiscountPct", "clientSnapshot"])
def test_optional_field_can_be_null(api, minimal_body, name):
    assert api.post("/quotations", json=minimal_body | {name: None}).status_code == 200


@pytest.mark.parametrize("name", ["copyRecipientEmail", "originalNumber"])
def test_empty_text_counts_as_null(api, minimal_body, name):
    assert api.post("/quotations", json=minimal_body | {name: ""}).json[name] is None


def test_invalid_optional_field_is_named(api, minimal_body):
    response = api.post("/quotations", json=minimal_body | {"signedAt": "yesterday"})

    assert response.json["details"] == {"field": "signedAt"}
