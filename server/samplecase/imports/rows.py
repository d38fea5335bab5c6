"""A parsed row, and the log of the problems that rows have."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal

from samplecase.catalog.schemas import Price, RangePrice
from samplecase.imports.fields import Field
from samplecase.imports.parsing.columns import Column
from samplecase.imports.parsing.matched_tables import MatchedTable
from samplecase.imports.problems import InvalidCellError, Parameters, Problem, ProblemCode
from samplecase.imports.reading.table import get_displayed_text

MAX_REPORTED_VALUE_LENGTH = 200

# The index of the row's table, and the row's number in it.
RowPosition = tuple[int, int]


@dataclass(slots=True, eq=False)
class Row:
    """An empty value was not given. An attribute that holds a Field has that Field's name."""

    table: MatchedTable
    number: int
    cells: list[str]

    product_code: str = ""
    name: str = ""
    secondary_name: str = ""
    category: tuple[str, ...] = ()
    description: str = ""
    tags: tuple[str, ...] = ()
    unit: str = ""
    min_batch: Decimal | None = None
    related_codes: tuple[str, ...] = ()
    images: tuple[str, ...] = ()

    sku_code: str = ""
    sku_name: str = ""
    barcode: str = ""
    combo: dict[str, str] = field(default_factory=dict)
    prices: tuple[Price, ...] = ()
    range_prices: tuple[RangePrice, ...] = ()

    has_price_on_request: bool = False
    currency: str = ""
    parent: str = ""
    row_id: str = ""
    invalid_fields: tuple[Field, ...] = ()

    @property
    def position(self) -> RowPosition:
        return self.table.index, self.number

    @property
    def label(self) -> str:
        """Names the row in another row's problem."""
        return f"{self.number} ({self.table.name})" if self.table.name else str(self.number)

    @property
    def describes_sku(self) -> bool:
        """False for a row that only adds to its product, such as one more image."""
        has_identity = self.sku_code or self.sku_name or self.barcode or self.combo
        return bool(has_identity or self.prices or self.range_prices)


class SkippedRowError(InvalidCellError):
    """source is the field whose cell the problem shows."""

    def __init__(self, source: Field | None, code: ProblemCode, /, **parameters: str | int) -> None:
        super().__init__(code, **parameters)
        self.source = source


def shorten_value(text: str) -> str:
    is_long = len(text) > MAX_REPORTED_VALUE_LENGTH
    return f"{text[:MAX_REPORTED_VALUE_LENGTH]}…" if is_long else str(text)


def find_column(row: Row, source: Field | None) -> Column:
    """Returns the first filled column of source, or of the row if no column has source."""
    columns = [item for item in row.table.columns if item.target and item.target.field == source]
    return max(
        columns or row.table.columns,
        key=lambda item: (bool(row.cells[item.index]), item.index >= 0, bool(item.target)),
    )


class ProblemLog:
    def __init__(self, entries: Sequence[tuple[Row, Problem]] = ()) -> None:
        self.entries = list(entries)
        self.skipped_rows = {row for row, problem in entries if not problem.is_warning}

    def skip_row(
        self, row: Row, source: Column | Field | None, code: ProblemCode, /, **parameters: str | int
    ) -> None:
        self.skipped_rows.add(row)
        self.add_problem(row, source, code, parameters, is_warning=False)

    def add_warning(
        self, row: Row, source: Column | Field, code: ProblemCode, /, **parameters: str | int
    ) -> None:
        self.add_problem(row, source, code, parameters, is_warning=True)

    def exclude_skipped(self, rows: Sequence[Row]) -> list[Row]:
        return [row for row in rows if row not in self.skipped_rows]

    def add_problem(
        self,
        row: Row,
        source: Column | Field | None,
        code: ProblemCode,
        parameters: Parameters,
        *,
        is_warning: bool,
    ) -> None:
        column = source if isinstance(source, Column) else find_column(row, source)
        value = shorten_value(get_displayed_text(row.cells[column.index]))
        problem = Problem(
            row.number, column.label, value, code, parameters, is_warning, row.table.name
        )
        self.entries.append((row, problem))

    def list_problems(self) -> list[Problem]:
        """Returns the problems that skip a row, then the warnings, each in the file's order."""
        entries = sorted(self.entries, key=lambda entry: (entry[1].is_warning, entry[0].position))
        return [problem for _, problem in entries]
