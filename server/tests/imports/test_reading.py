from datetime import date

import pytest

from samplecase.imports.problems import ImportFailedError
from tests.imports.support import (
    build_ods_cell,
    build_ods_workbook,
    build_workbook,
    build_xls_workbook,
    list_problems,
)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "gbk", "utf-16"])
def test_chinese_text_is_read_in_each_encoding(importer, encoding):
    importer.import_file("条码,名称\n6901234567892,陶瓷杯\n".encode(encoding))

    assert importer.export_cells("Barcode", "Name") == [("6901234567892", "陶瓷杯")]


def test_western_text_is_read_in_the_windows_encoding(importer):
    importer.import_file("Name;Price\nCafé crème;9,50 €\n".encode("cp1252"))

    assert importer.export_cells("Name", "Price EUR") == [("Café crème", "9.50")]


def test_chosen_encoding_is_used(importer):
    importer.import_file("Name,Price\nКружка,5".encode("cp1251"), encoding="cp1251")

    assert importer.export_cells("Name") == [("Кружка",)]


@pytest.mark.parametrize(
    "content",
    [
        "Code;Name;Price\nA;Mug, large;9,50",
        "sep=;\r\nCode;Name;Price\r\nA;Mug, large;9,50\r\n;;\r\n",
        "Code\tName\tPrice\rA\tMug, large\t9.50",
        'Price list, spring\n\nCode , Name, Price\n A , "Mug, large", 9.50 ',
        'Code,Name,Price\n\u200bA,"Mug,\xa0large\x00" ,\'9.50',
    ],
)
def test_text_layout_does_not_change_the_result(importer, content):
    importer.import_file(content)

    assert importer.export_cells("Product code", "Name", "Price USD") == [
        ("A", "Mug, large", "9.50")
    ]


def test_unclosed_quote_is_reported_instead_of_absorbing_rows(importer):
    with pytest.raises(ImportFailedError, match=r"unclosed_quote.*'row': 2"):
        importer.import_file('Code,Name\nA,"Mug\nB,Bowl\nC,Plate\n')


def test_row_with_an_unquoted_delimiter_is_skipped(importer):
    report = importer.import_file("Name,Price USD,Price CNY\nLamp,1,250.00,\nMug,5,36")

    assert list_problems(report) == [(2, "extra_cells")]


@pytest.mark.parametrize("text", ["'036000291452", '"=""036000291452"""', "0 36000 29145 2"])
def test_barcode_keeps_its_leading_zero(importer, text):
    importer.import_file(f"Name,Barcode\nJar,{text}")

    assert importer.export_cells("Barcode") == [("036000291452",)]


def test_numeric_barcode_keeps_every_digit(importer):
    importer.import_file(build_workbook([["Name", "Barcode"], ["Jar", 6901234567892]]))

    assert importer.export_cells("Barcode") == [("6901234567892",)]


@pytest.mark.parametrize("value", ["6.90123E+12", 12345678901234567])
def test_shortened_barcode_is_reported(importer, value):
    report = importer.import_file(build_workbook([["Name", "Barcode"], ["Jar", value]]))

    assert list_problems(report) == [(2, "shortened_code")]


def test_leading_zeros_of_an_xlsx_cell_format_are_kept(importer):
    def write_code(workbook, worksheet):
        worksheet.write("A2", 42, workbook.add_format({"num_format": "0000"}))

    importer.import_file(build_workbook([["Code", "Name"], [None, "Lamp"]], write_code))

    assert list(importer.load_products()) == ["0042"]


def test_leading_zeros_of_an_xls_cell_format_are_kept(importer):
    importer.import_file(build_xls_workbook([["Code", "Name"], [42, "Lamp"]], number_format="0000"))

    assert list(importer.load_products()) == ["0042"]


def test_leading_zeros_of_a_repeated_ods_cell_are_kept(importer):
    attributes = 'office:value="42" table:number-columns-repeated="2"'
    rows = [
        build_ods_cell("Code") + build_ods_cell("SKU") + build_ods_cell("Name"),
        build_ods_cell("0042", attributes, value_type="float") + build_ods_cell("Lamp"),
    ]

    importer.import_file(build_ods_workbook(rows))

    assert importer.export_cells("Product code", "SKU code") == [("0042", "0042")]


@pytest.mark.parametrize("header", ["Code", "Size"])
def test_text_that_became_a_date_is_reported(importer, header):
    def write_code(workbook, worksheet):
        worksheet.write("A2", date(2027, 3, 1), workbook.add_format({"num_format": "d-mmm"}))

    report = importer.import_file(
        build_workbook([[header, "Name", "Price"], [None, "Lamp", 9]], write_code)
    )

    assert list_problems(report) == [(2, "unexpected_date")]


def test_formula_error_is_reported(importer):
    def write_price(_workbook, worksheet):
        worksheet.write_formula("B2", "=NA()", None, "#N/A")

    report = importer.import_file(build_workbook([["Name", "Price"], ["Lamp"]], write_price))

    assert list_problems(report) == [(2, "formula_error")]


def test_sheet_with_products_is_chosen(importer):
    def add_sheet(workbook, _worksheet):
        worksheet = workbook.add_worksheet("Prices")
        worksheet.write_column("B3", ["Name", "Lamp"])
        worksheet.write_column("C3", ["Price", "ask"])

    report = importer.import_file(build_workbook([["Read this first"]], add_sheet))

    assert list_problems(report) == [(4, "not_a_number")]


def test_merged_cells_apply_to_each_of_their_rows(importer):
    def merge_cells(_workbook, worksheet):
        for cell_range, value in (("A2:A3", "A"), ("B2:B3", "Mug"), ("D2:D3", 9.5)):
            worksheet.merge_range(cell_range, value)

    rows = [["Code", "Name", "Color", "Price"], [None, None, "Sage"], [None, None, "Oat"]]
    importer.import_file(build_workbook(rows, merge_cells))

    assert importer.export_cells("SKU code", "Price USD") == [("A-Sage", "9.50"), ("A-Oat", "9.50")]


def test_ods_is_read_with_its_merged_cells(importer):
    rows = [
        build_ods_cell("Name") + build_ods_cell("Price"),
        build_ods_cell("Mug") + build_ods_cell("9.50", 'table:number-rows-spanned="2"'),
        build_ods_cell("Bowl") + "<table:covered-table-cell/>",
    ]

    importer.import_file(build_ods_workbook(rows))

    assert importer.export_cells("Name", "Price USD") == [("Mug", "9.50"), ("Bowl", "9.50")]


def test_section_with_other_columns_is_reported(importer):
    report = importer.import_file(
        "Code,Name,Price USD\nA,Mug,9\nCode,Name,Price EUR,Unit\nB,Jar,5,pc"
    )

    assert list_problems(report) == [(3, "not_a_product"), (4, "changed_columns")]


@pytest.mark.parametrize("mark", ['"', "同上"])
def test_ditto_mark_repeats_the_cell_above(importer, mark):
    rows = [["Code", "Name", "Color", "Price"], ["A", "Mug", "Sage", 9], [mark, mark, "Oat", mark]]

    importer.import_file(build_workbook(rows))

    assert importer.export_cells("SKU code", "Price USD") == [("A-Sage", "9.00"), ("A-Oat", "9.00")]


def test_header_in_a_second_language_is_not_a_product(importer):
    report = importer.import_file("Code,Name,Price\n货号,品名,单价\nA,Mug,9")

    assert list_problems(report) == [(2, "not_a_product")]


def test_header_with_a_second_line_of_details_is_one_header(importer):
    rows = ["Quotation", "Code,Name,Size,,Price", "Code,Name,L,W,Price", "A,Tray,30,20,9"]

    importer.import_file("\n".join(rows))

    assert importer.export_cells("Name", "Category", "Price USD") == [("Tray", "", "9.00")]


def test_values_that_equal_their_headers_are_not_a_header(importer):
    report = importer.import_file("Code,Name,Unit,Tag,Price\nA,Mug,pc,,9\nB,Label,Unit,Tag,1")

    assert report.problems == []
