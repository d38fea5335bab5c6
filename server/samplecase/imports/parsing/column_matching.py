"""Decides what each column of a table is imported as."""

from collections import Counter
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import replace
from itertools import filterfalse

from samplecase.imports.fields import (
    HEADING_HEADER,
    KEY_FIELDS,
    PRICE_FIELDS,
    REPEATABLE_FIELDS,
    SHEET_HEADER,
    Field,
    Target,
    parse_header,
)
from samplecase.imports.parsing.columns import Column
from samplecase.imports.parsing.currencies import find_currency
from samplecase.imports.parsing.headers import Candidate, list_candidates
from samplecase.imports.problems import FailureCode, ImportFailedError
from samplecase.imports.reading.table import fold_text

WOOCOMMERCE_TYPES = ("simple", "variable", "variation", "grouped", "external")
# These head a column of line numbers as often as one of codes or names.
LINE_NUMBER_HEADERS = {"item", "编号"}

# The administrator's choices: a template header, or "" to ignore the column, by column label.
ColumnMapping = Mapping[str, str]


def is_contradicted_by_values(column: Column) -> bool:
    header = column.header.lower()
    if header == "type":
        return all(sample.startswith(WOOCOMMERCE_TYPES) for sample in column.samples)
    if header == "style":
        # "Modern" describes a product, and "TS-01" identifies one.
        return not all(any(map(str.isdigit, sample)) for sample in column.samples)
    line_numbers = [str(number + 1) for number in range(len(column.samples))]
    return header in LINE_NUMBER_HEADERS and column.samples == line_numbers


def list_table_candidates(
    columns: Sequence[Column], base_currency: str
) -> Iterator[tuple[Column, Candidate]]:
    """Gives each price a currency: its header's, or else its cells'.

    Without either, a range price has that of the price before it, and a price has base_currency.
    """
    currency = base_currency
    for column in filterfalse(is_contradicted_by_values, columns):
        for target, rank in list_candidates(column.header, base_currency):
            if target.field in PRICE_FIELDS:
                first_value = fold_text(next(iter(column.samples), ""))
                cell_currency = find_currency(first_value, currency)
                default_currency = currency if target.min_qty else base_currency
                currency = target.currency or cell_currency or default_currency
                target = target._replace(currency=currency)
            yield column, Candidate(target, rank)


def find_unusable_fields(columns: Sequence[Column]) -> set[Field]:
    """Returns the fields that mean nothing, or something else, beside the other columns."""
    targets = [target for column in columns for target, _ in list_candidates(column.header)]
    unusable_fields = set()
    if Target(Field.PARENT) not in targets:
        unusable_fields.add(Field.ROW_ID)
    if Target(Field.CATEGORY_LIST) in targets:
        unusable_fields.add(Field.CATEGORY)
    if any(target.currency for target in targets):
        unusable_fields.add(Field.CURRENCY)
    return unusable_fields


def match_layout_columns(
    columns: Sequence[Column], targets: Mapping[int, Target | None]
) -> dict[int, Target]:
    """Makes a path of the sheet's name and its headings, unless a column gives the category."""
    indexes = [item.index for item in columns if item.header in (SHEET_HEADER, HEADING_HEADER)]
    category_targets = (Target(Field.CATEGORY), Target(Field.CATEGORY_LIST))
    category_indexes = {index for index, target in targets.items() if target in category_targets}
    if not category_indexes.issubset(indexes):
        return {}
    fields = [Field.SUBCATEGORY] if category_indexes else [Field.CATEGORY, Field.SUBCATEGORY]
    unmatched_indexes = [index for index in indexes if index not in targets]
    return dict(zip(unmatched_indexes, map(Target, fields), strict=False))


def match_columns(
    columns: Sequence[Column], mapping: ColumnMapping, base_currency: str
) -> list[Column]:
    """Applies mapping, then gives each remaining target to the column that matches it best.

    Where nothing else identifies a row, its description is its name.
    """
    targets = {
        column.index: parse_header(mapping[column.label])
        for column in columns
        if column.label in mapping
    }
    unusable_fields = find_unusable_fields(columns)
    field_order = list(Field)
    matches = sorted(
        (field_order.index(target.field), not column.samples, rank, column.index, target)
        for column, (target, rank) in list_table_candidates(columns, base_currency)
        if target.field not in unusable_fields
    )
    for *_, column_index, target in matches:
        if target.field in REPEATABLE_FIELDS or target not in targets.values():
            targets.setdefault(column_index, target)
    if not any(target and target.field in KEY_FIELDS for target in targets.values()):
        targets |= {
            column.index: Target(Field.NAME)
            for column in columns
            if targets.get(column.index) == Target(Field.DESCRIPTION)
            and column.label not in mapping
        }
    targets |= match_layout_columns(columns, targets)
    return [replace(column, target=targets.get(column.index)) for column in columns]


def validate_mapping(mapping: ColumnMapping) -> None:
    """mapping has every column of a table."""
    targets = {label: parse_header(header) for label, header in mapping.items()}
    target_counts = Counter(filter(None, targets.values()))
    if not any(target.field in KEY_FIELDS for target in target_counts):
        raise ImportFailedError(FailureCode.NO_KEY_COLUMN, columns=", ".join(mapping))
    for target, count in target_counts.items():
        if count > 1 and target.field not in REPEATABLE_FIELDS:
            labels = [label for label in targets if targets[label] == target]
            raise ImportFailedError(FailureCode.REPEATED_TARGET, columns=", ".join(labels))
