"""Writes XLSX workbooks in which text stays text."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import IO

from xlsxwriter import Workbook

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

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


def write_sheet(workbook: Workbook, sheet: Sheet) -> None:
    header_format = workbook.add_format({"bold": True})
    text_format = workbook.add_format({"num_format": "@"})
    date_format = workbook.add_format({"num_format": "yyyy-mm-dd"})
    datetime_format = workbook.add_format({"num_format": "yyyy-mm-dd hh:mm"})

    worksheet = workbook.add_worksheet(sheet.title)
    worksheet.freeze_panes(1, 0)
    for index, column in enumerate(sheet.columns):
        worksheet.set_column(index, index, column.width, text_format if column.is_text else None)
        worksheet.write_string(0, index, column.title, header_format)

    for row_index, row in enumerate(sheet.rows, start=1):
        for index, value in enumerate(row):
            if value is None or value == "":
                continue
            # worksheet.write would store "=1+1" as a formula.
            if isinstance(value, str):
                worksheet.write_string(row_index, index, value)
            elif isinstance(value, date):
                cell_format = datetime_format if isinstance(value, datetime) else date_format
                worksheet.write_datetime(row_index, index, value, cell_format)
            else:
                worksheet.write_number(row_index, index, value)


def write_workbook(sheets: Iterable[Sheet], output: IO[bytes]) -> None:
    with Workbook(output, {"constant_memory": True}) as workbook:
        for sheet in sheets:
            write_sheet(workbook, sheet)
