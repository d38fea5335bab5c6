"""Builds the sheet of rows to correct, which can itself be imported."""

from collections import defaultdict
from decimal import Decimal

from flask_babel import gettext as _

from samplecase.imports.messages import describe_problem
from samplecase.imports.planning.plan import Plan
from samplecase.imports.reading.table import NumberText
from samplecase.imports.source import Source
from samplecase.spreadsheets import CellValue, Column, Sheet


def list_context_row_numbers(plan: Plan, problem_row_numbers: set[int]) -> set[int]:
    """Returns a product's first row where a problem row continues it without naming it."""
    return {
        group.rows[0].number
        for group in plan.groups
        for row in group.rows
        if row.number in problem_row_numbers and not row.name and group.rows[0].name
    }


def build_problem_sheet(source: Source, plan: Plan) -> Sheet:
    remedies: defaultdict[int, list[str]] = defaultdict(list)
    for problem in plan.report.problems:
        remedies[problem.row_number].append(f"{problem.column_label}: {describe_problem(problem)}")

    def build_row(number: int) -> list[CellValue]:
        cells = dict(enumerate(source.table.rows[number - 1]))
        texts = [cells.get(column.index, "") for column in source.columns]
        values = [Decimal(text) if isinstance(text, NumberText) else text for text in texts]
        return [*values, number, " ".join(remedies[number])]

    row_numbers = set(remedies) | list_context_row_numbers(plan, set(remedies))
    columns = [Column(column.label, width=18, is_text=True) for column in source.columns]
    columns += [Column(_("Row"), width=8), Column(_("What to do"), width=90)]
    return Sheet(_("Problems"), columns, map(build_row, sorted(row_numbers)))
