from datetime import UTC, datetime

import pytest

from tests import factories
from tests.api_requests import pull_tables
from tests.factories import create_client, create_quotation, update_record


def create_client_quotation(salesperson, client_name, **values):
    quotation = create_quotation(salesperson, client=create_client(salesperson, name=client_name))
    return update_record(quotation, **values)


def list_client_names(browser, query_string):
    return browser.open(f"/admin/quotations?{query_string}").get_texts(".row-link")


def test_list_filters_by_status(browser, salesperson):
    create_client_quotation(salesperson, "Waiting")
    create_client_quotation(salesperson, "Accepted", status="accepted")

    assert list_client_names(browser, "show=accepted") == ["Accepted"]


def test_list_filters_by_salesperson(browser, company, salesperson):
    create_client_quotation(salesperson, "Own")
    create_client_quotation(factories.create_salesperson(company), "Other")

    assert list_client_names(browser, f"owner={salesperson.id}") == ["Own"]


def test_date_filter_takes_whole_days_in_the_company_time_zone(browser, company, salesperson):
    update_record(company, time_zone="Asia/Shanghai")
    create_client_quotation(
        salesperson, "Before", submitted_at=datetime(2027, 3, 14, 15, 59, tzinfo=UTC)
    )
    create_client_quotation(
        salesperson, "Within", submitted_at=datetime(2027, 3, 15, 15, 59, tzinfo=UTC)
    )
    create_client_quotation(
        salesperson, "After", submitted_at=datetime(2027, 3, 15, 16, 0, tzinfo=UTC)
    )

    assert list_client_names(browser, "first_day=2027-03-15&last_day=2027-03-15") == ["Within"]


@pytest.mark.parametrize("search", ["lw-20270301-007", "KW482", "云栖", "yunqi"])
def test_search_finds_the_original_number_tracking_number_and_client(browser, salesperson, search):
    create_client_quotation(
        salesperson, "云栖酒店", original_number="LW-20270301-007", tracking_number="KW48201"
    )
    create_client_quotation(salesperson, "Other")

    assert list_client_names(browser, f"q={search}") == ["云栖酒店"]


def test_malformed_filters_are_ignored(browser, salesperson):
    create_client_quotation(salesperson, "Only")

    query_string = "q=%00&show=x&owner=x&first_day=x&last_day=9999-12-31&page=-1"
    assert list_client_names(browser, query_string) == ["Only"]


def test_detail_shows_every_significant_decimal_of_a_price(browser, company, salesperson):
    line = factories.build_quote_line(factories.create_sku(company, price="0.0295"), qty="1000")
    quotation = create_quotation(salesperson, lines=[line])

    page = browser.open(f"/admin/quotations/{quotation.id}")

    assert page.get_texts("td.numeric") == ["1,000", "$0.0295", "$29.50"]


def test_detail_explains_a_changed_price(browser, company, salesperson):
    sku = factories.create_sku(company, name="Mug", price="10.00")
    lines = [factories.build_quote_line(sku, unit_price="9.0000")]
    quotation = create_quotation(salesperson, lines=lines)

    page = browser.open(f"/admin/quotations/{quotation.id}")

    assert page.get_texts(".banner li") == ["Mug was quoted at $9.00; the catalog says $10.00."]


def test_signed_pdf_is_the_uploaded_file(browser, salesperson):
    quotation = create_quotation(salesperson, pdf=factories.PDF_BYTES)

    assert (
        browser.open(f"/admin/quotations/{quotation.id}/pdf").response.data == factories.PDF_BYTES
    )


def test_rejection_needs_a_reason(browser, quotation):
    page = browser.open(f"/admin/quotations/mark/rejected?id={quotation.id}").submit()

    assert page.get_errors() == {"reason": "Fill in this field."}
    assert quotation.status == "submitted"


def test_history_shows_the_rejection_reason(browser, quotation):
    dialog = browser.open(f"/admin/quotations/mark/rejected?id={quotation.id}")

    dialog.submit({"reason": "Sold out"})

    history = browser.open(f"/admin/quotations/{quotation.id}").get_texts(".timeline li")
    assert history[0].startswith("Rejected Sold out")


def test_bulk_shipping_stores_a_tracking_number_for_each_order(browser, salesperson):
    first = create_client_quotation(salesperson, "First", status="accepted")
    second = create_client_quotation(salesperson, "Second", status="accepted")

    dialog = browser.open(f"/admin/quotations/mark/shipped?id={first.id}&id={second.id}")
    dialog.submit({f"tracking_{first.id}": "KW1"})

    assert (first.status, first.tracking_number) == ("shipped", "KW1")
    assert (second.status, second.tracking_number) == ("shipped", None)


def test_bulk_acceptance_skips_a_rejected_quotation(browser, salesperson, quotation):
    rejected_quotation = create_client_quotation(salesperson, "Rejected", status="rejected")

    browser.open("/admin/quotations/mark/accepted?all=1").submit()

    assert (quotation.status, rejected_quotation.status) == ("accepted", "rejected")


@pytest.fixture
def repeated_dialog(browser, salesperson, quotation):
    """The answer to accepting all quotations when another arrived after the dialog opened."""
    dialog = browser.open("/admin/quotations/mark/accepted?all=1")
    create_quotation(salesperson)
    return dialog.submit()


def test_select_all_asks_again_when_another_quotation_has_arrived(repeated_dialog, quotation):
    assert repeated_dialog.get_texts("h2") == ["Accept 2 quotations?"]
    assert quotation.status == "submitted"


def test_changed_selection_applies_once_it_is_confirmed(repeated_dialog, quotation):
    repeated_dialog.submit()

    assert quotation.status == "accepted"


def test_dialog_for_one_quotation_names_it(browser, quotation):
    dialog = browser.open(f"/admin/quotations/mark/rejected?id={quotation.id}")

    assert dialog.get_texts("h2") == [f"Reject {quotation.number}?"]


def test_acceptance_after_a_colleague_rejected_is_refused(browser, quotation):
    dialog = browser.open(f"/admin/quotations/mark/accepted?id={quotation.id}")
    update_record(quotation, status="rejected")

    assert dialog.submit().get_texts("h2") == ["Nothing to change"]


def test_accepted_quotation_links_to_the_next_one_to_review(browser, salesperson, quotation):
    create_client_quotation(salesperson, "Waiting")
    update_record(quotation, status="accepted")

    page = browser.open(f"/admin/quotations/{quotation.id}")

    assert page.get_texts("[rel=next]") == ["Next to review Waiting"]


def test_tracking_number_added_after_shipping_reaches_the_device(browser, api, quotation):
    for status in ("accepted", "shipped"):
        browser.open(f"/admin/quotations/mark/{status}?id={quotation.id}").submit()
    first_tables = pull_tables(api)

    dialog = browser.open(f"/admin/quotations/{quotation.id}/tracking-number")
    dialog.submit({"tracking_number": "KW1"})

    [row] = pull_tables(api, first_tables)["quotations"]["rows"]
    assert (row["trackingNumber"], row["statusHistory"][-1]["note"]) == ("KW1", "KW1")


def test_unshipped_quotation_has_no_tracking_number_dialog(browser, quotation):
    assert browser.open(f"/admin/quotations/{quotation.id}/tracking-number").status_code == 404
