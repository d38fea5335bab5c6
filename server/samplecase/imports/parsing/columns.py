"""Decides what each column of a table is imported as."""

from collections import Counter
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from itertools import filterfalse, islice

from xlsxwriter.utility import xl_col_to_name

from samplecase.imports.fields import (
    KEY_FIELDS,
    PRICE_FIELDS,
    REPEATABLE_FIELDS,
    Field,
    Target,
    format_header,
    parse_header,
)
from samplecase.imports.parsing.currencies import find_currency
from samplecase.imports.parsing.headers import Candidate, is_cost_header, list_candidates
from samplecase.imports.problems import FailureCode, ImportFailedError
from samplecase.imports.reading.table import Table, fold_text

SAMPLE_ROW_COUNT = 1000
SAMPLE_COUNT = 3
MAX_SAMPLE_LENGTH = 80
WOOCOMMERCE_TYPES = ("simple", "variable", "variation", "grouped", "external")
# These head a column of line numbers as often as one of codes or names.
LINE_NUMBER_HEADERS = {"item", "编号"}

# The administrator's choices: a template header, or "" to ignore the column, by column label.
ColumnMapping = Mapping[str, str]


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    # Unique in the table: an empty or repeated header is followed by the column's letter.
    label: str
    samples: list[str]
    target: Target | None = None


def read_headers(table: Table, column_count: int) -> list[str]:
    def pad_row(row: list[str]) -> list[str]:
        return [" ".join(cell.split()) for cell in row] + [""] * (column_count - len(row))

    headers = pad_row(table.header_row)
    if table.header_row_number == 1:
        return headers
    group_cells = pad_row(table.rows[table.header_row_number - 2])
    group_name = ""
    # The first column is left out, because a title starts there.
    for index in range(1, min(len(headers), len(group_cells))):
        group_name = group_cells[index] or group_name
        if qualifies_price(group_name, headers[index]):
            headers[index] = f"{group_name} {headers[index]}"
    return headers


def is_price_header(header: str) -> bool:
    return any(candidate.target.field in PRICE_FIELDS for candidate in list_candidates(header))


def qualifies_price(group_name: str, header: str) -> bool:
    """True for "Cost" above "USD" and "Price EUR" above "500+", but not for "Buyer: Lin"."""
    if not group_name or ":" in fold_text(group_name) or not is_price_header(header):
        return False
    return is_cost_header(group_name) or is_price_header(f"{group_name} {header}")


def list_columns(table: Table) -> list[Column]:
    """Returns the columns that have a header or a value, without targets."""
    sample_rows = list(islice(filter(any, table.data_rows), SAMPLE_ROW_COUNT))
    headers = read_headers(table, max(map(len, sample_rows)))
    columns = []
    for index, header in enumerate(headers):
        cells = (row[index][:MAX_SAMPLE_LENGTH] for row in sample_rows if index < len(row))
        samples = list(dict.fromkeys(filter(None, cells)))[:SAMPLE_COUNT]
        is_unique = header and header not in headers[:index]
        label = header if is_unique else f"{header} [{xl_col_to_name(index)}]".lstrip()
        if header or samples:
            columns.append(Column(index, header, label, samples))
    return columns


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
                cell_currency = find_currency(fold_text("".join(column.samples[:1])), currency)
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


def match_columns(
    columns: Sequence[Column], mapping: ColumnMapping, base_currency: str
) -> list[Column]:
    """Applies mapping, then gives each remaining target to the column that matches it best."""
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
    return [replace(column, target=targets.get(column.index)) for column in columns]


def build_mapping(columns: Sequence[Column]) -> dict[str, str]:
    return {
        column.label: format_header(column.target) if column.target else "" for column in columns
    }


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


def validate_columns(columns: Sequence[Column], requested_mapping: ColumnMapping) -> None:
    mapping = build_mapping(columns)
    if unknown_labels := requested_mapping.keys() - mapping.keys():
        raise ImportFailedError(
            FailureCode.UNKNOWN_COLUMN, name=min(unknown_labels), columns=", ".join(mapping)
        )
    validate_mapping(mapping)
