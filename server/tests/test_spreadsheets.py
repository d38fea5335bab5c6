from io import BytesIO

import pytest
from openpyxl import load_workbook

from samplecase.spreadsheets import Column, Sheet, write_workbook


@pytest.mark.parametrize("is_streamed", [False, True])
def test_formula_stays_text(is_streamed):
    output = BytesIO()

    write_workbook([Sheet("Lines", [Column("Note")], [["=1+1"]])], output, is_streamed=is_streamed)

    cell = load_workbook(output).active["A2"]
    assert (cell.value, cell.data_type) == ("=1+1", "s")


@pytest.mark.parametrize("is_streamed", [False, True])
def test_rows_past_the_limit_of_a_sheet_continue_on_another(monkeypatch, is_streamed):
    monkeypatch.setattr("samplecase.spreadsheets.MAX_SHEET_ROWS", 2)
    output = BytesIO()

    write_workbook(
        [Sheet("Lines", [Column("Qty")], [[1], [2], [3]])], output, is_streamed=is_streamed
    )

    assert {sheet.title: list(sheet.values) for sheet in load_workbook(output)} == {
        "Lines": [("Qty",), (1,), (2,)],
        "Lines 2": [("Qty",), (3,)],
    }
