import sys

import pytest

from samplecase.imports.problems import ImportFailedError
from samplecase.imports.reading.reader import read_spreadsheet
from samplecase.imports.reading.table import ReadOptions
from samplecase.limits import MAX_IMPORT_BYTES
from tests.factories import build_image_bytes
from tests.imports.support import build_archive, build_workbook, list_problems


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux enforces the memory limit")
@pytest.mark.parametrize("cell", ["XFD1048576", "CP1048576"])
def test_workbook_with_a_distant_cell_is_refused(importer, cell):
    content = build_workbook([["Name"]], lambda _, worksheet: worksheet.write(cell, "x"))

    with pytest.raises(ImportFailedError, match="file_too_complex"):
        read_spreadsheet(importer.write_file("corner.xlsx", content), ReadOptions())


def test_file_above_the_size_limit_is_refused(importer):
    path = importer.write_file("large.csv", "")
    with path.open("wb") as file:
        file.truncate(MAX_IMPORT_BYTES + 1)

    with pytest.raises(ImportFailedError, match=r"file_too_large.*200"):
        read_spreadsheet(path, ReadOptions())


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param("Name,Price\n" + "Mug,1\n" * 250_001, "too_many_rows", id="long"),
        pytest.param(("x," * 1_001 + "\n") * 2, "too_many_columns", id="wide"),
        pytest.param("", "no_rows", id="empty"),
        pytest.param("Name,Price\n", "no_rows", id="header only"),
        pytest.param(build_workbook([["Name"]])[:2000], "unreadable_file", id="truncated"),
        pytest.param(build_archive({"a.txt": "a"}), "unreadable_file", id="archive"),
        pytest.param(build_image_bytes(), "unreadable_file", id="image"),
        pytest.param("<html><table></table></html>", "unreadable_file", id="html"),
    ],
)
def test_file_is_refused(importer, content, expected_code):
    with pytest.raises(ImportFailedError, match=expected_code):
        read_spreadsheet(importer.write_file("products.xlsx", content), ReadOptions())


def test_sku_past_the_limit_of_a_product_is_skipped(importer):
    rows = "".join(f"A,Screw,{size},1\n" for size in range(2001))

    report = importer.import_file(f"Code,Name,Size,Price\n{rows}")

    assert list_problems(report) == [(2002, "too_many_skus")]
