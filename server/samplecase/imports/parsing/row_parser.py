"""Turns a table's cells into rows of typed values. It does not read the catalog."""

import re
from collections.abc import Sequence
from statistics import median_low

from samplecase.imports.fields import PRICE_FIELDS, Field
from samplecase.imports.parsing import numbers
from samplecase.imports.parsing.cell_readers import create_cell_reader
from samplecase.imports.parsing.cells import FORMULA_ERRORS, PLACEHOLDERS
from samplecase.imports.parsing.columns import Column
from samplecase.imports.problems import InvalidCellError, ProblemCode
from samplecase.imports.reading.table import Table
from samplecase.imports.rows import ProblemLog, Row
from samplecase.limits import MAX_CODE_LENGTH

NUMBER_FIELDS = {*PRICE_FIELDS, Field.MIN_BATCH}
# Other cells of the row depend on these, so they are read first.
LEADING_FIELDS = {Field.CURRENCY, Field.OPTION_NAME, Field.CATEGORY, Field.CATEGORY_LIST}
TOTAL_LABEL = re.compile(r"(?:(?:grand |sub)?totals?|[合总小]\s*计)\s*[:：]?", re.IGNORECASE)


def detect_decimal_separators(
    cell_rows: Sequence[list[str]], column_indexes: Sequence[int]
) -> dict[int, str]:
    """Returns the separator that a column's own cells prove, or else that all columns agree on."""
    separators_by_column = {
        index: numbers.find_decimal_separators(
            cells[index] for cells in cell_rows if index < len(cells)
        )
        for index in column_indexes
    }
    table_separators = set[str]().union(*separators_by_column.values())
    return {
        index: min(separators)
        for index, column_separators in separators_by_column.items()
        if len(separators := column_separators or table_separators) == 1
    }


class RowParser:
    def __init__(
        self,
        table: Table,
        columns: Sequence[Column],
        decimal_separator: str | None,
        log: ProblemLog,
    ) -> None:
        self.log = log
        self.header_row = table.header_row
        self.column_count = columns[-1].index + 1
        cell_rows = list(filter(any, table.data_rows))
        self.usual_cell_count = max(len(self.header_row), median_low(map(len, cell_rows)))

        matches = [(column, column.target) for column in columns if column.target]
        matches.sort(key=lambda match: match[1].field not in LEADING_FIELDS)
        self.fields_by_index = {column.index: target.field for column, target in matches}
        separators = detect_decimal_separators(
            cell_rows, [column.index for column, target in matches if target.field in NUMBER_FIELDS]
        )
        option_names: dict[str, str] = {}
        self.cell_readers = []
        for column, target in matches:
            separator = decimal_separator or separators.get(column.index)
            self.cell_readers.append((column, create_cell_reader(target, separator, option_names)))

    def is_note(self, cells: list[str]) -> bool:
        """Recognizes a section heading, a footnote, a total and a repeated header."""
        fields = [field for index, field in self.fields_by_index.items() if cells[index]]
        if len(fields) == 1 and len(self.fields_by_index) > 2:
            return fields[0] in (Field.NAME, Field.PRODUCT_CODE)
        is_total = bool(TOTAL_LABEL.fullmatch(next(filter(None, cells))))
        return not fields or is_total or cells == self.header_row

    def has_extra_cells(self, cells: list[str]) -> bool:
        """An unquoted delimiter inside a value shifts the cells after it."""
        return len(cells) > self.usual_cell_count or any(cells[len(self.header_row) :])

    def parse_row(self, number: int, cells: list[str]) -> Row | None:
        """Also returns a row that is skipped, because the rows below can continue its product."""
        missing_cell_count = self.column_count - len(cells)
        row = Row(number, cells + [""] * missing_cell_count if missing_cell_count > 0 else cells)
        if self.is_note(row.cells):
            self.log.skip_row(row, None, ProblemCode.NOT_A_PRODUCT)
            return None
        if self.has_extra_cells(cells):
            self.log.skip_row(row, None, ProblemCode.EXTRA_CELLS)

        for column, read_cell in self.cell_readers:
            text = row.cells[column.index]
            if not text or text in PLACEHOLDERS:
                continue
            try:
                if text in FORMULA_ERRORS:
                    raise InvalidCellError(ProblemCode.FORMULA_ERROR)
                if warning_code := read_cell(row, text):
                    self.log.add_warning(row, column, warning_code)
            except InvalidCellError as error:
                row.invalid_fields += (self.fields_by_index[column.index],)
                self.log.skip_row(row, column, error.code, **error.parameters)
        return row


def link_parents(rows: Sequence[Row]) -> None:
    """Rewrites each row that names a parent row as a SKU of the product in that row."""
    child_rows = [row for row in rows if row.parent]
    if not child_rows:
        return
    parents = {row.sku_code: row for row in rows if not row.parent}
    parents |= {f"id:{row.row_id}": row for row in rows if not row.parent}
    for row in child_rows:
        row.sku_name, row.name = row.sku_name or row.name, ""
        row.product_code = row.parent
        if parent := parents.get(row.parent):
            code = parent.product_code or parent.sku_code or parent.name[:MAX_CODE_LENGTH]
            row.product_code = parent.product_code = code
            # A parent is not a SKU: its attribute cells list the values of all its children.
            parent.sku_code, parent.barcode, parent.combo = "", "", {}
            parent.prices, parent.range_prices = (), ()


def parse_rows(
    table: Table, columns: Sequence[Column], decimal_separator: str | None, log: ProblemLog
) -> list[Row]:
    parser = RowParser(table, columns, decimal_separator, log)
    rows = [
        row
        for number, cells in enumerate(table.data_rows, start=table.header_row_number + 1)
        if any(cells) and (row := parser.parse_row(number, cells))
    ]
    link_parents(rows)
    return rows
