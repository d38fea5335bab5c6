"""Builds the sheets of rows to correct, which can themselves be imported."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from decimal import Decimal
from itertools import groupby
from operator import attrgetter

from flask_babel import gettext as _

from samplecase.imports.fields import Field, Target, format_header
from samplecase.imports.messages import describe_problem
from samplecase.imports.parsing.matched_tables import MatchedTable
from samplecase.imports.planning.plan import Plan
from samplecase.imports.reading.table import NumberText, get_displayed_text
from samplecase.imports.rows import Row
from samplecase.spreadsheets import CellValue, Column, Sheet

Remedies = Mapping[Row, list[str]]


def collect_context_rows(plan: Plan, remedies: Remedies) -> set[Row]:
    """Returns a product's first row where a problem row continues it without naming it."""
    return {
        group.rows[0]
        for group in plan.groups
        for row in group.rows
        if row in remedies and not row.name and group.rows[0].name
    }


def list_headers(table: MatchedTable) -> list[str]:
    """Names the currency of each price, since a title that gave it is not copied."""
    has_currency_column = any(column.target == Target(Field.CURRENCY) for column in table.columns)
    return [
        format_header(column.target)
        if column.target and column.target.currency and not has_currency_column
        else column.label
        for column in table.columns
    ]


def build_sheet(title: str, table: MatchedTable, rows: Iterable[Row], remedies: Remedies) -> Sheet:
    def build_row(row: Row) -> list[CellValue]:
        texts = [get_displayed_text(row.cells[column.index]) for column in table.columns]
        values = [Decimal(text) if isinstance(text, NumberText) else text for text in texts]
        return [*values, row.number, " ".join(remedies.get(row, []))]

    columns = [Column(header, width=18, is_text=True) for header in list_headers(table)]
    columns += [Column(_("Row"), width=8), Column(_("What to do"), width=90)]
    return Sheet(title, columns, list(map(build_row, rows)))


def build_problem_sheets(plan: Plan) -> list[Sheet]:
    """The titles are numbered like a new workbook's, so that they are not read as categories."""
    remedies = defaultdict(list)
    for row, problem in plan.log.entries:
        remedies[row].append(f"{problem.column_label}: {describe_problem(problem)}")
    listed_rows = remedies.keys() | collect_context_rows(plan, remedies)
    rows_by_table = groupby(sorted(listed_rows, key=attrgetter("position")), attrgetter("table"))
    return [
        build_sheet(f"Sheet{number}", table, rows, remedies)
        for number, (table, rows) in enumerate(rows_by_table, start=1)
    ]
