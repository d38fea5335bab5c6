"""Lists a table's columns with their headers and first values."""

from collections.abc import Container, Iterable
from dataclasses import dataclass
from itertools import islice

from xlsxwriter.utility import xl_col_to_name

from samplecase.imports.fields import PRICE_FIELDS, Target
from samplecase.imports.parsing.headers import is_cost_header, list_candidates
from samplecase.imports.parsing.units import counts_packs
from samplecase.imports.reading.table import Table, fold_text, get_displayed_text

# The number of leading rows that show what a column holds.
SAMPLE_ROW_COUNT = 1000
SAMPLE_COUNT = 3
MAX_SAMPLE_LENGTH = 80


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
    prevents_match = is_cost_header(group_name) or counts_packs(fold_text(group_name))
    return prevents_match or is_price_header(f"{group_name} {header}")


def list_columns(table: Table, heading_row_numbers: Container[int]) -> list[Column]:
    """Returns the columns that have a header or a value, without targets."""
    sample_rows = [
        row
        for number, row in islice(table.enumerate_data_rows(), SAMPLE_ROW_COUNT)
        if number not in heading_row_numbers
    ]
    headers = read_headers(table, max(map(len, sample_rows)))
    columns = []
    for index, header in enumerate(headers):
        cells = [get_displayed_text(row[index]) for row in sample_rows if index < len(row)]
        is_unique = header and header not in headers[:index]
        label = header if is_unique else f"{header} [{xl_col_to_name(index)}]".lstrip()
        if header or any(cells):
            columns.append(Column(index, header, label, list_samples(filter(None, cells))))
    return columns


def list_samples(cells: Iterable[str]) -> list[str]:
    return list(dict.fromkeys(cell[:MAX_SAMPLE_LENGTH] for cell in cells))[:SAMPLE_COUNT]
