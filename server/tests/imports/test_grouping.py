import pytest

from tests.imports.support import list_problems

SHOPIFY_EXPORT = """\
Handle,Title,Body (HTML),Type,Option1 Name,Option1 Value,Variant SKU,Variant Price,Image Src
mug,Mug,<p>Tea &amp; coffee</p><ul><li>350 ml</li></ul>,Mugs,Color,Sage,,9.50,
mug,,,,,Oat,,9.75,
mug,,,,,,,,https://shop.example/mug-side.jpg
tray,Tray,,Trays,Title,Default Title,TR-1,20.00,
"""
WOOCOMMERCE_EXPORT = """\
ID,Type,SKU,Name,Regular price,Categories,Parent,Attribute 1 name,Attribute 1 value(s)
7,variable,mug,Mug,,"Sale, Table > Mugs",,Color,"Sage, Oat"
8,variable,,Jug,,Table,,Size,"S, L"
9,simple,tray,Tray,20,Table,,,
10,variation,mug-sage,Mug - Sage,9.5,,mug,Color,Sage
11,variation,,Jug - S,12,,id:8,Size,S
12,variation,mug-oat,Mug - Oat,9.5,,mug,Color,Oat
"""


@pytest.mark.parametrize("product_cells", ["A,Mug", "A,", ",", ",Mug"])
def test_rows_group_whether_product_cells_repeat_or_are_blank(importer, product_cells):
    importer.import_file(f"Code,Name,Color,Price\nA,Mug,Sage,9\n{product_cells},Oat,9")

    assert importer.export_cells("Product code", "SKU name") == [
        ("A", "Mug Sage"),
        ("A", "Mug Oat"),
    ]


def test_rows_of_a_product_need_not_be_adjacent(importer):
    importer.import_file("Code,Name,Color,Price\nA,Mug,Sage,9\nB,Bowl,Oat,5\nA,Mug,Oat,9")

    assert importer.load_products()["A"].attributes[0].values == ["Sage", "Oat"]


def test_skus_without_attributes_get_one_to_choose_by(importer):
    importer.import_file("Product code,Name,SKU,SKU name\nA,Mug,A-1,Small\nA,Mug,A-2,Large")

    assert importer.export_cells("Attribute: SKU") == [("Small",), ("Large",)]


def test_description_names_a_product_when_no_column_does(importer):
    importer.import_file('Item No.,Description,Price\nA,"Stoneware mug\n350 ml",9')

    assert importer.export_cells("Name") == [("Stoneware mug",)]


def test_currency_column_applies_to_its_row(importer):
    importer.import_file("Name,Price,Currency\nMug,9,EUR\nBowl,36,RMB")

    assert importer.export_cells("Price EUR", "Price CNY") == [("9.00", ""), ("", "36.00")]


def test_shopify_export_needs_no_mapping(importer):
    importer.import_file(SHOPIFY_EXPORT)

    assert importer.export_cells("SKU code", "SKU name", "Category", "Price USD") == [
        ("mug-Sage", "Mug Sage", "Mugs", "9.50"),
        ("mug-Oat", "Mug Oat", "Mugs", "9.75"),
        ("TR-1", "Tray", "Trays", "20.00"),
    ]


def test_html_description_becomes_plain_text(importer):
    importer.import_file(SHOPIFY_EXPORT)

    assert importer.load_products()["mug"].description == "Tea & coffee\n• 350 ml"


def test_woocommerce_export_needs_no_mapping(importer):
    importer.import_file(WOOCOMMERCE_EXPORT)

    assert importer.export_cells("Name", "Category", "SKU code", "Price USD") == [
        ("Mug", "Table > Mugs", "mug-sage", "9.50"),
        ("Mug", "Table > Mugs", "mug-oat", "9.50"),
        ("Jug", "Table", "Jug-S", "12.00"),
        ("Tray", "Table", "tray", "20.00"),
    ]


@pytest.mark.parametrize(
    ("content", "product_count"),
    [
        pytest.param(SHOPIFY_EXPORT, 2, id="shopify"),
        pytest.param(WOOCOMMERCE_EXPORT, 3, id="woocommerce"),
        pytest.param("Name,Price\nMug,9\nBowl,5", 2, id="names"),
        pytest.param("Name,Barcode\nMug,111\nMug,222", 2, id="repeated name"),
        pytest.param("Name,Barcode\nMug,111\nBowl,111", 2, id="repeated barcode"),
        pytest.param("Name,Barcode,Price\nMug,111,9\nMug,,5", 2, id="missing barcode"),
        pytest.param("Code,Name,Barcode\nA,Mug,111\nA,Mug,222", 1, id="barcodes of one product"),
        pytest.param("Name,SKU name\nMug,Small\nMug,Large", 1, id="SKU names"),
        pytest.param("SKU,Name,Size\nA-S,Mug,S\nA-L,Mug,L", 1, id="SKU codes"),
        pytest.param("Product code,Name,SKU\nA,Mug,X\nB,Bowl,X", 2, id="repeated SKU code"),
    ],
)
def test_second_import_finds_the_same_records(importer, content, product_count):
    first_report = importer.import_file(content)

    report = importer.import_file(content)

    assert (report.products.unchanged, report.products.total) == (product_count, product_count)
    assert (report.skus.unchanged, report.skipped_row_count) == (first_report.skus.new, 0)


@pytest.mark.parametrize(
    ("row", "expected_code", "is_warning"),
    [
        ("A,Mug,A-1,222,8", "repeated_sku", False),
        ("B,,B-1,,8", "missing_name", False),
        ("Drinkware,,,,", "not_a_product", False),
        (",Total,,,9", "not_a_product", False),
        ("Product code,Name,SKU,Barcode,Price", "not_a_product", False),
        (f"B,{'x' * 501},B-1,,8", "text_too_long", False),
        ("B,Bowl,B-1,111,8", "repeated_barcode", True),
        ("B,Bowl,A-1,,8", "replaced_sku_code", True),
        ("A,Cup,A-2,,8", "conflicting_value", True),
        ("B,Bowl,B-1,,", "missing_price", True),
    ],
)
def test_row_is_never_dropped_or_merged_silently(importer, row, expected_code, is_warning):
    report = importer.import_file(f"Product code,Name,SKU,Barcode,Price\nA,Mug,A-1,111,9\n{row}")

    assert list_problems(report) == [(3, expected_code)]
    assert report.skus.new == (2 if is_warning else 1)


def test_skipped_first_row_still_names_its_product(importer):
    importer.import_file("Code,Name,Color,Price\nA,Mug,Sage,ask\n,,Oat,9")

    assert importer.export_cells("Product code", "SKU name") == [("A", "Mug Oat")]


def test_rows_below_an_invalid_code_do_not_join_the_previous_product(importer):
    importer.import_file("Code,Name,Color,Price\nA,Mug,Sage,9\n#REF!,Bowl,Sage,5\n,,Oat,5")

    assert importer.export_cells("SKU code") == [("A-Sage",)]


def test_product_is_not_created_without_its_invalid_minimum_batch(importer):
    report = importer.import_file("Code,Name,MOQ,Color,Price\nA,Mug,dozen,Sage,9\n,,,Oat,9")

    assert list_problems(report) == [(2, "not_a_number"), (3, "product_skipped")]
