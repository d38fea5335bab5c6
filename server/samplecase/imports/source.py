"""The input of an import: a spreadsheet's parsed rows, and photos."""

from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, field
from pathlib import Path

from samplecase.accounts.models import Company
from samplecase.imports.parsing.column_matching import ColumnMapping
from samplecase.imports.parsing.matched_tables import MatchedTable, match_tables, validate_tables
from samplecase.imports.parsing.row_parser import parse_tables
from samplecase.imports.photos.collection import PhotoCollection
from samplecase.imports.photos.sources import list_embedded_photos, list_photos
from samplecase.imports.reading.reader import read_spreadsheet
from samplecase.imports.reading.table import ReadOptions, Spreadsheet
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
    # Also those that are not imported.
    sheet_names: list[str]
    tables: list[MatchedTable]
    rows: list[Row]
    # The problems that parsing found.
    log: ProblemLog
    photos: PhotoCollection


def choose_columns(
    company: Company, spreadsheet: Spreadsheet, mapping: ColumnMapping
) -> list[MatchedTable]:
    """mapping prevails over a saved mapping, and that over the automatic matches."""
    tables = match_tables(spreadsheet.tables, company.base_currency)
    saved_mapping = {
        label: header
        for label, header in find_saved_mapping(company.id, tables).items()
        if not header or header not in mapping.values()
    }
    return [table.apply_mapping({**saved_mapping, **mapping}) for table in tables]


@contextmanager
def open_source(company: Company, request: ImportRequest) -> Iterator[Source]:
    with ExitStack() as open_files:
        photos = PhotoCollection(list_photos(request.photo_files, open_files))
        log = ProblemLog()
        path, options = request.spreadsheet_path, request.read_options
        if path is None:
            yield Source(sheet_names=[], tables=[], rows=[], log=log, photos=photos)
            return

        spreadsheet = read_spreadsheet(path, options)
        tables = choose_columns(company, spreadsheet, request.column_mapping)
        validate_tables(tables, request.column_mapping)
        rows = parse_tables(tables, options.decimal_separator, log)
        photos.photos_by_position = list_embedded_photos(path, tables, open_files)
        yield Source(spreadsheet.sheet_names, tables, rows, log, photos)
