"""Reads XLSX, XLS and ODS workbooks."""

import re
from functools import lru_cache
from math import isfinite
from pathlib import Path
from zipfile import ZipFile, is_zipfile

from python_calamine import (
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from samplecase.imports.parsing.headers import HEADER_SEARCH_ROW_COUNT, find_header_row
from samplecase.imports.problems import FailureCode, ImportFailedError
from samplecase.imports.reading.merged_cells import fill_merged_cells, read_ods_merged_ranges
from samplecase.imports.reading.pictures import WORKBOOK_PART, add_picture_paths
from samplecase.imports.reading.table import DateText, NumberText, ReadOptions, Table, clean_text
from samplecase.limits import MEGABYTE

MAX_UNCOMPRESSED_BYTES = 1024 * MEGABYTE
ZERO_PADDED_FORMAT = re.compile(rb'formatCode="0{2,}"')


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
    if not is_zipfile(path):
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


def restore_leading_zeros(path: Path, sheet_name: str, rows: list[list[str]]) -> None:
    """Applies number formats such as 0000, which calamine does not report."""
    with ZipFile(path) as archive:
        style_parts = [name for name in archive.namelist() if name.endswith("/styles.xml")]
        if not any(ZERO_PADDED_FORMAT.search(archive.read(name)) for name in style_parts):
            return

    # Imported here because few files need it, and loading it would delay every read.
    from openpyxl import load_workbook

    with path.open("rb") as file:
        worksheet = load_workbook(file, read_only=True, data_only=True)[sheet_name]
        for row, cells in zip(rows, worksheet.iter_rows(), strict=False):
            for index, (text, cell) in enumerate(zip(row, cells, strict=False)):
                is_integer = isinstance(text, NumberText) and text.isdigit()
                if is_integer and set(cell.number_format) == {"0"}:
                    row[index] = text.zfill(len(cell.number_format))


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
    if WORKBOOK_PART in part_names:
        restore_leading_zeros(path, sheet_name, rows)
        add_picture_paths(path, table)
    fill_merged_cells(
        rows, read_ods_merged_ranges(path, sheet_name) if is_ods else sheet.merged_cell_ranges
    )
    return table
