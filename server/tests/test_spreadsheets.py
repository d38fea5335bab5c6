from io import BytesIO

from openpyxl import load_workbook

from samplecase.spreadsheets import Column, Sheet, write_workbook


def test_rows_past_the_limit_of_a_sheet_continue_on_another(monkeypatch):
    monkeypatch.setattr("samplecase.spreadsheets.MAX_SHEET_ROWS", 2)
    output = BytesIO()

    write_workbook([Sheet("Lines", [Column("Qty")], [[1], [2], [3]])], output)

    assert {sheet.title: list(sheet.values) for sheet in load_workbook(output)} == {
        "Lines": [("Qty",), (1,), (2,)],
        "Lines 2": [("Qty",), (3,)],
    }
