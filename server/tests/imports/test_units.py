import pytest

from tests.imports.support import list_problems


def import_row(importer, *, unit, min_batch="", price="9"):
    return importer.import_file(f"Name,Unit,MOQ,Price\nMug,{unit},{min_batch},{price}")


@pytest.mark.parametrize(
    ("text", "unit", "expected"),
    [
        ("12 pcs", "", "12"),
        ("1000PCS", "个", "1000"),
        ("24 pcs/ctn", "each", "24"),
        ("100个起订", "", "100"),
        ("min. 100", "", "100"),
        ("Pack of 6", "pc", "6"),
        ("1 dozen", "pc", "12"),
        ("2 doz.", "Dozen", "2"),
        ("5 ctns", "carton", "5"),
        ("50 m", "metre", "50"),
        ("6 bottles", "bottle", "6"),
        ("6 pcs", "bottle", "6"),
    ],
)
def test_minimum_is_read_in_the_unit_of_its_row(importer, text, unit, expected):
    report = import_row(importer, unit=unit, min_batch=text)

    assert (importer.export_cells("Minimum batch"), report.problems) == ([(expected,)], [])


@pytest.mark.parametrize(
    ("text", "unit"), [("5 ctns", ""), ("5件", "个"), ("120 pcs", "dozen"), ("1 dozen", "kg")]
)
def test_minimum_in_another_unit_is_reported(importer, text, unit):
    report = import_row(importer, unit=unit, min_batch=text)

    assert list_problems(report) == [(2, "wrong_unit")]


def test_dozen_without_a_unit_is_twelve_pieces_with_a_warning(importer):
    report = import_row(importer, unit="", min_batch="1 dozen")

    assert importer.export_cells("Minimum batch") == [("12",)]
    assert list_problems(report) == [(2, "dozens_as_pieces")]


@pytest.mark.parametrize("text", ["0", "No MOQ", "不限"])
def test_absent_minimum_is_a_warning_that_keeps_the_row(importer, text):
    report = import_row(importer, unit="pc", min_batch=text)

    assert importer.export_cells("Minimum batch") == [("1",)]
    assert list_problems(report) == [(2, "quantity_not_given")]


def test_price_for_the_unit_of_its_row_is_read(importer):
    import_row(importer, unit="dozen", price="$12/doz")

    assert importer.export_cells("Price USD") == [("12.00",)]


@pytest.mark.parametrize(("price", "unit"), [("$12/doz", ""), ("$12/doz", "pc"), ("1/pc", "ctn")])
def test_price_for_another_unit_is_reported(importer, price, unit):
    report = import_row(importer, unit=unit, price=price)

    assert list_problems(report) == [(2, "wrong_unit")]
