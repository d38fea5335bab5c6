import pytest
from flask_migrate import downgrade, upgrade
from sqlalchemy import column, table
from sqlalchemy.dialects.postgresql import JSONB

from samplecase.database import db
from samplecase.imports.jobs.services import create_job
from tests.imports.support import build_sheets

HEADERS = ["Code", "Name", "Price"]
MUGS = [HEADERS, ["A", "Mug", 9]]
BOWLS = [HEADERS, ["B", "Bowl", 5]]


def test_each_sheet_becomes_a_category(importer):
    importer.import_file(build_sheets({"Mugs": MUGS, "Bowls": BOWLS}))

    assert importer.export_cells("Name", "Category") == [("Mug", "Mugs"), ("Bowl", "Bowls")]


def test_sheet_name_does_not_move_a_product_that_has_a_category(importer):
    importer.import_file("Code,Name,Category\nA,Mug,Breakfast\nB,Bowl,")

    importer.import_file(build_sheets({"Spring": MUGS, "Autumn": BOWLS}))

    assert importer.export_cells("Name", "Category") == [("Mug", "Breakfast"), ("Bowl", "Autumn")]


def test_default_sheet_name_is_not_a_category(importer):
    importer.import_file(build_sheets({"Sheet1": MUGS, "Page 2": BOWLS}))

    assert importer.export_cells("Name", "Category") == [("Mug", ""), ("Bowl", "")]


def test_category_column_prevails_over_the_sheet_name(importer):
    bowls = [[*HEADERS, "Category"], ["B", "Bowl", 5, "Dining"]]

    importer.import_file(build_sheets({"Mugs": MUGS, "Bowls": bowls}))

    assert importer.export_cells("Category") == [("Mugs",), ("Dining",)]


def test_each_sheet_has_its_own_header_row_and_columns(importer):
    bowls = [["Spring"], [], ["Unit price", "Item No.", "Title"], [5, "B", "Bowl"]]

    importer.import_file(build_sheets({"Mugs": MUGS, "Bowls": bowls}))

    assert importer.export_cells("Product code", "Price USD") == [("A", "9.00"), ("B", "5.00")]


def test_same_header_can_have_another_currency_on_each_sheet(importer):
    bowls = [HEADERS, ["B", "Bowl", "€5"]]

    importer.import_file(build_sheets({"Mugs": MUGS, "Bowls": bowls}))

    assert importer.export_cells("Price USD", "Price EUR") == [("9.00", ""), ("", "5.00")]


@pytest.mark.parametrize(
    ("sheet_name", "rows"),
    [
        ("Retail", [HEADERS, ["A", "Mug", 18]]),
        ("Clients", [["Code", "Name", "City"], ["C1", "Lin Trading", "Ningbo"]]),
        ("Terms", [["Payment"], ["30% deposit"]]),
        ("Discontinued", BOWLS),
        ("Empty", []),
    ],
)
def test_sheet_without_further_products_is_left_out(importer, sheet_name, rows):
    report = importer.import_file(build_sheets({"Trade": MUGS, sheet_name: rows}))

    assert report.problems == []
    assert importer.export_cells("Category", "Price USD") == [("", "9.00")]


def test_only_sheet_with_products_is_chosen_whatever_its_name(importer):
    importer.import_file(build_sheets({"Notes": [["Terms"], ["Net 30"]], "Cost and price": MUGS}))

    assert list(importer.load_products()) == ["A"]


def test_only_the_named_sheets_are_imported(importer):
    importer.import_file(build_sheets({"Mugs": MUGS, "Bowls": BOWLS}), sheet_names=("Bowls",))

    assert list(importer.load_products()) == ["B"]


def test_problem_names_its_sheet_and_that_of_the_other_row(importer):
    content = build_sheets({"Mugs": MUGS, "Sale": MUGS})

    [problem] = importer.import_file(content, sheet_names=("Mugs", "Sale")).problems

    assert (problem.sheet_name, problem.parameters) == ("Sale", {"row": "2 (Mugs)"})


def test_first_row_of_a_sheet_does_not_continue_the_previous_sheet(importer):
    bowls = [HEADERS, [None, None, 4], ["B", "Bowl", 5]]

    report = importer.import_file(build_sheets({"Mugs": MUGS, "Bowls": bowls}))

    assert [problem.code for problem in report.problems] == ["missing_key"]


@pytest.mark.parametrize(("sheet_name", "expected"), [("Mugs", ["Mugs"]), (None, [])])
def test_job_that_was_stored_with_one_sheet_name_keeps_it(admin, sheet_name, expected):
    job = create_job(admin)
    db.session.commit()
    downgrade(revision="0006")
    options = {"sheet_name": sheet_name, "header_row_number": 1, "encoding": None}
    preview = options | {"columns": [], "row_count": 1, "sheet_names": expected}
    jobs = table("import_jobs", column("read_options", JSONB), column("preview", JSONB))
    db.session.execute(jobs.update().values(read_options=options, preview=preview))
    db.session.commit()

    upgrade()

    assert list(job.read_options.sheet_names) == job.preview.chosen_sheet_names == expected
