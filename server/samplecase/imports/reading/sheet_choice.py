"""Chooses the sheets of a workbook that together hold its products."""

import re
from collections.abc import Sequence

from samplecase.imports.fields import KEY_FIELDS, Field
from samplecase.imports.parsing.header_rows import count_known_headers
from samplecase.imports.parsing.headers import list_candidates
from samplecase.imports.reading.table import Table, fold_text

MIN_SHARED_COLUMN_RATIO = 0.6
# A sheet that repeats more of the products is another price list for them, or an order form.
MAX_REPEATED_KEY_RATIO = 0.25
EXCLUDED_SHEET_NAME = re.compile(
    r"\b(?:old|archived?|discontinued|examples?|costs?)\b|旧|停产|下架|作废|示例|成本",
    re.IGNORECASE,
)


def has_excluded_name(table: Table) -> bool:
    return bool(EXCLUDED_SHEET_NAME.search(table.sheet_name))


def score_table(table: Table) -> float:
    """A sheet named "Costs and prices" is still chosen if the others hold only notes."""
    return count_known_headers(table.header_row) * (0.6 if has_excluded_name(table) else 1)


def list_column_keys(table: Table) -> list[str]:
    """Returns each column's field, or its folded header where that is unknown."""
    return [
        candidates[0].target.field if (candidates := list_candidates(header)) else fold_text(header)
        for header in table.header_row
    ]


def has_similar_columns(table: Table, main_table: Table) -> bool:
    keys, main_keys = (set(list_column_keys(item)) - {""} for item in (table, main_table))
    if Field.PRICE in main_keys - keys:
        return False
    shared_count = len(keys & main_keys)
    return shared_count >= max(2, MIN_SHARED_COLUMN_RATIO * min(len(keys), len(main_keys)))


def collect_row_keys(table: Table) -> set[str]:
    """Returns the values of the column that identifies a row best, or else of the first one."""
    column_keys = list_column_keys(table)
    key = next(key for key in [*KEY_FIELDS, *column_keys] if key and key in column_keys)
    index = column_keys.index(key)
    return {row[index] for row in table.data_rows if row[index] and sum(map(bool, row)) > 1}


def choose_tables(tables: Sequence[Table]) -> list[Table]:
    """Returns the table with the most known headers, and those like it that list other products."""
    main_table = max(tables, key=score_table)
    similar_tables = [
        table
        for table in tables
        if table is main_table
        or (has_similar_columns(table, main_table) and not has_excluded_name(table))
    ]
    if len(similar_tables) < 2:
        return [main_table]

    chosen_tables = []
    chosen_keys = collect_row_keys(main_table)
    for table in similar_tables:
        keys = collect_row_keys(table)
        if table is main_table or len(keys & chosen_keys) < MAX_REPEATED_KEY_RATIO * len(keys):
            chosen_tables.append(table)
            chosen_keys |= keys
    return chosen_tables
