from decimal import Decimal

import pytest

from samplecase.catalog.schemas import Price
from samplecase.imports.schemas import Change
from tests import factories
from tests.imports.support import SAMPLE_TEXT, Importer, list_problems


@pytest.mark.parametrize(
    "content",
    [
        "SKU code,Price USD\nMG-101-SAG,10.40",
        "Item No.,Price\nmg-101-sag,10.40",
        "SKU,Name,Price\nMG-101-SAG,Everyday Mug Sage,10.40",
        "Barcode,Price\n2000001010013,10.40",
        "Product code,color,Price\nMG-101,Sage,10.40",
        "SKU code,Name,Tags,Barcode,Price CNY,Price USD\nMG-101-SAG,,,,,10.40",
    ],
)
def test_price_file_changes_only_that_price(sample_importer, content):
    expected = sample_importer.load_products()
    expected["MG-101"].skus[0].prices[0] = Price(currency="USD", amount=Decimal("10.40"))

    sample_importer.import_file(content)

    assert sample_importer.load_products() == expected


def test_report_has_the_values_before_and_after(sample_importer):
    report = sample_importer.import_file("SKU,MOQ,Price USD from 100\nMG-101-SAG,6,7.5")

    assert report.changes == [
        Change("MG-101", "Everyday Mug", "Minimum batch", "12", "6"),
        Change("MG-101-SAG", "Everyday Mug", "Price USD from 100", "8.00", "7.50"),
    ]


def test_given_tags_replace_the_stored_ones(sample_importer):
    report = sample_importer.import_file('Product code,Tags\nMG-101,"new, Gift"')

    assert sample_importer.export_cells("Tags")[0] == ("New, Gift",)
    assert report.new_tag_count == 1


def test_category_name_finds_the_stored_subcategory(sample_importer):
    sample_importer.import_file("Code,Name,Category\nB,Beaker,mugs")

    assert sample_importer.export_cells("Category")[-1] == ("Tableware > Drinkware > Mugs",)


def test_new_combination_is_added_after_the_stored_skus(sample_importer):
    sample_importer.import_file("Product code,Color,Price\nMG-101,Blue,11")

    product = sample_importer.load_products()["MG-101"]
    assert product.attributes[0].values == [sku.combo["Color"] for sku in product.skus]
    assert product.attributes[0].values == ["Sage", "Oat", "Blue"]


def test_later_sku_code_replaces_a_generated_one(importer):
    importer.import_file("Code,Name,Color\nA,Mug,Sage")

    importer.import_file("Code,Color,SKU\nA,Sage,A-001")

    assert importer.export_cells("SKU code") == [("A-001",)]


@pytest.mark.parametrize("header", ["Barcode", "SKU name"])
def test_new_sku_does_not_replace_one_that_the_file_leaves_out(importer, header):
    importer.import_file(f"Code,Name,{header}\nA,Mug,111\nA,Mug,222")

    importer.import_file(f"Code,Name,{header}\nA,Mug,111\nA,Mug,333")

    assert importer.export_cells(header) == [("111",), ("222",), ("333",)]


def test_codes_that_differ_in_letter_case_within_a_file_are_two_products(importer):
    importer.import_file("Code,Name\nAB,Mug")

    importer.import_file("Code,Name\nab,Bowl\nAB,Mug")

    assert importer.export_cells("Product code", "Name") == [("AB", "Mug"), ("ab", "Bowl")]


def test_barcode_that_lost_its_leading_zero_is_unchanged(sample_importer):
    report = sample_importer.import_file("Barcode,Price\n36000291452,13")

    assert (report.products.unchanged, report.products.total) == (1, 1)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        ("SKU,Price\nMG-999,11", "missing_name"),
        ("Product code,Price\nMG-101,11", "ambiguous_sku"),
        ("SKU,Price\nMG-101,11", "ambiguous_sku"),
        ("Product code,Color,Price\nKT-301,Oat,11", "ambiguous_sku"),
        ("Product code,SKU,Price\nKT-301,MG-101-SAG,11", "sku_code_in_use"),
        ("Product code,Related codes\nMG-101,XX-1", "unknown_related_code"),
    ],
)
def test_unclear_row_changes_nothing(sample_importer, content, expected_code):
    expected = sample_importer.load_products()

    report = sample_importer.import_file(content)

    assert list_problems(report) == [(2, expected_code)]
    assert sample_importer.load_products() == expected


def test_currency_of_a_price_is_added_to_the_company(sample_importer):
    assert sample_importer.company.currencies == ["USD", "CNY"]


def test_products_of_another_company_are_not_matched(sample_importer, tmp_path):
    report = Importer(factories.create_company(), tmp_path).import_file(SAMPLE_TEXT)

    assert (report.products.new, report.problems) == (4, [])
