"""Reads XLSX, XLS and ODS workbooks."""

from collections.abc import Iterable
from functools import lru_cache
from math import isfinite
from pathlib import Path
from zipfile import ZipFile

from python_calamine import (
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from samplecase.imports.parsing.headers import HEADER_SEARCH_ROW_COUNT, find_header_row
from samplecase.imports.problems import FailureCode, ImportFailedError
from samplecase.imports.reading.leading_zeros import (
    find_xls_padded_cells,
    find_xlsx_padded_cells,
    pad_integer_cells,
)
from samplecase.imports.reading.ods import CellRange, read_ods_layout
from samplecase.imports.reading.pictures import WORKBOOK_PART, add_picture_paths
from samplecase.imports.reading.table import DateText, NumberText, ReadOptions, Table, clean_text
from samplecase.limits import MEGABYTE

# XLSX and ODS.
ZIP_SIGNATURE = b"PK\x03\x04"
# XLS and encrypted XLSX.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
MAX_UNCOMPRESSED_BYTES = 1024 * MEGABYTE


@lru_cache(maxsize=None, typed=True)
def format_cell(value: object) -> str:
    """The cache also makes equal cells share one string."""
    match value:
        case str():
            return clean_text(value)
        case bool():
            return str(value).upper()
        case int() | float() if isfinite(value):
            # A spreadsheet keeps 15 digits. A longer number gets an exponent and is reported.
            return NumberText(format(value, ".15G"))
        case _:
            return DateText(value)


def read_rows(sheet: CalamineSheet, max_row_count: int | None = None) -> list[list[str]]:
    rows = sheet.to_python(skip_empty_area=False, nrows=max_row_count, preserve_errors=True)
    return [
        [cell.value if isinstance(cell, CellError) else format_cell(cell) for cell in row]
        for row in rows
    ]


def list_parts(path: Path) -> list[str]:
    """Returns the file names inside an XLSX or ODS workbook; an XLS workbook has none."""
    with path.open("rb") as file:
        # is_zipfile can be true for an XLS workbook, whose theme is an embedded archive.
        if file.read(len(ZIP_SIGNATURE)) != ZIP_SIGNATURE:
            return []
    with ZipFile(path) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise ImportFailedError(FailureCode.FILE_TOO_COMPLEX)
        return archive.namelist()


def list_sheet_names(workbook: CalamineWorkbook) -> list[str]:
    return [
        sheet.name
        for sheet in workbook.sheets_metadata
        if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
    ]


def choose_sheet(workbook: CalamineWorkbook, sheet_names: list[str]) -> str:
    """Returns the first of the sheets with the most known headers."""

    def count_known_headers(sheet_name: str) -> int:
        sheet = workbook.get_sheet_by_name(sheet_name, load_merged_cells=False)
        return find_header_row(read_rows(sheet, HEADER_SEARCH_ROW_COUNT)).match_count

    return sheet_names[0] if len(sheet_names) == 1 else max(sheet_names, key=count_known_headers)


def fill_merged_cells(rows: list[list[str]], ranges: Iterable[CellRange]) -> None:
    """Repeats a merged cell's value in each of its rows, in its first column only."""
    for (first_row_index, column_index), (last_row_index, _) in ranges:
        merged_rows = rows[first_row_index : last_row_index + 1]
        for row in merged_rows[1:]:
            if column_index < len(row):
                row[column_index] = merged_rows[0][column_index]


def read_workbook(path: Path, options: ReadOptions) -> Table:
    part_names = list_parts(path)
    is_ods = "content.xml" in part_names
    with path.open("rb") as file, CalamineWorkbook.from_filelike(file) as workbook:
        sheet_names = list_sheet_names(workbook)
        if not sheet_names:
            raise ImportFailedError(FailureCode.NO_ROWS)
        sheet_name = options.sheet_name or choose_sheet(workbook, sheet_names)
        if sheet_name not in sheet_names:
            raise ImportFailedError(FailureCode.UNKNOWN_SHEET, names=", ".join(sheet_names))
        sheet = workbook.get_sheet_by_name(sheet_name, load_merged_cells=not is_ods)

    rows = read_rows(sheet)
    table = Table(rows, sheet_name=sheet_name, sheet_names=sheet_names)
    if is_ods:
        layout = read_ods_layout(path, sheet_name)
        pad_integer_cells(rows, layout.padded_cells)
        fill_merged_cells(rows, layout.merged_ranges)
        return table

    if WORKBOOK_PART in part_names:
        pad_integer_cells(rows, find_xlsx_padded_cells(path, sheet_name))
        add_picture_paths(path, table)
    elif not part_names:
        pad_integer_cells(rows, find_xls_padded_cells(path, sheet_name))
    fill_merged_cells(rows, sheet.merged_cell_ranges)
    return table
