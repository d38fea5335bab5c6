"""Applies number formats such as 0000, which calamine does not report."""

import re
from collections.abc import Iterable, Iterator
from io import StringIO
from pathlib import Path
from typing import NamedTuple
from zipfile import ZipFile

from xlrd import XL_CELL_NUMBER, open_workbook

from samplecase.imports.reading.table import NumberText

PADDED_FORMAT = re.compile(r"0{2,}")
PADDED_XLSX_STYLE = re.compile(rb'formatCode="0{2,}"')


class PaddedCell(NamedTuple):
    row_index: int
    column_index: int
    digit_count: int


def pad_integer_cells(rows: list[list[str]], cells: Iterable[PaddedCell]) -> None:
    for row_index, column_index, digit_count in cells:
        text = rows[row_index][column_index]
        if isinstance(text, NumberText) and text.isdigit():
            rows[row_index][column_index] = text.zfill(digit_count)


def find_xlsx_padded_cells(path: Path, sheet_name: str) -> Iterator[PaddedCell]:
    with ZipFile(path) as archive:
        style_parts = [name for name in archive.namelist() if name.endswith("/styles.xml")]
        if not any(PADDED_XLSX_STYLE.search(archive.read(name)) for name in style_parts):
            return

    # Imported here because few files need it, and loading it would delay every read.
    from openpyxl import load_workbook

    with path.open("rb") as file:
        worksheet = load_workbook(file, read_only=True, data_only=True)[sheet_name]
        for row_index, cells in enumerate(worksheet.iter_rows()):
            for column_index, cell in enumerate(cells):
                is_number = isinstance(cell.value, int | float)
                if is_number and PADDED_FORMAT.fullmatch(cell.number_format):
                    yield PaddedCell(row_index, column_index, len(cell.number_format))


def find_xls_padded_cells(path: Path, sheet_name: str) -> Iterator[PaddedCell]:
    with open_workbook(
        path,
        formatting_info=True,
        on_demand=True,
        # xlrd is stricter than Excel and calamine, and logs to standard output by default.
        ignore_workbook_corruption=True,
        logfile=StringIO(),
    ) as workbook:
        digit_counts_by_style = {
            style.xf_index: len(number_format.format_str)
            for style in workbook.xf_list
            if (number_format := workbook.format_map.get(style.format_key))
            and PADDED_FORMAT.fullmatch(number_format.format_str or "")
        }
        if not digit_counts_by_style:
            return
        for row_index, cells in enumerate(workbook.sheet_by_name(sheet_name).get_rows()):
            for column_index, cell in enumerate(cells):
                if cell.ctype == XL_CELL_NUMBER and cell.xf_index in digit_counts_by_style:
                    yield PaddedCell(row_index, column_index, digit_counts_by_style[cell.xf_index])
