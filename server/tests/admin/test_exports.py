import pytest

from tests import factories
from tests.factories import build_quote_line, create_client, create_quotation


def read_rows(worksheet):
    header, *rows = worksheet.iter_rows(values_only=True)
    return [dict(zip(header, row, strict=True)) for row in rows]


def read_sku_totals(browser):
    worksheet = browser.download_workbook("/admin/quotations/export?all=1")["Totals by SKU"]
    return [
        (row["Currency"], row["Quantity"], row["Total after discounts"])
        for row in read_rows(worksheet)
    ]


@pytest.fixture
def line(company):
    return build_quote_line(factories.create_sku(company, code="00123", price="10.00"), qty="12")


def test_line_export_has_only_the_selected_quotations(browser, salesperson, line):
    quotation = create_quotation(salesperson, lines=[line])
    create_quotation(salesperson)

    workbook = browser.download_workbook(f"/admin/quotations/export?id={quotation.id}")

    [row] = read_rows(workbook["Lines"])
    assert (row["SKU code"], row["Status"], row["Line total"]) == ("00123", "Submitted", 120)


def test_sku_totals_apply_the_order_discount(browser, salesperson, line):
    create_quotation(salesperson, lines=[line])
    create_quotation(salesperson, lines=[line], order_discount_pct="10")

    assert read_sku_totals(browser) == [("USD", 24, 228)]


def test_sku_totals_keep_currencies_apart(browser, salesperson, line):
    create_quotation(salesperson, lines=[line], currency="USD")
    create_quotation(salesperson, lines=[line], currency="EUR")

    assert read_sku_totals(browser) == [("EUR", 12, 120), ("USD", 12, 120)]


def test_sku_totals_leave_out_rejected_quotations(browser, salesperson, line):
    factories.update_record(create_quotation(salesperson, lines=[line]), status="rejected")

    assert read_sku_totals(browser) == []


def test_client_export_has_a_column_for_each_client_field(browser, salesperson):
    create_client(salesperson, custom={"phone": "+49 40 555 0134"})

    [row] = read_rows(browser.download_workbook("/admin/clients/export?all=1").active)

    assert (row["Phone"], row["Email"]) == ("+49 40 555 0134", None)


@pytest.mark.parametrize("list_name", ["clients", "quotations"])
@pytest.mark.parametrize("name", ["=1+1", "@SUM(A1)", "#N/A", "<r><t>A & B</t></r>"])
def test_formula_like_text_stays_text(browser, salesperson, list_name, name):
    create_quotation(salesperson, client=create_client(salesperson, name=name))

    worksheet = browser.download_workbook(f"/admin/{list_name}/export?all=1").active

    assert [cell.data_type for cell in worksheet[2] if cell.value == name] == ["s"]
