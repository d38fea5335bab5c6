import pytest

from samplecase.imports.parsing.matched_tables import build_mapping, match_tables
from samplecase.imports.reading.table import Table


def match_headers(headers, values=None, rows_above=()):
    table = Table([*rows_above, headers, values or ["x"] * len(headers)], len(rows_above) + 1)
    return list(build_mapping(match_tables([table], "USD")).values())


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("ITEM NO.", "Product code"),
        ("名称（必填）", "Name"),
        ("基本条码*", "Barcode"),
        ("Item No.\n货号", "Product code"),
        ("MOQ (pcs)", "Minimum batch"),
        ("Product Ref", "Product code"),
        ("UPC #", "Barcode"),
        ("Description", "Name"),
        ("Image 2", "Images"),
        ("COLOUR", "Attribute: Colour"),
        ("Size (cm)", "Attribute: Size (cm)"),
        ("Unit price", "Price USD"),
        ("单价(元)", "Price CNY"),
        ("Price € 2027", "Price EUR"),
        ("FOB Ningbo (USD/pc)", "Price USD"),
        ("1-99 pcs", "Price USD"),
        ("Price 1,000+", "Price USD from 1000"),
        ("EUR 100-499", "Price EUR from 100"),
        ("500件以上", "Price USD from 500"),
        ("Price per 100", ""),
        ("Price 2", ""),
        ("Price (USD/doz)", ""),
        ("单价(元/箱)", ""),
        ("单价(万元)", ""),
        ("MOQ (ctns)", ""),
        ("Cup", ""),
    ],
)
def test_header_is_matched(header, expected):
    assert match_headers([header]) == [expected]


@pytest.mark.parametrize(
    "header",
    [
        "Cost",
        "Cost price",
        "Price (cost)",
        "Cost per item",
        "Purchase price USD",
        "进货价",
        "单价(成本)",
    ],
)
def test_cost_column_is_not_matched(header):
    assert match_headers([header]) == [""]


@pytest.mark.parametrize("heading", ["Cost", "Price per dozen"])
def test_currency_column_under_a_cost_or_pack_heading_is_not_matched(heading):
    headers = match_headers(["Code", "USD", "USD"], rows_above=[["", heading, "Selling"]])

    assert headers == ["Product code", "", "Price USD"]


def test_range_price_has_the_currency_of_the_price_before_it():
    assert match_headers(["Price EUR", "50+"]) == ["Price EUR", "Price EUR from 50"]


def test_range_price_has_the_currency_of_the_heading_above_it():
    headers = match_headers(["Code", "500pcs"], rows_above=[["", "FOB Price (EUR)"]])

    assert headers == ["Product code", "Price EUR from 500"]


def test_best_of_several_price_columns_is_matched():
    assert match_headers(["Sale price", "Regular price", "RRP"]) == ["", "Price USD", ""]


def test_first_quantity_range_is_preferred_to_a_retail_price():
    assert match_headers(["MSRP", "1-11", "12+"]) == ["", "Price USD", "Price USD from 12"]


@pytest.mark.parametrize(("value", "expected"), [("TS-01", "Product code"), ("Modern", "")])
def test_style_is_the_product_code_only_when_it_holds_codes(value, expected):
    assert match_headers(["Style"], [value]) == [expected]


def test_item_number_beside_a_style_number_is_the_sku_code():
    assert match_headers(["货号", "款号"]) == ["SKU code", "Product code"]


def test_second_language_is_the_secondary_name():
    assert match_headers(["英文名称", "品名"]) == ["Secondary name", "Name"]


def test_price_takes_the_currency_that_its_cells_show():
    assert match_headers(["Price"], ["12,50 €"]) == ["Price EUR"]


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("All prices are in GBP", "Price GBP"),
        ("Currency: €", "Price EUR"),
        ("单位：元", "Price CNY"),
        ("开元陶瓷", "Price USD"),
    ],
)
def test_price_takes_the_currency_that_a_title_states(title, expected):
    assert match_headers(["Price"], rows_above=[[title]]) == [expected]


def test_line_numbers_are_not_product_codes():
    assert match_headers(["编号", "名称"], ["1", "杯"]) == ["", "Name"]


def test_mapping_is_remembered_for_a_similar_file(importer):
    mapping = {"Nr": "Product code", "Bez": "Name", "VK": "Price EUR"}
    importer.import_file("Nr,Bez,VK\nA,Mug,5", mapping=mapping)

    importer.import_file("Nr,Bez,VK,Lager\nA,Mug,6,20")

    assert importer.export_cells("Price EUR") == [("6.00",)]


def test_mapping_is_not_applied_to_a_different_file(importer):
    importer.import_file("Nr,Name,Price\nA,Mug,5", mapping={"Price": ""})

    importer.import_file("SKU,Title,Unit,Price\nB,Bowl,pc,6")

    assert importer.export_cells("Name", "Price USD") == [("Mug", ""), ("Bowl", "6.00")]
