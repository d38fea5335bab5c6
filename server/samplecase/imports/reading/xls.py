"""Reads the number formats of an XLS workbook."""

from collections.abc import Iterable
from io import StringIO
from pathlib import Path

from xlrd import XL_CELL_NUMBER, open_workbook

from samplecase.imports.reading.number_formats import (
    FormattedCell,
    apply_number_formats,
    is_significant_format,
)
from samplecase.imports.reading.table import Table


def apply_xls_formats(path: Path, tables: Iterable[Table]) -> None:
    with open_workbook(
        path,
        formatting_info=True,
        on_demand=True,
        # xlrd is stricter than Excel and calamine, and logs to standard output by default.
        ignore_workbook_corruption=True,
        logfile=StringIO(),
    ) as workbook:
        format_codes = {
            style.xf_index: number_format.format_str
            for style in workbook.xf_list
            if (number_format := workbook.format_map.get(style.format_key))
            and is_significant_format(number_format.format_str or "")
        }
        if not format_codes:
            return
        for table in tables:
            cells = (
                FormattedCell(row_index, column_index, format_codes[cell.xf_index])
                for row_index, row in enumerate(workbook.sheet_by_name(table.sheet_name))
                for column_index, cell in enumerate(row)
                if cell.ctype == XL_CELL_NUMBER and cell.xf_index in format_codes
            )
            apply_number_formats(table, cells)
