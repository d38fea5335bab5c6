"""Matches the columns of each chosen sheet. One mapping, by column label, covers all sheets."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property

from samplecase.imports.fields import (
    CATEGORY_FIELDS,
    HEADING_HEADER,
    SHEET_HEADER,
    Target,
    format_header,
)
from samplecase.imports.parsing.column_matching import (
    ColumnMapping,
    match_columns,
    validate_mapping,
)
from samplecase.imports.parsing.columns import Column, list_columns, list_samples
from samplecase.imports.parsing.currencies import find_stated_currency
from samplecase.imports.parsing.headings import Headings, find_headings
from samplecase.imports.problems import FailureCode, ImportFailedError
from samplecase.imports.reading.table import Table, fold_text

# The indexes of the two cells that MatchedTable.complete_row appends.
SHEET_INDEX = -2
HEADING_INDEX = -1
DEFAULT_SHEET_NAME = re.compile(
    r"(?:sheet|page|table|tabelle|feuil|hoja|工作表|第)? ?\d+ ?页?(?: \(\d+\))?", re.IGNORECASE
)


@dataclass(frozen=True, eq=False)
class MatchedTable:
    content: Table
    # Among the imported sheets.
    index: int
    # The sheet's name if several sheets are imported, and otherwise empty.
    name: str
    headings: Headings
    # The currency of a price column that shows none.
    default_currency: str
    columns: list[Column]

    @cached_property
    def has_category_column(self) -> bool:
        """False when only the sheet's name or its headings give the categories."""
        return any(
            column.target and column.target.field in CATEGORY_FIELDS
            for column in self.columns
            if column.header not in (SHEET_HEADER, HEADING_HEADER)
        )

    def complete_row(self, number: int, cells: list[str]) -> list[str]:
        """Returns cells with a value for every column."""
        padding = [""] * (self.columns[-1].index + 1 - len(cells))
        if not padding and self.columns[0].index >= 0:
            return cells
        return [*cells, *padding, self.name, self.headings.paths_by_row_number.get(number, "")]

    def apply_mapping(self, mapping: ColumnMapping) -> "MatchedTable":
        return replace(self, columns=match_columns(self.columns, mapping, self.default_currency))


def list_layout_columns(sheet_name: str, headings: Headings) -> list[Column]:
    """Returns the sheet's name and its headings as columns, which can be matched like any other."""
    columns = []
    if sheet_name and not DEFAULT_SHEET_NAME.fullmatch(sheet_name):
        columns.append(Column(SHEET_INDEX, SHEET_HEADER, SHEET_HEADER, [sheet_name]))
    if samples := list_samples(headings.paths_by_row_number.values()):
        columns.append(Column(HEADING_INDEX, HEADING_HEADER, HEADING_HEADER, samples))
    return columns


def match_table(table: Table, index: int, name: str, base_currency: str) -> MatchedTable:
    headings = find_headings(table)
    # Downloaded problem rows hold the layout's values in columns of their own.
    columns = [
        column
        for column in list_layout_columns(name, headings)
        if column.header not in table.header_row
    ]
    titles = [fold_text(" ".join(row)) for row in table.title_rows]
    currency = find_stated_currency(titles, base_currency) or base_currency
    columns = match_columns(columns + list_columns(table, headings.row_numbers), {}, currency)
    return MatchedTable(table, index, name, headings, currency, columns)


def match_tables(tables: Sequence[Table], base_currency: str) -> list[MatchedTable]:
    """Columns of different sheets share a label only if they also have the same automatic match.

    For example, "100+" can follow a price in USD on one sheet and a price in EUR on the next.
    """
    matched_tables = [
        match_table(table, index, table.sheet_name if len(tables) > 1 else "", base_currency)
        for index, table in enumerate(tables)
    ]
    targets_by_label: dict[str, Target | None] = {}
    for table in matched_tables:
        for index, column in enumerate(table.columns):
            if targets_by_label.setdefault(column.label, column.target) != column.target:
                table.columns[index] = replace(column, label=f"{column.label} [{table.name}]")
    return matched_tables


def build_mapping(tables: Sequence[MatchedTable]) -> dict[str, str]:
    return {
        column.label: format_header(column.target) if column.target else ""
        for table in tables
        for column in table.columns
    }


def validate_tables(tables: Sequence[MatchedTable], requested_mapping: ColumnMapping) -> None:
    mapping = build_mapping(tables)
    if unknown_labels := requested_mapping.keys() - mapping.keys():
        raise ImportFailedError(
            FailureCode.UNKNOWN_COLUMN, name=min(unknown_labels), columns=", ".join(mapping)
        )
    for table in tables:
        validate_mapping(build_mapping([table]))
