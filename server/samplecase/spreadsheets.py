"""Writes XLSX workbooks in which text stays text."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import IO

from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
# Excel's limit, without the header row.
MAX_SHEET_ROWS = 1_048_575

CellValue = str | int | Decimal | date | None


@dataclass(frozen=True)
class Column:
    title: str
    width: int = 14
    # Formats the column as text, so that a code typed into it keeps its leading zeros.
    is_text: bool = False


@dataclass(frozen=True)
class Sheet:
    title: str
    columns: Sequence[Column]
    rows: Iterable[Sequence[CellValue]]


def add_worksheet(workbook: Workbook, title: str, columns: Sequence[Column]) -> Worksheet:
    header_format = workbook.add_format({"bold": True})
    text_format = workbook.add_format({"num_format": "@"})
    worksheet = workbook.add_worksheet(title)
    worksheet.freeze_panes(1, 0)
    for index, column in enumerate(columns):
        worksheet.set_column(index, index, column.width, text_format if column.is_text else None)
        worksheet.write_string(0, index, column.title, header_format)
    return worksheet


def write_row(
    worksheet: Worksheet, row_index: int, row: Sequence[CellValue], date_format: Format
) -> None:
    # worksheet.write would store "=1+1" as a formula.
    for index, value in enumerate(row):
        if isinstance(value, str):
            if value:
                worksheet.write_string(row_index, index, value)
        elif isinstance(value, date):
            worksheet.write_datetime(row_index, index, value, date_format)
        elif value is not None:
            worksheet.write_number(row_index, index, value)


def write_sheet(workbook: Workbook, sheet: Sheet) -> None:
    """Rows past MAX_SHEET_ROWS continue on a further sheet."""
    date_format = workbook.add_format({"num_format": "yyyy-mm-dd"})
    worksheets = [add_worksheet(workbook, sheet.title, sheet.columns)]
    for count, row in enumerate(sheet.rows):
        sheet_index, row_index = divmod(count, MAX_SHEET_ROWS)
        if sheet_index == len(worksheets):
            title = f"{sheet.title} {sheet_index + 1}"
            worksheets.append(add_worksheet(workbook, title, sheet.columns))
        write_row(worksheets[sheet_index], row_index + 1, row, date_format)


def write_workbook(
    sheets: Iterable[Sheet], output: IO[bytes], *, is_streamed: bool = False
) -> None:
    """Streaming keeps no rows in memory, but is slower: it writes each repeated text again."""
    with Workbook(output, {"constant_memory": is_streamed}) as workbook:
        for sheet in sheets:
            write_sheet(workbook, sheet)
