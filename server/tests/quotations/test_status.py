import pytest

from samplecase.errors import NotFoundError
from samplecase.quotations.schemas import QuotationStatus
from samplecase.quotations.services import StatusTransitionError, change_quotation_status
from tests import factories
from tests.api_requests import pull_tables


def test_shipment_reaches_the_device_with_its_history(api, admin, quotation):
    first_tables = pull_tables(api)

    change_quotation_status(quotation.id, QuotationStatus.ACCEPTED, admin=admin)
    change_quotation_status(quotation.id, QuotationStatus.SHIPPED, admin=admin, note="KW48201937")

    [row] = pull_tables(api, first_tables)["quotations"]["rows"]
    assert (row["status"], row["trackingNumber"]) == ("shipped", "KW48201937")
    assert [change["status"] for change in row["statusHistory"]] == [
        "submitted",
        "accepted",
        "shipped",
    ]


def test_rejection_stores_the_reason(admin, quotation):
    change_quotation_status(quotation.id, QuotationStatus.REJECTED, admin=admin, note="Sold out")

    assert (quotation.status, quotation.rejection_reason) == ("rejected", "Sold out")


@pytest.mark.parametrize(
    ("old_status", "new_status"),
    [
        ("submitted", "shipped"),
        ("accepted", "accepted"),
        ("accepted", "rejected"),
        ("rejected", "accepted"),
        ("shipped", "submitted"),
    ],
)
def test_other_transitions_are_refused(admin, quotation, old_status, new_status):
    factories.update_record(quotation, status=old_status)

    with pytest.raises(StatusTransitionError):
        change_quotation_status(quotation.id, QuotationStatus(new_status), admin=admin)


def test_administrator_of_another_company_is_refused(quotation):
    other_admin = factories.create_admin(factories.create_company())

    with pytest.raises(NotFoundError):
        change_quotation_status(quotation.id, QuotationStatus.ACCEPTED, admin=other_admin)
