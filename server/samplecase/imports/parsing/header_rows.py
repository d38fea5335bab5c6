"""Finds the row that holds the headers."""

from collections.abc import Sequence
from typing import NamedTuple

from samplecase.imports.parsing.headers import list_candidates

HEADER_SEARCH_ROW_COUNT = 50


class HeaderRow(NamedTuple):
    number: int
    match_count: int


def count_known_headers(row: Sequence[str]) -> int:
    # A header without a letter, such as "100-499", could as well be a value.
    headers = [cell for cell in row if any(map(str.isalpha, cell))]
    return len({candidates[0].target for candidates in map(list_candidates, headers) if candidates})


def is_header_row(row: Sequence[str]) -> bool:
    return count_known_headers(row) > max(2, sum(map(bool, row)) / 2)


def repeats_header(row: Sequence[str], header_row: Sequence[str]) -> bool:
    """Also true for the header of another section, in which later columns differ."""
    matches = [cell == header for cell, header in zip(row, header_row, strict=False) if header]
    return sum(matches) > 1 and matches[0]


def find_first_section_header(rows: Sequence[Sequence[str]], header_index: int) -> int:
    """A later section can have more columns. Of adjacent header rows, the last is the fullest."""
    is_header = [repeats_header(row, rows[header_index]) for row in rows[: header_index + 1]]
    first_indexes = (i for i in range(header_index) if is_header[i] and not is_header[i + 1])
    return next(first_indexes, header_index)


def find_header_row(rows: Sequence[Sequence[str]]) -> HeaderRow:
    """Returns the first row with the most known headers, or else the first of the widest rows."""
    sample_rows = rows[:HEADER_SEARCH_ROW_COUNT] or [[]]
    match_counts = [count_known_headers(row) for row in sample_rows]
    cell_counts = [sum(map(bool, row)) for row in sample_rows]
    # A single known word can be a value or part of a title.
    if max(match_counts) > 1:
        index = find_first_section_header(sample_rows, match_counts.index(max(match_counts)))
    else:
        index = cell_counts.index(max(cell_counts))
    return HeaderRow(index + 1, match_counts[index])
