"""Reads XLSX, XLS and ODS workbooks."""

from collections.abc import Iterable, Sequence
from functools import lru_cache
from math import isfinite
from pathlib import Path
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from samplecase.imports.parsing.header_rows import find_header_row
from samplecase.imports.problems import FailureCode, ImportFailedError
from samplecase.imports.reading.number_formats import apply_number_formats
from samplecase.imports.reading.ods import CONTENT_PART, CellRange, read_ods_layouts
from samplecase.imports.reading.sheet_choice import choose_tables
from samplecase.imports.reading.table import (
    ZIP_SIGNATURE,
    DateText,
    NumberText,
    ReadOptions,
    Spreadsheet,
    Table,
    clean_text,
)
from samplecase.imports.reading.xls import apply_xls_formats
from samplecase.imports.reading.xlsx_formats import find_formatted_cells
from samplecase.imports.reading.xlsx_parts import WORKBOOK_PART
from samplecase.imports.reading.xlsx_pictures import add_picture_paths
from samplecase.limits import MEGABYTE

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


def read_table(sheet: CalamineSheet) -> Table:
    rows = [
        [cell.value if isinstance(cell, CellError) else format_cell(cell) for cell in row]
        for row in sheet.to_python(skip_empty_area=False, preserve_errors=True)
    ]
    return Table(rows, sheet_name=sheet.name)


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


def fill_merged_cells(rows: list[list[str]], ranges: Iterable[CellRange]) -> None:
    """Repeats a merged cell's value in each of its rows, in its first column only."""
    for (first_row_index, column_index), (last_row_index, _) in ranges:
        merged_rows = rows[first_row_index : last_row_index + 1]
        for row in merged_rows[1:]:
            if column_index < len(row):
                row[column_index] = merged_rows[0][column_index]


def read_ods_tables(path: Path, workbook: CalamineWorkbook, names: Sequence[str]) -> list[Table]:
    tables = [
        read_table(workbook.get_sheet_by_name(name, load_merged_cells=False)) for name in names
    ]
    layouts = read_ods_layouts(path)
    for table in tables:
        if layout := layouts.get(table.sheet_name):
            apply_number_formats(table, layout.formatted_cells)
            fill_merged_cells(table.rows, layout.merged_ranges)
    return tables


def read_excel_tables(path: Path, workbook: CalamineWorkbook, names: Sequence[str]) -> list[Table]:
    tables, merged_ranges = [], {}
    for name in names:
        sheet = workbook.get_sheet_by_name(name, load_merged_cells=True)
        tables.append(read_table(sheet))
        merged_ranges[name] = sheet.merged_cell_ranges

    part_names = list_parts(path)
    if WORKBOOK_PART in part_names:
        with ZipFile(path) as archive:
            for table in tables:
                apply_number_formats(table, find_formatted_cells(archive, table.sheet_name))
                add_picture_paths(archive, table)
    elif not part_names:
        apply_xls_formats(path, tables)
    for table in tables:
        fill_merged_cells(table.rows, merged_ranges[table.sheet_name])
    return tables


def read_sheets(path: Path, options: ReadOptions) -> Spreadsheet:
    read_tables = read_ods_tables if CONTENT_PART in list_parts(path) else read_excel_tables
    with path.open("rb") as file, CalamineWorkbook.from_filelike(file) as workbook:
        sheet_names = list_sheet_names(workbook)
        requested_names = set(options.sheet_names or sheet_names)
        if not requested_names.issubset(sheet_names):
            raise ImportFailedError(FailureCode.UNKNOWN_SHEET, names=", ".join(sheet_names))
        tables = read_tables(path, workbook, sorted(requested_names, key=sheet_names.index))

    for table in tables:
        table.header_row_number = options.header_row_number or find_header_row(table.rows).number
    tables = [table for table in tables if table.count_data_rows()]
    if len(tables) > 1 and not options.sheet_names:
        tables = choose_tables(tables)
    return Spreadsheet(tables, sheet_names)


def read_workbook(path: Path, options: ReadOptions) -> Spreadsheet:
    try:
        return read_sheets(path, options)
    except PasswordError as error:
        raise ImportFailedError(FailureCode.PASSWORD_PROTECTED) from error
    except (CalamineError, BadZipFile, ParseError) as error:
        is_too_large = "limit exceeded" in str(error)
        code = FailureCode.FILE_TOO_COMPLEX if is_too_large else FailureCode.UNREADABLE_FILE
        raise ImportFailedError(code) from error
