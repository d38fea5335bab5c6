from decimal import Decimal

import pytest
from babel.numbers import format_decimal
from hypothesis import given
from hypothesis import strategies as st

from samplecase.imports.parsing.numbers import parse_amount
from samplecase.imports.problems import InvalidCellError
from tests.imports.support import (
    build_ods_cell,
    build_ods_workbook,
    build_workbook,
    build_xls_workbook,
    list_problems,
)


@pytest.mark.parametrize(
    ("text", "currency", "expected"),
    [
        (".5", "USD", "0.5"),
        ("$1,250.00", "USD", "1250"),
        ("US$ 0.85/pc", "USD", "0.85"),
        ("1.250,5 €", "EUR", "1250.5"),
        ("12,-", "EUR", "12"),
        ("0,125", "EUR", "0.125"),
        ("CHF 1'250.50", "CHF", "1250.5"),
        ("￥１２．５", "CNY", "12.5"),
        ("12元/个", "CNY", "12"),
        ("1.25E+03", "USD", "1250"),
    ],
)
def test_amount_is_read(text, currency, expected):
    assert parse_amount(text, currency, None) == Decimal(expected)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("1,250", "ambiguous_number"),
        ("1.250", "ambiguous_number"),
        ("ask", "not_a_number"),
        ("NaN", "not_a_number"),
        ("10-12", "not_a_number"),
        ("10 12", "not_a_number"),
        ("$10$12", "not_a_number"),
        ("5k", "not_a_number"),
        ("€5", "wrong_currency"),
        ("-1", "negative_price"),
        ("100000000", "number_too_large"),
    ],
)
def test_amount_is_refused(text, expected_code):
    with pytest.raises(InvalidCellError, match=expected_code):
        parse_amount(text, "USD", None)


@given(
    amount=st.decimals(min_value=0, max_value=99_999_999, places=2),
    locale=st.sampled_from(["en_US", "de_DE", "fr_FR", "de_CH", "en_IN"]),
)
def test_amount_with_cents_is_read_in_every_locale(amount, locale):
    text = format_decimal(amount, "#,##0.00", locale=locale)

    assert parse_amount(text, "USD", None) == amount


def test_other_cells_decide_an_ambiguous_number(importer):
    importer.import_file("Name;Price\nLamp;1.250\nMug;9,50")

    assert importer.export_cells("Price USD") == [("1250.00",), ("9.50",)]


def test_ambiguous_number_is_reported_when_other_cells_disagree(importer):
    report = importer.import_file("Name;Price\nLamp;1.250\nMug;9,50\nBowl;4.50")

    assert list_problems(report) == [(2, "ambiguous_number")]


def test_chosen_separator_decides_an_ambiguous_number(importer):
    importer.import_file("Name;Price\nLamp;1,250", decimal_separator=".")

    assert importer.export_cells("Price USD") == [("1250.00",)]


def test_numeric_cell_is_never_ambiguous(importer):
    importer.import_file(build_workbook([["Name", "Price"], ["Screw", 1.125], ["Mug", "9,50"]]))

    assert importer.export_cells("Price USD") == [("1.125",), ("9.50",)]


def test_calculated_price_is_rounded_with_a_warning(importer):
    report = importer.import_file(build_workbook([["Name", "Price"], ["Mug", 72 / 7.1]]))

    assert list_problems(report) == [(2, "rounded_price")]
    assert importer.export_cells("Price USD") == [("10.1408",)]


@pytest.mark.parametrize("text", ["N/A", "POA", "面议"])
def test_price_on_request_is_a_warning_that_keeps_the_row(importer, text):
    report = importer.import_file(f"Name,Price,48+\nLamp,25,{text}")

    assert list_problems(report) == [(2, "price_not_given")]
    assert importer.export_cells("Price USD") == [("25.00",)]


@pytest.mark.parametrize(
    ("number_format", "expected"),
    [("[$€-407]#,##0.00", "EUR"), ('"¥"#,##0.00', "CNY"), ("#,##0.00\\ _€", "USD")],
)
def test_price_takes_the_currency_of_its_xlsx_number_format(importer, number_format, expected):
    def write_price(workbook, worksheet):
        worksheet.write("B2", 9, workbook.add_format({"num_format": number_format}))

    importer.import_file(build_workbook([["Name", "Price"], ["Mug"]], write_price))

    assert importer.export_cells(f"Price {expected}") == [("9.00",)]


def test_price_whose_number_format_shows_another_currency_is_reported(importer):
    def write_prices(workbook, worksheet):
        worksheet.write("B2", 9, workbook.add_format({"num_format": '"$"0.00'}))
        worksheet.write("B3", 5, workbook.add_format({"num_format": '"€"0.00'}))

    content = build_workbook([["Name", "Price"], ["Mug"], ["Bowl"]], write_prices)

    [problem] = importer.import_file(content).problems

    assert (problem.row_number, problem.code, problem.value) == (3, "wrong_currency", "€ 5")


def test_currency_format_does_not_change_a_code(importer):
    rows = [["Code", "Name"], [1001, "Mug"]]

    importer.import_file(build_xls_workbook(rows, number_format="£0.00"))

    assert list(importer.load_products()) == ["1001"]


def test_dollar_format_fits_a_column_of_pesos(importer):
    rows = [["Name", "Price CLP"], ["Mug", 1.125]]

    importer.import_file(build_xls_workbook(rows, number_format='"$"0.000'))

    assert importer.export_cells("Price CLP") == [("1.125",)]


def test_price_takes_the_currency_of_its_xls_number_format(importer):
    importer.import_file(build_xls_workbook([["Name", "Price"], ["Mug", 9]], number_format="£0.00"))

    assert importer.export_cells("Price GBP") == [("9.00",)]


def test_price_takes_the_currency_of_its_ods_cell(importer):
    price = build_ods_cell("9 €", 'office:value="9" office:currency="EUR"', value_type="currency")
    rows = [build_ods_cell("Name") + build_ods_cell("Price"), build_ods_cell("Mug") + price]

    importer.import_file(build_ods_workbook(rows))

    assert importer.export_cells("Price EUR") == [("9.00",)]


def test_only_price_on_request_gives_one_warning(importer):
    assert list_problems(importer.import_file("Name,Price\nLamp,POA")) == [(2, "price_not_given")]
