"""Turns a table's cells into rows of typed values. It does not read the catalog."""

from collections.abc import Iterator, Sequence
from itertools import chain, repeat
from statistics import median_low

from samplecase.imports.fields import NUMBER_FIELDS, Field, is_template
from samplecase.imports.parsing import numbers
from samplecase.imports.parsing.cell_readers import create_cell_reader
from samplecase.imports.parsing.cells import DITTO_MARKS, FORMULA_ERRORS, PLACEHOLDERS, TOTAL_LABEL
from samplecase.imports.parsing.header_rows import is_header_row, repeats_header
from samplecase.imports.parsing.matched_tables import HEADING_INDEX, MatchedTable
from samplecase.imports.problems import InvalidCellError, ProblemCode
from samplecase.imports.reading.table import Table
from samplecase.imports.rows import ProblemLog, Row
from samplecase.limits import MAX_CODE_LENGTH

# Other cells of the row depend on these, so they are read first.
LEADING_FIELDS = {
    Field.CURRENCY,
    Field.UNIT,
    Field.OPTION_NAME,
    Field.CATEGORY,
    Field.CATEGORY_LIST,
}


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


def resolve_ditto_marks(table: Table) -> Iterator[tuple[int, list[str]]]:
    """Yields the numbered data rows. In an export, every cell is a value, even an inch sign."""
    marks = set() if is_template(table.header_row) else DITTO_MARKS
    previous_cells: list[str] = []
    for number, cells in table.enumerate_data_rows():
        if not marks.isdisjoint(cells):
            cell_pairs = zip(cells, chain(previous_cells, repeat("")), strict=False)
            cells = [previous if cell in marks else cell for cell, previous in cell_pairs]
        previous_cells = cells
        yield number, cells


class RowParser:
    def __init__(self, table: MatchedTable, decimal_separator: str | None, log: ProblemLog) -> None:
        self.table = table
        self.log = log
        self.header_row = table.content.header_row
        self.headers = set(filter(None, self.header_row))
        cell_rows = list(filter(any, table.content.data_rows))
        self.usual_cell_count = max(len(self.header_row), median_low(map(len, cell_rows)))

        matches = [(column, column.target) for column in table.columns if column.target]
        self.fields_by_index = {column.index: target.field for column, target in matches}
        self.cell_indexes = [index for index in self.fields_by_index if index >= 0]
        matches.sort(key=lambda match: match[1].field not in LEADING_FIELDS)
        separators = detect_decimal_separators(
            cell_rows, [column.index for column, target in matches if target.field in NUMBER_FIELDS]
        )
        option_names: dict[str, str] = {}
        self.cell_readers = []
        for column, target in matches:
            separator = decimal_separator or separators.get(column.index)
            self.cell_readers.append((column, create_cell_reader(target, separator, option_names)))

    def is_note(self, row: Row) -> bool:
        """Recognizes a section heading, a footnote, a total and the header in a second language."""
        if row.number == self.table.content.header_row_number + 1 and is_header_row(row.cells):
            return True
        indexes = [index for index in self.cell_indexes if row.cells[index]]
        if len(indexes) == 1 and len(self.cell_indexes) > 2:
            return self.fields_by_index[indexes[0]] in (Field.NAME, Field.PRODUCT_CODE)
        return not indexes or bool(TOTAL_LABEL.fullmatch(next(filter(None, row.cells))))

    def is_header(self, cells: list[str]) -> bool:
        # The set rules out nearly every row, and much sooner.
        return not self.headers.isdisjoint(cells) and repeats_header(cells, self.header_row)

    def changes_columns(self, header: Row) -> bool:
        headers = self.table.complete_row(header.number, self.header_row)
        return any(header.cells[index] != headers[index] for index in self.cell_indexes)

    def has_extra_cells(self, cells: list[str]) -> bool:
        """An unquoted delimiter inside a value shifts the cells after it."""
        return len(cells) > self.usual_cell_count or any(cells[len(self.header_row) :])

    def read_cells(self, row: Row) -> None:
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

    def parse_rows(self) -> Iterator[Row]:
        """Also yields a skipped row, because the rows below can continue its product."""
        table, log = self.table, self.log
        uses_headings = HEADING_INDEX in self.fields_by_index
        changed_header, header_number = None, table.content.header_row_number
        for number, cells in resolve_ditto_marks(table.content):
            if uses_headings and number in table.headings.row_numbers:
                continue
            row = Row(table, number, table.complete_row(number, cells))
            if self.is_header(cells):
                # The row below a header is its second line, such as L, W and H below Size.
                if number != header_number + 1 and self.changes_columns(row):
                    changed_header = row
                else:
                    changed_header, header_number = None, number
                log.skip_row(row, None, ProblemCode.NOT_A_PRODUCT)
            elif self.is_note(row):
                log.skip_row(row, None, ProblemCode.NOT_A_PRODUCT)
            elif changed_header:
                log.skip_row(row, None, ProblemCode.CHANGED_COLUMNS, row=changed_header.number)
            else:
                if self.has_extra_cells(cells):
                    log.skip_row(row, None, ProblemCode.EXTRA_CELLS)
                self.read_cells(row)
                yield row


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


def parse_tables(
    tables: Sequence[MatchedTable], decimal_separator: str | None, log: ProblemLog
) -> list[Row]:
    rows = [
        row for table in tables for row in RowParser(table, decimal_separator, log).parse_rows()
    ]
    link_parents(rows)
    return rows
