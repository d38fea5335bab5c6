"""Writes XLSX workbooks in which text stays text."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import IO, Any

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

CellValue = str | int | Decimal | date | None


@dataclass(frozen=True)
class Column:
    title: str
    width: int = 14


@dataclass(frozen=True)
class Sheet:
    title: str
    columns: Sequence[Column]
    rows: Iterable[Sequence[CellValue]]


def build_text_cell(worksheet: Any, text: str) -> Cell:
    cell = WriteOnlyCell(worksheet, ILLEGAL_CHARACTERS_RE.sub("", text))
    # openpyxl would store "=1+1" as a formula and "#N/A" as an error.
    cell.data_type = "s"
    return cell


def write_workbook(sheets: Iterable[Sheet], output: IO[bytes]) -> None:
    workbook = Workbook(write_only=True)
    for sheet in sheets:
        worksheet = workbook.create_sheet(sheet.title)
        worksheet.freeze_panes = "A2"
        for number, column in enumerate(sheet.columns, start=1):
            worksheet.column_dimensions[get_column_letter(number)].width = column.width

        header_cells = [build_text_cell(worksheet, column.title) for column in sheet.columns]
        for cell in header_cells:
            cell.font = Font(bold=True)
        worksheet.append(header_cells)
        for row in sheet.rows:
            worksheet.append(
                build_text_cell(worksheet, value) if isinstance(value, str) else value
                for value in row
            )
    workbook.save(output)
