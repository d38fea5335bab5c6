import pytest

from tests.factories import create_category
from tests.imports.support import build_sheets, list_problems

HEADER = "Code,Name,Price"


def list_categories(importer):
    return [category for (category,) in importer.export_cells("Category")]


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("Table / Mugs", "Table > Mugs"),
        ("餐厨/茶具", "餐厨 > 茶具"),
        ("Table:Mugs", "Table > Mugs"),
        ("Cups/Mugs", "Cups/Mugs"),
        ("Table > Cups / Mugs", "Table > Cups / Mugs"),
    ],
)
def test_path_is_split_unless_its_separator_is_part_of_a_name(importer, cell, expected):
    importer.import_file(f"Name,Category\nMug,{cell}")

    assert list_categories(importer) == [expected]


def test_stored_category_with_a_slash_in_its_name_is_found(importer, company):
    create_category(company, name="Cups / Mugs")

    importer.import_file("Name,Category\nMug,Cups / Mugs")

    assert list_categories(importer) == ["Cups / Mugs"]


def test_category_columns_form_a_path(importer):
    importer.import_file("名称,二级分类,一级分类\n杯,茶具,餐厨")

    assert list_categories(importer) == ["餐厨 > 茶具"]


def test_heading_rows_become_categories(importer):
    report = importer.import_file(f"{HEADER}\nMugs\nA,Mug,9\nB,Cup,8\n\n,Bowls,\nC,Bowl,5")

    assert (list_categories(importer), report.problems) == (["Mugs", "Mugs", "Bowls"], [])


@pytest.mark.parametrize(
    ("heading", "expected"),
    [
        ("1. Mugs", "Mugs"),
        ("--- Mugs ---", "Mugs"),
        ("Category: Mugs", "Mugs"),
        ("一、茶具", "茶具"),
        ("1.5 L jugs", "1.5 L jugs"),
    ],
)
def test_heading_loses_its_numbering_and_decoration(importer, heading, expected):
    importer.import_file(f"{HEADER}\n{heading}\nA,Mug,9")

    assert list_categories(importer) == [expected]


def test_consecutive_headings_form_a_path(importer):
    importer.import_file(f"{HEADER}\nTable\nMugs\nA,Mug,9\nBowls\nB,Bowl,5\nHome\nLamps\nC,Lamp,20")

    assert list_categories(importer) == ["Table > Mugs", "Table > Bowls", "Home > Lamps"]


def test_heading_above_a_repeated_header_is_a_category(importer):
    importer.import_file(f"Mugs\n{HEADER}\nA,Mug,9\nBowls\n{HEADER}\nB,Bowl,5")

    assert list_categories(importer) == ["Mugs", "Bowls"]


def test_title_repeated_on_each_page_is_not_a_category(importer):
    importer.import_file(f"Acme Ltd\n{HEADER}\nA,Mug,9\nAcme Ltd\n{HEADER}\nB,Bowl,5")

    assert list_categories(importer) == ["", ""]


@pytest.mark.parametrize("text", ["* while stocks last", "Note: hand wash", "MG-105"])
def test_remark_between_products_is_not_a_heading(importer, text):
    report = importer.import_file(f"{HEADER}\nMugs\nA,Mug,9\n{text}\nB,Cup,8")

    assert list_categories(importer) == ["Mugs", "Mugs"]
    assert list_problems(report) == [(4, "not_a_product")]


def test_ignored_headings_are_reported(importer):
    report = importer.import_file(f"{HEADER}\nMugs\nA,Mug,9", mapping={"Heading rows": ""})

    assert (list_categories(importer), list_problems(report)) == ([""], [(2, "not_a_product")])


def test_headings_are_subcategories_of_their_sheet(importer):
    headers = HEADER.split(",")
    sheets = {"Table": [headers, ["Mugs"], ["A", "Mug", 9]], "Home": [headers, ["B", "Lamp", 20]]}

    importer.import_file(build_sheets(sheets))

    assert list_categories(importer) == ["Table > Mugs", "Home"]
