"""The input of an import: a spreadsheet's parsed rows, and photos."""

from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, field
from pathlib import Path

from samplecase.accounts.models import Company
from samplecase.garbage_collection import defer_garbage_collection
from samplecase.imports.parsing.columns import (
    Column,
    ColumnMapping,
    list_columns,
    match_columns,
    validate_columns,
)
from samplecase.imports.parsing.row_parser import parse_rows
from samplecase.imports.photos.collection import PhotoCollection
from samplecase.imports.photos.sources import list_embedded_photos, list_photos
from samplecase.imports.problems import Problem
from samplecase.imports.reading.reader import read_table
from samplecase.imports.reading.table import ReadOptions, Table
from samplecase.imports.rows import ProblemLog, Row
from samplecase.imports.saved_mappings import find_saved_mapping


@dataclass(frozen=True)
class ImportRequest:
    # None for an import of photos only.
    spreadsheet_path: Path | None
    read_options: ReadOptions = field(default_factory=ReadOptions)
    column_mapping: ColumnMapping = field(default_factory=dict)
    # The name and the path of each photo or ZIP archive.
    photo_files: Sequence[tuple[str, Path]] = ()


@dataclass(frozen=True)
class Source:
    table: Table
    columns: list[Column]
    rows: list[Row]
    problems: list[Problem]
    photos: PhotoCollection


def choose_columns(company: Company, table: Table, mapping: ColumnMapping) -> list[Column]:
    """mapping prevails over a saved mapping, and that over the automatic matches."""
    columns = list_columns(table)
    saved_mapping = {
        label: header
        for label, header in find_saved_mapping(company.id, columns).items()
        if not header or header not in mapping.values()
    }
    return match_columns(columns, {**saved_mapping, **mapping}, company.base_currency)


@contextmanager
def open_source(company: Company, request: ImportRequest) -> Iterator[Source]:
    with defer_garbage_collection(), ExitStack() as open_files:
        photos = PhotoCollection(list_photos(request.photo_files, open_files), {})
        path, options = request.spreadsheet_path, request.read_options
        if path is None:
            yield Source(Table([]), columns=[], rows=[], problems=[], photos=photos)
            return

        table = read_table(path, options)
        columns = choose_columns(company, table, request.column_mapping)
        validate_columns(columns, request.column_mapping)
        log = ProblemLog(columns)
        rows = parse_rows(table, columns, options.decimal_separator, log)
        photos.photos_by_row_number = list_embedded_photos(path, table, open_files)
        yield Source(table, columns, rows, log.problems, photos)
