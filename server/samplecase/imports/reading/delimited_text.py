"""Reads CSV and its relatives."""

import csv
from collections.abc import Iterator
from functools import cache
from pathlib import Path

import chardet

from samplecase.imports.parsing.header_rows import HEADER_SEARCH_ROW_COUNT, find_header_row
from samplecase.imports.problems import FailureCode, ImportFailedError
from samplecase.imports.reading.table import ReadOptions, Spreadsheet, Table, clean_text
from samplecase.limits import MAX_IMPORT_BYTES, MAX_IMPORT_ROWS

DELIMITERS = ",;\t|"
DETECTED_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "gb18030", "cp1252"]
# Some systems save an HTML or XML document under the name of a spreadsheet.
OTHER_FORMAT_PREFIXES = ("<", "%PDF", "{")


def detect_encoding(data: bytes) -> str | None:
    """Returns None for binary data."""
    result = chardet.detect(data, include_encodings=DETECTED_ENCODINGS, max_bytes=MAX_IMPORT_BYTES)
    return result["encoding"]


def detect_delimiter(lines: list[str]) -> str:
    """Prefers the delimiter that yields the most known headers, then the most cells."""

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        sample_lines = lines[:HEADER_SEARCH_ROW_COUNT]
        rows = list(csv.reader(sample_lines, delimiter=delimiter, skipinitialspace=True))
        split_rows = [row for row in rows if len(row) > 1]
        return find_header_row(split_rows).match_count, sum(map(len, rows))

    return max(DELIMITERS, key=score_delimiter)


def split_records(lines: list[str], delimiter: str) -> Iterator[list[str]]:
    """Tolerates a stray quote within one line, but not one that would absorb the next rows."""
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    while (line_index := reader.line_num) < len(lines):
        row_number += 1
        try:
            yield next(reader)
        except csv.Error as error:
            if reader.line_num > line_index + 1:
                raise ImportFailedError(FailureCode.UNCLOSED_QUOTE, row=row_number) from error
            yield next(csv.reader([lines[line_index]], delimiter=delimiter, skipinitialspace=True))


def read_lines(path: Path, encoding: str) -> list[str]:
    try:
        with path.open(encoding=encoding, newline="") as file:
            lines = file.readlines()
    except UnicodeError as error:
        raise ImportFailedError(FailureCode.WRONG_ENCODING, encoding=encoding) from error
    return [line.removeprefix("\ufeff") for line in lines]


def read_delimited_text(path: Path, options: ReadOptions) -> Spreadsheet:
    encoding = options.encoding or detect_encoding(path.read_bytes())
    if encoding is None:
        raise ImportFailedError(FailureCode.UNREADABLE_FILE)
    lines = read_lines(path, encoding)
    if "".join(lines[:5]).lstrip().startswith(OTHER_FORMAT_PREFIXES):
        raise ImportFailedError(FailureCode.UNREADABLE_FILE)

    csv.field_size_limit(MAX_IMPORT_BYTES)
    # The cache also makes equal cells share one string.
    clean_cell = cache(clean_text)
    rows = []
    filled_row_count = 0
    for record in split_records(lines, detect_delimiter(lines)):
        rows.append(list(map(clean_cell, record)))
        filled_row_count += any(record)
        if filled_row_count > MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT:
            raise ImportFailedError(FailureCode.TOO_MANY_ROWS, limit=MAX_IMPORT_ROWS)
    header_row_number = options.header_row_number or find_header_row(rows).number
    return Spreadsheet([Table(rows, header_row_number)], encoding=encoding)
